import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { readServerSettings } from '../../server/settings.js';
import { standInSource, startServer, truncgilReply } from '../support/standInServer.js';

for (const [env, message] of [
  [{ PORT: '80a' }, /^PORT must be/],
  [{ PORT: '70000' }, /^PORT must be/],
  [{ DATABASE_URL: 'mysql://user:secret@db' }, /^DATABASE_URL must be a postgres:\/\/ address\.$/],
  [{ RATES_PRIMARY_URL: 'prices', RATES_FALLBACK_URL: 'file:///x' }, /PRIMARY.*\n.*FALLBACK/],
  [{ NODE_ENV: 'production' }, /^DATABASE_URL must be set in production/],
  [
    { NODE_ENV: 'production', DATABASE_URL: 'postgres://db', FIREBASE_PROJECT_ID: 'ours' },
    /^MASTER_KEY must be set/,
  ],
  [{ MASTER_KEY: 'short' }, /^MASTER_KEY must be at least 32/],
  ...[
    { NODE_ENV: 'production', DATABASE_URL: 'postgres://db' },
    { HOST: '0.0.0.0' },
    { FIREBASE_AUTH_EMULATOR_HOST: ' ' },
  ].map((env) => [
    { FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099', ...env },
    /never for production/,
  ]),
]) {
  test(`${JSON.stringify(env)} is refused`, () =>
    assert.throws(() => readServerSettings(env), { message }));
}

test('by default it listens on loopback, at 8081', () => {
  const { HOST, PORT } = readServerSettings({ PORT: ' ' });
  assert.deepEqual([HOST, PORT], ['127.0.0.1', 8081]);
});

test(
  'it keeps a second server out of its folder, stops cleanly, and has its prices after a kill',
  { skip: Boolean(process.env.TEST_ON_POSTGRES) },
  async (t) => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'server-'));
    const source = await standInSource(truncgilReply('2025-01-05 11:58:00'));
    t.after(() => (source.close(), rmSync(DATA_DIR, { recursive: true })));
    const settings = { DATA_DIR, WEB_DIR: DATA_DIR };
    const goldFrom = async ({ origin }) =>
      (await (await fetch(`${origin}/rates`)).json()).gold24Gram;

    const first = await startServer(source, settings);
    t.after(() => first.stop('SIGKILL'));
    assert.equal(await goldFrom(first), '3000');
    source.calls = 0;
    await assert.rejects(startServer(source, settings), /Another server is using DATA_DIR/);
    await first.stop('SIGKILL');

    const second = await startServer(source, settings);
    t.after(() => second.stop('SIGKILL'));
    assert.deepEqual([await goldFrom(second), source.calls], ['3000', 0]);
    assert.equal(await second.stop(), 0);
  },
);
