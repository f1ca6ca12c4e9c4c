import { periodOn } from '@ibadet/core/domain/exemption/periods.js';
import { LinkRow } from '../../components/ui/LinkRow.js';
import { useSelect } from '../../store/hooks.js';
import { selectPeriods } from '../../store/journal.js';
import { exemptText } from '../../strings/exemption.js';

/** Says where a day stands in its "Özel hâl", if it lies in one.
 * @param {{ day: import('@ibadet/core/domain/calendar/days.js').Day, onPress: () => void }} props */
export function PeriodRow({ day, onPress }) {
  const period = periodOn(useSelect(selectPeriods), day);
  return (
    period && (
      <LinkRow
        label={exemptText.detailsRow}
        hint={exemptText.standing(period, day)}
        onPress={onPress}
      />
    )
  );
}
