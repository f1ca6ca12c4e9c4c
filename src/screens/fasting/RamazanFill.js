import { unrecordedRamazan } from '@ibadet/core/domain/fasting/fastStats.js';
import { useState } from 'react';
import { LinkRow } from '../../components/ui/LinkRow.js';
import { useSelect } from '../../store/hooks.js';
import { selectDebtInput } from '../../store/subjects/debts.js';
import { fastText } from '../../strings/fasting.js';
import { RangeFiller } from '../range/RangeFiller.js';

/** Offers to fill the Ramazan on show or, in any other month, the last that has begun.
 * @param {{ shown: import('@ibadet/core/domain/calendar/hijri.js').HijriMonth }} props */
export function RamazanFill({ shown }) {
  const input = useSelect(selectDebtInput);
  const [isFilling, setFilling] = useState(false);
  const unrecorded = unrecordedRamazan(shown, input);
  if (!unrecorded) return null;
  const { month, count, first, last } = unrecorded;
  return (
    <>
      <LinkRow
        icon="calendar-range"
        label={fastText.keptAll(month)}
        hint={fastText.unrecordedDays(first, last, count)}
        onPress={() => setFilling(true)}
      />
      {isFilling && (
        <RangeFiller initial={{ first, last, kind: 'kept' }} onClose={() => setFilling(false)} />
      )}
    </>
  );
}
