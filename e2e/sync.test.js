// Two profiles, the real server, the real Firebase client and its Auth emulator.
import { ACCOUNT_KEY } from '@ibadet/core/journal/keys.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import axe from 'axe-core';
import { startEmulator } from '../scripts/authEmulator.js';
import { ROUTE_LIST } from '../src/routes/routeTable.js';
import { PART } from '../tests/support/journal.js';
import { sampleJournal } from '../tests/support/sampleJournal.js';
import { standInSource, startServer } from '../tests/support/standInServer.js';
import { findAxeFaults, findLayoutFaults } from './layoutFaults.js';
import {
  control,
  isStill,
  journalOf,
  open,
  openFromMenu,
  passTime,
  sees,
  seesAlert,
  seesText,
  stored,
  takeLogged,
  tap,
} from './support.js';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'sync-'));
const [source, emulator] = await Promise.all([standInSource({}), startEmulator()]);
const { origin, stop } = await startServer(source, { DATA_DIR, ...emulator.settings });
after(async () => {
  await Promise.all([stop(), emulator.stop()]);
  source.close();
  rmSync(DATA_DIR, { recursive: true });
});

const newEmail = () => `${randomUUID().slice(0, 6)}@a.test`;
const owing = (count) => journalOf({ act: ({ saveEstimate }) => saveEstimate(count, null) });
const isSynced = (page) => seesText(page, 'Bütün kayıtlarınız bulutta');
const isTicked = (page, name) => sees(page, 'checkbox', name, { checked: true });

async function pickAccount(page, email) {
  await seesText(page, 'Yerel deneme');
  await control(page, 'textbox', 'E-posta').fill(email);
  await tap(page, 'button', 'Devam');
}

async function consent(page) {
  await tap(page, 'button', 'Google ile giriş yap');
  await tap(page, 'button', 'Kabul ediyorum');
}

async function signIn(page, email) {
  await consent(page);
  await pickAccount(page, email);
}

/** A phone with a tick of its own, signed in and left on Settings. */
async function firstPhone(email) {
  const journal = await journalOf({
    act: ({ setPart }) => setPart('2027-01-05', PART.sabahFarz, true),
  });
  const page = await open('/ayarlar', { origin, journal });
  await signIn(page, email);
  await isSynced(page);
  return page;
}

/** A new phone that restores from the guide, and is left on Today. */
async function secondPhone(email) {
  const page = await open('/', { origin, journal: {} });
  await tap(page, 'button', 'Kayıtlarım var');
  await signIn(page, email);
  await isTicked(page, 'Sabah farz');
  return page;
}

function requestsOf(page) {
  const requests = [];
  page.on('request', (request) => requests.push(request));
  return requests;
}

const leaveAndReturn = (page) =>
  page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

test('checks 11 and 12: the records appear on a second phone, and an idle return sends nothing', async () => {
  const email = newEmail();
  await sees(await firstPhone(email), 'group', 'Son eşitleme: 5 Ocak 2027 13:00');
  const page = await secondPhone(email);
  await passTime(page, 2500);
  const requests = requestsOf(page);
  await leaveAndReturn(page);
  await passTime(page, 2500);
  assert.deepEqual(requests, []);

  const [push] = await Promise.all([
    page.waitForRequest('**/sync'),
    tap(page, 'button', 'Farzları ve vitri kıldım'),
  ]);
  assert.ok(push.postData().length <= 300, push.postData());
});

/** Runs in the page: makes each digest slow, and counts the most that one task holds. */
function watchDigests() {
  if (!isSecureContext) return;
  const digest = crypto.subtle.digest.bind(crypto.subtle);
  const { port1, port2 } = new MessageChannel();
  let inThisTask = 0;
  port1.onmessage = () => (inThisTask = 0);
  window.digests = { all: 0, mostInOneTask: 0 };
  crypto.subtle.digest = (...input) => {
    const start = performance.now();
    while (performance.now() - start < 5);
    port2.postMessage(null);
    window.digests.all++;
    window.digests.mostInOneTask = Math.max(window.digests.mostInOneTask, ++inThisTask);
    return digest(...input);
  };
}

test('the sync at launch leaves room for a tap between the months that it hashes', async () => {
  const journal = sampleJournal({ years: 2, today: '2027-01-05' });
  const page = await open('/ayarlar', { origin, journal, init: watchDigests });
  await signIn(page, newEmail());
  await isSynced(page);
  await Promise.all([page.waitForRequest('**/sync?*'), page.goto('/')]);
  const { all, mostInOneTask } = await page.evaluate(() => window.digests);
  assert.ok(all >= 24 && mostInOneTask <= 2, `${mostInOneTask} of ${all}`);
});

test('someone who never signs in fetches nothing of Firebase, and sends nothing', async () => {
  const page = await open('/', { origin });
  const requests = requestsOf(page);
  await page.goto('/ayarlar');
  await tap(page, 'radio', 'Kadın');
  await leaveAndReturn(page);
  await passTime(page, 2500);
  assert.deepEqual(
    requests.map((request) => request.url()).filter((url) => /sync|firebase|googleapis/i.test(url)),
    [],
  );
});

test('offline edits of one day on both phones both survive', async () => {
  const email = newEmail();
  const phones = [await firstPhone(email), await secondPhone(email)];
  // With no service worker here, Settings must have fetched its districts beforehand.
  await openFromMenu(phones[1], 'Ayarlar');
  await phones[1].getByRole('option', { name: 'Kadıköy' }).waitFor({ state: 'attached' });
  for (const page of phones) await tap(page, 'button', 'Geri');
  for (const [place, page] of phones.entries()) {
    await page.context().setOffline(true);
    await tap(page, 'checkbox', ['Yatsı farz', 'Vitir namazı'][place]);
    await openFromMenu(page, 'Ayarlar');
    await seesAlert(page, 'Bağlantı yok');
  }
  for (const page of phones) {
    await page.context().setOffline(false);
    await isSynced(page);
  }
  for (const page of phones) {
    await page.goto('/');
    await isTicked(page, 'Yatsı farz');
    await isTicked(page, 'Vitir namazı');
  }
});

test('signing out keeps the records, the next person starts afresh, and the owner gets them back, in every tab', async () => {
  const [owner, newcomer] = [newEmail(), newEmail()];
  const page = await firstPhone(owner);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await page.bringToFront();
  await tap(page, 'button', 'Çıkış yap');
  await signIn(page, newcomer);
  await seesText(page, 'hiçbir kayıt silinmez');
  await isTicked(otherTab, 'Sabah farz');
  await tap(page, 'radio', 'Başkasının');
  await tap(page, 'button', 'Onayla');
  for (const tab of [page, otherTab]) await sees(tab, 'button', 'Kayıtlarım var');
  await tap(page, 'button', 'Kayıtlarım var');
  await seesText(page, 'Bu hesapta kayıt yok');
  assert.doesNotMatch(Object.keys(await stored(otherTab)).join(), /(^|,)pft:month/);
  await tap(page, 'button', 'Çıkış yap');
  await page.route('**/sync*', (route) => route.abort());
  await signIn(page, owner);
  await isTicked(otherTab, 'Sabah farz');
});

test('a deletion reaches a phone that was offline, which says so and uploads nothing', async () => {
  const email = newEmail();
  const [first, second] = [await firstPhone(email), await secondPhone(email)];
  await second.context().setOffline(true);
  await tap(second, 'checkbox', 'Öğle farz');
  await tap(first, 'button', 'Buluttaki verileri sil');
  await tap(first, 'button', 'Onayla');
  await sees(first, 'button', 'Google ile giriş yap');
  await second.context().setOffline(false);
  await seesAlert(second, 'eşitleme durdu');
  await isTicked(second, 'Öğle farz');

  const third = await open('/', { origin, journal: {} });
  await tap(third, 'button', 'Kayıtlarım var');
  await signIn(third, email);
  await seesText(third, 'Bu hesapta kayıt yok');
  await signIn(first, email);
  await seesText(first, 'daha önce silinmiş');
  await tap(first, 'button', 'Onayla');
  await isSynced(first);
  await tap(third, 'button', 'Şimdi eşitle');
  await isTicked(third, 'Sabah farz');
});

test('after signing out during a restore, the counts are called incomplete until it is finished', async () => {
  const email = newEmail();
  const journal = sampleJournal({ years: 20, today: '2027-01-05' });
  const first = await open('/ayarlar', { origin, journal });
  await signIn(first, email);
  await isSynced(first);

  const page = await open('/ayarlar', { origin });
  await page.route(/sync\?since=[1-9]/, (route) => route.abort());
  await signIn(page, email);
  await seesText(page, 'sayılar henüz eksik');
  assert.equal(await control(page, 'button', 'Buluttaki verileri sil').count(), 0);
  await tap(page, 'button', 'Çıkış yap');
  await seesAlert(page, 'sayılar eksik');
  await page.goto('/');
  await seesAlert(page, 'sayılar eksik');
  await tap(page, 'button', 'Tamam');
  await page.getByRole('alert').waitFor({ state: 'detached' });
  assert.equal(await control(page, 'button', 'Hepsini kıldım').count(), 0);

  await page.unrouteAll();
  await page.goto('/ayarlar');
  await signIn(page, email);
  await isSynced(page);
  await sees(page, 'button', 'Buluttaki verileri sil');
});

test('with another starting debt on the new phone, the user picks one, and can get the other back', async () => {
  const email = newEmail();
  const first = await open('/ayarlar', { origin, journal: await owing(200) });
  await signIn(first, email);
  await isSynced(first);
  const page = await open('/ayarlar', { origin, journal: await owing(100) });
  await signIn(page, email);
  await seesText(page, 'Kalan borç: 600 namaz');
  await seesText(page, 'bütün cihazlarınızda ötekinin yerine geçer');
  await tap(page, 'radio', 'Buluttaki');
  await tap(page, 'button', 'Onayla');
  await isSynced(page);
  await tap(page, 'button', 'Geri');
  await tap(page, 'button', 'Kaza borcu: 1.200');
  await tap(page, 'button', 'Önceki değerleri geri getir');
  await tap(page, 'button', 'Onayla');
  await sees(page, 'group', 'Sabah borcu: 100');
});

test('a phone that is left open hears of another’s tick within a quarter of an hour', async () => {
  const email = newEmail();
  const [first, second] = [await firstPhone(email), await secondPhone(email)];
  await tap(first, 'button', 'Geri');
  await Promise.all([first.waitForResponse('**/sync'), tap(first, 'checkbox', 'Öğle farz')]);
  await second.clock.fastForward('15:00');
  await isTicked(second, 'Öğle farz');
});

test('signed in and asked about another person’s journal, nothing clips and axe finds nothing serious', async () => {
  for (const colorScheme of ['light', 'dark']) {
    const page = await open('/ayarlar', {
      origin,
      journal: await owing(5),
      colorScheme,
      init: axe.source,
      textScale: 2,
      viewport: { width: 320, height: 568 },
    });
    async function inspect() {
      await isStill(page);
      assert.deepEqual(
        [await page.evaluate(findLayoutFaults), await findAxeFaults(page)],
        [[], []],
      );
    }
    await signIn(page, newEmail());
    await isSynced(page);
    await inspect();
    await tap(page, 'button', 'Hesabımı sil');
    await inspect();
    await tap(page, 'button', 'Vazgeç');
    await tap(page, 'button', 'Çıkış yap');
    await signIn(page, newEmail());
    await sees(page, 'radio', 'Başkasının');
    await inspect();
  }
});

test('a signed-in walk through every screen logs no error, and calls only our own server', async () => {
  const page = await firstPhone(newEmail());
  for (const { path, title } of ROUTE_LIST) {
    await page.goto(`/${path.replace(':day', '2027-01-05')}`);
    await page.getByRole('heading').first().waitFor();
    assert.equal(await page.title(), `${title} · İbadet Defteri`);
  }
});

test('with no network, signing in says so, before and after Firebase has loaded', async () => {
  const page = await open('/ayarlar', { origin });
  const setOffline = (isOffline) => page.context().setOffline(isOffline);
  await passTime(page, 1000);
  await setOffline(true);
  await consent(page);
  await seesAlert(page, 'yüklenemedi');
  await setOffline(false);
  await consent(page);
  await seesText(page, 'Yerel deneme');
  await setOffline(true);
  await pickAccount(page, newEmail());
  await seesAlert(page, 'Bağlantı kurulamadı');
  takeLogged();
  await setOffline(false);
  await signIn(page, newEmail());
  await isSynced(page);
});

test('"Hesabımı sil" removes the user and the cloud data, and the records stay', async () => {
  const email = newEmail();
  const page = await firstPhone(email);
  async function deleteAs(picked) {
    await passTime(page, 1000);
    // A double tap on the button must not answer its question.
    await control(page, 'button', 'Hesabımı sil').dblclick();
    await passTime(page, 1000);
    await tap(page, 'button', 'Onayla');
    await pickAccount(page, picked);
  }
  const uidOf = async () =>
    /"uid":"(\w+)/.exec(decodeURIComponent((await stored(page))[ACCOUNT_KEY]))[1];
  const oldUid = await uidOf();
  await deleteAs(newEmail());
  await seesAlert(page, 'Başka bir hesap');
  await deleteAs(email);
  await seesText(page, 'Hesabınız silindi');
  await page.goto('/');
  await isTicked(page, 'Sabah farz');
  await page.goto('/ayarlar');
  await signIn(page, email);
  await isSynced(page);
  assert.notEqual(await uidOf(), oldUid);
  takeLogged();
});

test('a browser that may erase the journal says so once it has records, and offers the cures', async () => {
  const page = await open('/', {
    origin,
    journal: await owing(5),
    init: 'delete window.Notification',
  });
  await tap(page, 'checkbox', 'Sabah sünnet');
  await seesText(page, 'Tarayıcı kayıtlarınızı silebilir');
  await tap(page, 'button', 'Koru');
  await seesText(page, 'Ana ekrana ekleyin');
  await signIn(page, newEmail());
  await isSynced(page);
});
