import { StyleSheet, View } from 'react-native';
import { Text } from './Text.js';

/** A figure under its name, for the green panel.
 * @param {{ name: string, figure: string, variant?: 'figure' | 'sum' | 'title' | 'subtitle' }} props */
export function LabelledFigure({ name, figure, variant = 'sum' }) {
  return (
    <View accessible role="group" aria-label={`${name}: ${figure}`} style={styles.figure}>
      <Text variant="small" tone="onPanel">
        {name}
      </Text>
      <Text variant={variant} tone="onPanel">
        {figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '100%' } });
