import { StyleSheet } from 'react-native';
import { TEXT_SCALE } from '../theme.js';
import { Button } from '../ui/Button.js';

/** @param {{ label: string, isDone: boolean, onPress: () => void }} props */
export function TickAllButton({ isDone, ...button }) {
  return (
    <Button {...button} kind="tonal" icon={isDone ? 'check-all' : 'check'} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, flexBasis: 170 * TEXT_SCALE, paddingHorizontal: 6 },
});
