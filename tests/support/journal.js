import { entryOf } from '@ibadet/core/domain/entries.js';
import { OGLE_INSTEAD_OF_CUMA, TIMES, partsOf } from '@ibadet/core/domain/prayer/prayers.js';
import { manualClock, memoryStorage } from '../../scripts/standIns.js';
import { createStore } from '../../src/store/createStore.js';
import { selectDebts, selectJournal } from '../../src/store/selectors.js';

/** Every toggle, by id; `ogleInstead` is the quieter one on a man's Friday. */
export const PART = {
  ...Object.fromEntries(
    TIMES.flatMap((time) => partsOf(time, 0, false)).map((part) => [part.id, part]),
  ),
  cuma: partsOf('ogle', 0, true)[1],
  ogleInstead: OGLE_INSTEAD_OF_CUMA,
};

let idCount = 0;
export const makeId = () => (idCount++).toString(36).padStart(6, '0');

/** Starts the app's store on `storage`, as a launch does. */
export async function launch({
  today = '2027-01-05',
  hour,
  storage = memoryStorage(),
  clock = manualClock(today, hour),
} = {}) {
  const store = createStore({ storage, clock, makeId });
  await store.actions.load();
  const select = (selector) => selector(store.state.getState());
  return {
    ...store.actions,
    storage,
    clock,
    select,
    state: store.state.getState,
    entry: (day) => entryOf(select(selectJournal), day),
    owed: () =>
      Object.fromEntries(
        Object.entries(select(selectDebts)).map(([kind, { owed }]) => [kind, owed]),
      ),
    goTo(day, newHour) {
      clock.set(day, newHour);
      store.actions.readClock();
    },
    async restart() {
      await store.actions.settled();
      return launch({ storage, clock });
    },
  };
}

/** A journal whose guide was finished today. */
export async function begin(today, gender = 'male') {
  const journal = await launch({ today });
  journal.finishGuide(gender, '34');
  await journal.settled();
  return journal;
}

export const each = (count, fast = 0) => ({
  sabah: count,
  ogle: count,
  ikindi: count,
  aksam: count,
  yatsi: count,
  vitir: count,
  fast,
});
