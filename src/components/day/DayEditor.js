import { RAMAZAN } from '@ibadet/core/domain/calendar/hijri.js';
import { countedFast } from '@ibadet/core/domain/fasting/fasts.js';
import { TIMES, ticksAt, withAllDue } from '@ibadet/core/domain/prayer/prayers.js';
import { StyleSheet, View } from 'react-native';
import { prayerText } from '../../strings/prayers.js';
import { Row } from '../ui/Row.js';
import { ExemptSwitch } from './ExemptSwitch.js';
import { FastControl } from './FastControl.js';
import { FastNote } from './FastNote.js';
import { PrayerCard } from './PrayerCard.js';
import { TickAllButton } from './TickAllButton.js';

/**
 * @import { Time } from '@ibadet/core/domain/prayer/prayers.js'
 * @import { ReactNode } from 'react'
 */

/**
 * One day's prayers, and what a tap on them does.
 * @typedef {object} PrayerDay
 * @property {import('@ibadet/core/domain/entries/entries.js').Entry} entry
 * @property {import('@ibadet/core/domain/prayer/prayerTimes.js').PrayerTimes | null} times
 * @property {boolean} withCuma
 * @property {boolean} disabled
 * @property {import('./PartToggle.js').ToggleProps['onTick']} onTick
 * @property {() => void} onTickAll
 */

/**
 * One day's controls, the same on Today and in the day editor.
 * @param {object} props
 * @param {PrayerDay} props.prayers
 * @param {PrayerDay | null} [props.lastNight] Before dawn, it has the yatsı card and the all-farz button.
 * @param {Time | null} props.currentTime
 * @param {import('@ibadet/core/domain/calendar/hijri.js').HijriDate} props.hijri
 * @param {boolean} props.offersExempt
 * @param {ReactNode} [props.closedNote] In place of the all-farz button, on a day that takes no edit.
 * @param {ReactNode} [props.note] Under the prayers.
 * @param {(status: import('@ibadet/core/domain/fasting/fasts.js').FastStatus | null) => void} props.onFast
 * @param {(exempt: boolean) => void} props.onExempt
 * @param {number} [props.fastsOwed]
 * @param {() => void} [props.onOpenFasting]
 */
export function DayEditor({
  prayers,
  lastNight,
  currentTime,
  hijri,
  offersExempt,
  closedNote,
  note,
  fastsOwed,
  ...on
}) {
  const { entry, times, disabled } = prayers;
  const bulkDay = lastNight ?? prayers;
  const allPrayed = withAllDue(bulkDay.entry.ticks, bulkDay.withCuma) === bulkDay.entry.ticks;
  const fastsFirst = hijri.month === RAMAZAN;
  const fast = (
    <FastControl
      {...{ hijri, times, disabled }}
      chosen={entry.fast && countedFast(entry, hijri) === 'kept' ? 'kept' : entry.fast}
      owed={fastsOwed}
      onFast={on.onFast}
      onOpenSummary={on.onOpenFasting}
    />
  );

  return (
    <View style={styles.cards}>
      {closedNote}
      {fastsFirst && fast}
      <Row style={styles.head}>
        {!closedNote && (
          <TickAllButton
            label={lastNight ? prayerText.tickAllYesterday : prayerText.tickAll}
            isDone={allPrayed}
            onPress={bulkDay.onTickAll}
          />
        )}
        {(offersExempt || entry.exempt) && (
          <ExemptSwitch on={entry.exempt} disabled={disabled} onChange={on.onExempt} />
        )}
      </Row>
      {TIMES.map((time) => {
        const day = (time === 'yatsi' && lastNight) || prayers;
        return (
          <PrayerCard
            key={time}
            time={time}
            times={day.times}
            ticks={ticksAt(day.entry.ticks, time)}
            isExempt={ticksAt(day.entry.exemptParts, time) !== 0}
            isCurrent={time === currentTime}
            isLastNight={day === lastNight}
            withCuma={day.withCuma}
            disabled={day.disabled}
            onTick={day.onTick}
          />
        );
      })}
      {note}
      {!fastsFirst && fast}
      <FastNote entry={entry} hijri={hijri} />
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: 0, justifyContent: 'flex-end' },
  cards: { gap: 6 },
});
