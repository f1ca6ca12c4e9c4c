import { offersCuma, SUNNAH_PARTS } from '@ibadet/core/domain/prayer/prayers.js';
import { useCallback } from 'react';
import { useActions, useGetState, useSelect, useToday } from '../../store/hooks.js';
import { selectEntry } from '../../store/journal.js';
import { selectSettings } from '../../store/subjects/settings.js';
import { selectTimes } from '../../store/subjects/times.js';
import { prayerText } from '../../strings/prayers.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { PrayerDay } from '../../components/day/DayEditor.js'
 */

/**
 * @param {Day} day
 * @param {(day: Day) => void} onDuePrayed After a farz or vitir is ticked.
 * @returns {PrayerDay}
 */
export function usePrayerDay(day, onDuePrayed) {
  const { setPart, tickAllDue, confirmChange } = useActions();
  const entry = useSelect((state) => selectEntry(state, day));
  const isAhead = day > useToday();
  const { gender } = useSelect(selectSettings);
  const times = useSelect((state) => selectTimes(state, day));

  const getState = useGetState();

  function tickSunnahs() {
    confirmChange({
      text: prayerText.tickedSunnahs(day),
      undo: tickAllDue(day, { withSunnahs: true }),
    });
  }

  return {
    entry,
    times,
    withCuma: offersCuma(day, gender),
    disabled: isAhead || entry.unreadable,
    onTick: useCallback(
      (part, ticked) => {
        setPart(day, part, ticked);
        if (ticked && part.rank !== 'sunnah') onDuePrayed(day);
      },
      [setPart, day, onDuePrayed],
    ),
    onTickAll() {
      const undo = tickAllDue(day);
      const lacksSunnahs = (entry.ticks & SUNNAH_PARTS) !== SUNNAH_PARTS;
      const followUp = lacksSunnahs
        ? { label: prayerText.tickSunnahs, onPress: tickSunnahs }
        : undefined;
      // A second tap leaves the first one's undo standing.
      if (undo || (followUp && !getState().toast))
        confirmChange({ text: prayerText.tickedAll(day), undo, followUp });
      if (undo) onDuePrayed(day);
    },
  };
}
