import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { openDatabase } from '../../server/database/database.js';
import { changeMasterKey, openDatabaseKey } from '../../server/encryption/masterKey.js';
import { sealOldPages } from '../../server/encryption/sealOldPages.js';
import { backupOf } from '../support/journal.js';
import { OLD_ROWS, oldDatabase } from '../support/oldDatabase.js';
import { standInSource, startServer, TEST_MASTER_KEY } from '../support/standInServer.js';
import { client, KEY, tick, versionIn } from '../support/syncClient.js';
import { TODAY, twoPhones } from '../support/syncedPhones.js';
import { anotherServer, database, sync } from '../support/syncServer.js';

const NEW_KEY = 'another master key that only the tests use';

/** Every value in the accounts' tables, with bytes as text. */
async function dumpOf({ query }) {
  const tables = [await query('select * from accounts'), await query('select * from pages')];
  return tables
    .flatMap(({ rows }) => rows.flatMap(Object.values))
    .map((value) => (value instanceof Uint8Array ? Buffer.from(value).toString('latin1') : value))
    .join('\n');
}

/** A database for one test, and what starts a server on it with a master key. */
async function ownDatabase(t, release) {
  const own = await openDatabase(await oldDatabase(release), assert.ifError);
  t.after(own.close);
  const serverWith = async (key) =>
    anotherServer({
      database: own,
      sync: { ...sync, databaseKey: await openDatabaseKey(own, key) },
    });
  return { own, serverWith };
}

test('what release 0.3.0 encrypted opens whole', async (t) => {
  const { serverWith } = await ownDatabase(t, '0.3.0');
  const { journal } = JSON.parse(readFileSync('tests/fixtures/format-2-0.3.0-backup.json', 'utf8'));
  const reply = await client('frozen', await serverWith(TEST_MASTER_KEY)).pull('since=0&epoch=0');
  assert.deepEqual(reply.json().pages, journal);
});

test('the upgrade can be killed at any statement, hides every record, and each account restores whole', async (t) => {
  const old = await openDatabase(await oldDatabase(), assert.ifError);
  t.after(old.close);
  const tables = OLD_ROWS.pages.flatMap(({ body }) => Object.values(JSON.parse(body)));
  const shownIn = (dump) => tables.filter((table) => dump.includes(table));
  assert.deepEqual(shownIn(await dumpOf(old)), tables);

  const databaseKey = await openDatabaseKey(old, TEST_MASTER_KEY);
  let kills = 0;
  for (let isDone = false; !isDone;) {
    let left = kills;
    const query = (...input) =>
      left-- > 0 ? old.query(...input) : Promise.reject(new Error('killed'));
    isDone = await sealOldPages({ query }, databaseKey).then(
      () => true,
      () => void kills++,
    );
  }
  assert.ok(kills > 4);
  assert.deepEqual(shownIn(await dumpOf(old)), []);

  const app = await anotherServer({ database: old, sync: { ...sync, databaseKey } });
  for (const { uid, seq, epoch, digest } of OLD_ROWS.accounts) {
    const { pull, push } = client(uid, app);
    const reply = await pull(`since=0&epoch=${epoch}`);
    const pages = OLD_ROWS.pages
      .filter((page) => page.uid === uid)
      .map(({ key, body }) => [key, JSON.parse(body)]);
    assert.deepEqual(reply.body ? reply.json().pages : {}, Object.fromEntries(pages));
    assert.deepEqual(versionIn(reply), { since: seq, epoch, digest });
    assert.equal((await push(tick(31), seq, epoch)).statusCode, 204);
  }
});

test('a page that is moved to another key or account does not open', async () => {
  const [ayse, omer] = [client(), client()];
  for (const { push } of [ayse, omer]) await push({ ...tick(4), 'pft:notes': { text: 'GT_o4W' } });
  assert.doesNotMatch(await dumpOf(database), /sabahFarz|GT_o4W/);
  const move = (to, key) =>
    database.query(
      'update pages set sealed = (select sealed from pages where uid = $1 and key = $2) where uid = $3 and key = $4',
      [ayse.uid, KEY, to.uid, key],
    );
  await move(omer, KEY);
  await move(ayse, 'pft:notes');
  assert.deepEqual([(await omer.pull()).statusCode, (await ayse.pull()).statusCode], [503, 503]);
});

test('the master key is changed under a running server, and then only the new one opens the database', async (t) => {
  const { own, serverWith } = await ownDatabase(t);
  const running = client('zeynep', await serverWith(TEST_MASTER_KEY));
  await running.push(tick(4));
  await changeMasterKey(own, TEST_MASTER_KEY, NEW_KEY);
  await running.push(tick(5));
  await assert.rejects(serverWith(TEST_MASTER_KEY), /MASTER_KEY is not the key/);
  const { pages } = (await client('zeynep', await serverWith(NEW_KEY)).pull()).json();
  assert.equal(pages[KEY].sabahFarz, '04GT_o4W 05GT_o4W');
});

test('the server encrypts at its start, refuses a wrong key, and starts with one that the command has set', async (t) => {
  const source = await standInSource({});
  t.after(source.close);
  const place = await oldDatabase();
  const settings = { ...place, WEB_DIR: place.DATA_DIR, FIREBASE_PROJECT_ID: 'demo-ibadet' };
  const startWith = (MASTER_KEY) =>
    startServer(source, { ...settings, MASTER_KEY }).then(({ stop }) => stop());
  assert.equal(await startWith(TEST_MASTER_KEY), 0);
  await assert.rejects(startWith(NEW_KEY), /MASTER_KEY is not the key/);
  await promisify(execFile)(process.execPath, ['server/main.js', 'change-master-key'], {
    env: { ...process.env, ...settings, MASTER_KEY: TEST_MASTER_KEY, NEW_MASTER_KEY: NEW_KEY },
  });
  assert.equal(await startWith(NEW_KEY), 0);

  const upgraded = await openDatabase(place, assert.ifError);
  t.after(upgraded.close);
  assert.doesNotMatch(await dumpOf(upgraded), /sabahFarz/);
});

test('after the docs’ steps for a lost key, a signed-in phone fills the account again', async (t) => {
  const { own, serverWith } = await ownDatabase(t);
  const server = { app: await serverWith(TEST_MASTER_KEY) };
  const { first, second } = await twoPhones({ server });
  first.tickAllDue(TODAY);
  await first.sync();

  const [, steps] = /```sql\n([^`]+);/.exec(readFileSync('docs/going-live.md', 'utf8'));
  for (const statement of steps.split(';')) await own.query(statement);
  server.app = await serverWith(NEW_KEY);
  await first.syncNow();
  await second.syncNow();
  assert.deepEqual([backupOf(second), second.syncStatus().problem], [backupOf(first), null]);
});
