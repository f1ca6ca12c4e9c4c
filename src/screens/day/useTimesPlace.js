import { useSelect } from '../../store/hooks.js';
import { selectPlace } from '../../store/subjects/place.js';
import { selectKeepsPlaceTime } from '../../store/subjects/times.js';
import { placeText } from '../../strings/places.js';

/** Names the place whose times are shown, if any are, and its clock if that is not the device's. */
export function useTimesPlace() {
  const place = useSelect(selectPlace);
  const keepsItsTime = useSelect(selectKeepsPlaceTime);
  if (!place) return undefined;
  return keepsItsTime ? place.name : placeText.onClockOf(place);
}
