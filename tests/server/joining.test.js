// Signing in on a phone that has a journal of its own.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectAccount } from '../../src/store/subjects/account.js';
import { selectReplaced } from '../../src/store/subjects/debts.js';
import { backupOf, each, PART } from '../support/journal.js';
import { phone, signIn, TODAY } from '../support/syncedPhones.js';
import { newUid, rowsOf } from '../support/syncServer.js';

/** An account with 1,000 of each prayer and 30 fasts to begin with, and 300 days made up. */
async function oldAccount() {
  const [[old], uid] = [await phone(), newUid()];
  old.saveEstimate(1000, 30);
  old.addDaysOfKaza(300);
  await signIn(old, uid);
  return { old, uid };
}

test('a new phone with one tick is asked nothing, and the account’s starting debt stays', async () => {
  const [{ old, uid }, [fresh]] = [await oldAccount(), await phone()];
  fresh.setPart(TODAY, PART.sabahFarz, true);
  await signIn(fresh, uid);
  await old.syncNow();
  assert.equal(fresh.syncStatus().question, null);
  assert.deepEqual([fresh.owed(), old.owed()], [each(700, 30), each(700, 30)]);
});

for (const [side, owed, lost] of [
  ['own', 400, 700],
  ['other', 700, 400],
]) {
  test(`differing starting debts are asked about first; "${side}" gives ${owed}, and ${lost} can be had back`, async () => {
    const [{ old, uid }, [fresh]] = [await oldAccount(), await phone()];
    const before = await rowsOf(uid);
    fresh.saveEstimate(700, null);
    await signIn(fresh, uid);
    assert.deepEqual([fresh.owed(), await rowsOf(uid)], [each(700), before]);
    await fresh.answerSync({ debts: side });
    await old.syncNow();
    assert.deepEqual([fresh.owed(), old.owed()], [each(owed, 30), each(owed, 30)]);

    old.bringBackReplaced(old.select(selectReplaced)[0]);
    await old.sync();
    await fresh.syncNow();
    assert.deepEqual(fresh.owed(), each(lost, 30));
  });
}

test('a newcomer who says "Benim" and then backs out leaves the journal its owner’s', async () => {
  const [{ uid: newcomer }, [journal], owner] = [await oldAccount(), await phone(), newUid()];
  journal.saveEstimate(50, null);
  await signIn(journal, owner);
  await journal.signOut();
  const before = [journal.select(selectAccount), backupOf(journal), await rowsOf(newcomer)];

  await signIn(journal, newcomer);
  await journal.admitNewcomer('upload');
  await journal.catchUp();
  assert.equal(journal.syncStatus().question.kind, 'join');
  await journal.signOut();
  const again = await journal.restart();
  assert.deepEqual([again.select(selectAccount), backupOf(again), await rowsOf(newcomer)], before);
});
