import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../theme.js';
import { HintedLabel } from '../ui/HintedLabel.js';
import { ignoreRepeat, Touchable } from '../ui/Touchable.js';
import { SwitchTrack } from './SwitchTrack.js';

/** The whole row is the switch, so that it is large enough for a thumb.
 * @param {{ label: string, hint: string, on: boolean, disabled?: boolean, onChange: (on: boolean) => void }} props */
export function SwitchRow({ label, hint, on, disabled, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-label={`${label}, ${hint}`}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      onRepeat={ignoreRepeat}
      style={styles.row}
    >
      <HintedLabel label={label} hint={hint} />
      <SwitchTrack on={on} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
