// What Today shows at once, and what its messages and questions leave alone.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  BREATH_MS,
  control,
  isStill,
  journalOf,
  open,
  passTime,
  sees,
  seesText,
  tap,
} from './support.js';

const SIZES = [
  [320, 568],
  [360, 800],
  [390, 844],
].map(([width, height]) => ({ width, height }));
const RAMAZAN = { since: '2027-02-11', time: '2027-02-11T14:00' };

/** The list's controls, by their place in it, and how much of its window anything lies over. */
const layoutOf = (page) =>
  page.evaluate(() => {
    const list = document.querySelector('[role=main]').children[1];
    const { bottom, left, width } = list.getBoundingClientRect();
    const controls = list.querySelectorAll(
      '[role=checkbox], [role=radio], [role=switch], [aria-label^=Farzları]',
    );
    return {
      isCovered: !list.contains(document.elementFromPoint(left + width / 2, bottom - 1)),
      bottom,
      tops: [...controls].map((found) =>
        Math.round(found.getBoundingClientRect().top + list.scrollTop),
      ),
    };
  });

for (const viewport of SIZES) {
  test(`at ${viewport.width}×${viewport.height} no message or offer covers or moves a control`, async () => {
    const page = await open('/', {
      ...RAMAZAN,
      viewport,
      journal: await journalOf({ ...RAMAZAN, gender: 'female' }),
    });
    await seesText(page, 'Eski kaza borcunuz');
    const before = await layoutOf(page);
    assert.equal(before.isCovered, false);
    for (const target of [
      ['button', 'Gerek yok'],
      ['switch', 'Özel hâl'],
      ['button', 'Geri al'],
      ['button', 'Farzları ve vitri kıldım'],
      ['button', 'Sünnetleri de kıldım'],
      ['radio', 'Mazeretli'],
    ]) {
      await tap(page, ...target);
      await isStill(page);
      assert.deepEqual(await layoutOf(page), before, target[1]);
    }
  });
}

test('at 360×800, the fast is marked right after the all-farz button', async () => {
  for (const name of ['Mazeretli', 'Kaza tuttum']) {
    const page = await open('/', { viewport: SIZES[1] });
    await tap(page, 'button', 'Farzları ve vitri kıldım');
    await sees(page, 'button', 'Geri al');
    await tap(page, 'radio', name);
    await sees(page, 'radio', name, { checked: true });
    assert.equal(await page.getByRole('checkbox', { checked: true }).count(), 6);
  }
});

test('at 320×568 in Ramazan, with a message and a question, every prayer can be reached', async () => {
  const page = await open('/', {
    time: RAMAZAN.time,
    viewport: SIZES[0],
    journal: await journalOf({ since: '2027-02-01' }),
  });
  await tap(page, 'button', 'Farzları ve vitri kıldım');
  for (const name of ['Geri al', 'Hepsini kıldım']) await sees(page, 'button', name);
  assert.equal((await layoutOf(page)).isCovered, false);
  for (const box of await page.getByRole('checkbox').all()) await box.tap({ trial: true });
});

test('both dates, the badge, the countdown and five cards show unscrolled, in Ramazan too', async () => {
  const page = await open('/', {
    ...RAMAZAN,
    journal: await journalOf({ ...RAMAZAN, gender: 'female' }),
  });
  await sees(page, 'button', 'Sıradaki vakit, İkindi');
  const { y, height } = await control(page, 'checkbox', 'Vitir namazı').boundingBox();
  const { bottom } = await layoutOf(page);
  assert.ok(y + height + 6 <= bottom, `the last card ends ${y + height + 6 - bottom} too low`);
});

test('in Mekke with İstanbul chosen, Today asks, and marks the vakit once Mekke is chosen', async () => {
  const page = await open('/', { time: '2027-01-06T06:20', timezoneId: 'Asia/Riyadh' });
  await seesText(page, 'Başka bir yere mi gittiniz?');
  assert.equal(await page.locator('[aria-current=time]').count(), 0);
  await tap(page, 'button', 'Yeri değiştir');
  await control(page, 'combobox', 'Şehir').selectOption('Yurt dışı');
  await control(page, 'textbox', 'Şehir ara').fill('kabe');
  await seesText(page, 'en yakın büyük şehri');
  await control(page, 'textbox', 'Şehir ara').fill('MEKKE');
  await tap(page, 'button', 'Mekke, Suudi Arabistan');
  await sees(page, 'heading', 'Sabah, şimdiki vakit');
  await passTime(page, BREATH_MS);
  await tap(page, 'button', 'Yer, Mekke');
  await tap(page, 'button', 'İstanbul');
  await page.reload();
  await sees(page, 'button', 'Yer, İstanbul');
  assert.equal(await control(page, 'button', 'Yeri değiştir').count(), 0);
});

test('a district is chosen in Settings, with no list fetched before, and its month opens at today', async () => {
  const page = await open('/', {
    time: '2026-02-25T13:00',
    journal: await journalOf({ since: '2026-02-25' }),
  });
  await passTime(page, 3000);
  const fetched = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  for (const url of [
    await page.locator('body script[src]').evaluate(({ src }) => src),
    ...fetched.filter((name) => name.endsWith('.js')),
  ])
    assert.doesNotMatch(await (await fetch(url)).text(), /Anamur|Mannheim/);

  await page.goto('/ayarlar');
  await control(page, 'combobox', 'Şehir').selectOption('Mersin');
  await control(page, 'combobox', 'İlçe').selectOption('Anamur');
  await tap(page, 'button', 'Geri');
  await seesText(page, /İmsak\s05:59\s+İftar\s18:46/);
  await tap(page, 'button', 'Sıradaki vakit');
  await isStill(page);
  const { y } = await page.locator('[role=group][aria-current=date]').boundingBox();
  assert.ok(y > 200 && y < 760, `today's row is at ${y}`);
});

test('on another screen, a message lies clear of what was tapped, and goes after ten seconds', async () => {
  const page = await open('/kaza', { viewport: SIZES[0] });
  const target = control(page, 'button', 'Vitir: +1 kaza kılındı');
  await target.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await target.tap();
  const [message, tapped] = [
    await page.getByRole('status').boundingBox(),
    await target.boundingBox(),
  ];
  assert.ok(message.y + message.height < tapped.y);
  await passTime(page, 8000);
  assert.equal(await page.getByRole('status').count(), 1);
  await passTime(page, 2100);
  assert.equal(await page.getByRole('status').count(), 0);
});
