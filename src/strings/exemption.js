import { daysFrom } from '@ibadet/core/domain/calendar/days.js';
import { RUN_LIMITS } from '@ibadet/core/domain/exemption/exemptDays.js';
import { formatDayOfYear } from './dates.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Entry } from '@ibadet/core/domain/entries/entries.js'
 * @import { Run } from '@ibadet/core/domain/exemption/exemptDays.js'
 */

export const exemptText = {
  name: 'Özel hâl',
  tag: 'muaf',
  turnedOn: 'Özel hâl açık; siz kapatana kadar sürer.',
  /** @param {boolean} duringTheDay */
  turnedOff: (duringTheDay) =>
    `Özel hâl kapandı; ${duringTheDay ? 'günün namazları' : 'dün gecenin yatsısı da'} borç sayılır.`,
  details: 'Ayrıntılar',
  detailsRow: 'Özel hâl ayrıntıları',
  nameTime: 'Bittiği vakti seç',
  /**
   * @param {Day} day
   * @param {Entry} entry
   */
  standing(day, { run, exempt }) {
    if (!run) return 'Başladığı ya da bittiği vakit';
    if (!exempt) return 'Bittiği gün';
    return `${daysFrom(run.first, day) + 1}. gün; en çok ${RUN_LIMITS[run.kind]} gün sürer`;
  },
  edges: { began: 'Başladığı vakit', ended: 'Bittiği vakit' },
  edgeHints: {
    began: 'Önceki vakitler borç sayılır. Güneş doğduktan sonra başladıysa öğleyi seçin.',
    ended: 'Bu vakit ve sonrası borç sayılır. Güneş doğduktan sonra bittiyse öğleyi seçin.',
  },
  /** @param {string} name */
  inTime: (name) => `${name} vaktinde`,
  beforeImsak: 'Gece, imsaktan önce',
  allDay: 'Gün boyu sürdü',
  endsFirst: 'Bittiği vakit, başladığı vakitten önce olamaz.',
  postnatal: 'Lohusalık',
  postnatalHint: `${RUN_LIMITS.period} yerine en çok ${RUN_LIMITS.postnatal} gün sürer.`,
  saved: 'Özel hâl güncellendi.',

  /** @param {Run} run */
  lapsed: ({ first, kind }) =>
    `${formatDayOfYear(first)} günü başlayan özel hâl ${RUN_LIMITS[kind]} günü doldurdu. Hangi gün bitti?`,
  pickDay: 'Günü seç',
  whichDay: 'Hangi gün bitti?',
  endDay: 'Bittiği gün',
  endDayHint: 'Namazlar o günden itibaren borç sayılır.',
  /**
   * @param {Day} day
   * @param {number} count
   */
  endedAfter: (day, count) => `${formatDayOfYear(day)} (${count} gün sonra)`,
  /** @param {Day} day */
  endedOn: (day) => `Özel hâl ${formatDayOfYear(day)} günü bitti.`,

  /**
   * @param {Day} day
   * @param {number} laterDays
   */
  hasEnded: (day, laterDays) => ({
    title: laterDays > 0 ? `Özel hâl ${formatDayOfYear(day)} günü mü bitti?` : 'Özel hâl bitti mi?',
    body: `Bittiyse ${laterDays > 0 ? `o günün ve sonraki ${laterDays} günün` : 'günün'} kılınmayan namazları borç sayılır.`,
  }),
  fastCompleted: {
    title: 'Oruç iftara kadar tamamlandı mı?',
    body: 'Özel hâl iftardan önce başladıysa oruç “Mazeretli” olarak kaydedilir.',
  },
  endedBeforeImsak: {
    title: 'Özel hâl imsaktan önce mi bitti?',
    body: 'İmsaktan önce bittiyse oruç geçerlidir ve o gecenin yatsısı da kılınır. Sonra bittiyse oruç “Mazeretli” olarak kaydedilir.',
  },
};
