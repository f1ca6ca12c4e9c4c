import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { standInSource, startServer, truncgilReply } from '../tests/support/standInServer.js';
import { assetOf, NOTE } from '../tests/support/zakat.js';
import {
  control,
  isAt,
  isStill,
  journalOf,
  open,
  pickFile,
  sees,
  seesAlert,
  seesText,
  takeLogged,
  tap,
} from './support.js';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'zakat-'));
// Dated in the past, whenever the tests run.
const source = await standInSource(truncgilReply('2026-12-30 12:55:00'));
const { origin, stop } = await startServer(source, { DATA_DIR });
after(async () => {
  await stop();
  source.close();
  rmSync(DATA_DIR, { recursive: true });
});

const fill = (page, name, text) => control(page, 'textbox', name).fill(text);
const holding = (...assets) =>
  journalOf({
    act: ({ zakat }) => assets.forEach((asset, place) => zakat.setAsset(`asset${place}`, asset)),
  });
const assetRow = (page, ending) => page.getByRole('button', { name: new RegExp(`${ending}$`) });

async function addGold(page, karat, grams, day) {
  await tap(page, 'button', 'Varlık ekle');
  await isAt(page, '/zekat/varlik/yeni');
  await control(page, 'combobox', 'Çeşit').selectOption(karat);
  await fill(page, 'Miktar', grams);
  await fill(page, 'Edinme tarihi', day);
}

test('7, 8: old gold below nisab owes nothing, and new gold passes it but waits for its year', async () => {
  const page = await open('/', { origin });
  await tap(page, 'tab', 'Zekât');
  await addGold(page, '22 ayar', '30', '27.01.2025');
  await sees(page, 'group', 'Değeri: 82.440,00 TL');
  await control(page, 'button', 'Kaydet').dblclick();
  await tap(page, 'button', 'Hesapla');
  for (const label of ['Toplam: 82.440,00 TL', 'Nisab: 240.540,00 TL', 'Zekât: 0,00 TL'])
    await sees(page, 'group', label);
  await seesText(page, 'Nisab altında');
  assert.equal(await assetRow(page, 'havl doldu').count(), 1);

  await addGold(page, '24 ayar', '100', '5.1.2027');
  await tap(page, 'button', 'Kaydet');
  await assetRow(page, '25 Aralık 2027 günü dolar, havl bekliyor').waitFor();
  await seesText(page, 'Nisabın üzerinde');
  await tap(page, 'button', 'Hesapla');
  await tap(page, 'button', 'Onayla');
  await seesAlert(page, 'birini seçin');
  await sees(page, 'radio', 'Nisab yılıyla, 0,00 TL zekât');
  await tap(page, 'radio', 'Her varlık kendi yılıyla');
  await tap(page, 'button', 'Onayla');
  await sees(page, 'group', 'Zekât: 2.061,00 TL');
  await page.reload();
  await tap(page, 'button', 'Yöntemi değiştir');
  await tap(page, 'radio', 'Nisab yılıyla');
  await tap(page, 'button', 'Onayla');
  await sees(page, 'group', 'Zekât: 0,00 TL');
  await seesText(page, 'Yılı dolmadı: 25 Aralık 2027');
});

test('9: offline, the old prices show their time, and the calculation works', async () => {
  const page = await open('/zekat', {
    origin,
    journal: await holding(assetOf('gold', '24k', '100')),
  });
  await sees(page, 'group', 'Toplam: 300.000,00 TL');
  await page.goto('/', { waitUntil: 'networkidle' });
  await page.context().setOffline(true);
  await tap(page, 'tab', 'Zekât');
  await seesText(page, '30 Aralık 2026 12:55, Truncgil. Güncellenemedi');
  await tap(page, 'button', 'Hesapla');
  await sees(page, 'group', 'Zekât: 7.500,00 TL');
});

test('on a plain static server there are no values until a price is typed', async () => {
  const page = await open('/zekat', {
    journal: await holding(assetOf('currency', 'USD', '10000')),
  });
  await sees(page, 'group', 'Toplam: —');
  await sees(page, 'button', 'Hesapla', { disabled: true });
  await seesText(page, 'Gram altın, Dolar');
  await tap(page, 'button', 'Fiyatı elle gir');
  await fill(page, 'Fiyat', '3,000');
  await seesAlert(page, '3000 ya da 3.');
  await fill(page, 'Fiyat', '3.000');
  await control(page, 'combobox', 'Hangi fiyat?').selectOption('Dolar');
  await fill(page, 'Fiyat', '40,5');
  await tap(page, 'button', 'Kaydet');
  await sees(page, 'group', 'Dolar (elle, 5 Ocak 2027): 40,50 TL');
  await tap(page, 'button', 'Hesapla');
  await sees(page, 'group', 'Zekât: 10.125,00 TL');
});

test('a note shows as typed after a restart and a backup, and a deletion can be undone', async () => {
  const page = await open('/zekat', { origin });
  await addGold(page, 'Ziynet çeyrek (1,754 g)', '50', '1.1.2025');
  await fill(page, 'Not', NOTE);
  await tap(page, 'button', 'Geri');
  await tap(page, 'button', 'Vazgeç');
  await tap(page, 'button', 'Kaydet');
  await isAt(page, '/zekat');
  await page.goto('/ayarlar');
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'button', 'Yedeği kaydet'),
  ]);

  const fresh = await open('/', { origin, journal: {} });
  await tap(fresh, 'button', 'Kayıtlarım var');
  await pickFile(fresh, readFileSync(await file.path()));
  await seesText(fresh, 'Zekât: 1 varlık');
  await tap(fresh, 'button', 'Onayla');
  await tap(fresh, 'tab', 'Zekât');
  assert.equal(await fresh.getByText('bilezik').innerText(), NOTE);
  await tap(fresh, 'button', 'Ziynet çeyrek altın');
  assert.equal(await control(fresh, 'textbox', 'Not').inputValue(), NOTE);
  await tap(fresh, 'button', 'Sil');
  await sees(fresh, 'group', 'Toplam: 0,00 TL');
  await tap(fresh, 'button', 'Geri al');
  await sees(fresh, 'group', 'Toplam: 240.999,60 TL');
});

test('a payment is recorded, corrected, and kept when its calculation is deleted', async () => {
  const page = await open('/zekat', {
    origin,
    journal: await holding(assetOf('try', 'try', '400000')),
  });
  await tap(page, 'button', 'Borçlar: 0,00 TL');
  await fill(page, 'Tutar', '100.000');
  await tap(page, 'button', 'Kaydet');
  await control(page, 'button', 'Hesapla', { disabled: false }).dblclick();
  await tap(page, 'button', 'Hesap geçmişi');
  await isAt(page, '/zekat/gecmis');
  await tap(page, 'button', 'Ödeme kaydet');
  await fill(page, 'Tutar', '5.000');
  await tap(page, 'button', 'Kaydet');
  await sees(page, 'group', 'Kalan: 2.500,00 TL');

  await page.goto('/zekat/odemeler');
  await tap(page, 'button', '5.000,00 TL');
  await fill(page, 'Tutar', '8.000');
  await tap(page, 'button', 'Kaydet');
  await tap(page, 'button', 'Onayla');
  await page.goto('/zekat/gecmis');
  await sees(page, 'group', 'Fazla ödenen: 500,00 TL');
  await tap(page, 'button', 'Dökümü gör');
  await sees(page, 'group', 'Düşülen borç: 100.000,00 TL');
  await tap(page, 'button', 'Sil');
  await seesText(page, 'ödemeleriniz ve varlıklarınız değişmez');
  await tap(page, 'button', 'Onayla');
  await sees(page, 'group', 'Zekât: 7.500,00 TL');
  await page.goto('/zekat/odemeler');
  await sees(page, 'button', '8.000,00 TL, 5 Ocak 2027 · 1448 zekâtı');
});

test('assets of one date are read in the same order before and after a reload', async () => {
  const page = await open('/zekat', { origin });
  for (const name of ['Bilezik', 'Küpe', 'Yüzük']) {
    await addGold(page, '22 ayar', '10', '1.1.2025');
    await fill(page, 'Ad', name);
    await tap(page, 'button', 'Kaydet');
    await sees(page, 'button', name);
  }
  for (const step of [() => isStill(page), () => page.reload()]) {
    await step();
    await sees(page, 'button', 'Küpe');
    const names = await assetRow(page, 'havl doldu').evaluateAll((rows) =>
      rows.map(({ ariaLabel }) => ariaLabel.split(',')[0]),
    );
    assert.deepEqual(names, ['Yüzük', 'Küpe', 'Bilezik']);
  }
});

test('with 500 assets, few are drawn, and "Hesapla" brings its result into view', async () => {
  const page = await open('/zekat', {
    origin,
    journal: await holding(...Array(500).fill(assetOf('try', 'try', '1000'))),
  });
  await sees(page, 'group', 'Toplam: 500.000,00 TL');
  await tap(page, 'button', 'Varlık ekle');
  await fill(page, 'Miktar', '1');
  await tap(page, 'button', 'Bugün');
  await tap(page, 'button', 'Kaydet');
  await assetRow(page, 'havl bekliyor').waitFor();
  assert.ok((await assetRow(page, 'havl doldu').count()) < 100);
  await tap(page, 'button', 'Hesapla');
  await tap(page, 'radio', 'Her varlık kendi yılıyla');
  await tap(page, 'button', 'Onayla');
  await page.waitForFunction(() => {
    const box = document
      .querySelector('[aria-label="Zekât: 12.500,00 TL"]')
      ?.getBoundingClientRect();
    return box?.top > 100 && box.bottom < innerHeight - 90;
  });
});

test('a long list is where it was left, after one of its rows is opened', async () => {
  const page = await open('/zekat', {
    origin,
    journal: await holding(...Array(100).fill(assetOf('try', 'try', '1000'))),
  });
  await sees(page, 'group', 'Toplam: 100.000,00 TL');
  const list = await assetRow(page, 'havl doldu')
    .first()
    .evaluateHandle((row) => {
      while (getComputedStyle(row).overflowY !== 'auto') row = row.parentElement;
      return row;
    });
  await list.evaluate((element) => (element.scrollTop = 4000));
  await isStill(page);
  const scrolled = await list.evaluate(({ scrollTop }) => scrollTop);
  await page.touchscreen.tap(195, 400);
  await tap(page, 'button', 'Geri');
  await sees(page, 'heading', 'Zekât');
  assert.ok(scrolled > 3000);
  assert.equal(await list.evaluate(({ scrollTop }) => scrollTop), scrolled);
});

test('Today shows without the zakat screens, and they can be fetched again after a failure', async () => {
  const page = await open('/', { origin });
  const entry = await page.locator('body script[src]').evaluate(({ src }) => src);
  assert.doesNotMatch(await (await fetch(entry)).text(), /Hesapla/);
  const block = (url) => url.pathname.endsWith('.js') && url.href !== entry;
  await page.route(block, (route) => route.abort());
  await page.reload();
  await tap(page, 'tab', 'Zekât');
  await sees(page, 'heading', 'Bu bölüm yüklenemedi');
  await page.unroute(block);
  assert.match(takeLogged().join(), /ERR_FAILED/);
  await tap(page, 'button', 'Yeniden dene');
  await sees(page, 'button', 'Varlık ekle');
});
