import { addMonths, monthOf } from '@ibadet/core/domain/calendar/days.js';
import { hijriMonthsIn } from '@ibadet/core/domain/calendar/hijri.js';
import { entriesOf } from '@ibadet/core/domain/entries.js';
import { useCallback, useState } from 'react';
import { CalendarLegend } from '../../components/calendar/CalendarLegend.js';
import { MonthGrid } from '../../components/calendar/MonthGrid.js';
import { PeriodPanel } from '../../components/calendar/PeriodPanel.js';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { Button } from '../../components/ui/Button.js';
import { Swipeable } from '../../components/ui/Swipeable.js';
import { useSelect, useToday } from '../../store/hooks.js';
import { selectJournal } from '../../store/journal.js';
import { selectSettings } from '../../store/settings.js';
import { calendarText } from '../../strings/calendar.js';
import { common } from '../../strings/common.js';
import { formatHijriSpan, formatMonth } from '../../strings/dates.js';

/** @import { Day, Month } from '@ibadet/core/domain/calendar/days.js' */

/** @param {import('../../routes/routeTable.js').ScreenProps<'Calendar'>} props */
export function CalendarScreen({ navigation }) {
  const today = useToday();
  const { trackingStart, hijriOffset } = useSelect(selectSettings);
  // Until the user turns it, the calendar follows today.
  const [turnedTo, setTurnedTo] = useState(/** @type {Month | null} */ (null));
  const month = turnedTo ?? monthOf(today);
  const entries = useSelect((state) => entriesOf(selectJournal(state), month));
  const onOpenDay = useCallback(
    (/** @type {Day} */ day) => navigation.navigate('Day', { day }),
    [navigation],
  );

  /** @param {number} count */
  const canStep = (count) => hijriMonthsIn(addMonths(month, count), hijriOffset).length > 0;
  /** @param {number} count */
  const onStep = (count) => canStep(count) && setTurnedTo(addMonths(month, count));

  return (
    <ScreenFrame
      title={calendarText.title}
      onMenu={navigation.openDrawer}
      action={
        <Button
          kind="plain"
          icon="calendar-today"
          label={common.goHome}
          onPress={() => setTurnedTo(null)}
        />
      }
    >
      <PeriodPanel
        gregorian={formatMonth(month)}
        hijri={formatHijriSpan(hijriMonthsIn(month, hijriOffset))}
        stepper={{ previous: calendarText.previous, next: calendarText.next, canStep, onStep }}
      />
      <Swipeable onTurn={onStep}>
        <MonthGrid {...{ month, entries, today, trackingStart, hijriOffset, onOpenDay }} />
        <CalendarLegend />
      </Swipeable>
    </ScreenFrame>
  );
}
