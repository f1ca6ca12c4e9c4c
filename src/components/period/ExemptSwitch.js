import { StyleSheet } from 'react-native';
import { exemptText } from '../../strings/exemption.js';
import { SwitchTrack } from '../forms/SwitchTrack.js';
import { TOUCH_SIZE } from '../theme.js';
import { Text } from '../ui/Text.js';
import { ignoreRepeat, Touchable } from '../ui/Touchable.js';

/** Small and plain, since others may see the screen.
 * @param {{ on: boolean, disabled: boolean, onChange: (on: boolean) => void }} props */
export function ExemptSwitch({ on, disabled, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-label={exemptText.name}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      onRepeat={ignoreRepeat}
      style={styles.control}
    >
      <SwitchTrack on={on} />
      <Text variant="tiny" tone="onSurfaceVariant">
        {exemptText.name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 12,
  },
});
