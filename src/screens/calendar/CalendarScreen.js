import { addMonths, isDay, monthOf } from '@ibadet/core/domain/calendar/days.js';
import { hijriMonthsIn, monthsCovered } from '@ibadet/core/domain/calendar/hijri.js';
import { namedDaysIn } from '@ibadet/core/domain/calendar/namedDays.js';
import { entriesOf } from '@ibadet/core/domain/entries/entries.js';
import { pastDaysOf } from '@ibadet/core/domain/entries/rangeFill.js';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CalendarLegend } from '../../components/calendar/CalendarLegend.js';
import { MonthDialog } from '../../components/calendar/MonthDialog.js';
import { MonthGrid } from '../../components/calendar/MonthGrid.js';
import { NamedDayList } from '../../components/calendar/NamedDayList.js';
import { PeriodPanel } from '../../components/calendar/PeriodPanel.js';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { Button } from '../../components/ui/Button.js';
import { Swipeable } from '../../components/ui/Swipeable.js';
import { useSelect, useToday } from '../../store/hooks.js';
import { selectJournal } from '../../store/journal.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectSettings } from '../../store/subjects/settings.js';
import { calendarText } from '../../strings/calendar.js';
import { common } from '../../strings/common.js';
import { formatHijriSpan, formatMonth } from '../../strings/dates.js';
import { rangeText } from '../../strings/range.js';
import { RangeFiller } from '../range/RangeFiller.js';
import { useTurnedPeriod } from './useTurnedPeriod.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

/** Subscribes by itself, so that a tick redraws only the grid.
 * @param {Omit<import('react').ComponentProps<typeof MonthGrid>, 'entries'>} props */
function LiveMonthGrid(props) {
  const entries = useSelect((state) => entriesOf(selectJournal(state), props.month));
  return <MonthGrid {...props} entries={entries} />;
}

/** @param {{ month: string }} props */
function LiveLegend({ month }) {
  const entries = useSelect((state) => entriesOf(selectJournal(state), month));
  return (
    <CalendarLegend
      hasExempt={entries.some(({ exemptParts }) => exemptParts)}
      hasUncounted={entries.some(({ uncountedParts }) => uncountedParts)}
    />
  );
}

/** @param {import('../../routes/routeTable.js').ScreenProps<'Calendar'>} props */
export function CalendarScreen({ navigation, route }) {
  const today = useToday();
  const { trackingStart, mezhep } = useSelect(selectSettings);
  const calendar = useSelect(selectCalendar);
  const { first, last } = monthsCovered(calendar);
  // Each link sends new params. Without a month, it means this one.
  const asked = route.params?.ay ?? '';
  const isKnown = isDay(`${asked}-01`) && asked >= first && asked <= last;
  const [month, turnTo] = useTurnedPeriod(isKnown ? asked : monthOf(today), route.params);
  const [isFilling, setFilling] = useState(false);
  const [isJumping, setJumping] = useState(false);
  const onOpenDay = useCallback(
    (/** @type {Day} */ day) => navigation.navigate('Day', { day }),
    [navigation],
  );

  /** @param {number} count */
  const canStep = (count) => addMonths(month, count) >= first && addMonths(month, count) <= last;
  /** @param {number} count */
  const onStep = (count) => canStep(count) && turnTo(addMonths(month, count));

  return (
    <ScreenFrame
      title={calendarText.title}
      onMenu={navigation.openDrawer}
      action={
        <Button
          kind="plain"
          icon="calendar-today"
          label={common.goHome}
          onPress={() => turnTo(monthOf(today))}
        />
      }
    >
      <PeriodPanel
        gregorian={formatMonth(month)}
        hijri={formatHijriSpan(hijriMonthsIn(month, calendar))}
        stepper={{ previous: calendarText.previous, next: calendarText.next, canStep, onStep }}
        action={{ spoken: calendarText.jump, onPress: () => setJumping(true) }}
      />
      <Swipeable onTurn={onStep}>
        <LiveMonthGrid {...{ month, today, trackingStart, mezhep, calendar, onOpenDay }} />
        <Button
          kind="tonal"
          icon="calendar-range"
          label={rangeText.title}
          onPress={() => setFilling(true)}
          style={styles.fill}
        />
        <NamedDayList runs={namedDaysIn(month, calendar)} />
        <LiveLegend month={month} />
      </Swipeable>
      {isFilling && (
        <RangeFiller
          initial={{ ...pastDaysOf(month, today), kind: 'due' }}
          onClose={() => setFilling(false)}
        />
      )}
      {isJumping && (
        <MonthDialog
          {...{ first, last }}
          shown={month}
          onPick={turnTo}
          onClose={() => setJumping(false)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fill: { marginTop: 8 } });
