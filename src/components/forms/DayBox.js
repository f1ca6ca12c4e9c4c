import { makeDay } from '@ibadet/core/domain/calendar/days.js';
import { EARLIEST_TYPED_YEAR, parsePastDay } from '@ibadet/core/domain/input/typedInput.js';
import { StyleSheet } from 'react-native';
import { common } from '../../strings/common.js';
import { MONTHS, formatTypedDay } from '../../strings/dates.js';
import { dayRefusals } from '../../strings/typedInput.js';
import { TEXT_SCALE } from '../theme.js';
import { Row } from '../ui/Row.js';
import { DatePicker } from './DatePicker';
import { TextBox } from './TextBox.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

/** Half-typed dates fail in these ways, so they are pointed out only on saving. */
const UNFINISHED = ['empty', 'format', 'shortYear'];

/**
 * @param {string} text
 * @param {Day} today
 * @param {boolean} submitted
 */
export function readDayBox(text, today, submitted) {
  const { value, cause } = parsePastDay(text, today, MONTHS);
  return {
    value,
    error: cause && (submitted || !UNFINISHED.includes(cause)) ? dayRefusals[cause] : undefined,
  };
}

/**
 * A day up to today, typed or picked.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.text
 * @param {Day} props.today
 * @param {boolean} props.invalid
 * @param {(text: string) => void} props.onChange
 * @param {() => void} props.onSubmit
 * @param {import('react').ReactNode} [props.children] Further buttons in its row.
 */
export function DayBox({ label, text, today, invalid, onChange, onSubmit, children }) {
  return (
    <Row>
      <TextBox
        aria-label={label}
        value={text}
        invalid={invalid}
        onSubmitEditing={onSubmit}
        onChangeText={onChange}
        style={styles.box}
      />
      <DatePicker
        label={common.pickDate}
        value={parsePastDay(text, today, MONTHS).value ?? today}
        earliest={makeDay(EARLIEST_TYPED_YEAR, 1, 1)}
        latest={today}
        onPick={(day) => onChange(formatTypedDay(day))}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexShrink: 1, flexBasis: 115 * TEXT_SCALE, minWidth: 0 },
});
