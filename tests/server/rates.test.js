import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { buildApp } from '../../server/app.js';
import { openDatabase } from '../../server/database/database.js';
import { migrate } from '../../server/database/migrations.js';
import { priceSources } from '../../server/rates/sources.js';
import { standInSource, truncgilReply } from '../support/standInServer.js';
import { ratesAt } from '../support/zakat.js';

const NOON = Date.parse('2027-01-05T12:00+03:00');
const GOOD = truncgilReply('2027-01-05 11:58:00');
const FROM_TRUNCGIL = ratesAt('2027-01-05T11:58');
const DAILY = {
  date: '2027-01-05',
  try: {
    '1inch': 0.1,
    usd: 0.025,
    eur: 0.02,
    gbp: 0.016,
    xau: 0.00001,
    xag: 0.001,
    xpt: 0.00002,
    xpd: 0.00004,
  },
};

const folder = mkdtempSync(join(tmpdir(), 'server-'));
writeFileSync(join(folder, 'index.html'), `<!doctype html>${'<p>app</p>'.repeat(500)}`);
// With TEST_ON_POSTGRES, the PG* variables name the database.
const database = await openDatabase(
  { DATABASE_URL: process.env.TEST_ON_POSTGRES && 'postgres://', DATA_DIR: join(folder, 'data') },
  assert.ifError,
);
const [primary, fallback] = await Promise.all([standInSource(), standInSource()]);
let now;

const start = (services) =>
  buildApp({
    database,
    sources: priceSources(
      { RATES_PRIMARY_URL: primary.url, RATES_FALLBACK_URL: fallback.url },
      1000,
    ),
    webDir: folder,
    now: () => now,
    ...services,
  });
const ratesFrom = async (app) => (await app.inject('/rates')).json();
const fail = (response) => response.writeHead(500).end();

beforeEach(async () => {
  await database.query('delete from rates');
  now = NOON;
  Object.assign(primary, { answer: GOOD, calls: 0 });
  Object.assign(fallback, { answer: DAILY, calls: 0 });
});

after(async () => {
  [primary, fallback].forEach((source) => source.close());
  await database.close();
  rmSync(folder, { recursive: true });
});

test('it serves the first source’s buying prices, with the time of their data', async () => {
  assert.deepEqual(await ratesFrom(await start()), FROM_TRUNCGIL);
  assert.equal(fallback.calls, 0);
});

for (const [name, answer] of Object.entries({
  'a cut-off body': (response) => response.end(JSON.stringify(GOOD).slice(0, -40)),
  'a dropped connection': (response) => response.write('{"Upd', () => response.destroy()),
  'no price': { Update_Date: GOOD.Update_Date, GRA: { Buying: 0 } },
  'prices from last month': truncgilReply('2026-12-05 11:58:00'),
  'an impossible time': truncgilReply('2027-13-45 11:58:00'),
  'a time next year': truncgilReply('2028-01-05 11:58:00'),
  'an HTML error page': (response) => response.end('<html>Bakımda</html>'),
  'a 500': fail,
  'a hang': () => {},
})) {
  test(`after ${name} it turns to the second source`, async () => {
    primary.answer = answer;
    assert.deepEqual(await ratesFrom(await start()), {
      fetchedAt: Date.parse('2027-01-05T00:00Z'),
      gold24Gram: '3215.0747',
      silverGram: '32.1507',
      usd: '40',
      eur: '50',
      gbp: '62.5',
      quotes: { platinum: '1607.5373', palladium: '803.7687' },
      source: 'currency-api',
    });
  });

  test(`${name} from both sources leaves the last good prices, also after a restart`, async () => {
    await ratesFrom(await start());
    now += 3_600_000;
    primary.answer = fallback.answer = answer;
    assert.deepEqual(await ratesFrom(await start()), FROM_TRUNCGIL);
    assert.deepEqual([primary.calls, fallback.calls], [2, 1]);
  });
}

test('a reply that lacks only sterling gives today’s gold, and the old sterling with its own time', async () => {
  await ratesFrom(await start());
  now = Date.parse('2027-03-26T12:00+03:00');
  primary.answer = truncgilReply('2027-03-26 11:00:00', { GRA: 4500, GBP: 0 });
  fallback.answer = fail;
  assert.deepEqual(
    await ratesFrom(await start()),
    ratesAt('2027-03-26T11:00', {
      gold24Gram: '4500',
      origins: { gbp: { fetchedAt: FROM_TRUNCGIL.fetchedAt, source: 'truncgil' } },
    }),
  );
});

test('the second source fills in only what the first lacks', async () => {
  primary.answer = truncgilReply('2027-01-05 11:58:00', { EUR: 0 });
  const eur = { fetchedAt: Date.parse(DAILY.date), source: 'currency-api' };
  assert.deepEqual(await ratesFrom(await start()), {
    ...FROM_TRUNCGIL,
    eur: '50',
    origins: { eur },
  });
});

test('with nothing better, a partial reply gives the prices that it has and makes up none', async () => {
  primary.answer = { Update_Date: GOOD.Update_Date, GRA: GOOD.GRA, USD: { Buying: 0 } };
  fallback.answer = fail;
  const { fetchedAt, gold24Gram, source } = FROM_TRUNCGIL;
  assert.deepEqual(await ratesFrom(await start()), { fetchedAt, gold24Gram, quotes: {}, source });
});

test('with no price ever, it answers 503, and does not hammer the sources', async () => {
  primary.answer = fallback.answer = fail;
  const app = await start();
  for (let count = 0; count < 3; count++)
    assert.equal((await app.inject('/rates')).statusCode, 503);
  assert.deepEqual([primary.calls, fallback.calls], [1, 1]);
});

test('a thousand requests at once cause one call, and the next comes after five minutes', async () => {
  const app = await start();
  const replies = await Promise.all(Array.from({ length: 1000 }, () => app.inject('/rates')));
  assert.deepEqual(new Set(replies.map(({ body }) => body)).size, 1);
  now += 299_999;
  assert.deepEqual(await ratesFrom(await start()), FROM_TRUNCGIL);
  assert.equal(primary.calls, 1);
  now += 1;
  primary.answer = truncgilReply('2027-01-05 12:04:00', { GRA: 3010.5 });
  assert.equal((await ratesFrom(app)).gold24Gram, '3010.5');
});

test('servers that share a database ask once between them, and can migrate together', async () => {
  await Promise.all([migrate(database), migrate(database)]);
  await Promise.all([await start(), await start(), await start()].map(ratesFrom));
  assert.equal(primary.calls, 1);
});

test('it serves the app at any address, compressed and under a policy', async () => {
  const app = await start();
  const { statusCode, headers } = await app.inject({
    url: '/gun/2027-01-04',
    headers: { accept: 'text/html', 'accept-encoding': 'gzip' },
  });
  assert.deepEqual(
    [statusCode, headers['content-encoding'], headers['cache-control']],
    [200, 'gzip', 'no-cache'],
  );
  assert.match(headers['content-security-policy'], /^default-src 'self';/);
  assert.equal((await app.inject('/missing.js')).statusCode, 404);
});

test('health follows the database, and its failure is not passed on in words', async () => {
  assert.deepEqual((await (await start()).inject('/health')).json(), { ok: true });
  const broken = await start({
    database: { query: () => Promise.reject(new Error('db.internal refused')) },
  });
  const { statusCode, body } = await broken.inject('/health');
  assert.deepEqual([statusCode, body], [503, '{"error":"Unavailable."}']);
});

test('past its request rate, an address gets 429 and the time to wait', async () => {
  const app = await start();
  for (let count = 0; count < 6000; count++) await app.inject('/index.html');
  const { statusCode, headers } = await app.inject('/rates');
  assert.deepEqual([statusCode, Number(headers['retry-after']) > 0], [429, true]);
});
