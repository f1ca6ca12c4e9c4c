import { StyleSheet, View } from 'react-native';
import { InlineNote } from '../ui/InlineNote.js';
import { Text } from '../ui/Text.js';

/** A control with its label above, and its hint and error below.
 * @param {{ label: string, hint?: string, error?: string, children: import('react').ReactNode }} props */
export function Field({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error && <InlineNote kind="error">{error}</InlineNote>}
      {hint && (
        <Text variant="small" tone="onSurfaceVariant">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
