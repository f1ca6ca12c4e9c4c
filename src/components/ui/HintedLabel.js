import { StyleSheet, View } from 'react-native';
import { Text } from './Text.js';

const QUIET = /** @type {const} */ ({ variant: 'small', tone: 'onSurfaceVariant' });

/**
 * The words of a row that is one control. With a `detail`, the hint is a figure, and stands out.
 * @param {{ label: string, hint?: string, detail?: string }} props
 */
export function HintedLabel({ label, hint, detail }) {
  return (
    <View style={styles.words}>
      {/* The space keeps the two apart for voice control, which reads them as one text. */}
      <Text variant="label">{label} </Text>
      {hint && <Text {...(detail ? { variant: 'label', tone: 'primary' } : QUIET)}>{hint}</Text>}
      {detail && <Text {...QUIET}>{detail}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1 } });
