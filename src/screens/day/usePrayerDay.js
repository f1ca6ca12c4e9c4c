import { offersCuma } from '@ibadet/core/domain/prayer/prayers.js';
import { prayerTimes } from '@ibadet/core/domain/prayer/prayerTimes.js';
import { useCallback, useMemo } from 'react';
import { useActions, useSelect, useToday } from '../../store/hooks.js';
import { selectEntry } from '../../store/journal.js';
import { selectProvince, selectSettings } from '../../store/settings.js';
import { prayerText } from '../../strings/prayers.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { PrayerDay } from '../../components/day/DayEditor.js'
 */

/** @param {Day} day @returns {PrayerDay} */
export function usePrayerDay(day) {
  const { setPart, tickAllDue, showToast } = useActions();
  const entry = useSelect((state) => selectEntry(state, day));
  const isAhead = day > useToday();
  const { gender } = useSelect(selectSettings);
  const province = useSelect(selectProvince);

  return {
    entry,
    times: useMemo(() => province && prayerTimes(day, province), [day, province]),
    withCuma: offersCuma(day, gender),
    disabled: isAhead || entry.unreadable,
    onTick: useCallback((part, ticked) => setPart(day, part, ticked), [setPart, day]),
    onTickAll() {
      const undo = tickAllDue(day);
      if (undo) showToast({ text: prayerText.tickedAll(day), undo });
    },
  };
}
