// The same periods and fasts, entered by different controls, in different orders and on two phones.
import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { editOf } from '@ibadet/core/domain/exemption/periodControls.js';
import { periodOn } from '@ibadet/core/domain/exemption/periods.js';
import { vakitAt } from '@ibadet/core/domain/prayer/vakits.js';
import * as fc from 'fast-check';
import { selectPeriods } from '../../src/store/journal.js';
import { backupOf, begin, launch, loadText } from '../support/journal.js';
import { PRAYERS, SEEDED } from '../support/steps.js';

const [START, TODAY] = ['2027-01-20', '2027-05-01'];
const RAMAZAN = { first: '2027-02-08', last: '2027-03-08' };
const TIMES = PRAYERS.slice(0, 5);
/** An hour within each vakit in İstanbul, from January to April. */
const HOURS = { ogle: 13.5, yatsi: 23 };
const daysOf = (first, count) => Array.from({ length: count }, (_, at) => addDays(first, at));

const episodes = (limit) =>
  fc
    .array(
      fc.record({
        after: fc.integer({ min: 0, max: 3 }),
        length: fc.integer({ min: 3, max: limit }),
        began: fc.constantFrom(...TIMES),
        ended: fc.constantFrom(...TIMES, 'dayEnd'),
        route: fc.constantFrom(...Object.keys(ROUTES)),
        phone: fc.nat(1),
        turn: fc.nat(99),
      }),
      { minLength: 1, maxLength: 3 },
    )
    .map((all) =>
      all.map((episode, place) => {
        const first = addDays(START, place * 33 + episode.after + 1);
        return { ...episode, first, last: addDays(first, episode.length - 1) };
      }),
    );

/** Each leaves a period over the episode's days, whose vakits are then named in the dialog. */
const ROUTES = {
  range: (journal, { first, last }) => journal.markExempt(first, last),
  dayByDay: (journal, { first, length }) =>
    daysOf(first, length).forEach((day) => journal.setExempt(day, true)),
  backwards: (journal, { first, length }) =>
    daysOf(first, length)
      .reverse()
      .forEach((day) => journal.setExempt(day, true)),
  endsAlone: (journal, { first, last }) => [last, first].map((day) => journal.setExempt(day, true)),
  asItHappens(journal, { first, last }) {
    const taps = [first, addDays(first, 1), last, last];
    taps.forEach((day, place) => {
      journal.goTo(day, place === 3 ? HOURS.yatsi : HOURS.ogle);
      journal.setExempt(day, place % 2 === 0);
    });
    journal.goTo(TODAY);
  },
};

function enter(journal, episode) {
  const { first, last, began, ended, route } = episode;
  ROUTES[route](journal, episode);
  const period = periodOn(journal.select(selectPeriods), first);
  journal.wishFor({ ...editOf(period, vakitAt(last, ended)), from: vakitAt(first, began) });
}

/** She prays nothing and fasts whenever she can, so each vakit and each fast is judged alone. */
function countByVakit(all, mezhep) {
  const owed = Object.fromEntries([...PRAYERS, 'fast'].map((kind) => [kind, 0]));
  const placeOf = (slot) => [...TIMES, 'dayEnd'].indexOf(slot);
  for (let day = START; day < TODAY; day = addDays(day, 1)) {
    const episode = all.find(({ first, last }) => day >= first && day <= last);
    const hasBegun = (time) =>
      episode && (day > episode.first || placeOf(time) >= placeOf(episode.began));
    const hasEnded = (time) => day === episode.last && placeOf(time) >= placeOf(episode.ended);
    for (const prayer of mezhep === 'shafii' ? TIMES : PRAYERS) {
      const time = prayer === 'vitir' ? 'yatsi' : prayer;
      if (!hasBegun(time) || hasEnded(time)) owed[prayer]++;
    }
    if (day >= RAMAZAN.first && day <= RAMAZAN.last && hasBegun('ikindi')) owed.fast++;
  }
  return owed;
}

test.each([
  ['hanafi', 10],
  ['shafii', 15],
])('a %s gets the counts of a plain model, however she enters them', (mezhep, limit) =>
  fc.assert(
    fc.asyncProperty(episodes(limit), fc.nat(99), fc.nat(1), async (all, fastTurn, fastPhone) => {
      const phones = [await begin(START, 'female'), await launch({ today: START })];
      phones[0].setMezhep(mezhep);
      await loadText(phones[1], backupOf(phones[0]));
      for (const phone of phones) phone.goTo(TODAY);

      const fasts = { turn: fastTurn, phone: fastPhone };
      for (const entry of [...all, fasts].sort((a, b) => a.turn - b.turn)) {
        if (entry === fasts) await phones[entry.phone].fillRange({ ...RAMAZAN, kind: 'kept' });
        else enter(phones[entry.phone], entry);
      }
      await loadText(phones[0], backupOf(phones[1]));
      await loadText(phones[1], backupOf(phones[0]));
      const expected = countByVakit(all, mezhep);
      expect(phones.map((phone) => phone.owed())).toEqual([expected, expected]);
    }),
    SEEDED,
  ),
);
