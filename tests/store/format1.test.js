// The fixtures are what release 0.1.0 stored. Never regenerate them: every later release must open them.
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { BIT, isTicked } from '@ibadet/core/domain/prayer/prayers.js';
import { selectCalendarSettings } from '../../src/store/subjects/calendar.js';
import { selectDebts } from '../../src/store/subjects/debts.js';
import {
  selectNeedsGuide,
  selectSettings,
  selectTheme,
} from '../../src/store/subjects/settings.js';
import frozen from '../fixtures/format-1.json';
import { PART, backupOf, launch, loadText } from '../support/journal.js';
import { memoryStorage } from '../support/standIns.js';

const open = () => launch({ today: '2027-02-13', storage: memoryStorage(frozen) });

test('format 1 opens with its settings', async () => {
  const journal = await open();
  expect([journal.state().locked, journal.state().damaged]).toEqual([{}, []]);
  expect([selectNeedsGuide, selectTheme, selectSettings].map(journal.select)).toMatchObject([
    false,
    'dark',
    { gender: 'female', city: '35', trackingStart: '2027-01-29' },
  ]);
  expect(journal.select(selectCalendarSettings).offset).toBe(-1);
});

test('format 1 opens with its counts', async () => {
  // 31 January and 12 February are blank, and 10 February lacks its vitir.
  const debt = (starting, missed, madeUp, owed) => ({ starting, missed, madeUp, owed, surplus: 0 });
  expect((await open()).select(selectDebts)).toMatchObject({
    sabah: debt(12500, 2, 2, 12500),
    ogle: debt(2, 2, 1, 3),
    ikindi: debt(3, 2, 1, 4),
    aksam: debt(4, 2, 1, 5),
    yatsi: debt(5, 2, 1, 6),
    vitir: debt(6, 3, 1, 8),
    fast: debt(7, 3, 1, 9),
  });
});

test('format 1 opens with every kind of mark', async () => {
  const { entry } = await open();
  const ticked = (day) => Object.keys(PART).filter((id) => isTicked(entry(day).ticks, PART[id]));
  expect(ticked('2027-01-30')).toEqual(Object.keys(PART).filter((id) => id !== 'cuma'));
  expect(ticked('2027-01-29')).toEqual([
    'sabahFarz',
    'ogleFarz',
    'ikindiFarz',
    'aksamFarz',
    'yatsiFarz',
    'vitir',
    'cuma',
  ]);
  expect(ticked('2027-02-05')).toContain('ogleInstead');
  expect(ticked('2027-01-31')).toEqual([]);
  expect(
    ['01-31', '02-01', '02-08', '02-09', '02-10'].map((day) => entry(`2027-${day}`).fast),
  ).toEqual(['madeUp', null, 'kept', 'missed', 'excused']);
  expect([entry('2027-02-11').exempt, entry('2027-02-12').exempt]).toEqual([true, false]);
});

// Written by 0.1.0's own store over ten years of use, with the marks and counts that it then showed.
const tenYears = JSON.parse(gunzipSync(readFileSync('tests/fixtures/format-1-ten-years.json.gz')));

function marksOf(journal, days) {
  return days.map((day) => {
    const { ticks, fast, exempt, makeUps } = journal.entry(day);
    return [ticks, fast, exempt, makeUps];
  });
}

test('ten years of format 1 open with the same marks and counts', async () => {
  const journal = await launch({ today: tenYears.today, storage: memoryStorage(tenYears.stored) });
  for (const opened of [journal, await journal.restart()]) {
    expect(opened.select(selectDebts)).toMatchObject(tenYears.debts);
    expect(marksOf(opened, Object.keys(tenYears.marks))).toEqual(Object.values(tenYears.marks));
  }
});

test.each([
  ['the frozen journal', frozen, '2027-02-13'],
  ['ten years', tenYears.stored, tenYears.today],
])('the migration of %s can be killed at any write', async (_, stored, today) => {
  const storage = memoryStorage(stored);
  const { setItem } = storage;
  const killedAt = [];
  storage.setItem = (key, text) => {
    killedAt.push(storage.dump());
    return setItem(key, text);
  };
  await (await launch({ today, storage })).settled();
  const migrated = storage.dump();
  expect(Object.values(migrated).map((text) => JSON.parse(text).v)).toEqual(killedAt.map(() => 2));

  for (const left of killedAt) {
    const journal = await launch({ today, storage: memoryStorage(left) });
    await journal.settled();
    expect(journal.storage.dump()).toEqual(migrated);
  }
});

const openMonth = (fields) =>
  launch({ storage: memoryStorage({ 'pft:month:2026-02': JSON.stringify({ v: 1, ...fields }) }) });

test('two journals of 0.1.0 merge with every tick, and a make-up that both hold counts once', async () => {
  const first = await openMonth({
    yatsi: '030mlaaaaaa2',
    sabahMakeUps: '03aaaaaa+ 03bb-_bb+ 03cccccc+',
  });
  const second = await openMonth({
    yatsi: '030mlbbbbbb8',
    sabahMakeUps: '03aaaaaa+ 03cccccc- 03dddddd+',
  });
  await loadText(first, backupOf(second));
  expect(first.entry('2026-02-03')).toMatchObject({
    ticks: BIT.yatsiFarz | BIT.vitir,
    makeUps: [3, 0, 0, 0, 0, 0],
  });
});

test('what format 1 let through is refused: 31 February, an id twice, and a stamp that threw', async () => {
  const journal = await openMonth({
    sabah: '03zzzzzzzzz2 310mlaaaaaa2',
    sabahMakeUps: '03aaaaaa+ 03aaaaaa+ 31aaaaaa+',
  });
  expect([journal.entry('2026-02-03').ticks, journal.select(selectDebts).sabah.madeUp]).toEqual([
    BIT.sabahFarz,
    1,
  ]);
  expect(journal.state().damaged).toEqual(['pft:month:2026-02']);
  journal.setPart('2026-02-03', PART.sabahFarz, false);
  expect((await journal.restart()).entry('2026-02-03').ticks).toBe(0);
});

test('a make-up recorded on the day of the upgrade can still be taken back', async () => {
  const journal = await launch({ today: '2027-01-31', storage: memoryStorage(frozen) });
  journal.undoMakeUp('sabah');
  expect(journal.entry('2027-01-31').makeUps[0]).toBe(1);
});
