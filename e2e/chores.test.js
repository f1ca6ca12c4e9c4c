// Each chore, done in no more taps than its target. Typing is not counted, but the tap into a box is.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  control,
  isAt,
  journalOf,
  open,
  openFromMenu,
  passTime,
  sees,
  seesText,
  tap,
} from './support.js';

/** Does the steps, each of which is one tap: a button's name, or a role, a name and any text to type. */
async function within(limit, page, ...steps) {
  assert.ok(steps.length <= limit, `${steps.length} taps`);
  for (const step of steps) {
    const [role, name, text] = Array.isArray(step) ? step : ['button', step];
    await tap(page, role, name);
    if (text) await control(page, role, name).fill(text);
  }
}

const owes = (page, count) => sees(page, 'button', `Kaza borcu: ${count}`);
const withOldDebt = () => journalOf({ act: ({ saveEstimate }) => saveEstimate(100, null) });

test('a day’s kaza', async () => {
  const page = await open('/', { journal: await withOldDebt() });
  await within(2, page, 'Kaza borcu: 600', '1 günlük kaza kıldım');
  await sees(page, 'group', 'Vitir borcu: 99');
  await tap(page, 'button', 'Geri al');
  await sees(page, 'group', 'Vitir borcu: 100');
});

test('ten days’ kaza', async () => {
  const page = await open('/', { journal: await withOldDebt() });
  await within(
    5,
    page,
    'Kaza borcu: 600',
    ['textbox', 'Gün sayısı', '10'],
    '10 günlük kaza kıldım',
  );
  await sees(page, 'group', 'Sabah borcu: 90');
  await seesText(page, 'Bugün 60 kaza kılındı · hedef 6');
});

test('a day of 13 parts and 6 kazas, each prayed after its vakit’s sünnets', async () => {
  const page = await open('/', { journal: await withOldDebt(), time: '2027-01-05T21:00' });
  const steps = [
    ['Sabah sünnet', 'Sabah farz', 'Sabah'],
    ['Öğle ilk sünnet', 'Öğle farz', 'Öğle son sünnet', 'Öğle'],
    ['İkindi sünnet', 'İkindi farz', 'İkindi'],
    ['Akşam farz', 'Akşam sünnet', 'Akşam'],
    ['Yatsı ilk sünnet', 'Yatsı farz', 'Yatsı son sünnet', 'Yatsı'],
    ['Vitir namazı', 'Vitir'],
  ].flatMap((names) => [
    ...names.slice(0, -1).map((name) => ['checkbox', name]),
    `${names.at(-1)} kazası da kıldım`,
  ]);
  await within(19, page, ...steps);
  await owes(page, 594);
  await seesText(page, 'Vitir kazası kaydedildi');
});

test('a double tap records one day’s kaza, and 100 days typed for 10 are mended later', async () => {
  const page = await open('/kaza', { journal: await withOldDebt() });
  await control(page, 'button', '1 günlük kaza kıldım').dblclick();
  await sees(page, 'group', 'Sabah borcu: 99');
  await passTime(page, 1000);
  await within(2, page, ['textbox', 'Gün sayısı', '100'], '100 günlük kaza kıldım');
  await sees(page, 'group', 'Sabah borcu: 0');
  await page.goto('/');
  await within(
    4,
    page,
    'Kaza borcu: 0',
    'Bugünün kazalarını düzelt',
    ['textbox', 'Hepsi', '11'],
    'Kaydet',
  );
  await sees(page, 'group', 'Vitir borcu: 89');
});

test('five weeks prayed but not recorded', async () => {
  const page = await open('/', { journal: await journalOf({ since: '2026-12-01' }) });
  await seesText(page, '35 gün boş kaldı');
  await within(2, page, 'Hepsini kıldım');
  await owes(page, 0);
  await tap(page, 'button', 'Geri al');
  await owes(page, 210);
});

test('a seven-day period', async () => {
  const page = await open('/', { journal: await journalOf({ gender: 'female' }) });
  await within(1, page, ['switch', 'Özel hâl']);
  await page.clock.setSystemTime(new Date('2027-01-12T13:00+03:00'));
  await page.reload();
  await sees(page, 'checkbox', 'Sabah farz, 2 rekât, muaf');
  await within(2, page, ['switch', 'Özel hâl'], 'Kaydet');
  await sees(page, 'switch', 'Özel hâl', { checked: false });
  await owes(page, 0);
});

test('forty days of lohusalık, afterwards', async () => {
  const page = await open('/', {
    journal: await journalOf({ gender: 'female', since: '2026-11-26' }),
  });
  await owes(page, 240);
  await within(
    8,
    page,
    ['tab', 'Takvim'],
    'Toplu işaretle',
    ['radio', 'Özel hâl'],
    ['textbox', 'İlk gün', '26.11.2026'],
    ['textbox', 'Son gün', '4 Ocak 2027'],
  );
  await sees(page, 'group', 'Namaz borcu: 240 yerine 0');
  await within(1, page, 'Onayla');
  await seesText(page, 'Bu bir lohusalık mı?');
  await within(1, page, 'Onayla');
  await tap(page, 'tab', 'Bugün');
  await owes(page, 0);
});

test('a whole past Ramazan kept', async () => {
  const page = await open('/', {
    time: '2027-03-20T13:00',
    journal: await journalOf({ since: '2027-03-20' }),
  });
  await within(4, page, 'Aylık özet', 'Ramazan', 'Hepsini tuttum', 'Onayla');
  await sees(page, 'img', 'Ramazan 1448: 29/29 gün');
});

test('a full day with its sünnets', async () => {
  const page = await open('/');
  await within(2, page, 'Farzları ve vitri kıldım', 'Sünnetleri de kıldım');
  await sees(page, 'checkbox', 'Yatsı son sünnet', { checked: true });
  assert.equal(await page.getByRole('checkbox', { checked: true }).count(), 13);
});

test('old debt, from the offer after the guide, which then goes', async () => {
  const page = await open('/');
  await within(
    4,
    page,
    'Borcumu hesapla',
    ['textbox', 'Bulûğ yaşı', '14'],
    ['textbox', 'Namaza başlama yaşı', '38'],
    'Kaydet',
  );
  await owes(page, '52.596');
  assert.equal(await control(page, 'button', 'Borcumu hesapla').count(), 0);
  await tap(page, 'button', 'Kaza borcu: 52.596');
  await control(page, 'combobox', 'Günlük hedef').selectOption('2');
  await sees(page, 'group', 'Tahminî bitiş: 4 Ocak 2039');
  const { y, height } = await control(page, 'group', 'Oruç borcu: 0').boundingBox();
  assert.ok(y + height <= 844 - 34, `the seventh count ends at ${y + height}`);
});

test('a make-up is mended on its day, and the calendar marks it', async () => {
  const journal = await journalOf({
    since: '2027-01-01',
    today: '2027-01-04',
    act: ({ addMakeUp }) => addMakeUp('sabah'),
  });
  const page = await open('/takvim', { journal });
  await tap(page, 'button', '4 Ocak 2027, 26 Recep 1448, 0/5 vakit, 1 kaza');
  await within(3, page, 'Kazalar', 'Sabah: kaza çıkar', 'Vitir: kaza ekle');
  await sees(page, 'group', 'Sabah: 0 kaza');
  await page.goto('/kaza');
  await sees(page, 'group', 'Sabah borcu: 4');
  await sees(page, 'group', 'Vitir borcu: 3');
});

test('Statistics shows a year, and a cell opens its month', async () => {
  const journal = await journalOf({
    since: '2026-11-01',
    today: '2027-01-05',
    act: ({ tickAllDue }) =>
      ['2026-11-06', '2027-01-01', '2027-01-03', '2027-01-04'].forEach((day) => tickAllDue(day)),
  });
  const page = await open('/', { journal });
  await openFromMenu(page, 'İstatistik');
  await sees(page, 'button', 'Ocak, Sabah: %75');
  await sees(page, 'button', 'Şubat, Sabah: kayıt yok');
  await sees(page, 'group', 'Kılınan cuma: 1');
  await sees(page, 'group', 'Süren seri: 2 gün');
  await control(page, 'combobox', 'Yıl').selectOption('2026');
  await tap(page, 'button', 'Kasım, Öğle: %3');
  await sees(page, 'button', '6 Kasım 2026');
  await isAt(page, '/takvim?ay=2026-11');
});

test('a link to a month stays on it once the tabs are drawn ahead', async () => {
  const page = await open('/takvim?ay=2026-11');
  await page.locator('[aria-label^="Kaza borcu:"]').waitFor({ state: 'attached' });
  await sees(page, 'button', '6 Kasım 2026');
  await isAt(page, '/takvim?ay=2026-11');
});
