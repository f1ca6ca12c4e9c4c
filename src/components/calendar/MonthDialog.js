import { yearOf, zeroPad } from '@ibadet/core/domain/calendar/days.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { calendarText } from '../../strings/calendar.js';
import { common } from '../../strings/common.js';
import { MONTHS } from '../../strings/dates.js';
import { Select } from '../forms/Select.js';
import { TEXT_SCALE } from '../theme.js';
import { Button } from '../ui/Button.js';
import { Dialog } from '../ui/Dialog.js';
import { Row } from '../ui/Row.js';

/** @import { Month } from '@ibadet/core/domain/calendar/days.js' */

/**
 * Picks any month of any year.
 * @param {object} props
 * @param {Month} props.shown
 * @param {Month} props.first
 * @param {Month} props.last
 * @param {(month: Month) => void} props.onPick
 * @param {() => void} props.onClose Called after a pick too.
 */
export function MonthDialog({ shown, first, last, onPick, onClose }) {
  const [year, setYear] = useState(String(yearOf(shown)));
  const years = Array.from({ length: yearOf(last) - yearOf(first) + 1 }, (_, index) =>
    String(yearOf(first) + index),
  );

  return (
    <Dialog title={calendarText.jump} onClose={onClose}>
      <Select
        label={calendarText.year}
        options={years.map((value) => ({ value, label: value }))}
        value={year}
        onChange={setYear}
      />
      <Row>
        {MONTHS.map((name, index) => {
          const month = `${year}-${zeroPad(index + 1)}`;
          return (
            <Button
              key={name}
              label={name}
              kind={month === shown ? 'filled' : 'tonal'}
              disabled={month < first || month > last}
              style={styles.month}
              onPress={() => {
                onPick(month);
                onClose();
              }}
            />
          );
        })}
      </Row>
      <Button kind="plain" label={common.cancel} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 1, flexBasis: TEXT_SCALE > 1.1 ? '45%' : '30%', paddingHorizontal: 0 },
});
