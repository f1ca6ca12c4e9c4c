import { StyleSheet, View } from 'react-native';
import { reminderText } from '../../strings/reminders.js';
import { SwitchTrack } from '../forms/SwitchTrack.js';
import { DISABLED_LOOK, TOUCH_SIZE } from '../theme.js';
import { TapCover } from '../ui/TapCover.js';
import { Text } from '../ui/Text.js';
import { ignoreRepeat } from '../ui/Touchable.js';

/**
 * One type's switch, and when it will next come.
 * @param {object} props
 * @param {import('@ibadet/core/domain/reminders/reminderTypes.js').ReminderType} props.type
 * @param {import('@ibadet/core/domain/reminders/plan.js').Reminder | undefined} props.next
 * @param {boolean} props.on
 * @param {boolean} props.disabled
 * @param {(on: boolean) => void} props.onChange
 */
export function ReminderRow({ type, next, on, disabled, onChange }) {
  const { name, hint } = reminderText.types[type];
  const when = next ? reminderText.when(next) : reminderText.none;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text aria-hidden variant="label">
          {name}
        </Text>
        {hint && (
          <Text variant="small" tone={next?.isMoved ? 'gold' : 'onSurfaceVariant'}>
            {next?.isMoved ? reminderText.moved : hint}
          </Text>
        )}
        <View accessible role="group" aria-label={`${reminderText.next}, ${name}: ${when}`}>
          <Text
            variant="smallLabel"
            tone={next ? 'primary' : 'onSurfaceVariant'}
          >{`${reminderText.next}: ${when}`}</Text>
        </View>
      </View>
      <View style={disabled && DISABLED_LOOK}>
        <SwitchTrack on={on} />
      </View>
      <TapCover
        role="switch"
        aria-label={name}
        aria-checked={on}
        disabled={disabled}
        onPress={() => onChange(!on)}
        onRepeat={ignoreRepeat}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    paddingVertical: 3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  words: { flex: 1, gap: 1 },
});
