// Ramazan and Şevval 1448, lived a day at a time: 8 February to 8 March, and on to 7 April 2027.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { cityNamed, districtNamed } from '../tests/support/places.js';
import { control, journalOf, open, passTime, sees, seesText, tap } from './support.js';

const [EVE, LAST_FAST, END] = ['2027-02-07', '2027-03-08', '2027-04-07'];
const ALL_FARZ = ['button', 'Farzları ve vitri kıldım'];
const [KEPT, MADE_UP, TERAVIH] = [
  ['radio', 'Tuttum'],
  ['radio', 'Kaza tuttum'],
  ['checkbox', 'Teravih'],
];
const [SWITCH, SAVE] = [
  ['switch', 'Özel hâl'],
  ['button', 'Kaydet'],
];

/** Every evening all the farz and, in Ramazan, the fast and teravih. */
const usualDay = (day) => [
  ALL_FARZ,
  ...(day > EVE && day <= LAST_FAST ? [KEPT] : []),
  ...(day < LAST_FAST ? [TERAVIH] : []),
];

/**
 * @param unusual By `MM-DD`, a day's taps in place of the usual ones. A time among them moves the clock.
 * @param offsetOn The zone's offset from UTC on a day.
 */
async function live({ gender, city, place, timezoneId = 'Europe/Istanbul', offsetOn }, unusual) {
  const journal = await journalOf({
    since: EVE,
    gender,
    act: ({ setCity }) => setCity(city, place),
  });
  const page = await open('/', { journal, timezoneId, time: `${EVE}T13:00` });
  async function goTo(day, time) {
    const now = await page.evaluate(() => Date.now());
    await page.clock.fastForward(Date.parse(`${day}T${time}${offsetOn(day)}`) - now);
    await passTime(page, 600);
  }
  for (let day = EVE; day <= END; day = addDays(day, 1)) {
    const steps = unusual[day.slice(5)] ?? usualDay(day);
    for (const step of typeof steps[0] === 'string' ? steps : ['22:30', ...steps]) {
      if (typeof step === 'string') await goTo(day, step);
      else await (typeof step === 'function' ? step(page) : tap(page, ...step));
    }
  }
  await goTo(addDays(END, 1), '12:00');
  return page;
}

const away = (...dates) => Object.fromEntries(dates.map((date) => [date, []]));
const fasting = (mark, ...dates) =>
  Object.fromEntries(dates.map((date) => [date, [ALL_FARZ, mark]]));

async function seesAtTheEnd(page, { prayers, fasts, kept, teravihs, sevval }) {
  await sees(page, 'button', `Kaza borcu: ${prayers}`);
  await tap(page, 'button', 'Aylık özet');
  await sees(page, 'button', `Oruç borcu: ${fasts}`);
  await control(page, 'combobox', 'Hicri ay').selectOption('Şevval');
  await seesText(page, `Şevval orucu: ${sevval}/6`);
  await tap(page, 'button', 'Ramazan');
  await sees(page, 'img', `Ramazan 1448: ${kept}/29 gün`);
  await seesText(page, `Teravih: ${teravihs} gece`);
}

test('a man in Anamur', async () => {
  async function payFitre(page) {
    await tap(page, 'button', 'Aylık özet');
    await tap(page, 'button', 'Fitre kaydet');
    await control(page, 'textbox', 'Kişi sayısı').fill('4');
    await control(page, 'textbox', 'Kişi başı tutar').fill('240');
    await tap(page, ...SAVE);
    await sees(page, 'button', 'Fitre: 960,00 TL');
    await tap(page, 'button', 'Hepsini tuttum, Ramazan 1448');
    await tap(page, 'button', 'Onayla');
    await tap(page, 'button', 'Geri');
  }
  const anamur = { city: '33', place: districtNamed('33', 'Anamur'), offsetOn: () => '+03:00' };
  const page = await live(anamur, {
    '02-15': [ALL_FARZ, ['radio', 'Tutmadım']],
    '02-20': [ALL_FARZ, ['radio', 'Mazeretli'], TERAVIH],
    ...away('02-24', '02-25'),
    '02-26': [['button', 'Hepsini kıldım'], '22:35', ...usualDay('2027-02-26')],
    '03-01': [['checkbox', 'Sabah farz'], KEPT],
    '03-08': [ALL_FARZ, KEPT, payFitre],
    '03-10': [['checkbox', 'Öğle farz'], ['button', 'Öğle kazası da kıldım'], ALL_FARZ],
    ...fasting(MADE_UP, '03-12'),
    ...fasting(KEPT, '03-15', '03-16', '03-17', '03-18', '03-22', '03-23'),
  });
  // 1 March's five, less one kaza. Two fasts, less one. No teravih on 15, 24 and 25 February and 1 March.
  await seesAtTheEnd(page, { prayers: 4, fasts: 1, kept: 27, teravihs: 25, sevval: 6 });
  assert.equal(await control(page, 'button', 'Fitre').count(), 0);
  await page.goto('/zekat/odemeler');
  await sees(page, 'button', 'Fitre: 960,00 TL, 8 Mart 2027 · 4 kişi × 240,00 TL');
});

test('a woman in Köln', async () => {
  const koln = {
    ...{ gender: 'female', city: 'abroad', place: cityNamed('Köln'), timezoneId: 'Europe/Berlin' },
    offsetOn: (day) => (day < '2027-03-28' ? '+01:00' : '+02:00'),
  };
  const page = await live(koln, {
    '02-24': ['05:00', KEPT, '10:00', ['checkbox', 'Sabah farz'], SWITCH, ['button', 'Hayır']],
    ...away('02-25', '02-26', '02-27', '02-28', '03-01'),
    '03-02': ['06:40', SWITCH, SAVE, '22:30', ALL_FARZ, TERAVIH],
    ...fasting(MADE_UP, '03-12', '03-13', '03-14'),
    ...fasting(KEPT, '03-15', '03-16', '03-18', '03-22'),
    '03-25': [SWITCH],
    ...away('03-26', '03-27', '03-28', '03-29', '03-30'),
    '03-31': [
      '18:00',
      SWITCH,
      SAVE,
      '22:30',
      ['checkbox', 'Yatsı farz'],
      ['checkbox', 'Vitir namazı'],
    ],
  });
  // 31 March's ikindi and akşam. Seven fasts, less three. No teravih from 24 February to 1 March.
  await seesAtTheEnd(page, { prayers: 2, fasts: 4, kept: 22, teravihs: 23, sevval: 4 });
});
