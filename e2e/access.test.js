import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { addSampleZakat } from '../tests/support/zakat.js';
import { findAxeFaults, findLayoutFaults } from './layoutFaults.js';
import { control, isAt, isStill, journalOf, open, sees, tap } from './support.js';

// A Friday in Ramazan, before dawn, with long counts and every kind of mark.
const time = '2027-02-19T01:00';
const journal = await journalOf({
  since: '2027-02-03',
  today: '2027-02-19',
  act({ setStartingDebt, tickAllDue, setFast, setExempt, addMakeUp, zakat }) {
    addSampleZakat(zakat, { coins: '150000', paid: '123456789.5' });
    zakat.calculate({ method: 'ownYear' });
    zakat.setDebts('5000');
    for (const kind of ['sabah', 'ogle', 'vitir', 'fast']) setStartingDebt(kind, 99_999);
    for (const date of ['08', '09', '19']) tickAllDue(`2027-02-${date}`);
    for (const [date, status] of [
      ['04', 'madeUp'],
      ['08', 'kept'],
      ['09', 'missed'],
      ['10', 'excused'],
      ['19', 'kept'],
    ])
      setFast(`2027-02-${date}`, status);
    setExempt('2027-02-11', true);
    addMakeUp('sabah');
  },
});

/** Each view as a path and the buttons that lead on from it. */
const VIEWS = [
  ['/'],
  ['/', 'Menü'],
  ['/', 'Yer'],
  ['/vakitler'],
  ['/vakitler', 'İmsakiye'],
  ['/', 'Dünün farzlarını ve vitrini kıldım'],
  ['/gun/2027-02-11'],
  ['/gun/2027-02-20'],
  ['/gun/2027-02-30'],
  ['/takvim'],
  ['/takvim', 'Önceki ay', 'Önceki ay', 'Önceki ay'],
  ['/takvim', 'Şubat 2027'],
  ['/kaza'],
  ['/kaza', 'Sabah: başlangıç borcu'],
  ['/kaza', 'Borcumu hesapla', 'Kaydet'],
  ['/takvim', 'Toplu işaretle'],
  ['/gun/2027-02-11', 'Özel hâl ayrıntıları'],
  ['/gun/2027-02-19', 'Kazalar'],
  ['/kaza', 'Bugünün kazalarını düzelt'],
  ['/istatistik'],
  ['/oruc'],
  ['/oruc', 'Fitre kaydet'],
  ['/oruc', 'Fidye kaydet', 'Kaydet'],
  ['/oruc', 'Şaban ayı: Kaza 1'],
  ['/zekat'],
  ['/zekat', 'Hesapla'],
  ['/zekat', 'Yöntemi değiştir'],
  ['/zekat', 'Fiyatı elle gir'],
  ['/zekat/varlik/asset2'],
  ['/zekat/gecmis'],
  ['/zekat/gecmis', 'Dökümü gör'],
  ['/zekat/odemeler'],
  ['/zekat/odemeler', 'Ödeme kaydet'],
  ['/zekat/odemeler', '123.456.789,50 TL', 'Kaydet'],
  ['/bildirimler'],
  ['/ayarlar'],
  ['/ayarlar', 'Google ile giriş yap'],
  ['/ayarlar', 'Google ile giriş yap', 'Kabul ediyorum'],
  ['/koruma'],
  ['/gizlilik'],
  ['/rehber'],
  ['/rehber', 'Atla'],
  ['/rehber', 'Kayıtlarım var'],
];

/** Runs `inspect` on every view, and returns all that it finds. */
async function findInViews(options, inspect) {
  const page = await open('/', { journal, time, ...options });
  const findings = [];
  for (const [path, ...buttons] of VIEWS) {
    await page.goto(path);
    await page.getByRole('button').first().waitFor();
    for (const name of buttons) await tap(page, 'button', name);
    await isStill(page);
    findings.push(
      ...(await inspect(page)).map((found) => `${[path, ...buttons].join(' → ')}: ${found}`),
    );
  }
  return findings;
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious in the ${colorScheme} theme`, async () => {
    // axe passes over what is scrolled out of view.
    const viewport = { width: 390, height: 2400 };
    const findings = await findInViews({ colorScheme, viewport, init: axe.source }, findAxeFaults);
    assert.deepEqual(findings, []);
  });
}

for (const [width, textScale] of [
  [390, 1],
  [320, 1],
  [390, 2],
  [320, 2],
]) {
  test(`nothing clips at ${width} dp with text at ${textScale * 100}%`, async () => {
    const options = { viewport: { width, height: width === 320 ? 568 : 844 }, textScale };
    assert.deepEqual(await findInViews(options, (page) => page.evaluate(findLayoutFaults)), []);
  });
}

test('the Tab key reaches every control, and nothing hidden', async () => {
  const findings = await findInViews({}, async (page) => {
    const count = await page.evaluate(() => {
      const scope = document.querySelector('[role=dialog]') ?? document;
      const controls = scope.querySelectorAll(
        'button, input, select, [role=checkbox], [role=radio], [role=switch], [role=tab]',
      );
      window.unreached = new Set(
        [...controls].filter((found) => !found.closest('[aria-hidden=true], [aria-disabled=true]')),
      );
      window.unreached.delete(document.activeElement);
      window.strays = new Set();
      document.addEventListener('focusin', ({ target }) => {
        window.unreached.delete(target);
        if (target.closest('[aria-hidden=true]')) window.strays.add(target);
      });
      return window.unreached.size;
    });
    for (let press = 0; press < count + 4; press++) await page.keyboard.press('Tab');
    return page.evaluate(() =>
      [...window.unreached, ...window.strays].map((found) => found.ariaLabel),
    );
  });
  assert.deepEqual(findings, []);
});

test('each kind of control answers the keyboard', async () => {
  const page = await open('/', { journal: await journalOf({ gender: 'female' }) });
  for (const [role, name] of [
    ['checkbox', 'Sabah farz'],
    ['switch', 'Özel hâl'],
    ['radio', 'Tutmadım'],
  ]) {
    await control(page, role, name).press('Space');
    await sees(page, role, name, { checked: true });
    await control(page, role, name).press('Enter');
    await sees(page, role, name, { checked: false });
  }
  await control(page, 'tab', 'Takvim').press('Space');
  await isAt(page, '/takvim');
  await control(page, 'button', 'Menü').press('Enter');
  await control(page, 'button', 'Kaza borcu').press('Enter');
  await control(page, 'button', 'Öğle: başlangıç borcu').press('Space');
  await control(page, 'textbox', 'Başlangıç borcu').pressSequentially('1.250');
  await page.keyboard.press('Enter');
  await sees(page, 'group', 'Öğle borcu: 1.250');
  await control(page, 'button', 'Öğle: başlangıç borcu').press('Enter');
  await page.getByRole('dialog').waitFor();
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
});
