// The archive of `npm run package`, installed outside the checkout.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { test } from 'node:test';
import { globSync } from 'tinyglobby';
import { launchChromium, newPhone } from '../support/browser.js';
import { standInSource, startServer, truncgilReply } from '../support/standInServer.js';

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));

test('it serves the app and the API, with no Expo and no trial sign-in', async (t) => {
  const cwd = mkdtempSync(join(tmpdir(), 'installed-'));
  execSync(
    `npm install --prefix . --prefer-offline --no-audit --no-fund --loglevel=error "${resolve(`ibadet-defteri-${version}.tgz`)}"`,
    { cwd },
  );
  const [source, browser] = await Promise.all([
    standInSource(truncgilReply('2025-01-05 11:58:00')),
    launchChromium(),
  ]);
  const server = await startServer(
    source,
    { DATA_DIR: join(cwd, 'data') },
    join(cwd, 'node_modules/.bin/ibadet-defteri'),
  ).catch((error) => error);
  t.after(async () => {
    await Promise.all([browser.close(), server.stop?.(), source.close()]);
    rmSync(cwd, { recursive: true });
  });
  assert.ok(server.origin, server.message);

  assert.deepEqual(
    ['expo', 'react-native'].filter((name) => existsSync(join(cwd, 'node_modules', name))),
    [],
  );
  const scripts = globSync('node_modules/ibadet-defteri/dist/**/*.js', { cwd, absolute: true });
  assert.deepEqual(
    scripts.filter((file) => /Yerel deneme|email_verified:!0/.test(readFileSync(file, 'utf8'))),
    [],
  );
  assert.equal((await (await fetch(`${server.origin}/rates`)).json()).gold24Gram, '3000');

  const page = await (await newPhone(browser, server.origin)).newPage();
  await page.goto('/');
  await page.getByRole('button', { name: 'Kayıtlarım var' }).tap();
  await page.getByText('giriş kurulmamış').waitFor();
});
