import { useCallback, useState } from 'react';
import { Button } from '../components/Button.js';
import { CalendarLegend } from '../components/CalendarLegend.js';
import { MonthGrid } from '../components/MonthGrid.js';
import { PeriodPanel } from '../components/PeriodPanel.js';
import { ScreenFrame } from '../components/ScreenFrame.js';
import { Swipeable } from '../components/Swipeable.js';
import { addMonths, monthOf } from '../domain/days.js';
import { entriesOf } from '../domain/entries.js';
import { hijriMonthsIn } from '../domain/hijri.js';
import { useSelect, useToday } from '../store/hooks.js';
import { selectJournal, selectSettings } from '../store/selectors.js';
import { calendarText, common, formatHijriSpan, formatMonth, screenTitles } from '../strings.js';

/** @import { Day, Month } from '../domain/days.js' */

/** @param {import('../routes/routeList.js').TabProps<'Calendar'>} props */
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
      title={screenTitles.Calendar}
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
