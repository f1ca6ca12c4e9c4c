// Two people who use one device in turn.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectAccount } from '../../src/store/subjects/account.js';
import { selectNeedsGuide } from '../../src/store/subjects/settings.js';
import { backupOf, launch } from '../support/journal.js';
import { sampleJournal } from '../support/sampleJournal.js';
import { memoryFile, memoryFiles } from '../support/standIns.js';
import { phone, signIn, TODAY, twoPhones } from '../support/syncedPhones.js';
import { newUid, rowsOf } from '../support/syncServer.js';

async function takeOver(journal, uid) {
  await journal.signOut();
  await signIn(journal, uid);
  const isAdmitted = await journal.admitNewcomer('afresh');
  await journal.catchUp();
  return isAdmitted;
}

test('the last copy of the owner’s make-ups outlasts a newcomer, and neither sees the other’s', async () => {
  const { uid: owner, first, second } = await twoPhones();
  second.saveEstimate(100, null);
  second.addDaysOfKaza(20);
  await second.sync();
  await second.signOut();
  await first.deleteCloudData();
  const [owners, newcomer] = [backupOf(second), newUid()];

  await takeOver(second, newcomer);
  const shared = await second.restart();
  assert.deepEqual([shared.select(selectNeedsGuide), await rowsOf(newcomer)], [true, []]);
  shared.finishGuide('female', '06');
  shared.setFast(TODAY, 'kept');
  const newcomers = backupOf(shared);
  assert.doesNotMatch(newcomers, /startingDebt/);

  await shared.signOut();
  await signIn(shared, owner);
  assert.deepEqual([backupOf(shared), shared.syncStatus().newcomer], [owners, null]);
  await takeOver(shared, newcomer);
  assert.equal(backupOf(await shared.restart()), newcomers);
});

test('what is set aside leaves the journal’s keys and second copy, and outlasts a wiped store', async () => {
  const [owner, copyFile, shelfFile] = [newUid(), memoryFile(), memoryFiles()];
  const [journal] = await phone({ copyFile, shelfFile });
  await signIn(journal, owner);
  await journal.signOut();
  journal.tickAllDue(TODAY);
  await journal.storage.setItem('pft:month:2026-01:damaged:abc', 'old bytes');
  await journal.flush();
  const owners = backupOf(journal);
  await takeOver(journal, newUid());
  await journal.flush();
  assert.doesNotMatch(await copyFile.read(), /pft:month|pft:settings/);
  assert.deepEqual(
    Object.keys(journal.storage.dump()).filter((key) => /^pft:(month|settings)/.test(key)),
    [],
  );

  const [wiped] = await phone({ stored: {}, copyFile, shelfFile });
  await wiped.signOut();
  await signIn(wiped, owner);
  await wiped.flush();
  assert.equal(backupOf(wiped), owners);
  assert.equal(wiped.storage.dump()['pft:month:2026-01:damaged:abc'], 'old bytes');
});

test('an empty journal needs no question, and none of it is sent', async () => {
  const [[journal], newcomer] = [await phone(), newUid()];
  await signIn(journal, newUid());
  await journal.signOut();
  await signIn(journal, newcomer);
  assert.deepEqual([journal.select(selectAccount).uid, await rowsOf(newcomer)], [newcomer, []]);
});

test('with no room to keep the owner’s journal, nothing changes', async () => {
  const [journal] = await phone({ stored: sampleJournal({ years: 1, today: TODAY }) });
  await signIn(journal, newUid());
  await journal.signOut();
  await journal.settled();
  const stored = journal.storage.dump();
  journal.storage.room = journal.storage.used() + 5000;
  assert.equal(await takeOver(journal, newUid()), false);
  await journal.signOut();
  await journal.settled();
  assert.deepEqual(journal.storage.dump(), stored);
});

/** After `count` more writes, the process is dead: nothing reaches the storage or a file. */
function killAfter(count, storage, files) {
  const life = { isOver: false };
  const mortal =
    (write) =>
    async (...input) => {
      if ((life.isOver ||= count-- === 0)) return new Promise(() => life.onEnd());
      return write(...input);
    };
  const mortalFile = (file) => ({ ...file, replace: mortal(file.replace) });
  life.ended = new Promise((resolve) => (life.onEnd = resolve));
  life.services = {
    storage: {
      ...storage,
      setItem: mortal(storage.setItem),
      multiRemove: mortal(storage.multiRemove),
    },
    copyFile: mortalFile(files.copyFile),
    shelfFile: (name) => mortalFile(files.shelfFile(name)),
  };
  return life;
}

test('a kill at any write of a change of hands loses neither journal, and mixes nothing', async () => {
  for (let writes = 0, wasKilled = true; wasKilled; writes++) {
    const [people, files] = [
      [newUid(), newUid()],
      { copyFile: memoryFile(), shelfFile: memoryFiles() },
    ];
    const [journal, line] = await phone(files);
    const texts = [];
    for (const [place, uid] of people.entries()) {
      line.isOffline = false;
      await takeOver(journal, uid);
      journal.finishGuide('male', '34');
      line.isOffline = true;
      journal.tickAllDue(`2026-0${place + 1}-05`);
      journal.saveEstimate(place + 1, null);
      texts.push(backupOf(journal));
    }
    await journal.signOut();
    await journal.flush();

    const life = killAfter(writes, journal.storage, files);
    const dying = await launch({ ...line.services, ...life.services });
    await Promise.race([takeOver(dying, people[0]).then(dying.flush), life.ended]);
    wasKilled = life.isOver;

    const next = await journal.restart();
    for (const place of [0, 1]) {
      await takeOver(next, people[place]);
      assert.equal(backupOf(next), texts[place], `Killed at write ${writes}.`);
    }
    await next.flush();
  }
});

test('a tab that heard nothing of a fresh start writes none of the old journal back', async () => {
  const [journal] = await phone({ onOtherTabWrite() {} });
  journal.tickAllDue(TODAY);
  await signIn(journal, newUid());
  const frozen = await journal.restart();
  await journal.signIn('google', newUid());
  await journal.admitNewcomer('afresh');
  frozen.setFast(TODAY, 'kept');
  await frozen.settled();
  await frozen.sync();
  assert.doesNotMatch(Object.keys(journal.storage.dump()).join(), /(^|,)pft:month/);
});
