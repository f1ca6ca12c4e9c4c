import { StyleSheet, View } from 'react-native';
import { SMALL_LINE_HEIGHT } from '../theme.js';
import { InlineNote } from '../ui/InlineNote.js';
import { Text } from '../ui/Text.js';

/**
 * A control with its label above and its hint below. An error or a status takes the hint's place
 * and no more room, so that it moves nothing.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.hint]
 * @param {string} [props.error]
 * @param {string} [props.status]
 * @param {number} [props.hintLines] Room to keep for a message that is longer than the hint.
 * @param {import('react').ReactNode} [props.children]
 */
export function Field({ label, hint, error, status, hintLines = 1, children }) {
  const message = error ?? status;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {(hint ?? message) && (
        <View style={[styles.foot, { minHeight: hintLines * SMALL_LINE_HEIGHT }]}>
          <Text
            aria-hidden={Boolean(message)}
            variant="small"
            tone="onSurfaceVariant"
            style={[styles.layer, Boolean(message) && styles.hidden]}
          >
            {hint}
          </Text>
          {message && (
            <View style={[styles.layer, styles.over]}>
              <InlineNote kind={error ? 'error' : 'status'}>{message}</InlineNote>
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  foot: { flexDirection: 'row' },
  layer: { width: '100%' },
  hidden: { opacity: 0 },
  over: { marginLeft: '-100%' },
});
