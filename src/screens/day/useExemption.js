import { isCarriedOn } from '@ibadet/core/domain/exemption/exemptDays.js';
import { countCarriedAfter } from '@ibadet/core/domain/exemption/runs.js';
import { mayBeVoided } from '@ibadet/core/domain/fasting/fasts.js';
import { useMemo, useRef, useState } from 'react';
import { useActions, useGetState } from '../../store/hooks.js';
import { selectEntry, selectJournal } from '../../store/journal.js';
import { common } from '../../strings/common.js';
import { exemptText } from '../../strings/exemption.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { FastStatus } from '@ibadet/core/domain/fasting/fasts.js'
 * @import { Question } from '../../components/ui/QuestionDialog.js'
 */

/**
 * @param {() => void} onYes
 * @param {() => void} onNo
 */
const yesOrNo = (onYes, onNo) => [
  { label: common.yes, onPress: onYes },
  { label: common.no, onPress: onNo },
];

/**
 * What the "Özel hâl" switch does on a day, and the questions that come with it.
 * @param {Day} day
 * @param {Day} fastDay Before sahur, the day before.
 */
export function useExemption(day, fastDay) {
  const { setExempt, setExemptDetails, setFast, confirmChange } = useActions();
  const getState = useGetState();
  const [question, ask] = useState(/** @type {Question | null} */ (null));
  const [detailsDay, showDetailsOf] = useState(/** @type {Day | null} */ (null));
  const stillOnDay = useRef('');

  const handlers = useMemo(() => {
    const entry = () => selectEntry(getState(), day);
    const carriedAfter = () => countCarriedAfter(selectJournal(getState()), day);

    /**
     * @param {boolean} on
     * @param {boolean} [voidsFast]
     */
    function turn(on, voidsFast) {
      const wasCarried = isCarriedOn(day, entry());
      const undo = setExempt(day, on, { voidsFast });
      const { run } = entry();
      if (!undo || !(on ? run && day === getState().today : wasCarried)) return;
      confirmChange({
        text: on ? exemptText.turnedOn : exemptText.turnedOff(Boolean(run)),
        undo,
        followUp: run
          ? {
              label: on ? exemptText.details : exemptText.nameTime,
              onPress: () => showDetailsOf(day),
            }
          : undefined,
      });
    }

    return {
      /** @param {boolean} on */
      onExempt(on) {
        if (mayBeVoided(entry().fast, on)) {
          ask({
            ...exemptText.fastCompleted,
            answers: yesOrNo(
              () => turn(true),
              () => turn(true, true),
            ),
          });
        } else if (isCarriedOn(day, entry()) && carriedAfter() > 0) {
          ask({
            ...exemptText.hasEnded(day, carriedAfter()),
            answers: [{ label: common.confirm, onPress: () => turn(false) }],
          });
        } else turn(on);
      },

      /** @param {FastStatus | null} status */
      onFast(status) {
        const { exempt, exemptFromFast } = selectEntry(getState(), fastDay);
        if (!mayBeVoided(status, exemptFromFast)) return setFast(fastDay, status);
        function keep() {
          if (!exempt) setExemptDetails(fastDay, { ended: 'night' });
          setFast(fastDay, status);
        }
        const words = exempt ? exemptText.fastCompleted : exemptText.endedBeforeImsak;
        ask({ ...words, answers: yesOrNo(keep, () => setFast(fastDay, 'excused')) });
      },

      /** @param {Day} prayedDay Before dawn, it can be the day before. */
      onDuePrayed(prayedDay) {
        const isCarried =
          entry().exempt && isCarriedOn(prayedDay, selectEntry(getState(), prayedDay));
        if (!isCarried || stillOnDay.current === day) return;
        const answers = yesOrNo(
          () => turn(false),
          () => (stillOnDay.current = day),
        );
        ask({ ...exemptText.hasEnded(day, carriedAfter()), answers });
      },
    };
  }, [day, fastDay, getState, setExempt, setExemptDetails, setFast, confirmChange]);

  return { ...handlers, question, closeQuestion: () => ask(null), detailsDay, showDetailsOf };
}
