import { createHash } from 'node:crypto';
import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { entryOf } from '@ibadet/core/domain/entries/entries.js';
import { OGLE_INSTEAD_OF_CUMA, partsOf, TIMES } from '@ibadet/core/domain/prayer/prayers.js';
import { readBackup, writeBackup } from '@ibadet/core/journal/backupFile.js';
import { createStore } from '../../src/store/createStore.js';
import { selectJournal } from '../../src/store/journal.js';
import { selectCalendar } from '../../src/store/subjects/calendar.js';
import { selectDebts } from '../../src/store/subjects/debts.js';
import { tableActions } from '../../src/store/subjects/tables.js';
import { holdingActions } from '../../src/store/subjects/zakat.js';
import { yearActions } from '../../src/store/subjects/zakatYears.js';
import { periodHelpers } from './periods.js';
import {
  manualClock,
  manualTimers,
  memoryStorage,
  seededIds,
  unaskedNotifier,
} from './standIns.js';

/** Every toggle, by id; `ogleInstead` is the quieter one on a man's Friday. */
export const PART = {
  ...Object.fromEntries(
    TIMES.flatMap((time) => partsOf(time, 0, false)).map((part) => [part.id, part]),
  ),
  cuma: partsOf('ogle', 0, true)[1],
  ogleInstead: OGLE_INSTEAD_OF_CUMA,
};

export const makeId = seededIds(1448);

/** Starts the app's store on `storage`, as a launch does. */
export async function launch({
  today = '2027-01-05',
  hour,
  storage = memoryStorage(),
  clock = manualClock(today, hour),
  ...services
} = {}) {
  const errors = [];
  const timers = manualTimers(clock);
  const store = createStore({
    storage,
    clock,
    makeId,
    notifier: unaskedNotifier,
    sha256: async (text) => createHash('sha256').update(text).digest('hex'),
    logError: (error) => errors.push(error),
    onAppStateChange: () => () => {},
    setTimer: timers.setTimer,
    ...services,
  });
  await store.actions.load();
  const select = (selector) => selector(store.state.getState());
  return {
    ...store.actions,
    ...periodHelpers(store.actions),
    zakat: { ...holdingActions(store.tools), ...yearActions(store.tools) },
    tables: tableActions(store.tools),
    start: store.start,
    change: store.tools.change,
    syncStatus: store.tools.syncStatus.getState,
    storage,
    clock,
    errors,
    select,
    state: store.state.getState,
    entry: (day) => entryOf(select(selectJournal), day),
    hijri: (day) => toHijri(day, select(selectCalendar)),
    owed: () =>
      Object.fromEntries(
        Object.entries(select(selectDebts)).map(([kind, { owed }]) => [kind, owed]),
      ),
    goTo(day, newHour) {
      clock.set(day, newHour);
      store.actions.readClock();
    },
    /** Leaves the app running for `ms`, in steps of `stepMs`, with no tap. */
    async wait(ms, stepMs = Math.min(ms, 30_000)) {
      for (let waited = 0; waited < ms; waited += stepMs) {
        clock.advance(stepMs);
        await this.catchUp();
      }
    },
    /** Does all that has fallen due by the clock. */
    async catchUp() {
      store.actions.readClock();
      do await store.syncEngine.idle();
      while (timers.fireDue());
    },
    leave: () => store.syncEngine.noteAppState(false),
    comeBack: () => (store.actions.readClock(), store.syncEngine.noteAppState(true)),
    async restart() {
      await store.actions.settled();
      return launch({ storage, clock, ...services });
    },
  };
}

/** A journal whose guide was finished today. */
export async function begin(today, gender = 'male', services = {}) {
  const journal = await launch({ today, ...services });
  journal.finishGuide(gender, '34');
  await journal.settled();
  return journal;
}

/** The text of the backup file that a journal would save now. */
export const backupOf = (journal) => writeBackup(journal.state().pages, journal.state().today);

/** Loads a backup file. Where the journals dispute a figure, that of `side` holds. */
export const loadText = (journal, text, side, more) =>
  journal.loadBackup(readBackup(text).value, { debts: side, start: side, ...more });

export const each = (count, fast = 0) => ({
  sabah: count,
  ogle: count,
  ikindi: count,
  aksam: count,
  yatsi: count,
  vitir: count,
  fast,
});
