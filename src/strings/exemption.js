import { SHORTEST_PURITY } from '@ibadet/core/domain/exemption/periodEdits.js';
import { dayInPeriod, lengthOf, limitOf } from '@ibadet/core/domain/exemption/periods.js';
import { dayOfVakit, slotOf } from '@ibadet/core/domain/prayer/vakits.js';
import { PERIOD_LIMITS } from '@ibadet/core/domain/settings/mezhep.js';
import { formatDayOfYear, formatDaySpan } from './dates.js';
import { formatCount } from './numbers.js';
import { prayerNames } from './prayers.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Interval } from '@ibadet/core/domain/exemption/periods.js'
 * @import { Vakit } from '@ibadet/core/domain/prayer/vakits.js'
 */

const SLOT_NAMES = { ...prayerNames, dayEnd: 'Gün sonu' };

/** @param {Vakit} vakit */
const formatVakit = (vakit) =>
  `${formatDayOfYear(dayOfVakit(vakit))}, ${SLOT_NAMES[slotOf(vakit)].replace('İ', 'i').toLowerCase()}`;

export const exemptText = {
  name: 'Özel hâl',
  tag: 'muaf',
  details: 'Ayrıntılar',
  detailsRow: 'Özel hâl ayrıntıları',
  /**
   * @param {Interval} period
   * @param {Day} day
   */
  standing: (period, day) =>
    `${formatCount(dayInPeriod(period, day))}. gün; ${period.until === null ? `en çok ${limitOf(period)} gün sürer` : `bitişi ${formatVakit(period.until)}`}`,
  /**
   * @param {Interval | null} period
   * @param {Day} livedDay
   */
  saved(period, livedDay) {
    if (!period) return 'Özel hâl kaldırıldı.';
    if (period.until !== null)
      return `Özel hâl: ${formatDaySpan(dayOfVakit(period.from), dayOfVakit(period.until))}.`;
    const count = dayInPeriod(period, livedDay);
    return `Özel hâl ${count > 1 ? `sürüyor, ${count}. gün` : 'açık'}; en çok ${limitOf(period)} gün sürer.`;
  },

  slots: SLOT_NAMES,
  edges: {
    from: {
      title: 'Başlangıç',
      day: 'Başladığı gün',
      slot: 'Başladığı vakit',
      hint: 'Önceki vakitler borç sayılır.',
    },
    until: {
      title: 'Bitiş',
      day: 'Bittiği gün',
      slot: 'Bittiği vakit',
      hint: 'Bu vakit ve sonrası borç sayılır. İmsaktan önce bittiyse önceki günün yatsısını seçin.',
    },
  },
  notEnded: 'Henüz bitmedi',
  endsFirst: 'Bittiği vakit, başladığı vakitten sonra olmalı.',
  postnatal: 'Lohusalık',
  /** @param {Interval} period */
  postnatalHint: ({ mezhep }) =>
    `${PERIOD_LIMITS[mezhep].period} yerine en çok ${PERIOD_LIMITS[mezhep].postnatal} gün sürer.`,
  remove: 'Yanlışlıkla açtım',
  /** @param {Interval} period */
  tooLong: (period) =>
    `${period.kind === 'postnatal' ? 'Lohusalık' : 'Özel hâl'} en çok ${limitOf(period)} gün sürer; bu aralık ${formatCount(lengthOf(period))} gün. Her dönemi ayrı girin.`,

  /** @param {Interval} period */
  lapsed: (period) =>
    `${formatDayOfYear(dayOfVakit(period.from))} günü başlayan özel hâl ${limitOf(period)} günü doldurdu. Ne zaman bitti?`,
  pickDay: 'Günü seç',
  stillOn: 'Hâlâ sürüyor',
  usualDays: 'Genellikle kaç gün sürer?',
  usualDaysHint:
    'Süre dolduktan sonra da süren kanama özür sayılır. Her zamanki günlerinizden sonraki namazlar borca yazılır.',
  /** @param {number} count */
  days: (count) => `${count} gün`,

  /** @param {Interval} period */
  isRunning: (period) => ({
    title: 'Özel hâl hâlâ sürüyor mu?',
    body: `Sürüyorsa günleri ${formatDayOfYear(dayOfVakit(period.from))} gününden sayılır ve siz kapatana kadar devam eder.`,
  }),
  /** @param {Interval} period */
  isPostnatal: (period) => ({
    title: 'Bu bir lohusalık mı?',
    body: `Özel hâl en çok ${limitOf(period)} gün sürer; bu aralık ${lengthOf(period)} gün. Lohusalıksa onaylayın; değilse her dönemi ayrı girin.`,
  }),
  cannotSave: 'Bu aralık kaydedilemez',
  tooNear: {
    title: 'Yine de kaydedilsin mi?',
    body: `İki özel hâl arasında en az ${SHORTEST_PURITY} gün olur. Daha kısa arayla görülen kanamada namazlar genellikle kılınır.`,
  },
  fastCompleted: {
    title: 'Oruç iftara kadar tamamlandı mı?',
    body: 'Özel hâl iftardan önce başladıysa oruç “Mazeretli” olarak kaydedilir.',
  },
  /** @param {Day[]} days */
  voidsFasts: (days) => ({
    title: 'Oruçlar “Mazeretli” olsun mu?',
    body: `Özel hâl günlerinde tutulan oruç geçerli olmaz. ${days.length} oruç (${formatDaySpan(days[0], days[days.length - 1])}) “Mazeretli” sayılacak.`,
  }),
  firstFastCompleted: 'İlk günün orucu iftara kadar tamamlandı',
  hasEnded: 'Özel hâl bitti mi?',
  /** @param {Vakit} vakit */
  endedByPrayer: (vakit) =>
    `Bittiyse ${formatVakit(vakit)} vaktinden itibaren kılınmayan namazlar borç sayılır.`,
  endedBeforeImsak: 'Özel hâl imsaktan önce mi bitti?',
  endedByFast:
    'İmsaktan önce bittiyse oruç geçerlidir ve o gecenin yatsısı da kılınır. Yoksa oruç “Mazeretli” olarak kaydedilir.',
};
