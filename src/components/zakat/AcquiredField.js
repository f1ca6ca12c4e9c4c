import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { addHijriYears } from '@ibadet/core/domain/zakat/hawl.js';
import { StyleSheet } from 'react-native';
import { assetText } from '../../strings/assets.js';
import { formatTypedDay } from '../../strings/dates.js';
import { DayBox, readDayBox } from '../forms/DayBox.js';
import { Field } from '../forms/Field.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Row.js';

/** Over a year by either calendar. */
const OVER_A_YEAR_DAYS = 366;

/**
 * When an asset was acquired. It has no default, since the sum depends on it.
 * @param {Omit<Parameters<typeof DayBox>[0], 'label' | 'invalid'> & {
 *   submitted: boolean,
 *   calendar: import('@ibadet/core/domain/calendar/hijri.js').HijriCalendar,
 * }} props
 */
export function AcquiredField({ submitted, calendar, ...box }) {
  const { text, today, onChange } = box;
  const { value, error } = readDayBox(text, today, submitted);
  const hawlOn = value && addHijriYears(value, 1, calendar);
  return (
    <Field
      label={assetText.acquiredOn}
      hint={assetText.acquiredHint}
      hintLines={2}
      error={error && (text.trim() ? error : assetText.acquiredMissing)}
      status={hawlOn ? assetText.hawlShown(hawlOn <= today, hawlOn) : undefined}
    >
      <Row>
        <Button
          kind="tonal"
          label={assetText.overAYear}
          onPress={() => onChange(formatTypedDay(addDays(today, -OVER_A_YEAR_DAYS)))}
          style={styles.answer}
        />
        <Button
          kind="tonal"
          label={assetText.today}
          onPress={() => onChange(formatTypedDay(today))}
          style={styles.answer}
        />
      </Row>
      <DayBox {...box} label={assetText.acquiredOn} invalid={Boolean(error)} />
    </Field>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });
