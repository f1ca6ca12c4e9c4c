import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { backupOf, launch } from '../tests/support/journal.js';
import { sampleJournal } from '../tests/support/sampleJournal.js';
import { memoryStorage } from '../tests/support/standIns.js';
import {
  control,
  journalOf,
  open,
  passTime,
  pickFile,
  sees,
  seesAlert,
  seesText,
  stored,
  tap,
} from './support.js';

const journal = sampleJournal({ years: 2, makeUps: 500, today: '2027-01-05' });

async function countsOn(page) {
  await page.goto('/kaza');
  await sees(page, 'heading', 'Kaza borcu');
  return page
    .getByRole('group', { name: /borcu: / })
    .evaluateAll((groups) => groups.map(({ ariaLabel }) => ariaLabel));
}

async function download(page) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'button', 'Yedeği kaydet'),
  ]);
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') };
}

test('a saved file gives the same counts on a new phone, however it was resaved or renamed', async () => {
  const old = await open('/ayarlar', { journal });
  await seesText(old, 'yalnızca bu tarayıcıda');
  const { name, text } = await download(old);
  assert.equal(name, 'ibadet-defteri-yedek-2027-01-05.json');
  const counts = await countsOn(old);
  assert.equal(counts.length, 7);

  for (const [newName, content] of [
    [name, text],
    ['yedek (1).json.txt', `\uFEFF${text.replaceAll('\n', '\r\n')}`],
    ['ATT00001', JSON.stringify(JSON.parse(text))],
    ['YEDEĞİM.TXT', Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ]) {
    const fresh = await open('/', { journal: {} });
    await tap(fresh, 'button', 'Kayıtlarım var');
    await pickFile(fresh, content, newName);
    await seesText(fresh, '731 günün kaydı var');
    await tap(fresh, 'button', 'Onayla');
    await sees(fresh, 'heading', 'Bugün');
    assert.deepEqual(await countsOn(fresh), counts, newName);
  }
});

test('a double tap on "Yedeği kaydet" downloads one file', async () => {
  const page = await open('/ayarlar');
  const downloads = [];
  page.on('download', (file) => downloads.push(file));
  await control(page, 'button', 'Yedeği kaydet').dblclick({ delay: 40 });
  await seesText(page, 'Yedek hazır');
  await passTime(page, 1000);
  assert.equal(downloads.length, 1);
});

test('a file that cannot be loaded is refused with its cause, and nothing changes', async () => {
  const page = await open('/ayarlar', { journal });
  const { text } = await download(page);
  for (const [content, cause] of [
    [text.slice(0, -900), 'yarıda kesilmiş'],
    [readFileSync('assets/icon.png'), 'yedeği değil'],
    [text.replace('"version": 2', '"version": 3'), 'daha yeni bir sürüm'],
    [Buffer.alloc(20_000_001), 'en çok 20 MB'],
  ]) {
    await pickFile(page, content);
    await seesAlert(page, cause);
  }
  assert.deepEqual(await stored(page), journal);
});

test('two journals with different starting debts ask which to keep, once', async () => {
  const withDebt = (count, makeUps) =>
    journalOf({
      act({ setStartingDebt, addMakeUp }) {
        setStartingDebt('sabah', count);
        for (let made = 0; made < makeUps; made++) addMakeUp('sabah');
      },
    });
  const { text } = await download(await open('/ayarlar', { journal: await withDebt(1000, 300) }));
  const page = await open('/ayarlar', { journal: await withDebt(700, 0) });
  await pickFile(page, text);
  await tap(page, 'button', 'Onayla');
  await seesAlert(page, 'birini seçin');
  await seesText(page, 'Kalan borç: 400 namaz');
  await tap(page, 'radio', 'Yedekteki');
  await tap(page, 'button', 'Onayla');
  await seesText(page, 'Yedek yüklendi');
  const once = await stored(page);
  await pickFile(page, text);
  await seesText(page, 'zaten var');
  await tap(page, 'button', 'Onayla');
  await seesText(page, 'Yedek yüklendi');
  assert.deepEqual(await stored(page), once);
  assert.equal((await countsOn(page))[0], 'Sabah borcu: 700');
});

test('a backup that the browser has no room for is refused, and nothing changes', async () => {
  const big = await launch({
    storage: memoryStorage(sampleJournal({ years: 10, today: '2027-01-05' })),
  });
  const page = await open('/ayarlar');
  await page.evaluate(() => localStorage.setItem('other', 'x'.repeat(5_000_000)));
  const before = Object.keys(await stored(page)).sort();
  await pickFile(page, backupOf(big));
  await tap(page, 'button', 'Onayla');
  await seesAlert(page, 'cihaza sığmıyor');
  assert.deepEqual(Object.keys(await stored(page)).sort(), before);
});

test('what was deleted since a backup is offered back', async () => {
  const page = await open('/ayarlar', {
    journal: await journalOf({ act: ({ tickAllDue }) => tickAllDue('2027-01-05') }),
  });
  const { text } = await download(page);
  await tap(page, 'button', 'Geri');
  await tap(page, 'checkbox', 'Sabah farz');
  await page.goto('/ayarlar');
  await pickFile(page, text);
  await seesText(page, 'sonradan silinmiş 1 kayıt');
  await tap(page, 'switch', 'Silinenleri geri getir');
  await tap(page, 'button', 'Onayla');
  await seesText(page, 'Yedek yüklendi');
  await page.goto('/');
  await sees(page, 'checkbox', 'Sabah farz', { checked: true });
});
