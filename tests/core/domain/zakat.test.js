import { TABLE_CALENDARS } from '@ibadet/core/domain/calendar/tables.js';
import { parseAmount, toTypedAmount } from '@ibadet/core/domain/input/typedAmount.js';
import { assess } from '@ibadet/core/domain/zakat/assessment.js';
import { readAssetDraft } from '@ibadet/core/domain/zakat/assetDraft.js';
import { addHijriYears } from '@ibadet/core/domain/zakat/hawl.js';
import { livePricesOf } from '@ibadet/core/domain/zakat/rates.js';
import * as fc from 'fast-check';
import { amountRefusal } from '../../../src/strings/amounts.js';
import { MONTHS } from '../../../src/strings/dates.js';
import { SEEDED } from '../../support/steps.js';
import { assetOf, OLD, ratesAt } from '../../support/zakat.js';

const TODAY = '2027-01-05';
const calendar = TABLE_CALENDARS.diyanet;
const PRICES = livePricesOf(ratesAt(`${TODAY}T12:00`));
const assessOn = (assets, more) =>
  assess({ assets, prices: PRICES, debts: '0', today: TODAY, calendar, ...more });

const gold22 = assetOf('gold', '22k', '30');
const newGold = assetOf('gold', '24k', '100', TODAY);
const since16th = [assetOf('gold', '24k', '100', '2026-01-16')];

test.each([
  ['30 g of 22k', [gold22], {}, 'belowNisab', '0.00', '0.00'],
  ['that, and 100 g from today', [gold22, newGold], {}, 'due', '2061.00', '0.00'],
  ['100 g from today', [newGold], {}, 'hawlPending', '0.00', '0.00'],
  ['80.18 g', [assetOf('gold', '24k', '80.18')], {}, 'due', '6013.50', '6013.50'],
  ['240,539 TL', [assetOf('try', 'try', '240539')], {}, 'belowNisab', '0.00', '0.00'],
  [
    '100 g, and 200,000 TL from last month',
    [assetOf('gold', '24k', '100'), assetOf('try', 'try', '200000', '2026-12-05')],
    {},
    'due',
    '7500.00',
    '12500.00',
  ],
  ['50 ziynet çeyrek', [assetOf('gold', 'ziynetCeyrek', '50')], {}, 'due', '6024.99', '6024.99'],
  [
    '400,000 TL less debts',
    [assetOf('try', 'try', '400000')],
    { debts: '100000' },
    'due',
    '7500.00',
    '7500.00',
  ],
  ['debts above all', [gold22], { debts: '100000' }, 'belowNisab', '0.00', '0.00'],
  [
    '100 g a day short of its year',
    since16th,
    { today: '2027-01-04' },
    'hawlPending',
    '0.00',
    '0.00',
  ],
  ['100 g on its year’s day', since16th, {}, 'due', '7500.00', '7500.00'],
])('%s', (_, assets, more, ...expected) => {
  const { ownYear, nisabYear } = assessOn(assets, more).sums.outcomes;
  expect([ownYear.verdict, ownYear.due, nisabYear.due]).toEqual(expected);
});

test('30 g of 22k is worth 82,440, against a nisab of 240,540', () => {
  expect(assessOn([gold22]).sums).toMatchObject({ total: '82440.00', nisab: '240540.00' });
});

test('a year that began on the 30th ends on the last day of a shorter month', () => {
  // Cemaziyelahir 1447 has 30 days, and Muharrem 1447 30 where 1448's has 29.
  expect(['2025-12-20', '2025-07-25'].map((day) => addHijriYears(day, 1, calendar))).toEqual([
    '2026-12-09',
    '2026-07-14',
  ]);
});

test('it needs gold’s price and those of the assets held, and no others', () => {
  const assets = [
    assetOf('currency', 'EUR', '10'),
    assetOf('stock', 'stock', '3', OLD, { own: { name: '', price: '2', pricedOn: OLD } }),
  ];
  expect(assessOn(assets, { prices: {} })).toMatchObject({
    missing: ['gold24Gram', 'eur'],
    sums: null,
  });
  expect(
    assessOn(assets, { prices: { gold24Gram: { value: '1' }, eur: { value: '45' } } }).sums.total,
  ).toBe('456.00');
});

test('every sum equals exact integer arithmetic, rounded half up once', () => {
  // Ten-thousandths of a unit or lira, milligrams, and thousandths of purity.
  const KINDS = [
    ['gold', '24k', 1000n, 1000n],
    ['gold', '22k', 1000n, 916n],
    ['gold', '18k', 1000n, 750n],
    ['gold', '14k', 1000n, 585n],
    ['gold', 'ataTam', 7216n, 916n],
    ['gold', 'ziynetGremse', 17_540n, 916n],
    ['try', 'try'],
  ];
  const LIRA = 10n ** 14n;
  const decimal = (units, places) =>
    `${units / 10n ** places}.${String(units % 10n ** places).padStart(Number(places), '0')}`;
  const kurus = (amount, divisor = 1n) =>
    decimal((amount * 200n + LIRA * divisor) / (2n * LIRA * divisor), 2n);
  const size = (digits) =>
    fc.integer({ min: 1, max: digits }).chain((count) => fc.bigInt(1n, 10n ** BigInt(count) - 1n));

  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(...KINDS), size(16), fc.boolean())),
      size(9),
      size(12),
      (held, price, debts) => {
        const worth = ([[, , grams, purity], quantity]) =>
          quantity * (grams ? grams * purity * price : 10n ** 10n);
        const net = (items) =>
          [items.reduce((sum, item) => sum + worth(item), -debts * 10n ** 12n), 0n].reduce(
            (a, b) => (a > b ? a : b),
          );
        const [total, eligible, nisab] = [
          net(held),
          net(held.filter(([, , isOld]) => isOld)),
          8018n * price * 10n ** 8n,
        ];
        const { sums } = assessOn(
          held.map(([[type, subtype], quantity, isOld]) =>
            assetOf(type, subtype, decimal(quantity, 4n), isOld ? OLD : TODAY),
          ),
          { prices: { gold24Gram: { value: decimal(price, 4n) } }, debts: decimal(debts, 2n) },
        );
        expect([
          sums.total,
          sums.nisab,
          sums.outcomes.ownYear.due,
          sums.outcomes.nisabYear.due,
        ]).toEqual([
          kurus(total),
          kurus(nisab),
          kurus(total >= nisab ? eligible : 0n, 40n),
          kurus(eligible >= nisab ? total : 0n, 40n),
        ]);
      },
    ),
    { ...SEEDED, numRuns: 500 },
  );
});

describe('a typed amount', () => {
  test.each([
    ['80,18', 'grams', '80.18'],
    ['80.18', 'grams', '80.18'],
    ['0.585', 'grams', '0.585'],
    ['0,585', 'TRY', '0.585'],
    ['1.234,56', 'TRY', '1234.56'],
    ['1,234.56', 'TRY', '1234.56'],
    ['1.250.000', 'grams', '1250000'],
    ['250 000', 'TRY', '250000'],
    ['250.000 TL', 'TRY', '250000'],
    ['₺250.000', 'TRY', '250000'],
    ['30 gr', 'grams', '30'],
    ['30GR.', 'grams', '30'],
    ['250.000', 'TRY', '250000'],
    ['250.000', 'pieces', '250000'],
    ['7,216', 'grams', '7.216'],
    ['$1,250.5', 'USD', '1250.5'],
    ['١٢', 'coins', '12'],
    [' 5, ', 'grams', '5'],
    [',5', 'grams', '0.5'],
    ['10 LİRA', 'TRY', '10'],
  ])('%j of %s is %s', (text, unit, value) => {
    expect(parseAmount(text, unit)).toEqual({ value });
  });

  test.each([
    ['250,000', 'TRY', /250000 ya da 250\./],
    ['250,000', 'pieces', /250000 ya da 250\./],
    ['1.754', 'grams', /1754 ya da 1,754/],
    ['0', 'TRY', /Sıfır/],
    ['-5', 'TRY', /Eksi/],
    ['₺ -5', 'TRY', /Eksi/],
    ['1e3', 'TRY', /anlaşılamadı/],
    ['1,23456', 'grams', /en çok 4/],
    ['1.2.3', 'TRY', /Nokta/],
    ['12 5', 'TRY', /Nokta/],
    ['2,5', 'coins', /tam sayı/],
    ['1000000000000', 'TRY', /çok büyük/],
    ['100 $', 'TRY', /birim farklı/],
    ['5 bin', 'TRY', /anlaşılamadı/],
    ['2 kg', 'grams', /anlaşılamadı/],
    ['', 'TRY', /boş/],
    ['1'.repeat(101), 'TRY', /çok uzun/],
  ])('%j of %s is refused with %s', (text, unit, message) => {
    expect(amountRefusal(parseAmount(text, unit), unit)).toMatch(message);
  });

  test('whatever is accepted has the digits that were typed, and reads back from its field', () =>
    fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom(...'00112359.,  -e'), maxLength: 12 }),
        fc.constantFrom('grams', 'TRY'),
        (text, unit) => {
          const { value } = parseAmount(text, unit);
          fc.pre(Boolean(value));
          const significant = (number) => number.replace(/\D/g, '').replace(/^0+|0+$/g, '');
          expect([significant(value), parseAmount(toTypedAmount(value), unit)]).toEqual([
            significant(text),
            { value },
          ]);
        },
      ),
      { ...SEEDED, numRuns: 1000 },
    ));

  test('an asset from a future date is refused', () => {
    const draft = { type: 'gold', subtype: '24k', quantity: '5', note: '', name: '', price: '' };
    const read = (acquiredOn) =>
      readAssetDraft({ ...draft, acquiredOn }, { today: TODAY, monthNames: MONTHS }).asset;
    expect([read('6.1.2027'), read('5.1.2027').acquiredOn]).toEqual([null, TODAY]);
  });
});
