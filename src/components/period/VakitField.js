import { addDays, daysFrom } from '@ibadet/core/domain/calendar/days.js';
import { dayOfVakit, SLOTS, slotOf, vakitAt } from '@ibadet/core/domain/prayer/vakits.js';
import { StyleSheet } from 'react-native';
import { formatDayOfYear } from '../../strings/dates.js';
import { exemptText } from '../../strings/exemption.js';
import { Field } from '../forms/Field.js';
import { Select } from '../forms/Select.js';
import { TEXT_SCALE } from '../theme.js';
import { Row } from '../ui/Row.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Slot, Vakit } from '@ibadet/core/domain/prayer/vakits.js'
 */

/**
 * The day and the vakit at which a period begins or ends.
 * @param {object} props
 * @param {'from' | 'until'} props.edge
 * @param {Vakit | null} props.value Null for an end that has not come.
 * @param {Day} props.first
 * @param {Day} props.last
 * @param {Vakit} props.now
 * @param {boolean} [props.mayBeOpen]
 * @param {string} [props.error]
 * @param {(vakit: Vakit | null) => void} props.onChange
 */
export function VakitField({ edge, value, first, last, now, mayBeOpen, error, onChange }) {
  const words = exemptText.edges[edge];
  const day = value === null ? '' : dayOfVakit(value);
  const inRange = Array.from({ length: daysFrom(first, last) + 1 }, (_, at) => addDays(first, at));
  const days = [...new Set([...inRange, day])].filter(Boolean).sort();
  const dayOptions = days.map((each) => ({ value: each, label: formatDayOfYear(each) }));
  if (mayBeOpen || value === null) dayOptions.push({ value: '', label: exemptText.notEnded });

  /** @param {Day} chosen */
  const slotsOn = (chosen) =>
    edge === 'until' && chosen < dayOfVakit(now) ? SLOTS : SLOTS.slice(0, -1);

  /** @param {Day} chosen */
  function chooseDay(chosen) {
    if (!chosen) return onChange(null);
    const slot = slotOf(value ?? now);
    onChange(slotsOn(chosen).includes(slot) ? vakitAt(chosen, slot) : now);
  }

  return (
    <Field label={words.title} hint={words.hint} error={error}>
      <Row>
        <Select
          label={words.day}
          options={dayOptions}
          value={day}
          onChange={chooseDay}
          style={styles.picker}
        />
        {value !== null && (
          <Select
            label={words.slot}
            options={[...new Set([...slotsOn(day), slotOf(value)])].map((slot) => ({
              value: slot,
              label: exemptText.slots[slot],
            }))}
            value={slotOf(value)}
            onChange={(slot) => onChange(vakitAt(day, /** @type {Slot} */ (slot)))}
            style={styles.picker}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, flexShrink: 1, flexBasis: 130 * TEXT_SCALE },
});
