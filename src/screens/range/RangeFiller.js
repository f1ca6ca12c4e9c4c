import { previewFill } from '@ibadet/core/domain/entries/rangeFill.js';
import { useCallback } from 'react';
import { RangeDialog } from '../../components/range/RangeDialog.js';
import { useSelect } from '../../store/hooks.js';
import { selectDebts } from '../../store/subjects/debts.js';
import { selectFillInput } from '../../store/subjects/ranges.js';
import { useFillRange } from './useFillRange.js';

/** @import { Fill } from '@ibadet/core/domain/entries/rangeFill.js' */

/**
 * The range form, for Calendar, Today and Fasting.
 * @param {{ initial: Fill, onClose: () => void }} props
 */
export function RangeFiller({ initial, onClose }) {
  const input = useSelect(selectFillInput);
  const debts = useSelect(selectDebts);
  const preview = useCallback((/** @type {Fill} */ fill) => previewFill(fill, input), [input]);
  return (
    <RangeDialog
      {...{ initial, debts, preview, onClose }}
      today={input.today}
      offersExempt={input.gender === 'female'}
      onFill={useFillRange()}
    />
  );
}
