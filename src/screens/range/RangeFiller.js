import { previewFill } from '@ibadet/core/domain/entries/rangeFill.js';
import { countNewDays } from '@ibadet/core/domain/exemption/exemptDays.js';
import { wishForRange } from '@ibadet/core/domain/exemption/periodControls.js';
import { planPeriod } from '@ibadet/core/domain/exemption/periodEdits.js';
import { useCallback } from 'react';
import { RangeDialog } from '../../components/range/RangeDialog.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectDebts } from '../../store/subjects/debts.js';
import { selectPeriodInput } from '../../store/subjects/periods.js';
import { selectFillInput } from '../../store/subjects/ranges.js';
import { exemptText } from '../../strings/exemption.js';
import { usePeriodWishes } from '../period/usePeriodWishes.js';
import { useFillRange } from './useFillRange.js';

/** @import { Effect, Marking } from '../../components/range/RangeDialog.js' */

/**
 * The range form, for Calendar, Today and Fasting.
 * @param {{ initial: Marking, onClose: () => void }} props
 */
export function RangeFiller({ initial, onClose }) {
  const { debtsAfterPeriod } = useActions();
  const input = useSelect(selectFillInput);
  const periodInput = useSelect(selectPeriodInput);
  const debts = useSelect(selectDebts);
  const fillRange = useFillRange();
  const { wishFor, asked } = usePeriodWishes();

  const preview = useCallback(
    /**
     * @param {Marking} marking
     * @returns {Effect}
     */
    ({ kind, ...range }) => {
      if (kind !== 'exempt') return previewFill({ ...range, kind }, input);
      const plan = planPeriod(wishForRange(range, input.today), periodInput);
      if (plan.period && plan.question?.about === 'tooLong')
        return { refusal: exemptText.tooLong(plan.period) };
      const dayCount = plan.period ? countNewDays(plan.period, input) : 0;
      return { dayCount, debts: debtsAfterPeriod(plan) };
    },
    [input, periodInput, debtsAfterPeriod],
  );

  /** @param {Marking} marking */
  function mark({ kind, ...range }) {
    if (kind === 'exempt') return wishFor(wishForRange(range, input.today), { onAgreed: onClose });
    onClose();
    fillRange({ ...range, kind });
  }

  return (
    <RangeDialog
      {...{ initial, debts, preview, asked, onClose }}
      today={input.today}
      offersExempt={input.gender === 'female'}
      onFill={mark}
    />
  );
}
