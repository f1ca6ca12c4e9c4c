import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { DayEditor } from '../../components/day/DayEditor.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { QuestionDialog } from '../../components/ui/QuestionDialog.js';
import { useSelect } from '../../store/hooks.js';
import { selectCurrentTime, selectIsBeforeDawn } from '../../store/subjects/prayers.js';
import { selectSettings } from '../../store/subjects/settings.js';
import { dayText } from '../../strings/day.js';
import { ExemptDetailsRow, LiveExemptDetails } from './ExemptDetails.js';
import { useExemption } from './useExemption.js';
import { usePrayerDay } from './usePrayerDay.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

/**
 * A day's controls, tied to the store.
 * @param {{ day: Day, withLastNight?: boolean, children?: import('react').ReactNode }
 *   & Pick<Parameters<typeof DayEditor>[0], 'hijri' | 'note' | 'closedNote' | 'fastsOwed' | 'onOpenFasting'>} props
 */
export function LiveDayEditor({ day, withLastNight, closedNote, children, ...passed }) {
  const { onExempt, onFast, onDuePrayed, question, closeQuestion, detailsDay, showDetailsOf } =
    useExemption(day);
  const prayers = usePrayerDay(day, onDuePrayed);
  const yesterday = usePrayerDay(withLastNight ? addDays(day, -1) : day, onDuePrayed);
  const { gender } = useSelect(selectSettings);
  // Before dawn the current vakit is yesterday's yatsı, which today's own page does not show.
  const currentTime = useSelect((state) =>
    day === state.today && (withLastNight || !selectIsBeforeDawn(state))
      ? selectCurrentTime(state)
      : null,
  );

  return (
    <>
      <DayEditor
        {...passed}
        {...{ prayers, currentTime, onFast, onExempt }}
        lastNight={withLastNight ? yesterday : null}
        offersExempt={gender === 'female'}
        closedNote={
          prayers.entry.unreadable ? (
            <InlineNote kind="highlight">{dayText.unreadable}</InlineNote>
          ) : (
            closedNote
          )
        }
      />
      {children}
      {/* Last, so that it moves nothing when it comes. */}
      {!prayers.disabled && <ExemptDetailsRow day={day} onPress={() => showDetailsOf(day)} />}
      {question && <QuestionDialog {...question} onClose={closeQuestion} />}
      {detailsDay && <LiveExemptDetails day={detailsDay} onClose={() => showDetailsOf(null)} />}
    </>
  );
}
