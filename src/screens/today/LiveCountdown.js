import { RAMAZAN, toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { minutesUntil } from '@ibadet/core/domain/prayer/timeOfDay.js';
import { Countdown } from '../../components/day/TodayPanel.js';
import { useSelect } from '../../store/hooks.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectNow, selectTimeOfDay, selectTimetable } from '../../store/subjects/times.js';

/** It alone follows the minutes. While a Ramazan fast lasts, it counts to iftar too.
 * @param {{ onPress: () => void }} props */
export function LiveCountdown({ onPress }) {
  const now = useSelect(selectNow);
  const timetable = useSelect(selectTimetable);
  const next = useSelect(selectTimeOfDay)?.next;
  const calendar = useSelect(selectCalendar);
  if (!next || !timetable) return null;

  const isFasting =
    toHijri(next.day, calendar)?.month === RAMAZAN && !['imsak', 'yatsi'].includes(next.moment);
  const minutes = isFasting ? minutesUntil(next.day, 'aksam', now, timetable) : null;
  const iftar = minutes ? { moment: /** @type {const} */ ('iftar'), minutes } : null;
  if (iftar && next.moment === 'aksam')
    return <Countdown next={iftar} iftar={null} onPress={onPress} />;
  return <Countdown {...{ next, iftar, onPress }} />;
}
