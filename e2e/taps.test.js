import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DUE_PRAYERS } from '@ibadet/core/domain/prayer/prayers.js';
import { writeBackup } from '@ibadet/core/journal/backupFile.js';
import { addSampleZakat } from '../tests/support/zakat.js';
import {
  control,
  isStill,
  journalOf,
  open,
  passTime,
  pickFile,
  sees,
  seesAlert,
  stored,
  tap,
} from './support.js';

const SIZES = [
  { width: 360, height: 740 },
  { width: 390, height: 844 },
  { width: 412, height: 915 },
];

const journal = await journalOf({
  since: '2026-12-28',
  today: '2027-01-05',
  gender: 'female',
  act({ setFast, setStartingDebt, addMakeUp, goTo, tickAllDue, zakat }) {
    addSampleZakat(zakat, { coins: '60', paid: '500' });
    zakat.calculate({ method: 'ownYear' });
    setFast('2027-01-04', 'kept');
    setFast('2026-02-18', 'missed');
    setStartingDebt('sabah', 10);
    setStartingDebt('fast', 3);
    addMakeUp('ogle');
    goTo('2028-01-05');
    tickAllDue('2028-01-05');
  },
});

const button = (name) => (page) => tap(page, 'button', name);
const typeInto = (name, text) => (page) => control(page, 'textbox', name).fill(text);

/** Each view as a path and the steps that lead on from it. With steps, only what they bring is tapped. */
const VIEWS = [
  ['/'],
  ['/', button('Menü')],
  ['/', button('Farzları ve vitri kıldım')],
  ['/', button('Yer')],
  ['/vakitler'],
  ['/takvim'],
  ['/takvim', button('Ocak 2027')],
  ['/gun/2027-01-04'],
  ['/gun/2027-01-04', (page) => tap(page, 'switch', 'Özel hâl')],
  ['/gun/2028-01-05'],
  ['/kaza'],
  ['/kaza', button('Sabah: başlangıç borcu'), typeInto('Başlangıç borcu', '25')],
  ['/kaza', button('Borcumu hesapla')],
  ['/takvim', button('Toplu işaretle')],
  ['/gun/2027-01-04', button('Kazalar')],
  ['/', (page) => tap(page, 'switch', 'Özel hâl')],
  ['/', (page) => tap(page, 'switch', 'Özel hâl'), button('Ayrıntılar')],
  ['/kaza', button('Bugünün kazalarını düzelt')],
  ['/', (page) => tap(page, 'checkbox', 'Sabah farz')],
  ['/ayarlar', (page) => tap(page, 'radio', 'Şafiî')],
  ['/istatistik'],
  ['/oruc'],
  ['/oruc', button('Fidye kaydet')],
  ['/bildirimler'],
  ['/ayarlar'],
  ['/ayarlar', (page) => tap(page, 'radio', 'Ümmülkura')],
  ['/ayarlar', typeInto('Kaza takibi başlangıcı', '1.1.2027'), button('Geri')],
  ['/ayarlar', (page) => pickFile(page, writeBackup(new Map(), '2027-01-05'))],
  ['/ayarlar', button('Google ile giriş yap')],
  ['/ayarlar', button('Google ile giriş yap'), button('Kabul ediyorum')],
  ['/koruma'],
  ['/zekat'],
  ['/zekat', button('Fiyatı elle gir')],
  ['/zekat/varlik/asset1'],
  ['/zekat', button('Yöntemi değiştir')],
  ['/zekat', button('Ödeme kaydet')],
  ['/zekat', button('Hesap geçmişi')],
  ['/zekat/odemeler'],
  ['/zekat/odemeler', button('500,00 TL')],
  ['/rehber'],
  ['/rehber', button('Atla')],
];

/** Those that can be aimed at, which under a dialog are its own. */
const CONTROLS =
  ':is(button, [role=checkbox], [role=radio], [role=switch], [role=tab]):not([aria-disabled=true], [aria-hidden=true] *, [inert] *, body:has([aria-modal]) :not([aria-modal] *))';

/** These hand over to the browser, and have tests of their own. */
const LEAVES_THE_PAGE = /^(Yedeği kaydet|Yedekten yükle|Tarih seç|.* (indir|yazdır))$/;
/** Two rows of the matrix stand for all twelve. */
const LIKE_ANOTHER = /^(?!Ocak|Aralık)\S+, \S+: (%|kayıt yok)/;

const namesOn = (page) =>
  page.locator(CONTROLS).evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));

const snapshot = (page) =>
  page.evaluate(() =>
    JSON.stringify([
      { ...localStorage },
      location.href,
      Boolean(document.querySelector('[aria-modal]')),
    ]),
  );

/** Two taps 150 ms apart by the page's clock, however busy the machine is, the second a little off.
 * @returns whether the second changed anything through a control other than `target` */
async function doubleTap(page, target, across = 0.5) {
  await target.scrollIntoViewIfNeeded();
  const element = await target.elementHandle();
  const box = await element.boundingBox();
  const [x, y] = [box.x + box.width * across, box.y + box.height / 2];
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(150);
  const afterFirst = await snapshot(page);
  const isSame = await element.evaluate(
    (self, point) => self.contains(document.elementFromPoint(...point)),
    [x + 3, y + 3],
  );
  await page.touchscreen.tap(x + 3, y + 3);
  await page.clock.runFor(150);
  const afterSecond = await snapshot(page);
  await page.clock.resume();
  return !isSame && afterSecond !== afterFirst;
}

async function findStrayTaps(viewport) {
  const page = await open('/', { journal, viewport, permissions: ['notifications'] });
  page.on('dialog', (dialog) => dialog.accept());
  const strays = [];
  let count = 0;

  for (const [path, ...steps] of VIEWS) {
    async function reach() {
      await page.evaluate(
        (items) => (localStorage.clear(), Object.assign(localStorage, items)),
        journal,
      );
      await page.goto(path);
      await page.getByRole('button').first().waitFor();
      const before = steps.length > 0 ? await namesOn(page) : [];
      for (const step of steps) await step(page);
      await isStill(page);
      return (await namesOn(page)).flatMap((name, place) =>
        before.includes(name) || LEAVES_THE_PAGE.test(name) || LIKE_ANOTHER.test(name)
          ? []
          : { name, place },
      );
    }

    const controls = await reach();
    assert.notEqual(controls.length, 0, path);
    const untouched = await namesOn(page);
    for (const { name, place } of controls) {
      if ((await namesOn(page)).join() !== untouched.join()) await reach();
      if (await doubleTap(page, page.locator(CONTROLS).nth(place)))
        strays.push(`${viewport.width} ${path}: ${name}`);
      count++;
    }
  }
  return { strays, count };
}

test('no double tap on any control makes a stray record, or opens or closes anything else', async (t) => {
  const results = await Promise.all(SIZES.map(findStrayTaps));
  t.diagnostic(`${results.map(({ count }) => count).join(', ')} controls`);
  assert.deepEqual(
    results.flatMap(({ strays }) => strays),
    [],
  );
});

test('a double tap on the all-farz button’s right end records, and does not undo', async () => {
  const page = await open('/');
  await doubleTap(page, control(page, 'button', 'Farzları ve vitri kıldım'), 0.95);
  assert.equal(await page.getByRole('checkbox', { checked: true }).count(), 6);
});

test('quick taps on neighbouring controls all count', async () => {
  const page = await open('/', { viewport: { width: 320, height: 640 } });
  const names = ['Yatsı ilk sünnet', 'Yatsı farz', 'Yatsı son sünnet', 'Vitir namazı'];
  await control(page, 'checkbox', names[0]).scrollIntoViewIfNeeded();
  await page.clock.pauseAt(new Date('2027-01-05T14:00+03:00'));
  for (const name of names) await control(page, 'checkbox', name).tap();
  assert.equal(await page.getByRole('checkbox', { checked: true }).count(), 4);
});

test('so does one that comes 250 ms later and 26 dp away, on a control that was there all along', async () => {
  const page = await open('/');
  const { x, y, height } = await control(page, 'checkbox', 'Vitir namazı').boundingBox();
  await page.clock.pauseAt(new Date('2027-01-05T14:00+03:00'));
  await page.touchscreen.tap(x - 15, y + height / 2);
  await page.clock.runFor(250);
  await page.touchscreen.tap(x + 11, y + height / 2);
  for (const name of ['Yatsı son sünnet', 'Vitir namazı'])
    await sees(page, 'checkbox', name, { checked: true });
});

test('a tap on a message closes it, and reaches nothing beneath', async () => {
  const page = await open('/kaza', {
    journal: await journalOf({
      act: ({ setStartingDebt }) =>
        DUE_PRAYERS.slice(1).forEach((prayer) => setStartingDebt(prayer, 5)),
    }),
  });
  const before = await stored(page);
  await tap(page, 'button', 'Sabah: +1 kaza kılındı');
  const message = page.getByRole('status');
  const { y, height } = await message.boundingBox();
  const beneath = await control(page, 'button', 'Yatsı: +1 kaza kılındı').boundingBox();
  await control(page, 'button', 'Yatsı: +1 kaza kılındı').evaluate((element, by) => {
    element.closest('[role=main]').children[1].scrollBy(0, by);
  }, beneath.y - y);
  await page.touchscreen.tap(beneath.x + beneath.width / 2, y + height / 2);
  await message.waitFor({ state: 'detached', timeout: 2000 });
  assert.deepEqual(await stored(page), before);
});

test('no tap, message or alert moves a control', async () => {
  const page = await open('/', {
    journal: await journalOf({ gender: 'female' }),
    time: '2027-02-12T13:00',
    viewport: { width: 360, height: 1100 },
  });
  const places = () =>
    page
      .locator('[role=checkbox], [role=radio], [role=switch], [role=tab], [aria-label^=Farzları]')
      .evaluateAll((all) => all.map((element) => element.getBoundingClientRect().toJSON()));
  const before = await places();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('No room.', 'QuotaExceededError');
    };
  });
  for (const target of [
    ['checkbox', 'Sabah farz'],
    ['switch', 'Özel hâl'],
    ['radio', 'Tutmadım'],
    ['button', 'Farzları ve vitri kıldım'],
    ['button', 'Yeniden dene'],
  ]) {
    await tap(page, ...target);
    await seesAlert(page, 'kaydedilemedi');
    assert.deepEqual(await places(), before, target[1]);
  }
});

test('a double tap on the switch opens no picker in the dialog that it brings', async () => {
  const running = await journalOf({
    gender: 'female',
    act: ({ setExempt }) => setExempt('2027-01-05', true),
  });
  const page = await open('/', { journal: running, time: '2027-01-09T13:00', viewport: SIZES[0] });
  await doubleTap(page, control(page, 'switch', 'Özel hâl'));
  await sees(page, 'combobox', 'Bittiği vakit');
  assert.equal(await page.locator('select:open').count(), 0);
});

const hasOpacity = (page, element, value) =>
  page.waitForFunction(
    ([found, wanted]) => getComputedStyle(found).opacity === wanted,
    [element, value],
  );

test('a control looks pressed while a finger rests on it, and no longer', async () => {
  const page = await open('/');
  const cdp = await page.context().newCDPSession(page);
  const target = await control(page, 'checkbox', 'Öğle farz').elementHandle();
  const { x, y } = await target.boundingBox();
  for (const end of ['touchCancel', 'touchEnd']) {
    await cdp.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: x + 20, y: y + 20 }],
    });
    await hasOpacity(page, target, '0.6');
    await cdp.send('Input.dispatchTouchEvent', { type: end, touchPoints: [] });
    await hasOpacity(page, target, '1');
  }
  assert.equal(await target.getAttribute('aria-checked'), 'true');
});

test('a day on which a swipe began does not stay pressed', async () => {
  const page = await open('/takvim');
  const cdp = await page.context().newCDPSession(page);
  const day = await control(page, 'button', '13 Ocak 2027').elementHandle();
  const { x, y } = await day.boundingBox();
  const touch = (type, by) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: x + 20 + by, y: y + 20 }] });
  await touch('touchStart', 0);
  await hasOpacity(page, day, '0.15');
  for (const by of [10, 20, 30, 40]) await touch('touchMove', by);
  await hasOpacity(page, day, '1');
});

test('a touch that scrolls, or that stops a scroll, ticks nothing', async () => {
  const page = await open('/', {
    viewport: { width: 320, height: 480 },
    permissions: ['notifications'],
    journal: await journalOf({ since: '2027-01-04' }),
  });
  const cdp = await page.context().newCDPSession(page);
  const { x, y } = await control(page, 'checkbox', 'Öğle farz').boundingBox();
  const touch = (type, by) =>
    cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: by === undefined ? [] : [{ x: x + 20, y: y + 20 - by }],
    });
  await touch('touchStart', 0);
  for (const by of [15, 30, 45]) await touch('touchMove', by);
  await touch('touchEnd');

  // What a browser sends for a touch that stops a fling: no click follows.
  await control(page, 'checkbox', 'Öğle farz').evaluate((target) => {
    const { x: clientX, y: clientY } = target.getBoundingClientRect();
    target.closest('[role=main]').dispatchEvent(new Event('scroll'));
    for (const type of ['pointerdown', 'pointerup']) {
      target.dispatchEvent(
        new PointerEvent(type, {
          bubbles: true,
          pointerType: 'touch',
          clientX: clientX + 5,
          clientY: clientY + 5,
        }),
      );
    }
  });
  await passTime(page, 300);
  assert.equal(await page.getByRole('checkbox', { checked: true }).count(), 0);
});
