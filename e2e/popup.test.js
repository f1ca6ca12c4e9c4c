// Google's popup, which the local trial does without: a build with Firebase's real client, as Safari on an
// iPhone. Google's side is a double, written from what @firebase/auth asks of it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { after, test } from 'node:test';
import axe from 'axe-core';
import { serve } from '../tests/support/browser.js';
import { findAxeFaults, findLayoutFaults } from './layoutFaults.js';
import { control, open, passTime, seesText, takeLogged, tap } from './support.js';

const FOLDER = '.expo/popup-build';
execFileSync('npm', ['run', 'expo', '--', 'export', '--platform', 'web', '--output-dir', FOLDER], {
  stdio: 'pipe',
  env: {
    ...process.env,
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'auth.test',
    EXPO_PUBLIC_OPERATOR_NAME: 'Örnek Vakfı',
    EXPO_PUBLIC_OPERATOR_CONTACT: 'veri@example.com',
  },
});
const server = await serve(FOLDER);
after(() => {
  server.close();
  rmSync(FOLDER, { recursive: true });
});

/** Runs in the page. Safari opens a window only if nothing was awaited since the tap. */
function beAnIphone(isInstalled) {
  const userAgent =
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Version/18.0 Safari/604.1';
  Object.defineProperties(navigator, {
    userAgent: { value: userAgent },
    standalone: { value: isInstalled },
  });
  let isInTap = false;
  window.opened = [];
  window.open = () => (window.opened.push(isInTap), { focus() {}, close() {} });
  addEventListener(
    'click',
    (event) => {
      isInTap = true;
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => (isInTap = false);
      port2.postMessage(null);
    },
    true,
  );
  // An installed app's popup is a click on a link.
  HTMLAnchorElement.prototype.dispatchEvent = () => window.open();
}

/** Runs in the page, as Google's script. */
function installGapi(callback) {
  const frame = { restyle: async () => {}, ping: async (done) => done(), register() {}, send() {} };
  window.gapi = {
    load: (_, { callback: done }) => done(),
    iframes: { Iframe: {}, getContext: () => ({ open: async (_, ready) => ready(frame) }) },
  };
  window[callback]();
}

async function openSettings(isInstalled, options) {
  const page = await open('/ayarlar', {
    ...options,
    origin: server.origin,
    init: `(${beAnIphone})(${isInstalled})`,
  });
  const hosts = [];
  await page.route(/^https:/, (route) => {
    const { host, searchParams } = new URL(route.request().url());
    hosts.push(host);
    return route.fulfill(
      host === 'apis.google.com'
        ? {
            contentType: 'text/javascript',
            body: `(${installGapi})('${searchParams.get('onload')}')`,
          }
        : {
            json: { authorizedDomains: [new URL(server.origin).hostname] },
            headers: { 'access-control-allow-origin': '*' },
          },
    );
  });
  return { page, hosts };
}

async function agreeAndOpenPopup(page) {
  await tap(page, 'button', 'Kabul ediyorum');
  await seesText(page, 'bir pencere açılacak');
  await tap(page, 'button', 'Devam');
  await seesText(page, 'Açılan pencerede devam edin');
}

test('Google hears nothing before consent, and its window then opens within the tap', async () => {
  const { page, hosts } = await openSettings(false);
  await tap(page, 'button', 'Google ile giriş yap');
  await seesText(page, 'Veri sorumlusu: Örnek Vakfı. İletişim: veri@example.com');
  await passTime(page, 2000);
  assert.deepEqual(hosts, []);
  await agreeAndOpenPopup(page);
  assert.deepEqual(await page.evaluate(() => window.opened), [true]);
  takeLogged();
});

test('an installed app, which never hears that the window was closed, can try again', async () => {
  const { page } = await openSettings(true);
  for (let round = 0; round < 2; round++) {
    await tap(page, 'button', 'Google ile giriş yap');
    await agreeAndOpenPopup(page);
  }
  assert.deepEqual(await page.evaluate(() => window.opened), [true, true]);
  takeLogged();
});

for (const colorScheme of ['light', 'dark']) {
  test(`the step before the window reads well in the ${colorScheme} theme, and a double tap opens one`, async () => {
    const viewport = { width: 360, height: 740 };
    const { page } = await openSettings(false, { colorScheme, viewport, textScale: 2 });
    await page.evaluate(axe.source);
    await tap(page, 'button', 'Google ile giriş yap');
    await tap(page, 'button', 'Kabul ediyorum');
    await seesText(page, 'bir pencere açılacak');
    await passTime(page, 1000);
    assert.deepEqual([await page.evaluate(findLayoutFaults), await findAxeFaults(page)], [[], []]);
    await control(page, 'button', 'Devam').dblclick();
    await seesText(page, 'Açılan pencerede devam edin');
    assert.deepEqual(await page.evaluate(() => window.opened), [true]);
    takeLogged();
  });
}

test('the date picker takes the focus, which is what opens it on iOS', async () => {
  const { page } = await openSettings(false);
  await control(page, 'button', 'Tarih seç').tap();
  assert.equal(await page.evaluate(() => document.activeElement.type), 'date');
});
