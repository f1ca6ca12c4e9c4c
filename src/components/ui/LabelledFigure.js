import { View } from 'react-native';
import { Text } from './Text.js';

/** A figure under its name, for the green panel.
 * @param {{ name: string, figure: string, variant?: 'figure' | 'sum' | 'title' }} props */
export function LabelledFigure({ name, figure, variant = 'sum' }) {
  return (
    <View accessible role="group" aria-label={`${name}: ${figure}`}>
      <Text variant="small" tone="onPanel">
        {name}
      </Text>
      <Text variant={variant} tone="onPanel">
        {figure}
      </Text>
    </View>
  );
}
