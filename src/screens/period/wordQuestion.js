import { dayOfVakit } from '@ibadet/core/domain/prayer/vakits.js';
import { yesOrNo } from '../../components/ui/QuestionDialog.js';
import { common } from '../../strings/common.js';
import { exemptText } from '../../strings/exemption.js';

/** @import { PeriodQuestion, Wish } from '@ibadet/core/domain/exemption/periodEdits.js' */

/**
 * What `planPeriod` needs to know, in words, and what each answer adds to the wish.
 * @param {PeriodQuestion} question
 * @param {import('@ibadet/core/domain/exemption/periods.js').Interval} period
 * @param {(answer: Partial<Wish>) => void} answer
 * @returns {import('../../components/ui/QuestionDialog.js').Question}
 */
export function wordQuestion(question, period, answer) {
  /** @param {Partial<Wish>} added */
  const adding = (added) => () => answer(added);
  /** @param {Partial<Wish>} added */
  const confirming = (added) => ({ label: common.confirm, onPress: adding(added) });

  switch (question.about) {
    case 'running':
      return {
        ...exemptText.isRunning(period),
        answers: yesOrNo(
          adding({ mayBeRunning: false, until: null }),
          adding({ mayBeRunning: false }),
        ),
      };
    case 'postnatal':
      return { ...exemptText.isPostnatal(period), answers: [confirming({ kind: 'postnatal' })] };
    case 'tooLong':
      return { title: exemptText.cannotSave, body: exemptText.tooLong(period), answers: [] };
    case 'tooNear':
      return { ...exemptText.tooNear, answers: [confirming({ isSure: true })] };
    case 'fasts': {
      const { hasFirst, laterDays } = question;
      const keepFirst = adding({ voidsFasts: true, keepsFirstFast: true });
      if (laterDays.length === 0) {
        const answers = yesOrNo(keepFirst, adding({ voidsFasts: true }));
        return { ...exemptText.fastCompleted, answers };
      }
      return {
        ...exemptText.voidsFasts(hasFirst ? [dayOfVakit(period.from), ...laterDays] : laterDays),
        answers: [
          confirming({ voidsFasts: true }),
          ...(hasFirst ? [{ label: exemptText.firstFastCompleted, onPress: keepFirst }] : []),
        ],
      };
    }
  }
}
