import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { selectNeedsGuide } from '../../src/store/subjects/settings.js';
import { PART, begin, each, launch } from '../support/journal.js';
import { androidStore, emptyDisk, iosStore } from '../support/phoneStores.js';
import { memoryFile } from '../support/standIns.js';

const DECEMBER = 'pft:month:2026-12';
const TODAY = '2027-01-01';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function prayDecember(journal) {
  journal.goTo(TODAY);
  for (let date = 0; date < 31; date++) journal.tickAllDue(addDays('2026-12-01', date));
}

/** A phone with December prayed in full, 7 sabah owed, and a few seconds gone by. */
async function usedPhone(makeStore) {
  const [disk, copyFile] = [emptyDisk(), memoryFile()];
  const journal = await begin('2026-12-01', 'male', { storage: makeStore(disk), copyFile });
  journal.setStartingDebt('sabah', 7);
  prayDecember(journal);
  await jest.advanceTimersByTimeAsync(2000);
  const open = (storage, services = { copyFile }) => launch({ today: TODAY, storage, ...services });
  return { disk, copyFile, open, pages: journal.state().pages };
}

/** The journal is whole, the user is told once, and the store itself has it all again. */
async function expectRestored(journal, phone, makeStore) {
  expect(journal.state()).toMatchObject({ restored: true, pages: phone.pages });
  expect([journal.owed(), journal.select(selectNeedsGuide)]).toEqual([
    { ...each(0), sabah: 7 },
    false,
  ]);
  await journal.settled();
  expect((await phone.open(makeStore(phone.disk))).state().restored).toBe(false);
  expect((await phone.open(makeStore(phone.disk), {})).state().pages).toEqual(phone.pages);
}

test('Android deletes the database after a failed open', async () => {
  const phone = await usedPhone(androidStore);
  const journal = await phone.open(androidStore(phone.disk, { openFails: true }));
  await expectRestored(journal, phone, androidStore);
});

test('iOS starts empty after an unreadable manifest', async () => {
  const phone = await usedPhone(iosStore);
  phone.disk.manifest = phone.disk.manifest.slice(0, 40);
  await expectRestored(await phone.open(iosStore(phone.disk)), phone, iosStore);
});

describe('iOS forgets a long key after one failed read', () => {
  async function failOnce(phone, services) {
    const storage = iosStore(phone.disk);
    storage.failures.readOf = DECEMBER;
    const journal = await phone.open(storage, services);
    expect(journal.state().status).toBe('failed');
    await journal.load();
    return journal;
  }

  test('and the retry brings it back from the copy', async () => {
    const phone = await usedPhone(iosStore);
    await expectRestored(await failOnce(phone), phone, iosStore);
  });

  test('and with no copy yet, nothing is written, so that a restart finds it', async () => {
    const phone = await usedPhone(iosStore);
    const journal = await failOnce(phone, { copyFile: memoryFile() });
    await journal.flush();
    expect(journal.state()).toMatchObject({
      status: 'failed',
      readFailure: { cause: 'keysForgotten' },
    });
    expect((await phone.open(iosStore(phone.disk), {})).state().pages).toEqual(phone.pages);
    await journal.loadWithoutForgotten();
    expect(journal.state().status).toBe('ready');
  });

  test('just before a write, which then stores the whole month again', async () => {
    const phone = await usedPhone(iosStore);
    const storage = iosStore(phone.disk);
    const journal = await phone.open(storage, {});
    storage.failures.readOf = DECEMBER;
    journal.setPart('2026-12-31', PART.sabahSunnah, true);
    await journal.retrySave();
    expect((await phone.open(iosStore(phone.disk), {})).state().pages).toEqual(
      journal.state().pages,
    );
  });
});

test('iOS skips the manifest on a retry, so the retry makes it write one', async () => {
  const disk = emptyDisk();
  const storage = iosStore(disk);
  const journal = await begin('2026-12-01', 'male', { storage });
  storage.failures.manifestWrites = true;
  prayDecember(journal);
  await journal.settled();
  expect(journal.state().saveFailure).not.toBeNull();
  storage.failures.manifestWrites = false;
  expect(await journal.retrySave()).toBe(true);
  expect((await launch({ today: TODAY, storage: iosStore(disk) })).owed()).toEqual(each(0));
});

describe('the second copy', () => {
  test('mends a key that is cut off, whose bytes are kept', async () => {
    const phone = await usedPhone(androidStore);
    const cut = phone.disk.database.get(DECEMBER).slice(0, 500);
    phone.disk.database.set(DECEMBER, cut);
    await expectRestored(await phone.open(androidStore(phone.disk)), phone, androidStore);
    expect([...phone.disk.database.values()]).toContain(cut);
  });

  test('is written once after a run of ticks, or at once when the app is left', async () => {
    const copyFile = memoryFile();
    const replace = jest.spyOn(copyFile, 'replace');
    const journal = await begin('2026-12-01', 'male', { copyFile });
    prayDecember(journal);
    await journal.settled();
    expect(replace).toHaveBeenCalledTimes(0);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(replace).toHaveBeenCalledTimes(1);
    journal.setPart(TODAY, PART.sabahFarz, true);
    await journal.flush();
    await (await journal.restart()).flush();
    expect(replace).toHaveBeenCalledTimes(2);
  });

  test('never brings back a tick that was removed after it was written', async () => {
    const phone = await usedPhone(androidStore);
    const journal = await phone.open(androidStore(phone.disk));
    journal.setPart('2026-12-31', PART.vitir, false);
    const reopened = await journal.restart();
    expect([reopened.owed().vitir, reopened.state().restored]).toEqual([1, false]);
  });

  test('that cannot be read is not replaced, and an empty store waits for it', async () => {
    const phone = await usedPhone(androidStore);
    const replace = jest.spyOn(phone.copyFile, 'replace');
    const read = jest.spyOn(phone.copyFile, 'read').mockRejectedValue(new Error('locked'));
    const working = await phone.open(androidStore(phone.disk));
    await working.flush();
    const wiped = await phone.open(androidStore(phone.disk, { openFails: true }));
    await wiped.flush();
    expect([working.state().status, wiped.state().status, replace.mock.calls]).toEqual([
      'ready',
      'failed',
      [],
    ]);
    read.mockRestore();
    await wiped.load();
    await expectRestored(wiped, phone, androidStore);
  });
});
