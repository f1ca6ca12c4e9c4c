// Retakes the README's picture from the web export.
import { ZAKAT_KEY } from '@ibadet/core/journal/keys.js';
import { editAsset, editTypedPrice } from '@ibadet/core/journal/kinds/zakat.js';
import { EMPTY_PAGE, inTurn, serialisePage } from '@ibadet/core/journal/pages.js';
import { launchChromium, newPhone, serve } from '../tests/support/browser.js';
import { sampleJournal } from '../tests/support/sampleJournal.js';
import { assetOf } from '../tests/support/zakat.js';

const TODAY = '2027-02-24';
const SHOTS = [
  ['/', 'light'],
  ['/takvim', 'light'],
  ['/kaza', 'light'],
  ['/istatistik', 'light'],
  ['/zekat', 'dark'],
  ['/oruc', 'dark'],
  ['/vakitler', 'dark'],
  ['/ayarlar', 'dark'],
];

const [browser, server] = await Promise.all([launchChromium(), serve()]);
const journal = sampleJournal({ years: 1, makeUps: 600, today: TODAY });

const zakat = inTurn([
  editTypedPrice('gold24Gram', { value: '3000', typedOn: TODAY }),
  editAsset('gold01', assetOf('gold', '22k', '64', '2024-06-01')),
  editAsset('gold02', assetOf('gold', 'ziynetCeyrek', '12', '2025-09-01')),
  editAsset('lira01', assetOf('try', 'try', '45000', '2026-11-01')),
]);
journal[ZAKAT_KEY] = serialisePage(zakat(EMPTY_PAGE, 0));

const images = [];
for (const [path, colorScheme] of SHOTS) {
  const context = await newPhone(browser, server.origin, journal, {
    colorScheme,
    deviceScaleFactor: 2,
    permissions: ['notifications'],
  });
  await context.clock.install({ time: new Date(`${TODAY}T14:00+03:00`) });
  const page = await context.newPage();
  await page.setViewportSize({ width: 390, height: 764 });
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
  if (path === '/') {
    for (const name of ['Sabah sünnet', 'Sabah farz', 'Öğle farz'])
      await page.getByLabel(name).tap();
    await page.getByLabel('Tuttum', { exact: true }).tap();
  }
  if (path === '/istatistik') await page.getByLabel('Yıl').selectOption('2026');
  if (path === '/ayarlar') await page.getByLabel('Gizlilik').scrollIntoViewIfNeeded();
  // Lets start-up finish, and the pressed look fade.
  await page.clock.runFor(1000);
  const png = (await page.screenshot()).toString('base64');
  images.push(`<img width="390" style="border-radius: 20px" src="data:image/png;base64,${png}">`);
}

const sheet = await browser.newPage({ viewport: { width: 1608, height: 1544 } });
await sheet.setContent(
  `<body style="margin: 0; display: flex; flex-wrap: wrap; gap: 16px">${images.join('')}`,
);
await sheet.screenshot({ path: 'docs/screens.png', omitBackground: true });
await browser.close();
server.close();
