// After a prayer is ticked, Today offers to record one of its kaza too.
import { DUE_PRAYERS, isPrayed } from '@ibadet/core/domain/prayer/prayers.js';
import { selectEntry } from '../journal.js';
import { selectDebts } from './debts.js';
import { selectLivedDay } from './times.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { DuePrayer, Ticks } from '@ibadet/core/domain/prayer/prayers.js'
 * @import { State, Tools } from '../createStore.js'
 */
/** Those not yet taken, newest first, and the time of the last tick.
 * @typedef {{ prayers: DuePrayer[], today: Day, minute: number }} KazaOffers */

/** Time enough to pray the sünnets and the kaza. */
const OFFERED_MINUTES = 45;

/** @param {State} state */
const standingOffers = ({ kazaOffers, today, minute }) =>
  kazaOffers?.today === today && minute - kazaOffers.minute < OFFERED_MINUTES
    ? kazaOffers.prayers
    : [];

/** @param {State} state */
export const selectOfferedKaza = (state) =>
  standingOffers(state).find(
    (prayer) =>
      selectDebts(state)[prayer].owed > 0 &&
      isPrayed(selectEntry(state, selectLivedDay(state)).ticks, prayer),
  ) ?? null;

/**
 * @param {Tools} tools
 * @param {Day} day
 * @param {Ticks} ticked
 */
export function offerKaza({ getState, setState }, day, ticked) {
  const state = getState();
  const added = DUE_PRAYERS.filter(
    (prayer) => isPrayed(ticked, prayer) && selectDebts(state)[prayer].owed > 0,
  );
  if (added.length === 0 || day !== selectLivedDay(state)) return;
  const prayers = [...new Set([...added, ...standingOffers(state)])];
  setState({ kazaOffers: { prayers, today: state.today, minute: state.minute } });
}

/** @param {Tools} tools */
export const kazaOfferActions = ({ setState }) => ({
  /** @param {DuePrayer} prayer */
  closeKazaOffer: (prayer) =>
    setState(({ kazaOffers }) => ({
      kazaOffers: kazaOffers && {
        ...kazaOffers,
        prayers: kazaOffers.prayers.filter((other) => other !== prayer),
      },
    })),
});
