import {
  selectDevicePlaces,
  selectMayHaveTravelled,
  selectPlace,
} from '../../src/store/subjects/place.js';
import { selectAbsence } from '../../src/store/subjects/ranges.js';
import { selectOffersPlace } from '../../src/store/subjects/settings.js';
import {
  selectCurrentTime,
  selectFastDay,
  selectLivedDay,
} from '../../src/store/subjects/times.js';
import stored from '../fixtures/format-2.json';
import { backupOf, begin, each, launch, loadText, PART } from '../support/journal.js';
import { cityNamed, districtNamed } from '../support/places.js';
import { memoryStorage } from '../support/standIns.js';

const [YESTERDAY, TODAY] = ['2027-01-05', '2027-01-06'];
const ANAMUR = districtNamed('33', 'Anamur');

function travel(journal, zone, utcOffset = 180) {
  Object.assign(journal.clock, { zone: () => zone, offsetAt: () => utcOffset });
  journal.readClock();
}

test('a place is in the backup, changes no count, and gives way to a province that 0.2.0 has set since', async () => {
  const journal = await begin('2027-01-01');
  journal.goTo(TODAY);
  journal.setCity('33', ANAMUR);
  const fresh = await launch({ today: TODAY });
  await loadText(fresh, backupOf(journal));
  expect([fresh.select(selectPlace), fresh.owed()]).toEqual([ANAMUR, each(5)]);
  await loadText(
    fresh,
    backupOf(journal)
      .replace(/"city": "\w/, '"city": "X')
      .replace('=33"', '=06"'),
  );
  expect(fresh.select(selectPlace).name).toBe('Ankara');
});

test('a journal from 0.2.0 keeps its province, and only it is offered a district', async () => {
  const [old, fresh] = [await launch({ storage: memoryStorage(stored) }), await begin(TODAY)];
  expect([
    old.select(selectPlace).name,
    old.select(selectOffersPlace),
    fresh.select(selectOffersPlace),
  ]).toEqual(['Ankara', true, false]);
});

test('the last three places are offered again, but not a province on the way to its district', async () => {
  const journal = await begin(TODAY);
  for (const [city, place] of [
    ['06'],
    ['33'],
    ['33', ANAMUR],
    ['abroad'],
    ['abroad', cityNamed('Köln')],
    ['abroad', cityNamed('Mekke')],
    ['33', ANAMUR],
  ])
    journal.setCity(city, place);
  expect(
    (await journal.restart()).select(selectDevicePlaces).recent.map(({ name }) => name),
  ).toEqual(['Mekke', 'Köln', 'Ankara']);
});

test('in another zone no vakit is marked until the user has answered, once for each stay', async () => {
  const journal = await begin(YESTERDAY);
  journal.goTo(TODAY, 6 + 20 / 60);
  const shown = () => [
    journal.select(selectMayHaveTravelled),
    selectCurrentTime(journal.state(), YESTERDAY),
  ];
  travel(journal, 'Asia/Riyadh');
  expect(shown()).toEqual([true, null]);
  journal.keepPlace();
  expect([shown(), (await journal.restart()).select(selectMayHaveTravelled)]).toEqual([
    [false, 'yatsi'],
    false,
  ]);
  travel(journal, 'Europe/Istanbul');
  travel(journal, 'Asia/Riyadh');
  expect(shown()).toEqual([true, null]);
  journal.setCity('abroad', cityNamed('Mekke'));
  expect([
    journal.select(selectMayHaveTravelled),
    selectCurrentTime(journal.state(), TODAY),
  ]).toEqual([false, 'sabah']);
});

// İmsak in İstanbul is at 06:51.
test.each([
  ['04:50', '34', undefined, YESTERDAY, YESTERDAY],
  ['04:51', '34', undefined, YESTERDAY, TODAY],
  ['06:50', '34', undefined, YESTERDAY, TODAY],
  ['06:51', '34', undefined, TODAY, TODAY],
  ['02:59', null, undefined, YESTERDAY, TODAY],
  ['06:45', null, undefined, TODAY, TODAY],
  ['03:00', 'abroad', cityNamed('Köln'), TODAY, TODAY],
])(
  'at %s with the city %s (%#), the days of the prayers and of the fast',
  async (time, city, place, ...days) => {
    const journal = await begin(YESTERDAY);
    journal.setCity(city, place);
    journal.goTo(TODAY, Number(time.slice(0, 2)) + time.slice(3) / 60);
    expect([selectLivedDay, selectFastDay].map(journal.select)).toEqual(days);
  },
);

test('the question about an absence waits for imsak', async () => {
  const journal = await begin('2027-01-01');
  journal.goTo(TODAY, 6);
  expect(journal.select(selectAbsence)).toBeNull();
  journal.goTo(TODAY, 7);
  expect(journal.select(selectAbsence)).toMatchObject({ dayCount: 5, last: YESTERDAY });
});

test('Özel hâl turned on at night begins with last night’s yatsı, and turned off again leaves nothing', async () => {
  const journal = await begin(YESTERDAY, 'female');
  for (const id of ['sabahFarz', 'ogleFarz', 'ikindiFarz'])
    journal.setPart(YESTERDAY, PART[id], true);
  journal.goTo(TODAY, 0.5);
  journal.setExempt(TODAY, true);
  expect([journal.owed(), journal.entry(TODAY).exempt]).toEqual([{ ...each(0), aksam: 1 }, true]);
  journal.setExempt(TODAY, false);
  expect([
    journal.entry(YESTERDAY).exemptParts,
    journal.entry(TODAY).exempt,
    journal.owed().vitir,
  ]).toEqual([0, false, 1]);
});
