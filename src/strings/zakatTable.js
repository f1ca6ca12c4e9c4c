// The table of zakat: a row for each year, calculation, asset of a calculation, and payment.
import { toKurus, totalOfAlms } from '@ibadet/core/domain/zakat/assessment.js';
import { almsText } from './alms.js';
import { nameAsset, workingOf } from './assets.js';
import { formatTypedDay } from './dates.js';
import { paymentText, yearText, zakatText } from './zakat.js';

/**
 * @import { Calculation } from '@ibadet/core/domain/zakat/calculations.js'
 * @import { gatherYears, Payment, Saved } from '@ibadet/core/domain/zakat/years.js'
 */

const COLUMNS = {
  kind: 'Kayıt',
  year: 'Zekât yılı',
  day: 'Tarih',
  amount: 'Tutar (TL)',
  paid: 'Ödenen (TL)',
  left: 'Kalan (TL)',
  total: 'Toplam varlık (TL)',
  debts: 'Borçlar (TL)',
  nisab: 'Nisab (TL)',
  name: 'Ad',
  detail: 'Açıklama',
  note: 'Not',
};

export const ZAKAT_HEADINGS = Object.values(COLUMNS);

/** @param {Partial<typeof COLUMNS>} cells */
const row = (cells) =>
  Object.keys(COLUMNS).map((name) => cells[/** @type {keyof typeof COLUMNS} */ (name)] ?? '');

/** @param {string | null} amount */
const money = (amount) => (amount ? toKurus(amount).replace('.', ',') : '');

/**
 * A spreadsheet would turn "007" into 7, and "3.5" into a date.
 * @param {string} text
 */
const asText = (text) => (/^\s*[%(]?\d[\d\s.,:/%)eE+-]*$/.test(text) ? `'${text}` : text);

/**
 * @param {string} year
 * @param {{ calculations: readonly Saved<Calculation>[], payments: readonly Saved<Payment>[] }} contents
 */
const makersOfContents = (year, { calculations, payments }) => [
  ...calculations.map(({ value: { day, sums, method, lines } }) => () => [
    row({
      ...{ kind: 'Hesap', year, day: formatTypedDay(day), detail: zakatText.methods[method] },
      ...{ amount: money(sums.due), total: money(sums.gross) },
      ...{ debts: money(sums.debts), nisab: money(sums.nisab) },
    }),
    ...lines.map((line) =>
      row({
        ...{ kind: 'Hesaptaki varlık', year, day: formatTypedDay(day), amount: money(line.value) },
        ...{ name: asText(nameAsset(line.asset)), detail: workingOf(line) },
        note: asText(line.asset.note),
      }),
    ),
  ]),
  ...payments.map(({ value: { paidOn, amount } }) => () => [
    row({ kind: 'Ödeme', year, day: formatTypedDay(paidOn), amount: money(amount) }),
  ]),
];

/**
 * For each record, what makes its rows, so that a long history can be written in slices.
 * @param {ReturnType<typeof gatherYears>} gathered
 * @param {import('@ibadet/core/domain/fasting/alms.js').SavedAlms[]} alms
 * @param {import('@ibadet/core/domain/calendar/hijri.js').HijriCalendar} calendar
 */
export const zakatRowMakers = ({ years, unfiled, advances }, alms, calendar) => [
  ...years.flatMap((each) => {
    const { begunOn, due, paid, left } = each;
    const year = yearText.shortName(begunOn, calendar);
    const figures = { amount: money(due), paid: money(paid), left: money(left) };
    return [
      () => [row({ kind: 'Yıl', year, day: formatTypedDay(begunOn), ...figures })],
      ...makersOfContents(year, each),
    ];
  }),
  ...makersOfContents('', { calculations: unfiled, payments: [] }),
  ...makersOfContents(paymentText.advance, { calculations: [], payments: advances }),
  ...alms.map((each) => () => [
    row({
      kind: almsText[each.kind].name,
      day: formatTypedDay(each.paidOn),
      amount: money(totalOfAlms(each)),
      detail: almsText.working(each),
    }),
  ]),
];
