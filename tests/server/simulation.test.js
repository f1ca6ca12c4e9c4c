// Three real stores and the real server, with every user action and every fault.
// SYNC_RUNS=1000 runs it at length.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { PACES } from '@ibadet/core/domain/debt/kazaPlan.js';
import { REMINDER_TYPES } from '@ibadet/core/domain/reminders/reminderSettings.js';
import { METHODS } from '@ibadet/core/domain/zakat/assessment.js';
import { writeBackup } from '@ibadet/core/journal/backupFile.js';
import { mergeJournals } from '@ibadet/core/journal/pages.js';
import * as fc from 'fast-check';
import { backupOf, begin, launch, loadText } from '../support/journal.js';
import { FIRST_DAY, anyStep, perform } from '../support/steps.js';
import { anotherServer, backUp, cloud, connection, newUid } from '../support/syncServer.js';
import { NOTE, OLD, assetOf } from '../support/zakat.js';

const event = (type, fields) => fc.record({ type: fc.constant(type), phone: fc.nat(2), ...fields });
const often = (weight, arbitrary) => ({ weight, arbitrary });
const faults = fc.array(fc.constantFrom('ok', 'lost', 'replyLost', 'expired', 500, 503), {
  maxLength: 3,
});

const OTHER_ACTIONS = [
  (journal, n) =>
    journal.zakat.setAsset(
      `asset${n % 3}`,
      n % 4 ? assetOf('gold', '24k', String(n), OLD, { note: NOTE }) : null,
    ),
  (journal, n) =>
    journal.zakat.setPayment(`paid0${n % 3}`, {
      amount: String(n),
      paidOn: OLD,
      calculationId: null,
    }),
  (journal, n) => journal.zakat.setTypedPrice('gold24Gram', String(n)),
  (journal, n) => journal.zakat.setDebts(String(n)),
  (journal, n) => journal.zakat.setMethod(METHODS[n % 2]),
  (journal, n) =>
    journal.zakat.saveCalculation({ day: FIRST_DAY, lines: [], sums: { due: String(n) } }),
  (journal, n) => journal.setReminderOn(REMINDER_TYPES[n % 5], n % 2 === 0),
  (journal, n) => journal.setReminderTime('eveningTime', n),
  (journal, n) => journal.saveEstimate(n, n % 60),
  (journal, n) => journal.setKazaPace(PACES[n % PACES.length]),
  (journal, n) => journal.setCity(n % 2 ? '06' : '35'),
  (journal, n) => journal.clearDay(addDays(FIRST_DAY, n % 5)),
  (journal) => journal.leaveOwed(),
];

const events = fc.array(
  fc.oneof(
    often(12, event('act', { action: anyStep })),
    often(
      4,
      event('other', {
        pick: fc.nat(OTHER_ACTIONS.length - 1),
        n: fc.integer({ min: 1, max: 999 }),
      }),
    ),
    often(10, event('sync', { faults, waits: fc.boolean() })),
    ...[
      'restart',
      'restart',
      'restartServer',
      'backUpServer',
      'restoreServer',
      'signOut',
      'signIn',
      'signIn',
      'loadBackup',
      'deleteCloud',
    ].map((type) => often(1, event(type, { faults }))),
  ),
  { maxLength: 60, size: 'max' },
);

const journalOf = (pages) => writeBackup(pages, FIRST_DAY);

async function simulate(run) {
  const uid = newUid();
  const phones = [];
  for (let count = 0; count < 3; count++) {
    const line = connection();
    phones.push({ line, journal: await begin(FIRST_DAY, 'female', line.services) });
  }
  /** Every record that any phone has ever held. */
  let everything = new Map();
  let restore = await backUp(uid);

  async function sync({ journal }) {
    await journal.syncNow();
    if (journal.syncStatus().toMeet) await journal.chooseBasis('other');
  }
  const signIn = (phone) => phone.journal.signIn(uid).then(() => sync(phone));
  const remember = () =>
    phones.forEach(
      ({ journal }) => (everything = mergeJournals(everything, journal.state().pages)),
    );
  const settle = () => Promise.all(phones.map(({ journal }) => journal.sync()));

  await signIn(phones[0]);
  await signIn(phones[1]);
  for (const { type, phone: place, faults: coming, ...given } of run) {
    const phone = phones[place];
    const { journal, line } = phone;
    if (coming) line.faults = [...coming];
    await {
      act: () => perform(journal, given.action),
      other: () => OTHER_ACTIONS[given.pick](journal, given.n),
      // Unless it is waited for, it overlaps with what follows.
      sync: () => (given.waits ? sync(phone) : void journal.sync()),
      async restart() {
        await journal.sync();
        phone.journal = await journal.restart();
      },
      restartServer: async () => (cloud.app = await anotherServer()),
      backUpServer: () => settle().then(async () => (restore = await backUp(uid))),
      restoreServer: () => settle().then(restore),
      signOut: () => journal.signOut(),
      signIn: () => signIn(phone),
      loadBackup: () => loadText(journal, backupOf(phones[(place + 1) % 3].journal), 'own'),
      deleteCloud: () => journal.deleteCloudData(),
    }[type]();
    remember();
  }

  await settle();
  for (const { line } of phones) line.faults = [];
  // A phone may hear of a deletion in one round, and sign in anew in the next.
  for (let round = 0; round < 4; round++) for (const phone of phones) await signIn(phone);
  remember();

  const fresh = { journal: await launch(connection().services) };
  await signIn(fresh);
  for (const { journal } of [...phones, fresh]) {
    assert.deepEqual([journal.errors, journal.syncStatus().problem], [[], null]);
    assert.equal(journalOf((await journal.restart()).state().pages), journalOf(everything));
  }
}

test('three phones and the server converge, and nothing is lost', () =>
  fc.assert(fc.asyncProperty(events, simulate), {
    seed: 1448,
    numRuns: Number(process.env.SYNC_RUNS ?? 25),
    endOnFailure: true,
  }));
