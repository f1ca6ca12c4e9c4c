import { monthKey } from '@ibadet/core/journal/keys.js';
import { createStore as createVanillaStore } from 'zustand/vanilla';
import { createPersistence } from './persistence/persistence.js';
import { BEFORE_LOADING } from './persistence/storageState.js';
import { createInbox } from './reminders/inbox.js';
import { createReminderScheduler } from './reminders/scheduler.js';
import { almsActions } from './subjects/alms.js';
import { backupActions } from './subjects/backup.js';
import { calendarActions } from './subjects/calendarChanges.js';
import { debtActions } from './subjects/debts.js';
import { fastActions } from './subjects/fasts.js';
import { kazaOfferActions } from './subjects/kazaOffers.js';
import { followLock, lockActions, SHUT } from './subjects/lock.js';
import { makeUpActions } from './subjects/makeUps.js';
import { paperActions } from './subjects/paper.js';
import { partialActions } from './subjects/partial.js';
import { periodActions } from './subjects/periods.js';
import { placeActions } from './subjects/place.js';
import { prayerActions } from './subjects/prayers.js';
import { rangeActions } from './subjects/ranges.js';
import { reminderActions } from './subjects/reminders.js';
import { settingsActions } from './subjects/settings.js';
import { signInActions } from './subjects/signIn.js';
import { wrongClockActions } from './subjects/wrongClock.js';
import { createSyncEngine } from './sync/engine.js';
import { createSyncStatus } from './sync/syncStatus.js';
import { createTimekeeper, readTime } from './time.js';
import { toastActions } from './toast.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { LocalTime } from '@ibadet/core/domain/prayer/timeOfDay.js'
 * @import { Edit } from '@ibadet/core/journal/pages.js'
 * @import { StorageState } from './persistence/storageState.js'
 * @import { Services } from './services.js'
 * @import { ToastMessage } from './toast.js'
 */

/**
 * What lasts only for this launch.
 * @typedef {object} PassingState
 * @property {string} launchId
 * @property {number} returns How often the app has come back to the front.
 * @property {string | null} zone The device's.
 * @property {import('./services.js').Clock['offsetIn']} offsetIn For the selectors of a place's times.
 * @property {ToastMessage | null} toast
 * @property {import('./subjects/kazaOffers.js').KazaOffers | null} kazaOffers
 * @property {number | null} progress The share done of a long change.
 * @property {import('./services.js').Permission | null} permission For notifications; null until it is read.
 * @property {boolean} isExact False while Android may hold a reminder back.
 * @property {boolean} remindersFailed
 * @property {string[]} remindersCome The ids of the last two days'.
 * @property {((state: State) => Day | null) | null} zakatDayOf Null until zakat's rules are loaded.
 * @property {boolean} hidesPartialAlert
 * @property {boolean} mayBeErased The browser has not promised to keep the journal.
 * @property {import('./subjects/lock.js').LockState} lock
 */
/** @typedef {StorageState & LocalTime & PassingState} State */
/** @typedef {import('zustand/vanilla').StoreApi<State>} StateApi */
/** @typedef {ReturnType<typeof createStore>} Store */

/**
 * What each subject's actions are built from.
 * @typedef {object} Tools
 * @property {() => State} getState
 * @property {StateApi['setState']} setState For what is not stored.
 * @property {Services} services
 * @property {import('./sync/syncStatus.js').StatusApi} syncStatus
 * @property {() => Day} readClock Brings the state's time up to date, and returns today.
 * @property {ReturnType<typeof createPersistence>} persistence
 * @property {(key: string, edit: Edit) => boolean} change False if the edit was refused.
 * @property {(day: Day, edit: Edit) => boolean} changeDay It refuses a future day too.
 */

/** @param {Services} services */
export function createStore(services) {
  /** @type {StateApi} */
  const state = createVanillaStore(() => ({
    ...BEFORE_LOADING,
    ...readTime(services.clock),
    launchId: services.makeId(),
    returns: 0,
    offsetIn: services.clock.offsetIn,
    toast: null,
    kazaOffers: null,
    progress: null,
    permission: null,
    isExact: true,
    remindersFailed: false,
    remindersCome: [],
    zakatDayOf: null,
    hidesPartialAlert: false,
    mayBeErased: false,
    lock: SHUT,
  }));
  const { getState } = state;
  const { readClock, followClock } = createTimekeeper(state, services.clock);
  const persistence = createPersistence(state, services);
  const reminders = createReminderScheduler(state, services);
  /** @type {Tools['change']} */
  const change = (key, edit) => persistence.changeAll([[key, edit]]);

  /** @type {Tools} */
  const tools = {
    getState,
    setState: state.setState,
    services,
    syncStatus: createSyncStatus(),
    readClock,
    persistence,
    change,
    changeDay: (day, edit) => day <= getState().today && change(monthKey(day), edit),
  };

  const syncEngine = createSyncEngine(tools, state.subscribe);
  const drainInbox = createInbox(tools);

  // With no screen drawn, the tick is stored and the reminders go on from it.
  services.notifier.onPrayedInBackground?.(async () => {
    readClock();
    if (getState().status !== 'ready') await persistence.actions.load();
    await drainInbox();
    await reminders.schedule();
  });

  /** Loads the journal, and keeps it in step with the device until the result is called. */
  function start() {
    persistence.actions.load().then(drainInbox);
    followClock(true);
    state.setState({ lock: SHUT });
    const stops = [
      () => followClock(false),
      reminders.follow(),
      syncEngine.stop,
      services.onOnline?.(syncEngine.sync),
      services.onOtherTabWrite?.(persistence.takeFromOtherTab),
      services.onAppStateChange((isInFront) => {
        followClock(isInFront);
        followLock(tools, isInFront);
        state.setState(({ returns }) => ({ toast: null, returns: returns + Number(isInFront) }));
        persistence.actions.flush();
        if (isInFront) drainInbox();
        reminders.schedule();
        syncEngine.noteAppState(isInFront);
      }),
    ];
    return () => stops.forEach((stop) => stop?.());
  }

  return {
    state,
    start,
    /** For the actions of a subject that is loaded later. */
    tools,
    syncEngine,
    actions: {
      readClock,
      ...persistence.actions,
      ...prayerActions(tools),
      ...fastActions(tools),
      ...almsActions(tools),
      ...paperActions(tools),
      ...periodActions(tools),
      ...rangeActions(tools),
      ...calendarActions(tools),
      ...wrongClockActions(tools),
      ...toastActions(state, persistence.actions.save),
      ...debtActions(tools),
      ...makeUpActions(tools),
      ...kazaOfferActions(tools),
      ...settingsActions(tools),
      ...placeActions(tools, state.subscribe),
      ...backupActions(tools),
      ...reminderActions(tools, drainInbox),
      ...partialActions(tools),
      ...lockActions(tools),
      ...signInActions(tools, syncEngine),
      sync: syncEngine.sync,
      scheduleReminders: reminders.schedule,
      readPermission: reminders.readPermission,
      keepAppOffline: () => services.keepAppOffline?.(),
    },
  };
}
