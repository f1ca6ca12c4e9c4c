import { useShallow } from 'zustand/react/shallow';
import { LinkRow } from '../../components/ui/LinkRow.js';
import { useSelect } from '../../store/hooks.js';
import { selectDaysAhead, selectStartAhead } from '../../store/subjects/wrongClock.js';
import { dayText } from '../../strings/day.js';

/** What a wrong date on the device has left behind, with the way to mend it.
 * @param {{ onOpenDay: (day: string) => void, onOpenSettings: () => void }} props */
export function ClockNotices({ onOpenDay, onOpenSettings }) {
  const daysAhead = useSelect(useShallow(selectDaysAhead));
  const startAhead = useSelect(selectStartAhead);
  return (
    <>
      {startAhead && (
        <LinkRow
          icon="clock-alert-outline"
          label={dayText.startAhead}
          hint={dayText.startAheadHint(startAhead)}
          onPress={onOpenSettings}
        />
      )}
      {daysAhead.length > 0 && (
        <LinkRow
          icon="clock-alert-outline"
          label={dayText.daysAhead}
          hint={dayText.daysAheadHint(daysAhead)}
          onPress={() => onOpenDay(daysAhead[0])}
        />
      )}
    </>
  );
}
