import { useCallback, useState } from 'react';
import { addDays } from '../domain/days.js';
import { isFasted } from '../domain/fasts.js';
import { toHijri } from '../domain/hijri.js';
import { isNightPart } from '../domain/prayers.js';
import { useActions, useSelect, useToday } from './hooks.js';
import { selectEntry, selectOffersLastNight, selectSettings } from './selectors.js';

/**
 * @import { Day } from '../domain/days.js'
 * @import { FastStatus } from '../domain/fasts.js'
 * @import { Part, Ticks } from '../domain/prayers.js'
 */

/**
 * An open question, with what to do for its first answer ("Dün için", "Evet") or its second.
 * @typedef {{ topic: 'whichDay' | 'fastCompleted', answer: (first: boolean) => void }} Question
 */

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
      setQuestion({
        topic: 'whichDay',
        answer(forYesterday) {
          record(forYesterday ? addDays(day, -1) : day);
          setTickedYesterday(forYesterday);
        },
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
    onDismissNotice: () => setTickedYesterday(false),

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
      if (!isFasted(status) || !entry.exempt) return actions.setFast(day, status);
      setQuestion({
        topic: 'fastCompleted',
        answer: (completed) => actions.setFast(day, completed ? status : 'excused'),
      });
    },

    /** @param {boolean} exempt */
    onExempt(exempt) {
      if (!exempt || !isFasted(entry.fast?.status)) return void actions.setExempt(day, exempt);
      setQuestion({
        topic: 'fastCompleted',
        answer(completed) {
          actions.setExempt(day, true);
          if (!completed) actions.setFast(day, 'excused');
        },
      });
    },
  };
}
