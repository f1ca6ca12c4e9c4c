import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { RADIUS } from '../../theme.js';
import { LiveRegion } from './LiveRegion.js';
import { Text } from './Text.js';

const DURATION_MS = 4000;

/** A passing message at the foot of the screen. Taps go through it.
 * @param {{ children: string, onDismiss: () => void, isError?: boolean }} props */
export function Toast({ children, onDismiss, isError }) {
  return (
    <Snackbar
      visible
      duration={DURATION_MS}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      style={styles.bar}
    >
      <LiveRegion kind={isError ? 'alert' : 'status'} message={children}>
        <Text tone="inverseOnSurface">{children}</Text>
      </LiveRegion>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { pointerEvents: 'none' },
  bar: { borderRadius: RADIUS.control, pointerEvents: 'none' },
});
