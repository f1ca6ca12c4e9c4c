// The fixture is what release 0.1.0 stored. Never regenerate it: every later release must open it.
import { isTicked } from '@ibadet/core/domain/prayer/prayers.js';
import { memoryStorage } from '../../scripts/standIns.js';
import {
  selectDebts,
  selectNeedsGuide,
  selectSettings,
  selectTheme,
} from '../../src/store/selectors.js';
import frozen from '../fixtures/format-1.json';
import { PART, launch } from '../support/journal.js';

const open = () => launch({ today: '2027-02-13', storage: memoryStorage(frozen) });

test('format 1 opens with its settings', async () => {
  const journal = await open();
  expect(journal.state().faults).toEqual({});
  expect([selectNeedsGuide, selectTheme, selectSettings].map(journal.select)).toEqual([
    false,
    'dark',
    { gender: 'female', city: '35', hijriOffset: -1, trackingStart: '2027-01-29' },
  ]);
});

test('format 1 opens with its counts', async () => {
  // 31 January and 12 February are blank, and 10 February lacks its vitir.
  const debt = (starting, missed, madeUp, owed) => ({ starting, missed, madeUp, owed, surplus: 0 });
  expect((await open()).select(selectDebts)).toEqual({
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
    ['01-31', '02-01', '02-08', '02-09', '02-10'].map((day) => entry(`2027-${day}`).fast?.status),
  ).toEqual(['madeUp', undefined, 'kept', 'missed', 'excused']);
  expect(entry('2027-02-08').fast.hijri).toEqual({ year: 1448, month: 9, date: 1 });
  expect([entry('2027-02-11').exempt, entry('2027-02-12').exempt]).toEqual([
    { year: 1448, month: 9, date: 4 },
    null,
  ]);
});
