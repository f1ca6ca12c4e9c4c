// What deleting the cloud data does to each device.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectAccount } from '../../src/store/subjects/account.js';
import { backupOf } from '../support/journal.js';
import { household, MINUTE_MS, phone, signIn, TODAY, twoPhones } from '../support/syncedPhones.js';
import { backUp, newUid, rowsOf } from '../support/syncServer.js';

const sessionOf = (journal) => journal.select(selectAccount).session;

test('the other phone stops, and what only the cloud had is first stored here', async () => {
  const { uid, first, second } = await twoPhones();
  second.tickAllDue(TODAY);
  await second.sync();
  assert.equal(await first.deleteCloudData(), null);
  assert.equal(backupOf(await first.restart()), backupOf(second));
  second.tickAllDue('2027-01-04');
  await second.sync();
  assert.deepEqual([await rowsOf(uid), sessionOf(second)], [[], 'deletedElsewhere']);
});

test('deleting the account leaves the records here, whole and free for any account', async () => {
  const { uid, first, firstLine, second } = await twoPhones();
  second.tickAllDue(TODAY);
  await second.sync();
  assert.equal(await first.deleteAccount(uid), null);
  assert.deepEqual([await rowsOf(uid), firstLine.removedUid], [[], uid]);
  const later = await first.restart();
  assert.deepEqual([backupOf(later), later.select(selectAccount)], [backupOf(second), null]);
  const next = newUid();
  await signIn(later, next);
  assert.notDeepEqual(await rowsOf(next), []);
});

test('someone who has signed out can delete their account, and only theirs', async () => {
  const { uid, first, firstLine } = await twoPhones();
  const other = await twoPhones();
  await first.signOut();
  assert.equal(await first.deleteAccount(other.uid), 'otherAccount');
  assert.notDeepEqual(await rowsOf(other.uid), []);
  firstLine.faults = [503];
  assert.equal(await first.deleteAccount(uid), 'server');
  assert.deepEqual([firstLine.removedUid, firstLine.user], [undefined, null]);
  assert.equal(await first.deleteAccount(uid), null);
  assert.deepEqual([await rowsOf(uid), firstLine.removedUid], [[], uid]);
});

test('with no room for what only the cloud has, nothing is deleted', async () => {
  const { uid, first, second } = await twoPhones();
  second.tickAllDue(TODAY);
  await second.sync();
  const before = await rowsOf(uid);
  first.storage.room = first.storage.used();
  assert.equal(await first.deleteCloudData(), 'storage');
  assert.deepEqual(await rowsOf(uid), before);
});

test('a phone that signed in before it, and had never synced, stops too', async () => {
  const [home, uid] = [await household(), newUid()];
  const [[first], [second, line]] = [await phone(home), await phone(home)];
  await signIn(first, uid);
  second.tickAllDue(TODAY);
  line.faults = [503];
  await signIn(second, uid);
  await first.wait(1000);
  await first.deleteCloudData();
  await second.wait(10 * MINUTE_MS);
  assert.deepEqual([await rowsOf(uid), sessionOf(second)], [[], 'deletedElsewhere']);
});

test('signing in after it asks before uploading, also after a restart', async () => {
  const { uid, first, second } = await twoPhones(await household());
  second.tickAllDue(TODAY);
  await second.signOut();
  await first.deleteCloudData();
  await second.wait(1000);
  await signIn(second, uid);
  const again = await second.restart();
  await again.wait(60 * MINUTE_MS);
  assert.deepEqual([await rowsOf(uid), again.syncStatus().question.kind], [[], 'upload']);
  await again.answerSync({});
  assert.equal((await rowsOf(uid)).length, 2);
});

test('a deletion that a restored server has forgotten is repeated', async () => {
  const { uid, first } = await twoPhones();
  first.tickAllDue(TODAY);
  await first.sync();
  const restore = await backUp(uid);
  await first.deleteCloudData();
  await restore();
  await signIn(first, uid);
  assert.deepEqual([await rowsOf(uid), first.syncStatus().question.kind], [[], 'upload']);
});
