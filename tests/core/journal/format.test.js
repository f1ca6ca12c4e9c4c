import { BIT } from '@ibadet/core/domain/prayer/prayers.js';
import { applyEdit } from '@ibadet/core/journal/format.js';
import { isJournalKey, isPageKey } from '@ibadet/core/journal/keys.js';
import { addMakeUps, removeMakeUps, talliesOn } from '@ibadet/core/journal/kinds/makeUps.js';
import { readJournal } from '@ibadet/core/journal/monthEntries.js';
import {
  EMPTY_PAGE,
  inTurn,
  mergePages,
  pageToObject,
  readValue,
  serialisePage,
  setValue,
} from '@ibadet/core/journal/pages.js';
import { readPage } from '@ibadet/core/journal/readPage.js';
import { splitTable } from '@ibadet/core/journal/tables.js';
import * as fc from 'fast-check';
import { sampleJournal } from '../../support/sampleJournal.js';
import { SEEDED } from '../../support/steps.js';

const FEBRUARY = 'pft:month:2026-02';
const NOW = Date.UTC(2027, 0, 5);
const read = (fields, key = FEBRUARY) => readPage(key, JSON.stringify({ v: 2, ...fields }));
const recordsIn = (page) =>
  [...page].flatMap(([field, table]) => splitTable(table).map((record) => `${field} ${record}`));
const fullMonth = sampleJournal({ years: 1, makeUps: 2000, today: '2027-01-05' })[FEBRUARY];

test('any text is stored as typed, and a tombstone beats it in a key that is not known', () =>
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (note) => {
      const written = applyEdit(EMPTY_PAGE, setValue('notes', 'a1', note), NOW);
      const { page, fault } = readPage('pft:later', serialisePage(written));
      expect([fault, readValue(page, 'notes', 'a1')]).toEqual([undefined, note]);
      const cleared = setValue('notes', 'a1', null)(page, 0);
      expect(readValue(mergePages(page, cleared), 'notes', 'a1')).toBeNull();
    }),
    { ...SEEDED, examples: [['<b>"22 ayar" bilezik</b>; 💍\n= 100%'], ['1']] },
  ));

test('unknown fields merge by the same rule, whatever their name', () => {
  const [a, b] = [
    { constructor: 'aGT_o4W=old bGT_o4W' },
    { constructor: 'aGT_o4X=new', toString: 'GT_o4W' },
  ];
  expect(pageToObject(mergePages(read(a).page, read(b).page))).toEqual({
    constructor: 'aGT_o4X=new bGT_o4W',
    toString: 'GT_o4W',
  });
});

test.each([
  ['a stamp past 2129', '01zzzzzz'],
  ['a record with no stamp', '01'],
  ['an id of 65 characters', `${'a'.repeat(65)}GT_o4W`],
  ['a value with a broken escape', '01GT_o4W=%E'],
  ['a value with an equals sign', '01GT_o4W=a=b'],
  ['two spaces in a row', ' '],
])('%s is refused', (_, vitir) => {
  expect(read({ vitir, later: 'GT_o4W' })).toMatchObject({
    page: new Map([['later', 'GT_o4W']]),
    fault: 'damaged',
  });
});

test('an id that occurs twice counts once, in any order', () => {
  const { page } = read({
    vitir: '02GT_o4X= 01GT_o4W 02GT_o4W',
    vitirMakeUps: '01AbcXyz000003 01AbcXyz000002',
  });
  const [first, second] = readJournal(new Map([[FEBRUARY, page]])).get('2026-02');
  expect([first.ticks, first.makeUps[5], second.ticks]).toEqual([BIT.vitir, 3, 0]);
});

test('an edit that could not be read back throws, and names its field', () => {
  expect(() => applyEdit(EMPTY_PAGE, setValue('vitir', '3.', '1'), NOW)).toThrow(/vitir/);
});

test.each([-1e15, 0, 9e15])('edits under a clock at %d stay in order', (now) => {
  const ticked = applyEdit(EMPTY_PAGE, setValue('vitir', '01', '1'), now);
  const cleared = applyEdit(ticked, setValue('vitir', '01', null), now);
  expect(readValue(mergePages(ticked, cleared), 'vitir', '01')).toBeNull();
});

test('a bad character in a record costs that record, or the two that it joins', () => {
  const whole = recordsIn(readPage(FEBRUARY, fullMonth).page);
  const inTables = [...fullMonth.matchAll(/:"([^"]+)/g)].flatMap(({ index, 1: table }) =>
    [...table].map((_, at) => index + 2 + at),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...inTables),
      fc.constantFrom('#', '"', '\0', '\n', '\\', '\uFFFD'),
      (at, bad) => {
        const { page, fault } = readPage(
          FEBRUARY,
          fullMonth.slice(0, at) + bad + fullMonth.slice(at + 1),
        );
        expect(fault).toBe('damaged');
        expect(whole.length - recordsIn(page).length).toBe(fullMonth[at] === ' ' ? 2 : 1);
        expect(recordsIn(page).filter((record) => !whole.includes(record))).toEqual([]);
      },
    ),
    SEEDED,
  );
});

test('a page cut off anywhere is unreadable, and yields no record that it did not hold', () => {
  const text = '{"v":2,"fast":"GT_o4W=1250","sabah":"GT_o4W=17"}';
  const whole = recordsIn(readPage('pft:startingDebt', text).page);
  for (let length = 0; length < text.length; length++) {
    const { page, fault } = readPage('pft:startingDebt', text.slice(0, length));
    expect([fault, recordsIn(page).filter((record) => !whole.includes(record))]).toEqual([
      'unreadable',
      [],
    ]);
  }
});

test('make-ups of another phone can be removed while it adds more', () => {
  const day = '2026-02-01';
  const shared = inTurn([
    addMakeUps(day, 'sabah', 'AAAaaa', 3),
    addMakeUps(day, 'sabah', 'BBBbbb', 1),
  ])(EMPTY_PAGE);
  const page = mergePages(
    addMakeUps(day, 'sabah', 'AAAaaa', 10)(shared),
    removeMakeUps(day, 'sabah', 'BBB', 2)(shared),
  );
  expect(talliesOn(page, day, 'sabah', 'BBB')).toEqual([{ id: '01AAAaaa', count: 12, own: false }]);
});

test.each([
  ['pft:month:2027-01', true, true],
  ['pft:zakat:assets', true, true],
  ['pft:devices', true, true],
  ['pft:device', true, false],
  ['pft:device:account', true, false],
  ['pft:device:rates', true, false],
  ['pft:month:2027-13', false, false],
  ['pft:month', false, false],
  ['pft:settings:damaged:AbcXyz', false, false],
  ['firebase:authUser', false, false],
])('%s holds a page: %s; travels: %s', (key, ...expected) => {
  expect([isPageKey(key), isJournalKey(key)]).toEqual(expected);
});
