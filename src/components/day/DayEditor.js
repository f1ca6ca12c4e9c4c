import { RAMAZAN } from '@ibadet/core/domain/calendar/hijri.js';
import { countedFast } from '@ibadet/core/domain/fasting/fasts.js';
import { ticksAt, TIMES, withAllDue } from '@ibadet/core/domain/prayer/prayers.js';
import { StyleSheet, View } from 'react-native';
import { noteOnFast } from '../../strings/fasting.js';
import { prayerText } from '../../strings/prayers.js';
import { ExemptSwitch } from '../period/ExemptSwitch.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { FastControl } from './FastControl.js';
import { PrayerCard } from './PrayerCard.js';
import { TeravihRow } from './TeravihRow.js';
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
 * @property {boolean} hasTeravih
 * @property {(ticked: boolean) => void} onTeravih
 * @property {() => void} onTickAll
 */

/** At sahur it is a day ahead of the prayers, and then lies outside their heading.
 * @typedef {Pick<PrayerDay, 'entry' | 'times' | 'disabled'> & { hijri: import('@ibadet/core/domain/calendar/hijri.js').HijriDate, name?: string, isAhead: boolean }} FastDay */

/**
 * One day's controls, the same on Today and in the day editor.
 * @param {object} props
 * @param {PrayerDay} props.prayers
 * @param {FastDay} props.fastDay
 * @param {string} [props.nightHeading] Until imsak, Today's list is yesterday's, and says so.
 * @param {Time | null} props.currentTime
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
  fastDay,
  nightHeading,
  currentTime,
  offersExempt,
  closedNote,
  note,
  fastsOwed,
  ...on
}) {
  const { entry, withCuma, disabled } = prayers;
  const { hijri } = fastDay;
  const fastsFirst = hijri.month === RAMAZAN;
  const fast = (
    <FastControl
      hijri={hijri}
      times={fastDay.times}
      dayName={fastDay.name}
      note={noteOnFast(fastDay.entry, hijri)}
      disabled={fastDay.disabled}
      chosen={
        fastDay.entry.fast && countedFast(fastDay.entry, hijri) === 'kept'
          ? 'kept'
          : fastDay.entry.fast
      }
      owed={fastsOwed}
      onFast={on.onFast}
      onOpenSummary={on.onOpenFasting}
    />
  );

  return (
    <View style={styles.cards}>
      {closedNote}
      {fastsFirst && fastDay.isAhead && fast}
      {nightHeading && (
        <View style={styles.night}>
          <Icon name="weather-night" size={18} tone="gold" />
          <Text
            role="heading"
            aria-level={2}
            variant="heading"
            tone="gold"
            style={styles.nightText}
          >
            {nightHeading}
          </Text>
        </View>
      )}
      {fastsFirst && !fastDay.isAhead && fast}
      <Row style={styles.head}>
        {!closedNote && (
          <TickAllButton
            label={nightHeading ? prayerText.tickAllYesterday : prayerText.tickAll}
            isDone={withAllDue(entry.ticks, withCuma) === entry.ticks}
            onPress={prayers.onTickAll}
          />
        )}
        {(offersExempt || entry.exempt) && (
          <ExemptSwitch on={entry.exempt} disabled={disabled} onChange={on.onExempt} />
        )}
      </Row>
      {TIMES.map((time) => (
        <PrayerCard
          key={time}
          {...{ time, withCuma, disabled }}
          times={prayers.times}
          ticks={ticksAt(entry.ticks, time)}
          isExempt={ticksAt(entry.exemptParts, time) !== 0}
          isCurrent={time === currentTime}
          onTick={prayers.onTick}
        />
      ))}
      {prayers.hasTeravih && (
        <TeravihRow ticked={entry.teravih} disabled={disabled} onTick={prayers.onTeravih} />
      )}
      {note}
      {!fastsFirst && fast}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: 0, justifyContent: 'flex-end' },
  cards: { gap: 4 },
  night: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 4 },
  nightText: { flexShrink: 1 },
});
