import { zeroPad } from '@ibadet/core/domain/calendar/days.js';
import { fastingYear } from '@ibadet/core/domain/fasting/fastStats.js';
import { selectLapsedRun } from '../../src/store/journal.js';
import { selectDebtInput } from '../../src/store/subjects/debts.js';
import { backupOf, begin, each, launch, loadText } from '../support/journal.js';

const january = (date) => `2027-01-${zeroPad(date)}`;
const february = (date) => `2027-02-${zeroPad(date)}`;

/** A woman's journal, begun on the day on which she turns "Özel hâl" on. */
async function turnedOn(day, services) {
  const journal = await begin(day, 'female', services);
  journal.setExempt(day, true);
  return journal;
}

function turnOff(journal, day, hour) {
  journal.goTo(day, hour);
  journal.setExempt(day, false);
}

test('on from the 10th to the 16th with the app closed between, 6 are owed on the 17th', async () => {
  const journal = await (await turnedOn(january(10))).restart();
  turnOff(journal, january(16));
  journal.goTo(january(17));
  expect(journal.owed()).toEqual(each(1));
});

test('turned off at noon on 15 February, and that Ramazan filled, 6 fasts are owed', async () => {
  const journal = await turnedOn(february(10));
  turnOff(journal, february(15));
  journal.goTo('2027-03-12');
  await journal.fillRange({ first: february(8), last: '2027-03-08', kind: 'fast' });
  expect(journal.owed().fast).toBe(6);
  expect(fastingYear(1448, journal.select(selectDebtInput)).counts).toMatchObject({
    kept: 23,
    excused: 6,
  });
});

test('left on, it stops after 10 days and asks on which it ended', async () => {
  const journal = await turnedOn(january(10));
  journal.goTo(january(19));
  expect(journal.select(selectLapsedRun)).toBeNull();
  journal.goTo(february(1));
  expect(journal.owed()).toEqual(each(12));
  expect(journal.select(selectLapsedRun)).toEqual({ first: january(10), kind: 'period' });
  journal.endLapsedRun(january(16));
  expect([journal.owed(), journal.select(selectLapsedRun)]).toEqual([each(16), null]);
});

test('lohusalık lasts 40 days', async () => {
  const journal = await turnedOn('2027-04-01');
  journal.setExemptDetails('2027-04-01', { kind: 'postnatal' });
  journal.goTo('2027-05-13');
  expect(journal.owed()).toEqual(each(2));
});

test('turned on for a past day, it marks that day alone', async () => {
  const journal = await begin(january(10), 'female');
  journal.goTo(january(15));
  journal.setExempt(january(11), true);
  expect(journal.owed()).toEqual(each(4));
});

test('prayers before the vakit at which it began, and from that at which it ended, are due', async () => {
  const journal = await turnedOn(january(10));
  journal.setExemptDetails(january(10), { began: 'ikindi' });
  turnOff(journal, january(14));
  journal.setExemptDetails(january(14), { ended: 'yatsi' });
  journal.goTo(january(15));
  expect(journal.owed()).toEqual({ ...each(1), ikindi: 0, aksam: 0 });
});

test.each([
  ['she says so', 12, { ended: 'night' }],
  ['she turns it off then', 4, {}],
])(
  'ended before imsak, as %s, that day’s fast is not owed but last night’s yatsı is',
  async (_, hour, details) => {
    const journal = await turnedOn(february(10));
    turnOff(journal, february(15), hour);
    journal.setExemptDetails(february(15), details);
    expect(journal.owed()).toEqual({ ...each(0, 5), yatsi: 1, vitir: 1 });
  },
);

test('begun before imsak, it lifts last night’s yatsı and not yesterday’s fast', async () => {
  const journal = await begin(february(9), 'female');
  journal.goTo(february(10), 3);
  journal.setExempt(february(10), true);
  journal.setExemptDetails(february(10), { began: 'night' });
  expect(journal.owed()).toEqual({ ...each(1, 1), yatsi: 0, vitir: 0 });
});

test.each([12, 4])(
  'off and on again at %i o’clock, the run goes on to its first limit',
  async (hour) => {
    const journal = await turnedOn(january(10));
    turnOff(journal, january(13), hour);
    journal.setExempt(january(13), true);
    journal.goTo(january(21));
    expect(journal.owed()).toEqual(each(1));
  },
);

test('an end on one phone closes a run begun on another', async () => {
  const first = await begin(january(10), 'female');
  const second = await launch({ today: january(11) });
  await loadText(second, backupOf(first));
  first.setExempt(january(10), true);
  second.setExempt(january(11), true);
  turnOff(first, january(14));
  await loadText(second, backupOf(first));
  second.goTo(january(17));
  expect(second.owed()).toEqual(each(3));
});

test.each(['kept', 'madeUp'])(
  'undoing a mistaken one restores the %s fast that it voided',
  async (status) => {
    let journal = await begin(january(11), 'female');
    journal.setFast(january(11), status);
    journal.setExempt(january(11), true, { voidsFast: true });
    expect(journal.entry(january(11)).fast).toBe('excused');
    journal = await journal.restart();
    journal.setExempt(january(11), false);
    journal.goTo(january(13));
    expect([journal.entry(january(11)).fast, journal.owed()]).toEqual([status, each(2)]);
  },
);
