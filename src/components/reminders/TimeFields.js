import { StyleSheet, View } from 'react-native';
import { reminderText } from '../../strings/reminders.js';
import { Field } from '../forms/Field.js';
import { TextBox } from '../forms/TextBox.js';
import { TEXT_SCALE } from '../theme.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

/** @import { TimeSetting } from '@ibadet/core/domain/reminders/reminderSettings.js' */

/**
 * Two times side by side. Each is saved on Enter, or on leaving it.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.hint
 * @param {TimeSetting[]} props.names
 * @param {(name: TimeSetting) => { text: string, error?: string }} props.boxOf
 * @param {(name: TimeSetting, text: string) => void} props.onType
 * @param {(name: TimeSetting) => void} props.onDone
 */
export function TimeFields({ label, hint, names, boxOf, onType, onDone }) {
  return (
    <Field
      label={label}
      hint={hint}
      hintLines={2}
      error={names.map((name) => boxOf(name).error).find(Boolean)}
    >
      <Row style={styles.pair}>
        {names.map((name) => (
          <View key={name} style={styles.time}>
            <Text aria-hidden variant="small" tone="onSurfaceVariant">
              {reminderText.shortTimes[name]}
            </Text>
            <TextBox
              aria-label={reminderText.times[name]}
              value={boxOf(name).text}
              invalid={Boolean(boxOf(name).error)}
              onChangeText={(text) => onType(name, text)}
              onSubmitEditing={() => onDone(name)}
              onBlur={() => onDone(name)}
            />
          </View>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  pair: { columnGap: 10 },
  time: { flexGrow: 1, flexShrink: 1, flexBasis: 100 * TEXT_SCALE, gap: 4 },
});
