import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { launchChromium, newPhone, serve } from '../tests/support/browser.js';
import { begin } from '../tests/support/journal.js';

export const [browser, server] = await Promise.all([launchChromium(), serve()]);

/** Anything logged as an error, or requested from elsewhere, fails the test that caused it. A failed
 * request for prices, sync or, offline, the icon is logged by the browser itself, and is no fault. */
const complaints = [];

/** Takes what has been logged so far, for a test that expects it. */
export const takeLogged = () => complaints.splice(0);

afterEach(async () => {
  await Promise.all(browser.contexts().map((context) => context.close()));
  assert.deepEqual(complaints.splice(0), []);
});

after(async () => {
  await browser.close();
  server.close();
});

/** What a user would have stored after finishing the guide on `since` and then doing `act`. */
export async function journalOf({ since = '2027-01-05', today = since, gender, act } = {}) {
  const journal = await begin(since, gender);
  journal.goTo(today);
  await act?.(journal);
  await journal.settled();
  return journal.storage.dump();
}

/** Opens the app at 390×844 with touch and a phone's insets. `time` is Istanbul's. */
export async function open(
  path,
  {
    journal,
    time = '2027-01-05T13:00',
    origin = server.origin,
    textScale = 1,
    init,
    ...options
  } = {},
) {
  const context = await newPhone(browser, origin, journal ?? (await journalOf()), {
    serviceWorkers: 'block',
    ...options,
  });
  context.setDefaultTimeout(15_000);
  context.on(
    'console',
    (message) =>
      message.type() === 'error' &&
      !/\/(rates|sync|favicon\.ico)(\?|$)/.test(message.location().url) &&
      complaints.push(`${message.text()} ${message.location().url}`),
  );
  context.on('weberror', (error) => complaints.push(error.error().message));
  context.on(
    'request',
    (request) => new URL(request.url()).origin === origin || complaints.push(request.url()),
  );
  await context.clock.install({ time: new Date(`${time}:00+03:00`) });
  if (init) await context.addInitScript(init);
  const page = await context.newPage();
  const cdp = await context.newCDPSession(page);
  await cdp.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await cdp.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  await page.goto(path);
  await page.getByRole('button').first().waitFor();
  return page;
}

/** A spoken name may go on after a comma. */
const nameOf = (name) => new RegExp(`^${name.replace(/[+.()?]/g, '\\$&')}(,|$)`);

export const control = (page, role, name, state) =>
  page.getByRole(role, { name: nameOf(name), ...state });

/** Waits until nothing moves: no transition is running, and the page is the same for a few frames. */
export const isStill = (page) =>
  page.waitForFunction(
    (seen) => {
      const html = document.getAnimations().length === 0 && document.body.innerHTML;
      seen.frames = html && html === seen.html ? seen.frames + 1 : 0;
      seen.html = html;
      return seen.frames > 5;
    },
    { frames: 0 },
  );

/** Moves the page's clock on, with every timer that falls due, and waits for what they draw. */
export const passTime = (page, ms) => page.clock.runFor(ms).then(() => isStill(page));

/** Longer than the two halves of a double tap can lie apart. */
export const BREATH_MS = 500;

let lastTap = { name: '', x: 0, y: 0 };

/** A deliberate tap: on the spot of the last one but another control, it first takes a breath. */
export async function tap(page, role, name) {
  const target = control(page, role, name);
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  if (name !== lastTap.name && Math.hypot(x - lastTap.x, y - lastTap.y) < 40)
    await target.page().clock.runFor(BREATH_MS);
  lastTap = { name, x, y };
  await target.tap();
}

export const sees = (page, role, name, state) => control(page, role, name, state).waitFor();
export const seesText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();
export const seesAlert = (page, hasText) => page.getByRole('alert').filter({ hasText }).waitFor();
export const stored = (page) => page.evaluate(() => ({ ...localStorage }));
export const isAt = (page, path) => page.waitForURL((url) => url.pathname + url.search === path);

export async function openFromMenu(page, name) {
  await tap(page, 'button', 'Menü');
  await tap(page.getByRole('navigation'), 'button', name);
}

/** Taps "Yedekten yükle" and chooses a file with these bytes. */
export async function pickFile(page, content, name = 'yedek.json') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'button', 'Yedekten yükle'),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/**
 * A real touch swipe, which Playwright has no call for. Chromium spends the first tap after a flick
 * on stopping it, so a test that taps next lets the finger `rest` before it lifts.
 */
export async function swipe(page, direction, { rest = false } = {}) {
  const cdp = await page.context().newCDPSession(page);
  const xs = Array.from(
    { length: 11 },
    (_, step) => 195 + (direction === 'left' ? -1 : 1) * (step - 5) * 22,
  );
  for (const [step, x] of xs.entries()) {
    await cdp.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints: [{ x, y: 300 }],
    });
  }
  const timestamp = rest ? Date.now() / 1000 + 0.2 : undefined;
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
}
