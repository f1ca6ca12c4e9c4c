// Serves the web export and drives it in Chromium, for the browser tests and the scripts.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { chromium } from 'playwright-core';
import serveFiles from 'serve-handler';
import which from 'which';

const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'tr-TR',
  timezoneId: 'Europe/Istanbul',
};

export const launchChromium = () =>
  chromium.launch({
    executablePath: which.sync(process.env.CHROMIUM ?? 'chromium'),
    args: ['--disable-gpu', '--disable-quic'],
  });

/** Serves `folder` on a free local port. Any other path gets the app, unless `plain` is set. */
export async function serve(folder = 'dist', { plain = false } = {}) {
  const rewrites = plain ? [] : [{ source: '**', destination: '/index.html' }];
  const server = createServer((request, response) =>
    serveFiles(request, response, { public: folder, rewrites }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

/** A browser context whose storage already holds `journal`, an object of key → stored string. */
export function newPhone(browser, origin, journal = {}, options = {}) {
  const localStorage = Object.entries(journal).map(([name, value]) => ({ name, value }));
  return browser.newContext({
    ...PHONE,
    baseURL: origin,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...options,
  });
}
