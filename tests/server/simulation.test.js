// Two people, three real stores and the real server, with every user action and every fault.
// SYNC_RUNS=1000 runs it at length.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { PACES } from '@ibadet/core/domain/debt/kazaPlan.js';
import { REMINDER_TYPES } from '@ibadet/core/domain/reminders/reminderTypes.js';
import { METHODS } from '@ibadet/core/domain/zakat/assessment.js';
import { writeBackup } from '@ibadet/core/journal/backupFile.js';
import { recordsNotIn } from '@ibadet/core/journal/changes.js';
import { SETTINGS_KEY, STARTING_DEBT_KEY } from '@ibadet/core/journal/keys.js';
import { isSignedIn, ownerOf } from '@ibadet/core/journal/kinds/account.js';
import { mergeJournals, pageAt } from '@ibadet/core/journal/pages.js';
import * as fc from 'fast-check';
import { selectAccount } from '../../src/store/subjects/account.js';
import { selectNeedsGuide } from '../../src/store/subjects/settings.js';
import { backupOf, begin, launch, loadText } from '../support/journal.js';
import { anyStep, FIRST_DAY, perform } from '../support/steps.js';
import { anotherServer, backUp, cloud, connection, newUid } from '../support/syncServer.js';
import { assetOf, NOTE, OLD } from '../support/zakat.js';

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
    journal.zakat.setPayment(`paid0${n % 3}`, { amount: String(n), paidOn: OLD }, null),
  (journal, n) => journal.zakat.setTypedPrice('gold24Gram', String(n)),
  (journal, n) => journal.zakat.setDebts(String(n)),
  (journal, n) => journal.zakat.calculate({ method: METHODS[n % 2], due: 'new' }),
  (journal, n) => journal.setReminderOn(REMINDER_TYPES[n % REMINDER_TYPES.length], n % 2 === 0),
  (journal, n) => journal.setReminderTime('eveningTime', n),
  (journal, n) => journal.saveEstimate(n, n % 60),
  (journal, n) => journal.setKazaPace(PACES[n % PACES.length]),
  (journal, n) => journal.setCity(n % 2 ? '06' : '35'),
  (journal, n) => journal.clearDay(addDays(FIRST_DAY, n % 5)),
  (journal) => journal.leaveOwed(),
];

const RARE_EVENTS = `restart restart restartServer backUpServer restoreServer signOut signIn signIn
  switchPerson switchPerson claimAndBackOut loadBackup deleteCloud fillStorage makeRoom`.split(
  /\s+/,
);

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
    often(8, event('sync', { faults, waits: fc.boolean() })),
    ...RARE_EVENTS.map((type) => often(1, event(type, { faults, n: fc.nat(999) }))),
  ),
  { maxLength: 70, size: 'max' },
);

const QUARTER_HOUR_MS = 15 * 60_000;

const textOf = (pages) => writeBackup(pages, FIRST_DAY);

/** Joining two journals writes to these itself. */
const withoutJoined = (pages) =>
  new Map([...pages].filter(([key]) => ![SETTINGS_KEY, STARTING_DEBT_KEY].includes(key)));

async function sync({ journal }) {
  await journal.syncNow();
  if (journal.syncStatus().question) await journal.answerSync({ debts: 'other', start: 'own' });
}

async function makeRoom({ journal }) {
  journal.storage.room = Infinity;
  await journal.save();
}

/** `phone.person` is whose journal it should hold. */
async function signIn(phone, person = phone.person) {
  const { journal } = phone;
  const isAdmitted =
    !(await journal.signIn('google', person.uid)) && (await journal.admitNewcomer('afresh'));
  if (!isAdmitted) return journal.signOut();
  phone.person = person;
  await sync(phone);
}

/** Does something as the phone's user, and notes the records that it makes as theirs. */
async function asUser({ journal, person }, act) {
  await journal.catchUp();
  const before = journal.state().pages;
  if (journal.select(selectNeedsGuide)) journal.finishGuide('female', '34');
  await act();
  const made = [...journal.state().pages].map(([key, page]) => [
    key,
    recordsNotIn(page, pageAt(before, key)),
  ]);
  person.made = mergeJournals(person.made, new Map(made));
}

async function checkUnaidedAgreement(phones) {
  // A restored server has forgotten the other devices, so the first to ask hears of them a day later.
  const day = [96 * QUARTER_HOUR_MS, ...Array(3).fill(QUARTER_HOUR_MS)];
  for (const ms of [...day, ...day]) for (const { journal } of phones) await journal.wait(ms, ms);
  const running = phones.filter(
    ({ journal }) => isSignedIn(journal.select(selectAccount)) && !journal.syncStatus().question,
  );
  for (const { journal, person } of running) {
    const peer = running.find((phone) => phone.person === person).journal;
    assert.equal(textOf(journal.state().pages), textOf(peer.state().pages));
  }
}

/** Gathers the person's records from every device, and restores them on a new one. */
async function checkRecordsOf(person, phones) {
  // A phone may hear of a deletion in one round, and sign in anew in the next.
  for (let round = 0; round < 4; round++) for (const phone of phones) await signIn(phone, person);
  const fresh = { journal: await launch(connection().services), person };
  await signIn(fresh);
  const { pages } = fresh.journal.state();
  assert.equal(textOf(mergeJournals(pages, person.made)), textOf(pages));
  assert.equal(textOf(withoutJoined(pages)), textOf(withoutJoined(person.made)));
  for (const { journal } of phones) {
    const errors = journal.errors.filter(({ message }) => message !== 'QuotaExceededError');
    assert.deepEqual([errors, journal.syncStatus().problem], [[], null]);
    assert.equal(textOf((await journal.restart()).state().pages), textOf(pages));
  }
}

async function simulate(run) {
  const people = [0, 1].map(() => ({ uid: newUid(), made: new Map() }));
  const phones = [];
  for (let count = 0; count < 3; count++) {
    const line = connection();
    phones.push({
      line,
      person: people[0],
      journal: await begin(FIRST_DAY, 'female', line.services),
    });
  }
  const backUpAll = () => Promise.all(people.map(({ uid }) => backUp(uid)));
  const settle = () => Promise.all(phones.map(({ journal }) => journal.catchUp()));
  let restores = await backUpAll();

  await signIn(phones[0]);
  await signIn(phones[1]);
  for (const { type, phone: place, faults: coming, ...given } of run) {
    const phone = phones[place];
    const { journal, line } = phone;
    const otherPerson = people.find((person) => person !== phone.person);
    const neighbour = phones[(place + 1) % 3];
    // A journal that nobody owns becomes that of whoever signs in.
    const isOwned = Boolean(ownerOf(journal.select(selectAccount)));
    if (coming) line.faults = [...coming];
    await {
      act: () => asUser(phone, () => perform(journal, given.action)),
      other: () => asUser(phone, () => OTHER_ACTIONS[given.pick](journal, given.n)),
      // Unless it is waited for, it overlaps with what follows.
      sync: () => (given.waits ? sync(phone) : void journal.sync()),
      async restart() {
        await journal.catchUp();
        // The app says not to close it while something is unsaved.
        if (!(await journal.save())) await makeRoom(phone);
        phone.journal = await journal.restart();
      },
      restartServer: async () => (cloud.app = await anotherServer()),
      backUpServer: () => settle().then(async () => (restores = await backUpAll())),
      restoreServer: () => settle().then(() => restores[given.n % 2]()),
      signOut: () => journal.signOut(),
      signIn: () => signIn(phone),
      switchPerson: () => isOwned && signIn(phone, otherPerson),
      async claimAndBackOut() {
        if (!isOwned) return;
        line.isOffline = true;
        const failure = await journal.signIn('google', otherPerson.uid);
        if (!failure && !journal.syncStatus().newcomer) phone.person = otherPerson;
        await journal.admitNewcomer('upload');
        await journal.catchUp();
        await journal.signOut();
        line.isOffline = false;
      },
      loadBackup: () =>
        neighbour.person === phone.person &&
        asUser(phone, () =>
          loadText(journal, backupOf(neighbour.journal), 'own', { bringsBack: given.n % 2 }),
        ),
      deleteCloud: () => journal.deleteCloudData(),
      fillStorage: () => (journal.storage.room = journal.storage.used() + given.n),
      makeRoom: () => makeRoom(phone),
    }[type]();
  }

  await settle();
  for (const phone of phones) {
    phone.line.faults = [];
    await makeRoom(phone);
  }
  await checkUnaidedAgreement(phones);
  for (const person of people) await checkRecordsOf(person, phones);
}

test('phones agree unaided, no record is lost, and no account holds another’s', () =>
  fc.assert(fc.asyncProperty(events, simulate), {
    seed: 1448,
    numRuns: Number(process.env.SYNC_RUNS ?? 25),
    endOnFailure: true,
  }));
