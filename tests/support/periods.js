// "Özel hâl" as its controls drive it, with the user's answers given beforehand.
import { switchOff, switchOn, wishForRange } from '@ibadet/core/domain/exemption/periodControls.js';
import { planPeriod } from '@ibadet/core/domain/exemption/periodEdits.js';

const AGREEING = { mayBeRunning: false, isSure: true, voidsFasts: true };

export function periodHelpers({ readPeriodInput, savePeriod }) {
  /** Stores a wish, unless a question is left open. By default she agrees, and nothing still runs. */
  function wishFor(wish, answers = AGREEING) {
    const plan = planPeriod({ ...wish, ...answers }, readPeriodInput());
    return plan.question ?? savePeriod(plan);
  }

  return {
    wishFor,

    /** A dialog that the switch opens is saved as it is filled in. */
    setExempt(day, on, answers) {
      const input = readPeriodInput();
      const step = day <= input.today && (on ? switchOn : switchOff)(day, input);
      return step ? wishFor(step.wish ?? step.draft, answers) : null;
    },

    markExempt: (first, last, answers) =>
      wishFor(wishForRange({ first, last }, readPeriodInput().today), answers),
  };
}
