import { useActions } from '../../store/hooks.js';
import { rangeText } from '../../strings/range.js';

/** Fills a range, and then says so, with its undo. */
export function useFillRange() {
  const { fillRange, confirmChange } = useActions();
  /**
   * @param {import('@ibadet/core/domain/entries/rangeFill.js').Fill} fill
   * @param {import('../../store/toast.js').ToastMessage['followUp']} [followUp]
   */
  return async (fill, followUp) => {
    const { dayCount, undo } = await fillRange(fill);
    if (dayCount > 0)
      confirmChange({ text: rangeText.filled(fill.kind, dayCount), undo, followUp });
  };
}
