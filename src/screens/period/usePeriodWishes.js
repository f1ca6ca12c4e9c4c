import { planPeriod } from '@ibadet/core/domain/exemption/periodEdits.js';
import { dayOfVakit } from '@ibadet/core/domain/prayer/vakits.js';
import { useCallback, useState } from 'react';
import { useActions } from '../../store/hooks.js';
import { exemptText } from '../../strings/exemption.js';
import { wordQuestion } from './wordQuestion.js';

/**
 * @import { Wish } from '@ibadet/core/domain/exemption/periodEdits.js'
 * @import { Question } from '../../components/ui/QuestionDialog.js'
 */
/**
 * @typedef {object} Sequel
 * @property {() => void} [onAgreed] Once all is answered, just before it is stored.
 * @property {(day: string) => void} [onDetails] For its message, which then offers them.
 */

/** Takes a wish through its questions to the store, for every control that changes "Özel hâl". */
export function usePeriodWishes() {
  const { readPeriodInput, savePeriod, confirmChange } = useActions();
  const [question, ask] = useState(/** @type {Question | null} */ (null));

  const wishFor = useCallback(
    /**
     * @param {Wish} wish
     * @param {Sequel} [sequel]
     */
    function pursue(wish, sequel = {}) {
      const input = readPeriodInput();
      const plan = planPeriod(wish, input);
      const { period } = plan;
      if (period && plan.question) {
        /** @param {Partial<Wish>} answer */
        const goOn = (answer) => pursue({ ...wish, ...answer }, sequel);
        return ask(wordQuestion(plan.question, period, goOn));
      }
      const { onAgreed, onDetails } = sequel;
      onAgreed?.();
      const undo = savePeriod(plan);
      const followUp =
        period && onDetails
          ? { label: exemptText.details, onPress: () => onDetails(dayOfVakit(period.from)) }
          : undefined;
      if (undo)
        confirmChange({ text: exemptText.saved(period, dayOfVakit(input.now)), undo, followUp });
    },
    [readPeriodInput, savePeriod, confirmChange],
  );

  return { wishFor, ask, asked: question && { ...question, onClose: () => ask(null) } };
}
