// A restore that is long, cut off or too large.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectAccount } from '../../src/store/subjects/account.js';
import { selectIsPartial, selectIsRestoring } from '../../src/store/subjects/partial.js';
import { selectNeedsGuide } from '../../src/store/subjects/settings.js';
import { backupOf, launch, loadText } from '../support/journal.js';
import { sampleJournal } from '../support/sampleJournal.js';
import { methodsOf, MINUTE_MS, phone, signIn, TODAY } from '../support/syncedPhones.js';
import { newUid } from '../support/syncServer.js';

/** Twenty years, which take more than one reply to restore. */
async function longAccount() {
  const uid = newUid();
  const [old] = await phone({ stored: sampleJournal({ years: 20, today: TODAY }) });
  await signIn(old, uid);
  return { uid, old };
}

test('a long first sync goes in parts, and resumes in both directions after a restart', async () => {
  const uid = newUid();
  const [cutOff, oldLine] = await phone({
    stored: sampleJournal({ years: 20, makeUps: 9000, today: TODAY }),
  });
  oldLine.faults = ['ok', 'ok', 'ok', 'lost'];
  await signIn(cutOff, uid);
  const [sent] = Object.keys(oldLine.requests[1].body.pages);
  const old = await cutOff.restart();
  oldLine.requests = [];
  await old.sync();
  assert.ok(oldLine.requests.length > 1 && oldLine.requests.every(({ body }) => !body.pages[sent]));

  const [restoring, line] = await phone({ stored: {} });
  line.faults = ['ok', 'lost'];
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
  const { uid, old } = await longAccount();
  const [restoring, line] = await phone({ stored: {} });
  line.faults = ['ok', 'lost'];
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

test('a backup saved during a restore says that it is partial, and so does the phone that loads it', async () => {
  const { uid, old } = await longAccount();
  let saved;
  const files = { save: async (_, text) => void (saved = text) };
  const [restoring, line] = await phone({ stored: {}, files });
  line.faults = ['ok', 'lost'];
  await signIn(restoring, uid);
  assert.equal((await restoring.offerBackup()).isPartial, true);

  const elsewhere = await launch();
  await loadText(elsewhere, saved);
  assert.equal((await elsewhere.restart()).select(selectIsPartial), true);
  await loadText(elsewhere, backupOf(old));
  assert.deepEqual([elsewhere.select(selectIsPartial), elsewhere.owed()], [false, old.owed()]);
});

test('an account that does not fit is refused before any of it is stored', async () => {
  const { uid, old } = await longAccount();
  const [small, line] = await phone({ stored: {} });
  small.storage.room = old.storage.used() / 2;
  await signIn(small, uid);
  await small.wait(10 * MINUTE_MS);
  assert.deepEqual([small.syncStatus().problem, methodsOf(line)], ['noRoom', ['GET']]);
  assert.doesNotMatch(Object.keys(small.storage.dump()).join(), /month|filler/);

  small.storage.room = Infinity;
  await small.syncNow();
  assert.deepEqual([backupOf(small), small.select(selectIsPartial)], [backupOf(old), false]);
});

test('a restore whose room runs out on the way is known to be partial after a restart', async () => {
  const { uid } = await longAccount();
  const [restoring, line] = await phone({ stored: {} });
  line.faults = ['ok', 'lost'];
  await signIn(restoring, uid);
  restoring.storage.room = restoring.storage.used() + 50_000;
  line.faults = [];
  await restoring.syncNow();
  assert.equal((await restoring.restart()).select(selectIsPartial), true);
});
