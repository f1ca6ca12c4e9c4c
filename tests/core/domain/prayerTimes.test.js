// Diyanet's published times, as saatleriayarlamaenstitusu/data-diyanet-namaz-vakitleri copies them.
import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { currentTime, isBeforeDawn, prayerTimes } from '@ibadet/core/domain/prayer/prayerTimes.js';
import { PROVINCES, provinceOf } from '@ibadet/core/domain/prayer/provinces.js';

const PUBLISHED = `
  06 2025-09-15 04:58 06:22 12:49 16:19 19:05 20:25
  06 2026-03-15 05:31 06:54 13:03 16:23 19:02 20:19
  22 2025-12-15 06:53 08:27 13:14 15:30 17:51 19:19
  22 2026-06-15 03:28 05:32 13:19 17:20 20:57 22:50
  25 2026-03-15 04:57 06:20 12:29 15:49 18:28 19:46
  25 2026-09-15 04:24 05:49 12:15 15:46 18:32 19:51
  30 2026-06-15 02:49 04:36 12:10 16:03 19:35 21:14
  30 2025-11-15 05:14 06:38 11:55 14:38 17:02 18:20
  31 2026-09-15 04:51 06:11 12:36 16:06 18:51 20:06
  31 2026-02-15 05:57 07:16 12:55 15:55 18:23 19:37
  34 2025-11-15 06:16 07:44 12:54 15:29 17:53 19:16
  34 2026-05-15 03:53 05:40 13:05 17:01 20:21 22:00
  35 2026-02-15 06:34 07:56 13:31 16:28 18:56 20:12
  35 2026-08-15 04:47 06:19 13:21 17:07 20:14 21:39
  57 2026-05-15 03:23 05:12 12:41 16:38 19:59 21:41
  57 2025-10-15 05:19 06:45 12:30 15:33 18:06 19:26`;

test('every time is within a minute of Diyanet’s, and nine in ten are exact', () => {
  const errors = PUBLISHED.trim()
    .split('\n')
    .flatMap((row) => {
      const [plate, day, ...times] = row.trim().split(' ');
      const ours = Object.values(prayerTimes(day, provinceOf(plate)));
      return times.map((time, place) =>
        Math.abs(ours[place] - Number(time.slice(0, 2)) * 60 - Number(time.slice(3))),
      );
    });
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  expect(errors.filter((error) => error === 0).length / errors.length).toBeGreaterThanOrEqual(0.9);
});

test('in every province and season, the times come in order within the day', () => {
  const outOfOrder = PROVINCES.flatMap((province) =>
    Array.from({ length: 60 }, (_, step) => addDays('1950-01-01', step * 761)).filter((day) => {
      const times = [0, ...Object.values(prayerTimes(day, province)), 1440];
      return !times.slice(1).every((time, place) => time > times[place]);
    }),
  );
  expect(outOfOrder).toEqual([]);
});

// İstanbul, 5 January 2027: 06:51, 08:22, 13:14, 15:35, 17:56 and 19:22.
test.each([
  ['06:50', '34', 180, true, 'yatsi'],
  ['06:51', '34', 180, false, 'sabah'],
  ['08:22', '34', 180, false, null],
  ['13:14', '34', 180, false, 'ogle'],
  ['17:55', '34', 180, false, 'ikindi'],
  ['17:56', '34', 180, false, 'aksam'],
  ['23:59', '34', 180, false, 'yatsi'],
  ['06:59', '34', 60, true, null],
  ['06:59', null, 180, true, null],
  ['07:00', 'abroad', 180, false, null],
])(
  'at %s in city %s at UTC+%i min, before dawn is %s and the vakit %s',
  (time, city, utcOffset, ...expected) => {
    const now = {
      today: '2027-01-05',
      minute: Number(time.slice(0, 2)) * 60 + Number(time.slice(3)),
      utcOffset,
    };
    expect([isBeforeDawn(now, provinceOf(city)), currentTime(now, provinceOf(city))]).toEqual(
      expected,
    );
  },
);
