import { StyleSheet } from 'react-native';
import { TEXT_SCALE } from '../theme.js';
import { Button } from '../ui/Button.js';
import { Box } from '../ui/elements';
import { Icon } from '../ui/Icon.js';

const ICON = /** @type {const} */ ({ size: 20, tone: 'primary' });

/** Both icons are always there, so that a tick changes only colours and needs no layout.
 * @param {{ label: string, isDone: boolean, onPress: () => void }} props */
export function TickAllButton({ isDone, ...button }) {
  return (
    <Button {...button} kind="tonal" style={styles.button}>
      <Box>
        <Icon {...ICON} name="check" style={isDone ? styles.unseen : undefined} />
        <Box style={styles.over}>
          <Icon {...ICON} name="check-all" style={isDone ? undefined : styles.unseen} />
        </Box>
      </Box>
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, flexBasis: 170 * TEXT_SCALE, paddingHorizontal: 6 },
  over: { position: 'absolute' },
  unseen: { color: 'transparent' },
});
