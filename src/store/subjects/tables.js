// The records as CSV files. Settings loads this module itself, so that Today does not wait for it.
import { daysIn, dateOf } from '@ibadet/core/domain/calendar/days.js';
import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { entriesOf } from '@ibadet/core/domain/entries/entries.js';
import { spanOfRecords } from '@ibadet/core/domain/entries/journalSummary.js';
import { monthsOfFill } from '@ibadet/core/domain/entries/rangeFill.js';
import Papa from 'papaparse';
import { dayHeadings, dayRow } from '../../strings/dayTable.js';
import { tableText } from '../../strings/tables.js';
import { ZAKAT_HEADINGS, zakatRowMakers } from '../../strings/zakatTable.js';
import { inSlices } from '../inSlices.js';
import { selectAlms } from './alms.js';
import { selectDebtInput } from './debts.js';
import { selectIsIncomplete } from './partial.js';
import { selectYears } from './zakatYears.js';

/** @typedef {(string | number)[][]} Rows */

const [MONTHS_PER_SLICE, ZAKAT_RECORDS_PER_SLICE] = [36, 200];

// Turkish Excel reads `;` between cells, and UTF-8 only after a byte-order mark.
const BYTE_ORDER_MARK = '\ufeff';

/** @param {Rows} rows */
const toCsv = (rows) =>
  rows.length > 0
    ? `${Papa.unparse(rows, { delimiter: ';', escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`
    : '';

/** @param {import('../createStore.js').Tools} tools */
export function tableActions(tools) {
  const { getState, readClock, services } = tools;

  /**
   * @template Item
   * @param {'days' | 'zakat'} table
   * @param {string[]} headings
   * @param {{ items: Item[], sliceSize: number, rowsOf: (item: Item) => Rows }} body
   * @returns {Promise<{ name: string, isPartial: boolean } | null>} null if it could not be made
   */
  async function offer(table, headings, { items, sliceSize, rowsOf }) {
    const name = tableText.fileName(table, readClock());
    const isPartial = selectIsIncomplete(getState());
    const parts = [BYTE_ORDER_MARK, toCsv([headings])];
    try {
      await inSlices(tools, items, sliceSize, (slice) => parts.push(toCsv(slice.flatMap(rowsOf))));
      await services.files.save(name, parts.join(''), 'csv');
      return { name, isPartial };
    } catch (error) {
      services.logError(error);
      return null;
    }
  }

  return {
    /** @param {boolean} withExempt */
    offerDayTable(withExempt) {
      const input = selectDebtInput(getState());
      const { first, last } = spanOfRecords(input);
      return offer('days', dayHeadings(withExempt), {
        items: monthsOfFill({ first, last }),
        sliceSize: MONTHS_PER_SLICE,
        rowsOf(month) {
          const entries = entriesOf(input.journal, month);
          return daysIn(month)
            .filter((day) => day >= first && day <= last)
            .map((day) =>
              dayRow(day, entries[dateOf(day) - 1], toHijri(day, input.calendar), withExempt),
            );
        },
      });
    },

    offerZakatTable() {
      const state = getState();
      return offer('zakat', ZAKAT_HEADINGS, {
        items: zakatRowMakers(
          selectYears(state),
          selectAlms(state),
          selectDebtInput(state).calendar,
        ),
        sliceSize: ZAKAT_RECORDS_PER_SLICE,
        rowsOf: (makeRows) => makeRows(),
      });
    },
  };
}
