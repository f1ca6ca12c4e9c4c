import { formatDay, formatDaySpan, formatHijri, formatHijriMonth } from './dates.js';
import { fastText } from './fasting.js';
import { formatCount } from './numbers.js';

/** @import { HijriDate, HijriMonth } from '@ibadet/core/domain/calendar/hijri.js' */
/** @typedef {ReturnType<typeof import('@ibadet/core/domain/calendar/calendarChange.js').effectOfChange>} Effect */

const MOST_NAMED = 6;

/** @param {Effect['fasts'][number]} fast */
function nameChange({ day, was, is }) {
  const [before, after] = [was, is].map((outcome) => fastText.dayOutcomes[outcome ?? 'unrecorded']);
  const change = before === after ? `${before}; borca etkisi değişir` : `${before} yerine ${after}`;
  return `${formatDay(day)}: ${change}`;
}

/** @param {HijriMonth} from */
const holdsFrom = (from) => `${formatHijriMonth(from)} ayından itibaren geçerlidir.`;

export const hijriText = {
  table: 'Hicri takvim',
  tables: { diyanet: 'Diyanet', ummAlQura: 'Ümmülkura' },
  offset: 'Hicri tarih düzeltmesi',
  offsets: { '-1': '1 gün geri', 0: 'Düzeltme yok', 1: '1 gün ileri' },
  holdsFrom,
  /**
   * @param {HijriDate} hijri
   * @param {HijriMonth | null} from If the offset has yet to begin.
   */
  today: (hijri, from) =>
    `Bugün: ${formatHijri(hijri)}\n${from ? holdsFrom(from) : 'Düzeltme bu aydan itibaren geçerlidir.'}`,

  question: 'Takvim değişsin mi?',
  /** @param {Pick<Effect, 'fasts' | 'ramazan'> & { before: number, after: number }} effect */
  effect({ fasts, ramazan, before, after }) {
    const debt =
      before === after ? 'değişmez' : `${formatCount(before)} yerine ${formatCount(after)} olur`;
    const { year, days = [] } = ramazan ?? {};
    return [
      year && `Ramazan ${year}, ${formatDaySpan(days[0], days[days.length - 1])} arasına kayar.`,
      fasts.slice(-MOST_NAMED).map(nameChange).join('\n'),
      fasts.length > MOST_NAMED && `Daha eski ${fasts.length - MOST_NAMED} gün de değişir.`,
      `Onaylarsanız oruç borcunuz ${debt}.`,
    ]
      .filter(Boolean)
      .join('\n\n');
  },
  /** @param {{ from: HijriMonth, monthsOn: number, ramazanDays: number | null }} later */
  beginLater({ from, monthsOn, ramazanDays }) {
    const start = monthsOn > 1 ? `${formatHijriMonth(from)} ayından` : 'Gelecek aydan';
    return `${start} başlasın${ramazanDays ? `, Ramazan ${ramazanDays} gün olsun` : ''}`;
  },
};
