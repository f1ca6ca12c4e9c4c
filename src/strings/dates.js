import {
  dateOf,
  daysFrom,
  MINUTES_PER_DAY,
  monthNumberOf,
  monthOf,
  weekdayOf,
  yearOf,
  zeroPad,
} from '@ibadet/core/domain/calendar/days.js';

/**
 * @import { Day, Month } from '@ibadet/core/domain/calendar/days.js'
 * @import { HijriDate, HijriMonth } from '@ibadet/core/domain/calendar/hijri.js'
 */

export const MONTHS = [
  'Ocak',
  'Şubat',
  'Mart',
  'Nisan',
  'Mayıs',
  'Haziran',
  'Temmuz',
  'Ağustos',
  'Eylül',
  'Ekim',
  'Kasım',
  'Aralık',
];
export const HIJRI_MONTHS = [
  'Muharrem',
  'Safer',
  'Rebiülevvel',
  'Rebiülahir',
  'Cemaziyelevvel',
  'Cemaziyelahir',
  'Recep',
  'Şaban',
  'Ramazan',
  'Şevval',
  'Zilkade',
  'Zilhicce',
];
const WEEKDAYS = ['Pazartesi', 'Salı', 'Çarşamba', 'Perşembe', 'Cuma', 'Cumartesi', 'Pazar'];
export const SHORT_WEEKDAYS = ['Pzt', 'Sal', 'Çar', 'Per', 'Cum', 'Cmt', 'Paz'];

/** @param {Month} month */
export const formatMonth = (month) => `${MONTHS[monthNumberOf(month) - 1]} ${yearOf(month)}`;

/** @param {Day} day */
export const formatDay = (day) => `${dateOf(day)} ${formatMonth(day)}`;

/** @param {Day} day */
export const formatWeekday = (day) => WEEKDAYS[weekdayOf(day)];

/** @param {Day} day */
export const formatDayWithWeekday = (day) => `${formatDay(day)}, ${formatWeekday(day)}`;

/** @param {Day} day */
export const formatDayOfYear = (day) => `${dateOf(day)} ${MONTHS[monthNumberOf(day) - 1]}`;

/**
 * "2–7 Mart", "27 Şubat – 3 Mart", and with their years if they lie nearly one apart.
 * @param {Day} first
 * @param {Day} last
 */
export function formatDaySpan(first, last) {
  if (first === last) return formatDayOfYear(first);
  if (monthOf(first) === monthOf(last)) return `${dateOf(first)}–${formatDayOfYear(last)}`;
  const format = daysFrom(first, last) >= 300 ? formatDay : formatDayOfYear;
  return `${format(first)} – ${format(last)}`;
}

/** @param {Day} day */
export const formatTypedDay = (day) => day.split('-').reverse().join('.');

/** @param {HijriMonth} hijri */
export const formatHijriMonth = ({ year, month }) => `${HIJRI_MONTHS[month - 1]} ${year}`;

/** @param {HijriDate} hijri */
export const formatHijri = (hijri) => `${hijri.date} ${formatHijriMonth(hijri)}`;

/** @param {number} minutes From midnight. They may pass into the day before or after. */
export function formatTime(minutes) {
  const minute = (minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${zeroPad(Math.floor(minute / 60))}:${zeroPad(minute % 60)}`;
}

/**
 * "1 sa 12 dk"
 * @param {number} minutes
 */
export const formatDuration = (minutes) =>
  [minutes >= 60 && `${Math.floor(minutes / 60)} sa`, minutes % 60 > 0 && `${minutes % 60} dk`]
    .filter(Boolean)
    .join(' ');

/**
 * "Recep – Şaban 1448", naming each year once.
 * @param {HijriMonth[]} months
 */
export const formatHijriSpan = (months) =>
  months
    .map((hijri, index) =>
      months[index + 1]?.year === hijri.year
        ? HIJRI_MONTHS[hijri.month - 1]
        : formatHijriMonth(hijri),
    )
    .join(' – ');
