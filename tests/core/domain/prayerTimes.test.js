import { readFileSync } from 'node:fs';
import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { districtsOf } from '@ibadet/core/domain/places/districts.js';
import { centreOf } from '@ibadet/core/domain/places/places.js';
import { PROVINCES } from '@ibadet/core/domain/places/provinces.js';
import { createTimetable, MOMENTS } from '@ibadet/core/domain/prayer/prayerTimes.js';
import { timeOfDay } from '@ibadet/core/domain/prayer/timeOfDay.js';
import { offsetIn } from '../../../src/services/zones.js';
import { formatTime } from '../../../src/strings/dates.js';
import { CITIES, cityNamed, districtNamed } from '../../support/places.js';

const timetableOf = (place) => createTimetable(place, (instant) => offsetIn(place.zone, instant));
const minuteOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const shownOn = (place, day) =>
  MOMENTS.map((moment) => formatTime(timetableOf(place)(day)[moment])).join(' ');

/** How far each time in a table of Diyanet's is from ours. */
function errorsIn(file, placeOf) {
  const [, ...rows] = readFileSync(`tests/fixtures/times/${file}`, 'utf8').trim().split('\n');
  return rows.flatMap((row) => {
    const fields = row.trim().split(',');
    const [place, [day, ...times]] = [placeOf(fields), fields.slice(-7)];
    const ours = place && timetableOf(place)(day);
    return place
      ? MOMENTS.map((moment, index) => Math.abs((ours[moment] % 1440) - minuteOf(times[index])))
      : [];
  });
}

test.each([
  ['diyanet-times.csv', ([plate]) => centreOf(plate), 624],
  ['district-times.csv', ([plate, , name]) => districtNamed(plate, name), 480],
])('every time in %s is within a minute, and nine in ten are exact', (file, placeOf, count) => {
  const errors = errorsIn(file, placeOf);
  expect([errors.length, Math.max(...errors)]).toEqual([count, 1]);
  expect(errors.filter((error) => error === 0).length / count).toBeGreaterThanOrEqual(0.9);
});

test('abroad, south of 60°N, every time is within a minute', () => {
  const errors = errorsIn('abroad-times.csv', ([, latitude, longitude, zone]) =>
    latitude < 60 ? { latitude: Number(latitude), longitude: Number(longitude), zone } : null,
  );
  expect([errors.length > 600, Math.max(...errors)]).toEqual([true, 1]);
});

test.each([
  ['Anamur', districtNamed('33', 'Anamur'), '2026-02-25', /^05:59 .* 18:46 \S+$/],
  ['Köln in summer', cityNamed('Köln'), '2027-06-21', /^03:47 05:11 .* 21:57 23:12$/],
  ['Köln in spring', cityNamed('Köln'), '2027-05-05', /^04:04 .* 22:44$/],
  ['Mekke', cityNamed('Mekke'), '2027-01-18', /^05:41 07:01 12:31 15:39 18:01 19:31$/],
  ['Apia', cityNamed('Apia'), '2027-01-18', /^04:5\d 06:0\d 12:42 /],
])('%s', (_, place, day, expected) => expect(shownOn(place, day)).toMatch(expected));

test('in Mekke, yatsı is two hours after akşam from the eve of Ramazan to its last night', () => {
  const gaps = ['2027-02-06', '2027-02-07', '2027-03-07', '2027-03-08'].map(
    timetableOf(cityNamed('Mekke')),
  );
  expect(gaps.map(({ aksam, yatsi }) => yatsi - aksam)).toEqual([90, 120, 120, 90]);
});

// Each place takes every 15th day. EVERY_DAY=1 takes them all.
test('every place has its six times in order through a year, unless it is too far south', () => {
  const centres = PROVINCES.map(({ plate }) => centreOf(plate));
  const places = [...centres, ...centres.flatMap(districtsOf), ...CITIES.map(({ place }) => place)];
  const days = Array.from({ length: 366 }, (_, index) => addDays('2027-01-01', index));
  const step = process.env.EVERY_DAY ? 1 : 15;
  const faults = places.flatMap((place, turn) => {
    // One offset for the year, since a clock change alters no order.
    const utcOffset = offsetIn(place.zone, Date.UTC(2027, 0));
    const timetable = createTimetable(place, () => utcOffset);
    const isWrong = (day, index) => {
      const [times, next] = [timetable(day), timetable(days[index + 1] ?? day)];
      if (!times) return place.latitude > -48.5 && place.latitude <= 72;
      const { imsak, gunes, ogle, ikindi, aksam, yatsi } = times;
      const isInOrder =
        imsak < gunes && gunes < ogle && ogle <= ikindi && ikindi < aksam && aksam < yatsi;
      return !isInOrder || yatsi > 1440 + (next?.imsak ?? Infinity);
    };
    const day = days.find((date, index) => index % step === turn % step && isWrong(date, index));
    return day ? `${place.name} ${day}` : [];
  });
  expect([places.length, faults]).toEqual([81 + 922 + 2329, []]);
});

test('an unknown zone has no times', () => {
  expect(timetableOf({ ...centreOf('34'), zone: 'Mars/Olympus' })('2027-01-05')).toBeNull();
});

// İstanbul, 5 January 2027: 06:51, 08:22, 13:14, 15:35, 17:56 and 19:22.
test.each([
  ['06:50', 180, '2027-01-04 yatsi, imsak in 1'],
  ['06:51', 180, '2027-01-05 sabah, gunes in 91'],
  ['08:22', 180, '2027-01-05 null, ogle in 292'],
  ['17:55', 180, '2027-01-05 ikindi, aksam in 1'],
  ['23:59', 180, '2027-01-05 yatsi, imsak in 412'],
  ['11:14', 60, '2027-01-05 ogle, ikindi in 141'],
  ['23:00', -300, '2027-01-06 sabah, gunes in 82'],
])('at %s on a clock %i minutes from UTC it is %s', (time, utcOffset, expected) => {
  const { current, next } = timeOfDay(
    { today: '2027-01-05', minute: minuteOf(time), utcOffset },
    timetableOf(centreOf('34')),
  );
  expect(`${current.day} ${current.time}, ${next.moment} in ${next.minutes}`).toBe(expected);
});

test('a yatsı after midnight, in Bergen in June, is the day before’s', () => {
  const timetable = timetableOf(cityNamed('Bergen Norveç'));
  const minute = timetable('2027-06-21').yatsi - 1440;
  const currentAt = (at) =>
    timeOfDay({ today: '2027-06-22', minute: at, utcOffset: 120 }, timetable).current;
  expect([minute > 0, currentAt(minute - 1), currentAt(minute)]).toEqual([
    true,
    { day: '2027-06-21', time: 'aksam' },
    { day: '2027-06-21', time: 'yatsi' },
  ]);
});

test('the countdown runs through a clock change in true minutes', () => {
  const timetable = timetableOf(cityNamed('Köln'));
  const leftAt = (minute, utcOffset) =>
    timeOfDay({ today: '2027-03-28', minute, utcOffset }, timetable).next.minutes;
  expect(leftAt(119, 60) - leftAt(180, 120)).toBe(1);
});
