import { useActions, useToday } from '../../store/hooks.js';
import { debtText } from '../../strings/debt.js';
import { prayerNames } from '../../strings/prayers.js';

/** Records a make-up, today or on a past day, and says why if it was not needed. */
export function useAddMakeUp() {
  const { addMakeUp, showToast, confirmChange } = useActions();
  const today = useToday();
  /**
   * @param {import('@ibadet/core/domain/prayer/prayers.js').DuePrayer} prayer
   * @param {string} [day]
   */
  return (prayer, day) => {
    const outcome = addMakeUp(prayer, day);
    const explain = day && day < today ? debtText.nothingOwedThen : debtText.nothingOwed;
    if (outcome === 'nothingOwed') showToast({ text: explain(prayerNames[prayer]) });
    if (outcome === 'countUnknown') confirmChange({ text: debtText.countUnknown });
  };
}
