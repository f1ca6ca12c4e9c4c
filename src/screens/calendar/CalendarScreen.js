import { addMonths, monthOf } from '@ibadet/core/domain/calendar/days.js';
import { hijriMonthsIn, monthsCovered } from '@ibadet/core/domain/calendar/hijri.js';
import { namedDaysIn } from '@ibadet/core/domain/calendar/namedDays.js';
import { entriesOf } from '@ibadet/core/domain/entries.js';
import { useCallback, useState } from 'react';
import { CalendarLegend } from '../../components/calendar/CalendarLegend.js';
import { MonthDialog } from '../../components/calendar/MonthDialog.js';
import { MonthGrid } from '../../components/calendar/MonthGrid.js';
import { NamedDayList } from '../../components/calendar/NamedDayList.js';
import { PeriodPanel } from '../../components/calendar/PeriodPanel.js';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { Button } from '../../components/ui/Button.js';
import { Swipeable } from '../../components/ui/Swipeable.js';
import { selectCalendar } from '../../store/calendar.js';
import { useSelect, useToday } from '../../store/hooks.js';
import { selectJournal } from '../../store/journal.js';
import { selectSettings } from '../../store/settings.js';
import { calendarText } from '../../strings/calendar.js';
import { common } from '../../strings/common.js';
import { formatHijriSpan, formatMonth } from '../../strings/dates.js';
import { useTurnedPeriod } from './useTurnedPeriod.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

/** @param {import('../../routes/routeTable.js').ScreenProps<'Calendar'>} props */
export function CalendarScreen({ navigation, route }) {
  const today = useToday();
  const { trackingStart } = useSelect(selectSettings);
  const calendar = useSelect(selectCalendar);
  // A tap on Today's date sends new params, and means this month.
  const [month, turnTo] = useTurnedPeriod(monthOf(today), route.params);
  const [isJumping, setJumping] = useState(false);
  const entries = useSelect((state) => entriesOf(selectJournal(state), month));
  const onOpenDay = useCallback(
    (/** @type {Day} */ day) => navigation.navigate('Day', { day }),
    [navigation],
  );

  const { first, last } = monthsCovered(calendar);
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
        <MonthGrid {...{ month, entries, today, trackingStart, calendar, onOpenDay }} />
        <NamedDayList runs={namedDaysIn(month, calendar)} />
        <CalendarLegend />
      </Swipeable>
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
