import { isFriday } from '@ibadet/core/domain/calendar/days.js';
import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { formatDayOfYear, formatHijri, formatWeekday } from '../../strings/dates.js';
import { paperText } from '../../strings/paper.js';
import { formatTimes, namesOfMoments, timesText } from '../../strings/times.js';
import { cells, sheet } from './sheet.js';

const STYLE = `
  tr { height: 7.2mm; border-bottom: 0.15mm solid #999 }
  tr > :nth-child(-n + 2) { width: 24%; text-align: left }
  .friday { font-weight: 700 }`;

/**
 * @param {object} table
 * @param {string} table.title
 * @param {string} table.placeName
 * @param {string} table.method
 * @param {string[]} table.days
 * @param {boolean} table.isImsakiye
 * @param {import('@ibadet/core/domain/prayer/prayerTimes.js').Timetable} table.timetable
 * @param {import('@ibadet/core/domain/calendar/hijri.js').HijriCalendar} table.calendar
 */
export function timesSheet({ title, placeName, method, days, isImsakiye, timetable, calendar }) {
  const rows = days.map((day) => {
    const hijri = toHijri(day, calendar);
    const dates = [
      `${formatDayOfYear(day)} ${formatWeekday(day)}`,
      hijri ? formatHijri(hijri) : '',
    ];
    return `<tr class="${isFriday(day) ? 'friday' : ''}">${cells('td', [...dates, ...formatTimes(timetable(day))])}</tr>`;
  });
  const head = cells('th', [timesText.day, timesText.hijriDay, ...namesOfMoments(isImsakiye)]);
  return {
    name: paperText.fileName('times', days[0]),
    html: sheet({
      title: `${title} ${isImsakiye ? timesText.imsakiyeOf : timesText.timesOf}`,
      subtitle: placeName,
      style: STYLE,
      body: `<table><tr>${head}</tr>${rows.join('')}</table>`,
      foot: method,
    }),
  };
}
