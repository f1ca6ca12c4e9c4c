import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { control, journalOf, open, seesText, tap } from './support.js';

test('a double tap downloads the table of days once', async () => {
  const page = await open('/ayarlar', { journal: await journalOf({ since: '2027-01-03' }) });
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await Promise.all([
    page.waitForEvent('download'),
    control(page, 'button', 'Tablo olarak indir').dblclick(),
  ]);
  await seesText(page, 'ibadet-defteri-gunler-2027-01-05.csv');
  const lines = readFileSync(await downloads[0].path(), 'utf8').split('\r\n');
  assert.deepEqual([downloads.length, lines.length, lines[0].slice(0, 7)], [1, 5, '\ufeffTarih;']);
});

/** Taps the button, and gives the page that it prints with the number of A4 sheets that takes. */
async function printed(path, name, options) {
  const init = () =>
    (window.print = () => (window.top.printedHtml = document.documentElement.outerHTML));
  const page = await open(path, { init, ...options });
  await tap(page, 'button', name);
  const html = await (await page.waitForFunction(() => window.printedHtml)).jsonValue();
  const sheet = await page.context().newPage();
  await sheet.setContent(`<!doctype html>${html}`);
  const pdf = await sheet.pdf({ preferCSSPageSize: true });
  return { sheet, count: pdf.toString('latin1').match(/\/Type \/Page\b/g).length };
}

test('the kaza chart is one sheet, with a box only for what is owed', async () => {
  const journal = await journalOf({
    act({ saveEstimate, setStartingDebt }) {
      saveEstimate(12_500, 300);
      setStartingDebt('vitir', 7);
    },
  });
  const { sheet, count } = await printed('/kaza', 'Kaza çizelgesi yazdır', { journal });
  await seesText(sheet, '12.500');
  assert.deepEqual([count, await sheet.locator('i').count()], [1, 5 * 120 + 7 + 60]);
});

test('a month’s timetable is one sheet', async () => {
  const { sheet, count } = await printed('/vakitler', 'Vakitleri yazdır');
  assert.equal(count, 1);
  assert.match(
    await sheet.getByRole('row').nth(6).innerText(),
    /^6 Ocak Çarşamba\s28 Recep 1448\s06:51\s08:22\s13:15\s15:36\s17:57\s19:23$/,
  );
});
