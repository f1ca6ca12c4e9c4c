// Real stores against the real server.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBackup } from '@ibadet/core/journal/backupFile.js';
import { selectAccount, selectIsRestoring } from '../../src/store/subjects/account.js';
import { selectNeedsGuide } from '../../src/store/subjects/settings.js';
import { PART, backupOf, begin, launch, loadText } from '../support/journal.js';
import { lostRecords, withUnknownRecords } from '../support/laterVersion.js';
import { sampleJournal } from '../support/sampleJournal.js';
import { memoryFile, memoryStorage } from '../support/standIns.js';
import { backUp, connection, newUid, rowsOf } from '../support/syncServer.js';

const TODAY = '2027-01-05';

async function signIn(journal, uid) {
  await journal.signIn(uid);
  await journal.sync();
}

/** A phone that has finished the guide today, or holds `stored`. */
async function phone({ stored, ...services } = {}) {
  const line = connection();
  const all = { ...line.services, ...services };
  const journal = stored
    ? await launch({ storage: memoryStorage(stored), ...all })
    : await begin(TODAY, 'male', all);
  return [journal, line];
}

async function twoPhones() {
  const uid = newUid();
  const [[first, firstLine], [second, secondLine]] = [await phone(), await phone({ stored: {} })];
  await signIn(first, uid);
  await signIn(second, uid);
  return { uid, first, firstLine, second, secondLine };
}

const methodsOf = (line) => line.requests.splice(0).map(({ method }) => method);

test('a tick goes alone, in under 300 bytes, also after a restart; with no change, nothing goes', async () => {
  const [before, line] = await phone({ stored: sampleJournal({ years: 1, today: TODAY }) });
  let journal = before;
  await signIn(journal, newUid());
  journal.setPart(TODAY, PART.sabahFarz, true);
  line.faults = ['lost'];
  await journal.sync();
  assert.deepEqual(
    [journal.syncStatus().problem, journal.syncStatus().isWaiting],
    ['offline', true],
  );

  journal = await journal.restart();
  line.requests = [];
  await journal.sync();
  await journal.sync();
  assert.equal(line.requests.length, 1);
  assert.match(JSON.stringify(line.requests[0].body), /^.{0,60}\{"sabahFarz":"05.{6}"\}\}\}$/);
  assert.deepEqual([journal.syncStatus().problem, journal.syncStatus().isWaiting], [null, false]);
});

test('on a new day, only a phone that has had another’s changes pulls, and once', async () => {
  const { first, firstLine, second, secondLine } = await twoPhones();
  for (const [journal, line, expected] of [
    [first, firstLine, []],
    [second, secondLine, ['GET']],
  ]) {
    line.requests = [];
    journal.goTo('2027-01-06');
    await journal.sync();
    await journal.sync();
    assert.deepEqual(methodsOf(line), expected);
  }
});

test('a 401 brings one refresh and one retry', async () => {
  const { first, firstLine: line } = await twoPhones();
  Object.assign(line, { requests: [], faults: ['expired'] });
  await first.syncNow();
  assert.deepEqual(
    [methodsOf(line).length, line.refreshes, first.syncStatus().problem],
    [2, 1, null],
  );
  line.faults = ['expired', 'expired', 'expired'];
  await first.syncNow();
  assert.deepEqual(
    [methodsOf(line).length, line.refreshes, first.syncStatus().problem],
    [2, 2, 'signInAgain'],
  );
});

test('a long first sync goes in parts, and resumes in both directions after a restart', async () => {
  const uid = newUid();
  const [cutOff, oldLine] = await phone({
    stored: sampleJournal({ years: 20, makeUps: 9000, today: TODAY }),
  });
  oldLine.faults = ['ok', 'ok', 'ok', 'lost', 'lost'];
  await signIn(cutOff, uid);
  const [sent] = Object.keys(oldLine.requests[1].body.pages);
  const old = await cutOff.restart();
  oldLine.requests = [];
  await old.sync();
  assert.ok(oldLine.requests.length > 1 && oldLine.requests.every(({ body }) => !body.pages[sent]));

  const [restoring, line] = await phone({ stored: {} });
  line.faults = ['ok', 'lost', 'lost'];
  await signIn(restoring, uid);
  assert.deepEqual(
    [restoring.select(selectIsRestoring), restoring.select(selectNeedsGuide)],
    [true, true],
  );
  const fresh = await restoring.restart();
  line.requests = [];
  await fresh.sync();
  assert.ok(line.requests.every(({ url }) => /since=[1-9]/.test(url)));
  assert.deepEqual([backupOf(fresh), fresh.select(selectNeedsGuide)], [backupOf(old), false]);
});

test('a restore is known to be unfinished after signing out and restarting, until it is whole', async () => {
  const uid = newUid();
  const [old] = await phone({ stored: sampleJournal({ years: 20, today: TODAY }) });
  await signIn(old, uid);
  const [restoring, line] = await phone({ stored: {} });
  line.faults = ['ok', 'lost', 'lost', 'lost'];
  await signIn(restoring, uid);
  await restoring.signOut();
  const later = await restoring.restart();
  assert.deepEqual(
    [later.select(selectAccount).session, later.select(selectIsRestoring)],
    ['out', true],
  );

  line.faults = [];
  await signIn(later, uid);
  assert.deepEqual([backupOf(later), later.select(selectIsRestoring)], [backupOf(old), false]);
});

for (const [side, owed] of [
  ['own', 400],
  ['other', 700],
]) {
  test(`two bases are asked about before anything moves, and "${side}" gives ${owed}`, async () => {
    const uid = newUid();
    const [[old], [fresh]] = [await phone(), await phone()];
    old.saveEstimate(1000, null);
    old.addDaysOfKaza(300);
    await signIn(old, uid);
    const before = await rowsOf(uid);
    fresh.clock.advance(1000);
    fresh.saveEstimate(700, null);
    await signIn(fresh, uid);
    assert.deepEqual([fresh.owed().sabah, await rowsOf(uid)], [700, before]);
    assert.ok(fresh.syncStatus().toMeet);
    await fresh.chooseBasis(side);
    await old.syncNow();
    assert.deepEqual([fresh.owed().sabah, old.owed().sabah], [owed, owed]);
  });
}

test('after the server is restored, phones send what it lacks, even if its numbers have caught up', async () => {
  const { uid, first, second } = await twoPhones();
  const restore = await backUp(uid);
  first.tickAllDue('2026-11-01');
  await first.sync();
  await restore();
  for (const day of ['2026-10-01', '2026-09-01']) second.tickAllDue(day);
  await second.sync();
  await first.syncNow();
  await second.syncNow();
  assert.equal(backupOf(second), backupOf(first));
  assert.ok(second.entry('2026-11-01').ticks && first.entry('2026-10-01').ticks);
});

test('a month that a phone has lost comes back', async () => {
  const { first, firstLine } = await twoPhones();
  first.tickAllDue(TODAY);
  await first.sync();
  await first.storage.multiRemove(['pft:month:2027-01']);
  const again = await first.restart();
  await again.sync();
  assert.deepEqual([backupOf(again), firstLine.faults], [backupOf(first), []]);
});

test('after a deletion the other phone stops, and a forgotten one is repeated', async () => {
  const { uid, first, second } = await twoPhones();
  second.tickAllDue(TODAY);
  await second.sync();
  const restore = await backUp(uid);
  assert.equal(await first.deleteCloudData(), null);
  second.tickAllDue('2027-01-04');
  await second.sync();
  assert.deepEqual(
    [await rowsOf(uid), second.select(selectAccount).session],
    [[], 'deletedElsewhere'],
  );

  await restore();
  await signIn(first, uid);
  assert.deepEqual(
    (await rowsOf(uid)).map(({ key }) => key),
    ['pft:settings'],
  );
});

test('a full account is told, is not pushed to again, and can still be read', async () => {
  const { first, firstLine: line } = await twoPhones();
  Object.assign(line, { requests: [], faults: [413] });
  first.tickAllDue(TODAY);
  for (let count = 0; count < 3; count++) await first.sync();
  assert.deepEqual([methodsOf(line), first.syncStatus().problem], [['POST', 'GET'], 'full']);
});

test('a closed alert stays closed while its problem lasts, and no longer', async () => {
  const { first, firstLine: line } = await twoPhones();
  line.faults = [413];
  first.tickAllDue(TODAY);
  await first.sync();
  first.dismissSyncProblem('full');
  await first.sync();
  assert.equal(first.syncStatus().seenProblem, 'full');
  await first.syncNow();
  assert.deepEqual([first.syncStatus().problem, first.syncStatus().seenProblem], [null, null]);
});

test('another person’s sign-in sends nothing until asked, and starting afresh leaves no trace', async () => {
  const [owner, newcomer, copyFile] = [newUid(), newUid(), memoryFile()];
  const [journal] = await phone({ copyFile });
  journal.tickAllDue(TODAY);
  await signIn(journal, owner);
  await journal.signOut();
  await journal.storage.setItem('pft:month:2026-01:damaged:abc', 'old bytes');
  await journal.flush();
  await signIn(journal, newcomer);
  assert.deepEqual([await rowsOf(newcomer), await journal.isJournalInCloud()], [[], true]);
  journal.tickAllDue('2027-01-04');
  assert.equal(await journal.isJournalInCloud(), false);

  await journal.admitNewcomer('afresh');
  await journal.sync();
  await journal.flush();
  const again = await journal.restart();
  await again.sync();
  assert.doesNotMatch(
    JSON.stringify([again.storage.dump(), await copyFile.read()]),
    /pft:month|pft:settings/,
  );
  assert.deepEqual([await rowsOf(newcomer), again.select(selectNeedsGuide)], [[], true]);
  await again.flush();
});

test('a tab that heard nothing of a fresh start writes none of the old journal back', async () => {
  const [journal] = await phone({ onOtherTabWrite() {} });
  journal.tickAllDue(TODAY);
  await signIn(journal, newUid());
  const frozen = await journal.restart();
  await journal.signIn(newUid());
  await journal.admitNewcomer('afresh');
  frozen.setFast(TODAY, 'kept');
  await frozen.settled();
  await frozen.sync();
  assert.doesNotMatch(Object.keys(journal.storage.dump()).join(), /pft:month/);
});

test('unknown keys, fields and values outlast an edit, a backup, the server and a second phone', async () => {
  const uid = newUid();
  const plain = await begin('2027-02-01');
  const [first] = await phone({ stored: withUnknownRecords(plain.storage.dump()) });
  first.goTo('2027-02-12');
  first.tickAllDue('2027-02-02');
  first.setFast('2027-02-09', 'missed');
  first.setGender('female');
  assert.deepEqual(readBackup(backupOf(first)).value.damagedKeys, []);

  const [[restored], [second]] = [await phone({ stored: {} }), await phone({ stored: {} })];
  await loadText(restored, backupOf(first));
  await signIn(restored, uid);
  await signIn(second, uid);
  second.goTo('2027-02-12');
  for (const journal of [first, restored, second]) {
    const { locked, damaged } = (await journal.restart()).state();
    assert.deepEqual([locked, damaged, journal.syncStatus().problem], [{}, [], null]);
    assert.deepEqual(lostRecords(journal.storage.dump()), []);
  }
  assert.deepEqual([second.owed(), second.owed().fast], [first.owed(), 1]);
});
