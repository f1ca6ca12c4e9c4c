// Real stores against the real server.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBackup } from '@ibadet/core/journal/backupFile.js';
import { backupOf, begin, loadText, PART } from '../support/journal.js';
import { lostRecords, withUnknownRecords } from '../support/laterVersion.js';
import { sampleJournal } from '../support/sampleJournal.js';
import { methodsOf, phone, signIn, TODAY, twoPhones } from '../support/syncedPhones.js';
import { backUp, newUid } from '../support/syncServer.js';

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
  first.dismissSyncProblem();
  await first.sync();
  assert.equal(first.syncStatus().seenProblem, 'full');
  await first.syncNow();
  assert.deepEqual([first.syncStatus().problem, first.syncStatus().seenProblem], [null, null]);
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
