// The specification's acceptance checks, by their numbers.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { control, isAt, journalOf, open, openFromMenu, sees, seesText, tap } from './support.js';

const PRAYERS = ['Sabah', 'Öğle', 'İkindi', 'Akşam', 'Yatsı', 'Vitir'];

test('1: a fresh install shows the guide at any URL, then five cards and no debt', async () => {
  const page = await open('/kaza', { journal: {} });
  for (let step = 0; step < 6; step++) await tap(page, 'button', 'İleri');
  await tap(page, 'radio', 'Erkek');
  assert.equal(
    await control(page, 'combobox', 'Şehir').locator('option:not([value=""])').count(),
    82,
  );
  await control(page, 'combobox', 'Şehir').selectOption('İstanbul');
  await tap(page, 'button', 'Başla');
  await isAt(page, '/');
  await sees(page, 'button', 'Kaza borcu: 0');
  for (const name of PRAYERS.slice(0, 5)) await sees(page, 'heading', name);
  await page.goto('/ayarlar');
  assert.equal(await control(page, 'combobox', 'Şehir').inputValue(), '34');
});

test('2: a tick survives a restart and shows in the calendar', async () => {
  const page = await open('/');
  await tap(page, 'checkbox', 'Sabah farz');
  await page.reload();
  await sees(page, 'checkbox', 'Sabah farz', { checked: true });
  await tap(page, 'tab', 'Takvim');
  await sees(page, 'button', '5 Ocak 2027, 27 Recep 1448, 1/5 vakit');
});

test('3: with tracking from a blank yesterday, each prayer and vitir is owed once', async () => {
  const page = await open('/ayarlar');
  await control(page, 'textbox', 'Kaza takibi başlangıcı').fill('4.1.2027');
  await seesText(page, '0 yerine 6 olur');
  await tap(page, 'button', 'Kaydet');
  await page.goto('/');
  await tap(page, 'button', 'Kaza borcu: 6');
  for (const name of PRAYERS) await sees(page, 'group', `${name} borcu: 1`);
});

test('4: a make-up brings 1 to 0, and a further tap records nothing', async () => {
  const page = await open('/kaza', { journal: await journalOf({ since: '2027-01-04' }) });
  await tap(page, 'button', 'Sabah: +1 kaza kılındı');
  await tap(page, 'button', 'Sabah: +1 kaza kılındı');
  await seesText(page, 'Sabah borcunuz yok');
  await sees(page, 'group', 'Sabah borcu: 0');
  await tap(page, 'button', 'Sabah: geri al');
  await sees(page, 'group', 'Sabah borcu: 1');
});

test('5: a woman sees no Cuma on a Friday', async () => {
  const page = await open('/', { time: '2027-01-08T13:00' });
  await sees(page, 'checkbox', 'Cuma namazı');
  await openFromMenu(page, 'Ayarlar');
  await tap(page, 'radio', 'Kadın');
  await tap(page, 'button', 'Geri');
  await sees(page, 'switch', 'Özel hâl');
  assert.equal(await control(page, 'checkbox', 'Cuma namazı').count(), 0);
});

test('6: three fasts kept and one missed show as 3 of 29, with 1 owed', async () => {
  const page = await open('/gun/2027-02-08', { time: '2027-02-12T13:00' });
  for (const mark of ['Tuttum', 'Tuttum', 'Tuttum', 'Tutmadım']) {
    await tap(page, 'radio', mark);
    await tap(page, 'button', 'Sonraki gün');
  }
  await tap(page, 'button', 'Geri');
  await openFromMenu(page, 'Oruç');
  await sees(page, 'img', 'Ramazan 1448: 3/29 gün');
  await tap(page, 'button', 'Oruç borcu: 1');
  await sees(page, 'group', 'Oruç borcu: 1');
});
