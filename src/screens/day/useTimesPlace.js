import { TURKEY_OFFSET } from '@ibadet/core/domain/calendar/days.js';
import { useSelect } from '../../store/hooks.js';
import { selectProvince } from '../../store/subjects/settings.js';
import { dayText } from '../../strings/day.js';

/** Names the province whose prayer times are shown, if any are. */
export function useTimesPlace() {
  const province = useSelect(selectProvince);
  const isInTurkeyTime = useSelect((state) => state.utcOffset === TURKEY_OFFSET);
  if (!province) return undefined;
  return isInTurkeyTime ? province.name : dayText.inTurkeyTime(province.name);
}
