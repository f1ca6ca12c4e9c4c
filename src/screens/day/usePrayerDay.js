import { hasTeravih } from '@ibadet/core/domain/fasting/fasts.js';
import { BIT, offersCuma, SUNNAH_PARTS } from '@ibadet/core/domain/prayer/prayers.js';
import { useCallback } from 'react';
import { useActions, useGetState, useSelect, useToday } from '../../store/hooks.js';
import { selectEntry } from '../../store/journal.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectSettings } from '../../store/subjects/settings.js';
import { selectTimes } from '../../store/subjects/times.js';
import { prayerText } from '../../strings/prayers.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { PrayerDay } from '../../components/day/DayEditor.js'
 */

/** @param {Day} day */
export function useShownDay(day) {
  const entry = useSelect((state) => selectEntry(state, day));
  const times = useSelect((state) => selectTimes(state, day));
  return { entry, times, disabled: day > useToday() || entry.unreadable };
}

/**
 * @param {Day} day
 * @param {(ticked: import('@ibadet/core/domain/prayer/prayers.js').Ticks) => void} onPrayed
 * @returns {PrayerDay}
 */
export function usePrayerDay(day, onPrayed) {
  const { setPart, setTeravih, tickAllDue, confirmChange } = useActions();
  const shown = useShownDay(day);
  const { entry } = shown;
  const { gender } = useSelect(selectSettings);
  const calendar = useSelect(selectCalendar);
  const getState = useGetState();

  function tickSunnahs() {
    confirmChange({
      text: prayerText.tickedSunnahs(day),
      undo: tickAllDue(day, { withSunnahs: true }),
    });
  }

  return {
    ...shown,
    withCuma: offersCuma(day, gender),
    // One that a change of calendar has left outside Ramazan can still be unticked.
    hasTeravih: entry.teravih || hasTeravih(day, calendar),
    onTeravih: useCallback((ticked) => setTeravih(day, ticked), [setTeravih, day]),
    onTick: useCallback(
      (part, ticked) => {
        setPart(day, part, ticked);
        if (ticked) onPrayed(BIT[part.id]);
      },
      [setPart, day, onPrayed],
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
      if (undo) onPrayed(selectEntry(getState(), day).ticks & ~entry.ticks);
    },
  };
}
