import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { ROUTE_LIST } from '../src/routes/routeTable.js';
import { serve } from '../tests/support/browser.js';
import { control, open, sees, seesText, server, tap } from './support.js';

async function openStored(origin) {
  const page = await open('/', { origin, serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await tap(page, 'checkbox', 'Sabah farz');
  return page;
}

test('once visited, every screen opens with the server gone', async () => {
  const host = await serve();
  const page = await openStored(host.origin).finally(host.close);
  for (const path of [
    ...ROUTE_LIST.map(({ path }) => `/${path.replace(':day', '2027-01-05')}`),
    '/',
  ]) {
    await page.goto(path);
    await page.getByRole('heading').first().waitFor();
    assert.equal(await page.getByText('Bu bölüm yüklenemedi').count(), 0, path);
  }
  await sees(page, 'checkbox', 'Sabah farz', { checked: true });
});

test('a district and a city abroad can be chosen with the server gone', async () => {
  const host = await serve();
  const page = await openStored(host.origin).finally(host.close);
  await tap(page, 'button', 'Yer');
  await control(page, 'combobox', 'İlçe').selectOption('Silivri');
  await control(page, 'combobox', 'Şehir').selectOption('Yurt dışı');
  await control(page, 'textbox', 'Şehir ara').fill('koln');
  await tap(page, 'button', 'Köln, Almanya');
  await sees(page, 'button', 'Yer, Köln');
});

test('the stored app has its own Firebase, which a later deploy no longer serves', async () => {
  const host = await serve('dist');
  const page = await openStored(host.origin);
  host.close();
  await page.goto('/ayarlar');
  await tap(page, 'button', 'Google ile giriş yap');
  await tap(page, 'button', 'Kabul ediyorum');
  await seesText(page, 'Yerel deneme');
});

test('the browser finds nothing against installing it', async () => {
  const page = await openStored(server.origin);
  const cdp = await page.context().newCDPSession(page);
  const { installabilityErrors } = await cdp.send('Page.getInstallabilityErrors');
  // A test's profile is a private one.
  assert.deepEqual(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
    [],
  );
  assert.deepEqual((await cdp.send('Page.getAppManifest')).errors, []);
});

test('a new release is picked up, with every record', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'release-'));
  cpSync('dist', folder, { recursive: true });
  const host = await serve(folder);
  t.after(() => (host.close(), rmSync(folder, { recursive: true })));
  const page = await openStored(host.origin);

  const replace = (file, from, to) =>
    writeFileSync(join(folder, file), readFileSync(join(folder, file), 'utf8').replace(from, to));
  replace('index.html', '<body', '<body data-release="next"');
  replace('sw.js', /(url:"index.html",revision:")\w+/, '$1next');
  await page.evaluate(async () => {
    const tookOver = new Promise(
      (resolve) => (navigator.serviceWorker.oncontrollerchange = resolve),
    );
    await (await navigator.serviceWorker.ready).update();
    await tookOver;
  });
  await page.reload();
  await page.locator('[data-release=next]').waitFor();
  await sees(page, 'checkbox', 'Sabah farz', { checked: true });
});
