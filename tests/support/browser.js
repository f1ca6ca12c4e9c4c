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

async function openBlankPage(context) {
  const page = await context.newPage();
  await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/');
  return page;
}

/** Playwright's `storageState` closes its page while a long journal's last writes are still on their
 * way, and they are lost. Here the writer stays open until another page sees them all. */
async function fillStorage(context, journal) {
  const writer = await openBlankPage(context);
  await writer.evaluate((items) => void Object.assign(localStorage, items), journal);
  const reader = await openBlankPage(context);
  await reader.waitForFunction(
    (count) => localStorage.length === count,
    Object.keys(journal).length,
    { polling: 20 },
  );
  await Promise.all([writer.close(), reader.close()]);
}

/** A browser context whose storage already holds `journal`, an object of key → stored string. */
export async function newPhone(browser, origin, journal = {}, options = {}) {
  const context = await browser.newContext({ ...PHONE, baseURL: origin, ...options });
  if (Object.keys(journal).length > 0) await fillStorage(context, journal);
  return context;
}
