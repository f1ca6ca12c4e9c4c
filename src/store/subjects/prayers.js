import { ALL_PARTS, offersCuma, partsToAdd, withPart } from '@ibadet/core/domain/prayer/prayers.js';
import { editTeravih } from '@ibadet/core/journal/kinds/teravih.js';
import { editTicks } from '@ibadet/core/journal/kinds/ticks.js';
import { selectEntry } from '../journal.js';
import { offerKaza } from './kazaOffers.js';
import { selectSettings } from './settings.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Part, Ticks } from '@ibadet/core/domain/prayer/prayers.js'
 * @import { Tools } from '../createStore.js'
 */

/** @param {Tools} tools */
export function prayerActions(tools) {
  const { getState, changeDay, services } = tools;
  /**
   * @param {Day} day
   * @param {(ticks: Ticks) => Ticks} update
   */
  function changeTicks(day, update) {
    const before = selectEntry(getState(), day).ticks;
    if (!changeDay(day, editTicks(day, update))) return false;
    services.confirmByTouch?.();
    offerKaza(tools, day, update(before) & ~before);
    return true;
  }

  return {
    /**
     * @param {Day} day
     * @param {Part} part
     * @param {boolean} ticked
     */
    setPart: (day, part, ticked) => changeTicks(day, (ticks) => withPart(ticks, part, ticked)),

    /**
     * @param {Day} day
     * @param {boolean} ticked
     */
    setTeravih(day, ticked) {
      if (changeDay(day, editTeravih(day, ticked))) services.confirmByTouch?.();
    },

    /**
     * @param {Day} day
     * @param {{ withSunnahs?: boolean }} [options]
     * @returns {import('../undo.js').Undo}
     */
    tickAllDue(day, { withSunnahs = false } = {}) {
      const { ticks: before, exemptParts } = selectEntry(getState(), day);
      const added = partsToAdd(before, {
        withCuma: offersCuma(day, selectSettings(getState()).gender),
        withSunnahs,
        // On a wholly exempt day, she can only mean that she prayed after all.
        skipped: exemptParts === ALL_PARTS ? 0 : exemptParts,
      });
      const isAdded = added !== 0 && changeTicks(day, (ticks) => ticks | added);
      return isAdded ? () => changeTicks(day, (ticks) => ticks & ~added) : null;
    },
  };
}
