import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { useMemo } from 'react';
import { DayEditor } from '../../components/day/DayEditor.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { useSelect } from '../../store/hooks.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectSettings } from '../../store/subjects/settings.js';
import { selectCurrentTime } from '../../store/subjects/times.js';
import { formatDayOfYear } from '../../strings/dates.js';
import { dayText } from '../../strings/day.js';
import { PeriodRow } from '../period/PeriodRow.js';
import { usePeriodControls } from '../period/usePeriodControls.js';
import { usePrayerDay, useShownDay } from './usePrayerDay.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

/**
 * A day's controls, tied to the store. Until imsak, Today gives yesterday as the day of its prayers,
 * and before sahur as that of its fast too.
 * @param {{ day: Day, prayerDay?: Day, fastDay?: Day, children?: import('react').ReactNode }
 *   & Pick<Parameters<typeof DayEditor>[0], 'note' | 'closedNote' | 'fastsOwed' | 'onOpenFasting'>} props
 */
export function LiveDayEditor({
  day,
  prayerDay = day,
  fastDay = day,
  closedNote,
  children,
  ...passed
}) {
  const { onExempt, onFast, onPrayed, onDetails, dialog } = usePeriodControls(
    day,
    prayerDay,
    fastDay,
  );
  const prayers = usePrayerDay(prayerDay, onPrayed);
  const fasting = useShownDay(fastDay);
  const { gender } = useSelect(selectSettings);
  const calendar = useSelect(selectCalendar);
  const currentTime = useSelect((state) => selectCurrentTime(state, prayerDay));
  const hijri = useMemo(() => toHijri(fastDay, calendar), [fastDay, calendar]);
  const isNight = prayerDay !== day;
  if (!hijri) return null;

  return (
    <>
      <DayEditor
        {...passed}
        {...{ prayers, currentTime, onFast, onExempt }}
        fastDay={{
          ...fasting,
          hijri,
          isAhead: fastDay > prayerDay,
          name: isNight ? formatDayOfYear(fastDay) : undefined,
        }}
        nightHeading={isNight ? dayText.lastNight(prayerDay) : undefined}
        offersExempt={gender === 'female'}
        closedNote={
          prayers.entry.unreadable ? (
            <InlineNote kind="highlight">{dayText.unreadable}</InlineNote>
          ) : (
            closedNote
          )
        }
      />
      {children}
      {/* Last, so that it moves nothing when it comes. */}
      {!prayers.disabled && <PeriodRow day={prayerDay} onPress={() => onDetails(prayerDay)} />}
      {dialog}
    </>
  );
}
