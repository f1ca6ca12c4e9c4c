import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { mayBeVoided } from '@ibadet/core/domain/fasting/fasts.js';
import { isNightPart } from '@ibadet/core/domain/prayer/prayers.js';
import { useCallback, useState } from 'react';
import { useActions, useSelect, useToday } from '../../store/hooks.js';
import { selectEntry } from '../../store/journal.js';
import { selectOffersLastNight } from '../../store/prayers.js';
import { selectSettings } from '../../store/settings.js';
import { common } from '../../strings/common.js';
import { dayText } from '../../strings/day.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { FastStatus } from '@ibadet/core/domain/fasting/fasts.js'
 * @import { Part, Ticks } from '@ibadet/core/domain/prayer/prayers.js'
 */

/** @typedef {import('../../components/ui/QuestionDialog.js').Question} Question */

/** One day's records and what each tap on them does, for Today and the day editor.
 * @param {Day} day */
export function useDayEditor(day) {
  const actions = useActions();
  const today = useToday();
  const entry = useSelect((state) => selectEntry(state, day));
  const { gender, hijriOffset } = useSelect(selectSettings);
  const asksWhichDay = useSelect((state) => day === state.today && selectOffersLastNight(state));
  const [question, setQuestion] = useState(/** @type {Question | null} */ (null));
  const [lastBulk, setLastBulk] = useState(
    /** @type {{ shownOn: Day, day: Day, added: Ticks } | null} */ (null),
  );
  const undoable = lastBulk?.shownOn === day ? lastBulk : null;
  const [tickedYesterday, setTickedYesterday] = useState(false);

  const onMeantDay = useCallback(
    /** @param {(day: Day) => void} record */
    (record) => {
      if (!asksWhichDay) return record(day);
      const { forYesterday, forToday, ...words } = dayText.whichDay;
      function recordForYesterday() {
        record(addDays(day, -1));
        setTickedYesterday(true);
      }
      setQuestion({
        ...words,
        answers: [
          { label: forYesterday, onPress: recordForYesterday },
          { label: forToday, onPress: () => record(day) },
        ],
      });
    },
    [asksWhichDay, day],
  );

  const onTick = useCallback(
    /** @param {Part} part @param {boolean} ticked */
    (part, ticked) => {
      // Unticking can only mean the tick on screen.
      if (ticked && isNightPart(part)) onMeantDay((meant) => actions.setPart(meant, part, true));
      else actions.setPart(day, part, ticked);
    },
    [actions, day, onMeantDay],
  );

  /** @param {FastStatus} status */
  const askIfCompleted = (status) =>
    setQuestion({
      ...dayText.fastCompleted,
      answers: [
        { label: common.yes, onPress: () => actions.setExemptWithFast(day, status, true) },
        { label: common.no, onPress: () => actions.setExemptWithFast(day, status, false) },
      ],
    });

  return {
    day,
    today,
    entry,
    gender,
    hijri: toHijri(day, hijriOffset),
    question,
    tickedYesterday,
    onTick,
    onCloseQuestion: () => setQuestion(null),
    onDismissToast: () => setTickedYesterday(false),

    onTickAll: () =>
      onMeantDay((meant) => {
        const added = actions.tickAllDue(meant);
        if (added) setLastBulk({ shownOn: day, day: meant, added });
      }),

    onUndoTickAll:
      undoable &&
      (() => {
        actions.untick(undoable.day, undoable.added);
        setLastBulk(null);
        setTickedYesterday(false);
      }),

    /** @param {FastStatus | null} status */
    onFast(status) {
      if (status && mayBeVoided(status, entry.exempt !== null)) askIfCompleted(status);
      else actions.setFast(day, status);
    },

    /** @param {boolean} exempt */
    onExempt(exempt) {
      if (entry.fast && mayBeVoided(entry.fast.status, exempt)) askIfCompleted(entry.fast.status);
      else actions.setExempt(day, exempt);
    },
  };
}
