import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { sampleJournal } from '../tests/support/sampleJournal.js';
import {
  BREATH_MS,
  control,
  journalOf,
  open,
  passTime,
  sees,
  seesAlert,
  seesText,
  stored,
  takeLogged,
  tap,
} from './support.js';

const JANUARY = 'pft:month:2027-01';

test('midnight passes while the app is open, and yatsı goes to yesterday', async () => {
  const page = await open('/', { time: '2027-01-05T23:58' });
  await page.clock.fastForward('32:00');
  await seesText(page, '6 Ocak 2027, Çarşamba');
  await sees(page, 'button', 'Kaza borcu: 6');
  await passTime(page, BREATH_MS);
  await tap(page, 'checkbox', 'Yatsı farz');
  await tap(page, 'checkbox', 'Vitir namazı');
  await sees(page, 'button', 'Kaza borcu: 4');
  await page.clock.fastForward('07:00:00');
  await sees(page, 'heading', 'Sabah, şimdiki vakit');
  assert.equal(await page.getByRole('checkbox', { checked: true }).count(), 0);
});

test('in Berlin, the night the clocks go back counts once', async () => {
  const journal = await journalOf({ since: '2027-10-30' });
  // 00:30 in Berlin.
  const page = await open('/', { journal, time: '2027-11-02T02:30', timezoneId: 'Europe/Berlin' });
  await sees(page, 'button', 'Kaza borcu: 18');
});

test('20 quick taps on one spot all count, and survive a restart', async () => {
  const page = await open('/kaza');
  await tap(page, 'button', 'Sabah: başlangıç borcu');
  await control(page, 'textbox', 'Başlangıç borcu').fill(' 020 ');
  await tap(page, 'button', 'Kaydet');
  await passTime(page, BREATH_MS);
  const { x, y } = await control(page, 'button', 'Sabah: +1 kaza kılındı').boundingBox();
  for (let count = 0; count < 20; count++) await page.touchscreen.tap(x + 10, y + 10);
  await page.reload();
  await sees(page, 'group', 'Sabah borcu: 0');
  await seesText(page, 'Bugün 20 kaza kılındı');
});

test('with 50 years stored, a tick changes only its toggle on Today, and one key', async () => {
  const journal = sampleJournal({ years: 50, makeUps: 100_000, today: '2027-01-05' });
  const page = await open('/', { journal });
  await control(page, 'checkbox', 'İkindi farz').evaluate((toggle) => {
    window.changedElsewhere = 0;
    new MutationObserver((changes) => {
      window.changedElsewhere += changes.filter(({ target }) => !toggle.contains(target)).length;
    }).observe(toggle.closest('[role=main]'), {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
  });
  await tap(page, 'checkbox', 'İkindi farz');
  await sees(page, 'checkbox', 'İkindi farz', { checked: true });
  assert.equal(await page.evaluate(() => window.changedElsewhere), 0);
  const changed = Object.entries(await stored(page)).filter(([key, text]) => journal[key] !== text);
  assert.deepEqual(
    changed.map(([key]) => key),
    [JANUARY],
  );
});

test('two tabs used in turn keep the ticks and make-ups of both', async () => {
  const first = await open('/', { journal: await journalOf({ since: '2027-01-02' }) });
  const second = await first.context().newPage();
  await second.goto('/');
  for (const [page, part, owed] of [
    [first, 'Sabah sünnet', 18],
    [second, 'Sabah farz', 17],
    [first, 'Öğle farz', 16],
  ]) {
    await page.bringToFront();
    await tap(page, 'checkbox', part);
    await tap(page, 'button', `Kaza borcu: ${owed}`);
    await tap(page, 'button', 'Sabah: +1 kaza kılındı');
    await tap(page, 'button', 'Geri');
  }
  await second.reload();
  await sees(second, 'button', 'Kaza borcu: 15');
  assert.equal(await second.getByRole('checkbox', { checked: true }).count(), 3);
});

test('two tabs that tick one day in the same instant keep both ticks', async () => {
  const first = await open('/');
  const second = await first.context().newPage();
  await second.goto('/');
  const pairs = [
    ['Sabah farz', 'Öğle farz'],
    ['Yatsı farz', 'Vitir namazı'],
    ['Akşam farz', 'İkindi farz'],
  ];
  for (const names of pairs) {
    const toggles = await Promise.all(
      [first, second].map((page, place) => control(page, 'checkbox', names[place]).elementHandle()),
    );
    await Promise.all(toggles.map((toggle) => toggle.evaluate((element) => element.click())));
  }
  for (const page of [first, second])
    for (const name of pairs.flat()) await sees(page, 'checkbox', name, { checked: true });
  await first.reload();
  for (const name of pairs.flat()) await sees(first, 'checkbox', name, { checked: true });
});

test('a journal of 0.1.0 opens with its counts, and is stored in format 2', async () => {
  const journal = JSON.parse(readFileSync('tests/fixtures/format-1.json', 'utf8'));
  const page = await open('/', { journal, time: '2027-02-13T13:00' });
  await sees(page, 'button', 'Kaza borcu: 12.526');
  assert.deepEqual(
    Object.values(await stored(page)).map((text) => JSON.parse(text).v),
    [2, 2, 2, 2, 2],
  );
});

test('the tracking start can be picked in the browser’s own picker', async () => {
  const page = await open('/ayarlar');
  await tap(page, 'button', 'Tarih seç');
  await page.locator('input[type=date]:open').fill('2027-01-02');
  await seesText(page, '0 yerine 18 olur');
});

test('full storage is told in Turkish, and a retry saves the tick', async () => {
  const page = await open('/');
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {
        // Too large for what is left: try half.
      }
    }
  });
  const before = await stored(page);
  await tap(page, 'checkbox', 'Sabah farz');
  await seesAlert(page, 'kaydedilemedi');
  assert.deepEqual(await stored(page), before);
  await page.evaluate(() => localStorage.removeItem('filler'));
  await tap(page, 'button', 'Yeniden dene');
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await page.reload();
  await sees(page, 'checkbox', 'Sabah farz', { checked: true });
});

test('a failed read offers a retry and writes nothing', async () => {
  const journal = await journalOf({ since: '2027-01-04' });
  function init() {
    window.getItem = Storage.prototype.getItem;
    Storage.prototype.getItem = () => {
      throw new Error('denied');
    };
  }
  const page = await open('/', { journal, init });
  await sees(page, 'heading', 'Kayıtlar okunamadı');
  assert.match(takeLogged().join(), /^Error: denied/);
  assert.deepEqual(await stored(page), journal);
  await page.evaluate(() => void (Storage.prototype.getItem = window.getItem));
  await tap(page, 'button', 'Yeniden dene');
  await sees(page, 'button', 'Kaza borcu: 6');
});

for (const [kind, text, message] of [
  ['a truncated key', '{"v":1,"sabah":"040mz', 'Okunamayan kayıt var: Ocak 2027'],
  ['JSON of the wrong shape', '{"v":1,"sabah":[true]}', 'Okunamayan kayıt var: Ocak 2027'],
  ['a newer format', '{"v":3}', 'uygulamayı güncelleyin'],
]) {
  test(`${kind} is told and left alone, while other months work`, async () => {
    const journal = { ...(await journalOf({ since: '2026-12-30' })), [JANUARY]: text };
    const page = await open('/gun/2027-01-01', { journal });
    await seesAlert(page, message);
    await sees(page, 'checkbox', 'Sabah farz', { disabled: true });
    await tap(page, 'button', 'Önceki gün');
    await tap(page, 'button', 'Farzları ve vitri kıldım');
    await tap(page, 'button', 'Geri');
    await tap(page, 'button', 'Kaza borcu: 6');
    await tap(page, 'button', 'Sabah: +1 kaza kılındı');
    await seesAlert(page, 'Bu değişiklik yapılamadı');
    assert.equal((await stored(page))[JANUARY], text);
  });
}

test('a damaged month can be entered afresh, and its bytes are kept', async () => {
  const page = await open('/', { journal: { ...(await journalOf()), [JANUARY]: '{"v":1,"sab' } });
  await tap(page, 'button', 'Yeniden gir');
  await tap(page, 'button', 'Onayla');
  await tap(page, 'checkbox', 'Sabah farz');
  await page.reload();
  await sees(page, 'checkbox', 'Sabah farz', { checked: true });
  assert.ok(Object.values(await stored(page)).includes('{"v":1,"sab'));
});
