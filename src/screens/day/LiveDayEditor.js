import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { mayBeVoided } from '@ibadet/core/domain/fasting/fasts.js';
import { useState } from 'react';
import { DayEditor } from '../../components/day/DayEditor.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { QuestionDialog } from '../../components/ui/QuestionDialog.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectCurrentTime, selectIsBeforeDawn } from '../../store/prayers.js';
import { selectSettings } from '../../store/settings.js';
import { common } from '../../strings/common.js';
import { dayText } from '../../strings/day.js';
import { usePrayerDay } from './usePrayerDay.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { FastStatus } from '@ibadet/core/domain/fasting/fasts.js'
 */

/**
 * A day's controls, tied to the store.
 * @param {{ day: Day, withLastNight?: boolean } & Pick<Parameters<typeof DayEditor>[0], 'hijri' | 'note' | 'closedNote' | 'onOpenFasting'>} props
 */
export function LiveDayEditor({ day, withLastNight, closedNote, ...passed }) {
  const actions = useActions();
  const prayers = usePrayerDay(day);
  const yesterday = usePrayerDay(withLastNight ? addDays(day, -1) : day);
  const { gender } = useSelect(selectSettings);
  // Before dawn the current vakit is yesterday's yatsı, which today's own page does not show.
  const currentTime = useSelect((state) =>
    day === state.today && (withLastNight || !selectIsBeforeDawn(state))
      ? selectCurrentTime(state)
      : null,
  );
  const [inDoubt, setInDoubt] = useState(
    /** @type {{ day: Day, status: FastStatus } | null} */ (null),
  );
  const { fast, exempt, unreadable } = prayers.entry;

  return (
    <>
      <DayEditor
        {...passed}
        prayers={prayers}
        lastNight={withLastNight ? yesterday : null}
        currentTime={currentTime}
        offersExempt={gender === 'female'}
        closedNote={
          unreadable ? <InlineNote kind="highlight">{dayText.unreadable}</InlineNote> : closedNote
        }
        onFast={(status) =>
          status && mayBeVoided(status, exempt)
            ? setInDoubt({ day, status })
            : actions.setFast(day, status)
        }
        onExempt={(on) =>
          fast && mayBeVoided(fast, on)
            ? setInDoubt({ day, status: fast })
            : actions.setExempt(day, on)
        }
      />
      {inDoubt && (
        <QuestionDialog
          {...dayText.fastCompleted}
          answers={[true, false].map((completed) => ({
            label: completed ? common.yes : common.no,
            onPress: () => actions.setExemptWithFast(inDoubt.day, inDoubt.status, completed),
          }))}
          onClose={() => setInDoubt(null)}
        />
      )}
    </>
  );
}
