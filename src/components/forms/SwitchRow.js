import { RADIUS, TOUCH_SIZE, themedStyles } from '../../theme.js';
import { Card } from '../ui/Card.js';
import { Box } from '../ui/elements';
import { HintedLabel } from '../ui/HintedLabel.js';
import { Touchable } from '../ui/Touchable.js';

/** The whole row is the switch, so that it is large enough for a thumb.
 * @param {{ label: string, hint: string, on: boolean, disabled: boolean, onChange: (on: boolean) => void }} props */
export function SwitchRow({ label, hint, on, disabled, onChange }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!on)}
    >
      <Card style={styles.row}>
        <HintedLabel label={label} hint={hint} />
        <Box style={[styles.track, on && styles.trackOn]}>
          <Box style={[styles.thumb, on && styles.thumbOn]} />
        </Box>
      </Card>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    paddingLeft: 14,
  },
  track: {
    width: 48,
    padding: 4,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: palette.outline,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: palette.primary,
    backgroundColor: palette.primary,
  },
  thumb: { width: 17, height: 17, borderRadius: RADIUS.round, backgroundColor: palette.outline },
  thumbOn: { backgroundColor: palette.onPrimary },
}));
