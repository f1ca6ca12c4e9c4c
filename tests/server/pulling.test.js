// When a phone that is left running asks for another's changes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { each } from '../support/journal.js';
import {
  household,
  methodsOf,
  MINUTE_MS,
  phone,
  signIn,
  TODAY,
  twoPhones,
} from '../support/syncedPhones.js';
import { newUid } from '../support/syncServer.js';

test('two phones that were offline agree unaided, that day and the next', async () => {
  const { first, firstLine, second, secondLine } = await twoPhones(await household());
  first.saveEstimate(200, null);
  await first.wait(2000);
  await second.syncNow();
  firstLine.isOffline = secondLine.isOffline = true;
  first.tickAllDue(TODAY);
  second.addDaysOfKaza(7);
  await first.wait(2000);
  await second.catchUp();
  for (const [journal, line] of [
    [first, firstLine],
    [second, secondLine],
  ]) {
    line.isOffline = false;
    await journal.sync();
  }

  await first.leave();
  await first.wait(15 * MINUTE_MS);
  await first.comeBack();
  assert.deepEqual([first.owed(), second.owed()], [each(193), each(193)]);

  await first.leave();
  second.goTo('2027-01-06');
  second.addDaysOfKaza(3);
  await second.wait(2000);
  await first.comeBack();
  assert.deepEqual([first.owed(), second.owed()], [each(190), each(190)]);
});

test('alone, a phone sends nothing on a return or in hours in front, and pulls once on a new day', async () => {
  const [journal, line] = await phone(await household());
  await signIn(journal, newUid());
  line.requests = [];
  await journal.wait(120 * MINUTE_MS);
  await journal.leave();
  await journal.wait(60 * MINUTE_MS);
  await journal.comeBack();
  assert.deepEqual(methodsOf(line), []);

  await journal.leave();
  journal.goTo('2027-01-06');
  for (let count = 0; count < 3; count++) await journal.comeBack().then(journal.leave);
  assert.deepEqual([methodsOf(line), journal.syncStatus().pulledOn], [['GET'], '2027-01-06']);
});

test('a day that turns in front brings one pull within 20 seconds', async () => {
  const [journal, line] = await phone(await household());
  await signIn(journal, newUid());
  line.requests = [];
  journal.goTo('2027-01-06', 0);
  await journal.wait(20_000);
  assert.deepEqual(methodsOf(line), ['GET']);
});

test('with another device it pulls after 15 minutes in front or away, until that one is 30 days gone', async () => {
  const { second, secondLine: line } = await twoPhones(await household());
  line.requests = [];
  await second.wait(31 * MINUTE_MS);
  assert.deepEqual(methodsOf(line), ['GET', 'GET']);
  for (const [minutes, expected] of [
    [14, []],
    [15, ['GET']],
  ]) {
    await second.leave();
    await second.wait(minutes * MINUTE_MS);
    await second.comeBack();
    assert.deepEqual(methodsOf(line), expected);
  }

  second.goTo('2027-02-05');
  await second.wait(60 * MINUTE_MS);
  assert.deepEqual(methodsOf(line), ['GET']);
});

test('signing out learns whether anything is unsent', async () => {
  const { first, firstLine } = await twoPhones();
  firstLine.isOffline = true;
  assert.equal(await first.sendLastChanges(), true);
  first.tickAllDue(TODAY);
  assert.equal(await first.sendLastChanges(), false);
  firstLine.isOffline = false;
  assert.equal(await first.sendLastChanges(), true);
});
