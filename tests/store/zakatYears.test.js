import { addDays, daysFrom } from '@ibadet/core/domain/calendar/days.js';
import { isSameCalculation, whyNothingDue } from '@ibadet/core/domain/zakat/calculations.js';
import { valueHoldings } from '@ibadet/core/domain/zakat/reckoning.js';
import { CALCULATION_PREFIX, ZAKAT_KEY } from '@ibadet/core/journal/keys.js';
import { editCalculation, editPayment } from '@ibadet/core/journal/kinds/zakat.js';
import { EMPTY_PAGE, inTurn, serialisePage } from '@ibadet/core/journal/pages.js';
import * as fc from 'fast-check';
import { selectZakat } from '../../src/store/subjects/zakat.js';
import {
  selectCalculations,
  selectHoldings,
  selectYears,
} from '../../src/store/subjects/zakatYears.js';
import { backupOf, begin, launch, loadText, makeId } from '../support/journal.js';
import { memoryStorage } from '../support/standIns.js';
import { SEEDED } from '../support/steps.js';
import { assetOf } from '../support/zakat.js';

const [TODAY, ZAKAT_DAY] = ['2027-01-05', '2027-12-25'];
const lira = (amount, since) => assetOf('try', 'try', String(amount), since);
const gold22 = assetOf('gold', '22k', '30');

async function holding(...assets) {
  const journal = await begin(TODAY);
  journal.zakat.setTypedPrice('gold24Gram', '3000');
  assets.forEach((asset, place) => journal.zakat.setAsset(`asset${place}`, asset));
  return journal;
}

const yearsOf = (journal) => journal.select(selectYears).years;
const figuresOf = (journal) =>
  yearsOf(journal).map(({ begunOn, due, paid, left }) => [
    begunOn,
    ...[due, paid, left].map(Number),
  ]);

function pay(journal, amount, begunOn = yearsOf(journal)[0]?.begunOn ?? null) {
  journal.zakat.setPayment(
    makeId(),
    { amount: String(amount), paidOn: journal.state().today },
    begunOn,
  );
}

function calculateOn(journal, day, answers) {
  journal.goTo(day);
  return journal.zakat.calculate(answers);
}

/** 10,000 is due, and 4,000 of it is paid. */
async function partlyPaid() {
  const journal = await holding(lira(400_000));
  journal.zakat.calculate();
  pay(journal, 4000);
  return journal;
}

describe('a year', () => {
  test.each([
    [4000, 6000],
    [10_000, 0],
  ])('with %i paid has %i left after the next day’s calculation', async (paid, left) => {
    const journal = await holding(lira(400_000));
    journal.zakat.calculate();
    pay(journal, paid);
    expect(calculateOn(journal, '2027-01-06')).toBeNull();
    expect([figuresOf(journal), yearsOf(journal)[0].calculations.length]).toEqual([
      [[TODAY, 10_000, paid, left]],
      2,
    ]);
  });

  test.each([
    ['kept', 10_000],
    ['new', 11_000],
  ])('asks before its due changes, and "%s" gives %i', async (answer, due) => {
    const journal = await partlyPaid();
    journal.zakat.setAsset('more', lira(40_000));
    const before = journal.state().pages;
    expect(journal.zakat.calculate()).toMatchObject({
      kind: 'due',
      year: { due: '10000.00' },
      due: '11000.00',
    });
    expect(journal.state().pages).toBe(before);
    journal.zakat.calculate({ due: answer });
    expect(figuresOf(journal)).toEqual([[TODAY, due, 4000, due - 4000]]);
  });

  test('has one remainder when gold moves between two payments', async () => {
    const journal = await holding(assetOf('gold', '24k', '200'));
    journal.zakat.calculate();
    pay(journal, 5000);
    journal.zakat.setTypedPrice('gold24Gram', '3001');
    journal.zakat.calculate({ due: 'new' });
    pay(journal, 4000);
    expect(figuresOf(journal)).toEqual([[TODAY, 15_005, 9000, 6005]]);
  });

  test('takes a new figure at once on the same day, while nothing is paid', async () => {
    const journal = await holding(gold22, assetOf('gold', '24k', '100', TODAY));
    journal.zakat.calculate({ method: 'ownYear' });
    for (const [debts, due] of [
      ['200000', 0],
      ['0', 2061],
    ]) {
      journal.zakat.setDebts(debts);
      expect([journal.zakat.calculate(), figuresOf(journal)[0][1]]).toEqual([null, due]);
    }
    pay(journal, 2061);
    expect(figuresOf(journal)).toEqual([[TODAY, 2061, 2061, 0]]);
  });

  test.each([ZAKAT_DAY, '2028-01-20'])(
    'is followed on %s by one from the zakat day, with its remainder apart',
    async (day) => {
      const journal = await partlyPaid();
      journal.goTo('2027-02-10');
      pay(journal, 1000);
      calculateOn(journal, day);
      pay(journal, 3000);
      expect(figuresOf(journal)).toEqual([
        [ZAKAT_DAY, 10_000, 3000, 7000],
        [TODAY, 10_000, 5000, 5000],
      ]);
    },
  );

  test('after years away is dated to the last zakat day', async () => {
    const journal = await partlyPaid();
    calculateOn(journal, '2030-06-01');
    expect(journal.hijri(yearsOf(journal)[0].begunOn)).toEqual({
      ...journal.hijri(TODAY),
      year: 1451,
    });
  });

  test('is asked about from its 300th day, and the next takes the advance', async () => {
    const journal = await partlyPaid();
    pay(journal, 500, null);
    expect(calculateOn(journal, addDays(TODAY, 298))).toBeNull();
    expect(calculateOn(journal, addDays(TODAY, 299))).toEqual({
      kind: 'year',
      choices: [TODAY, ZAKAT_DAY],
    });
    journal.zakat.calculate({ year: ZAKAT_DAY });
    expect([journal.zakat.calculate(), figuresOf(journal)]).toEqual([
      null,
      [
        [ZAKAT_DAY, 10_000, 500, 9500],
        [TODAY, 10_000, 4000, 6000],
      ],
    ]);
  });

  test('asks whether last year’s debts still stand, once', async () => {
    const journal = await holding(lira(400_000));
    journal.zakat.setDebts('100000');
    journal.zakat.calculate();
    expect(calculateOn(journal, ZAKAT_DAY)).toEqual({
      kind: 'debts',
      debts: '100000',
      debtsOn: TODAY,
    });
    journal.zakat.calculate({ debts: '40000' });
    expect([journal.zakat.calculate(), figuresOf(journal).map(([, due]) => due)]).toEqual([
      null,
      [9000, 7500],
    ]);
  });

  test('that was begun by mistake can be emptied and deleted', async () => {
    const journal = await holding(lira(400_000));
    journal.zakat.calculate();
    journal.zakat.deleteCalculation(journal.select(selectCalculations)[0].id);
    expect(figuresOf(journal)).toHaveLength(1);
    journal.zakat.deleteYear(yearsOf(journal)[0]);
    calculateOn(journal, '2027-03-01');
    expect(figuresOf(journal)).toEqual([['2027-03-01', 10_000, 0, 10_000]]);
  });
});

describe('where the methods differ', () => {
  test.each([
    [[gold22, lira(300_000, '2026-12-01')], '0.00', '2061.00', { completesOn: '2027-11-21' }],
    [[gold22, assetOf('gold', '24k', '100', TODAY)], '0.00', '2061.00', { completesOn: ZAKAT_DAY }],
    [[assetOf('gold', '24k', '100'), lira(200_000, '2026-12-05')], '12500.00', '7500.00', null],
  ])(
    'nothing is saved until one is picked, and then it is remembered (%#)',
    async (assets, ...expected) => {
      const journal = await holding(...assets);
      const { nisabYear, ownYear } = journal.zakat.calculate().results;
      expect([nisabYear.sums.due, ownYear.sums.due, whyNothingDue(nisabYear)]).toEqual(expected);
      expect(journal.select(selectCalculations)).toEqual([]);
      journal.zakat.calculate({ method: 'ownYear' });
      expect([(await journal.restart()).zakat.calculate(), yearsOf(journal)[0].due]).toEqual([
        null,
        expected[1],
      ]);
    },
  );

  test('having held nisab a year ago completes the nisab year, and so does last year’s due', async () => {
    const goods = (since) => assetOf('try', 'goods', '1000000', since);
    const journal = await holding(goods('2026-12-05'));
    const offer = () => valueHoldings(journal.select(selectHoldings)).heldNisabOffer;
    expect([journal.zakat.calculate(), figuresOf(journal), offer()]).toEqual([
      null,
      [],
      { isSaid: false, due: '25000.00' },
    ]);
    journal.zakat.setHeldNisab(true);
    journal.zakat.calculate({ method: 'nisabYear' });
    journal.zakat.setAsset('asset0', goods('2027-12-01'));
    calculateOn(journal, ZAKAT_DAY);
    expect([figuresOf(journal).map(([, due]) => due), offer()]).toEqual([[25_000, 25_000], null]);
  });
});

describe('release 0.2.0’s records', () => {
  /** Calculations as [day, due], and payments as [amount, day, the calculation's place]. */
  async function openOld(calculations, payments) {
    const { value: template } = (await partlyPaid()).select(selectCalculations)[0];
    const stored = (edits) => serialisePage(inTurn(edits)(EMPTY_PAGE, 0));
    const items = Object.fromEntries(
      calculations.map(([day, due], place) => [
        `${CALCULATION_PREFIX}old${place}`,
        stored([
          editCalculation({
            ...template,
            year: undefined,
            day,
            savedAt: Date.parse(day),
            sums: { ...template.sums, due },
          }),
        ]),
      ]),
    );
    items[ZAKAT_KEY] = stored(
      payments.map(([amount, paidOn, place], id) =>
        editPayment(`p${id}`, { amount, paidOn, calculationId: `old${place}` }),
      ),
    );
    return launch({ storage: memoryStorage(items) });
  }

  test('are not saved again on their own day, with the same figures', async () => {
    const { value } = (await partlyPaid()).select(selectCalculations)[0];
    expect(isSameCalculation({ ...value, year: undefined }, value)).toBe(true);
    expect(isSameCalculation({ ...value, year: '2026-01-15' }, value)).toBe(false);
  });

  test('on two days running are one year', async () => {
    const journal = await openOld(
      [
        ['2027-01-02', '10000.00'],
        ['2027-01-03', '10000.00'],
      ],
      [
        ['4000', '2027-01-02', 0],
        ['6000', '2027-01-03', 1],
      ],
    );
    expect(figuresOf(journal)).toEqual([['2027-01-02', 10_000, 10_000, 0]]);
  });

  test('give each year the due that was paid towards, and nothing moves when calculations are deleted', async () => {
    const journal = await openOld(
      [
        ['2024-12-01', '0.00'],
        ['2025-01-10', '700.00'],
        ['2025-02-01', '800.00'],
        ['2025-03-01', '900.00'],
        ['2026-01-01', '50.00'],
        ['2026-01-02', '60.00'],
        ['2026-01-03', '0.00'],
      ],
      [
        ['100', '2026-06-01', 2],
        ['5', '2025-06-01', 'gone'],
      ],
    );
    const expected = [
      ['2026-01-01', 60, 0, 60],
      ['2025-01-10', 800, 105, 695],
    ];
    expect([figuresOf(journal), journal.select(selectYears).unfiled.length]).toEqual([expected, 1]);
    for (const { id } of journal.select(selectCalculations)) journal.zakat.deleteCalculation(id);
    expect(figuresOf(await journal.restart())).toEqual(expected);
  });
});

test('after any run on two phones, each payment is in one year, left is due less paid, and both agree', () => {
  const pick = (list, n) => list[n % list.length];
  const ACTIONS = {
    wait: (journal, n) =>
      journal.goTo(addDays(journal.state().today, pick([1, 20, 150, 310, 360], n))),
    earn: (journal, n) => journal.zakat.setAsset('asset0', lira(pick([1, 300_000, 500_000], n))),
    calculate(journal, n) {
      const question = journal.zakat.calculate();
      journal.zakat.calculate({
        year: question?.choices?.[n % 2],
        due: pick(['kept', 'new', 'new'], n),
      });
    },
    pay: (journal, n) => pay(journal, n + 1, n % 4 ? undefined : null),
    move(journal, n) {
      const payment = pick(journal.select(selectZakat).payments, n);
      if (payment)
        journal.zakat.setPayment(
          payment.id,
          payment.value,
          pick(yearsOf(journal), n)?.begunOn ?? null,
        );
    },
    deletePayment: (journal, n) =>
      journal.zakat.deletePayment(pick(journal.select(selectZakat).payments, n)?.id ?? 'none'),
    deleteCalculation(journal, n) {
      const before = figuresOf(journal);
      journal.zakat.deleteCalculation(pick(journal.select(selectCalculations), n)?.id ?? 'none');
      expect(figuresOf(journal)).toEqual(before);
    },
    sync: (journal, _, other) => loadText(journal, backupOf(other)),
  };
  const names = fc.constantFrom(...Object.keys(ACTIONS), 'calculate', 'pay');
  const runs = fc.array(fc.tuple(names, fc.nat(1), fc.nat(9000)), { maxLength: 50, size: 'max' });

  return fc.assert(
    fc.asyncProperty(runs, async (run) => {
      const phones = [await holding(lira(400_000)), await holding(lira(400_000))];
      for (const [name, place, n] of [...run, ['sync', 0], ['sync', 1]])
        await ACTIONS[name](phones[place], n, phones[1 - place]);

      const { years, advances } = phones[0].select(selectYears);
      const ids = (payments) => payments.map(({ id }) => id).sort();
      expect(ids([...years.flatMap(({ payments }) => payments), ...advances])).toEqual(
        ids(phones[0].select(selectZakat).payments),
      );
      years.forEach(({ begunOn, due, left, overpaid, payments }, place) => {
        const paid = payments.reduce((sum, { value }) => sum + Number(value.amount), 0);
        expect(left - overpaid).toBe(due - paid);
        expect(daysFrom(years[place + 1]?.begunOn ?? '2000-01-01', begunOn)).toBeGreaterThanOrEqual(
          300,
        );
      });
      expect((await phones[1].restart()).select(selectYears)).toEqual(
        phones[0].select(selectYears),
      );
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test('years begun apart on two phones are one, with the payments of both', async () => {
  const [first, second] = [await partlyPaid(), await holding(lira(440_000))];
  calculateOn(second, '2027-01-20');
  pay(second, 1000);
  await loadText(first, backupOf(second));
  expect(figuresOf(first)).toEqual([[TODAY, 11_000, 5000, 6000]]);
});
