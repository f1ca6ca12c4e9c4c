// A database as a release left it. Each fixture's rows were written by that release's own server.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { MIGRATIONS } from '../../server/database/migrations.js';

const MIGRATIONS_RUN = { '0.2.0': 2, '0.3.0': 3 };

const rowsOf = (release) =>
  JSON.parse(gunzipSync(readFileSync(`tests/fixtures/server-${release}.json.gz`)));

export const OLD_ROWS = rowsOf('0.2.0');

async function onPostgres(connectionString, work) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await work(client).finally(() => client.end());
}

async function fill(database, release) {
  const count = MIGRATIONS_RUN[release];
  await database.query(`do $$ begin
    ${MIGRATIONS.slice(0, count).join(';')};
    create table migrations (version integer primary key);
    insert into migrations select generate_series(0, ${count - 1});
  end $$`);
  for (const [table, rows] of Object.entries(rowsOf(release))) {
    await database.query(
      `insert into ${table} select * from json_populate_recordset(null::${table}, $1::text::json)`,
      [JSON.stringify(rows)],
    );
  }
}

/** @returns the settings that open it */
export async function oldDatabase(release = '0.2.0') {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'old-'));
  process.on('exit', () => rmSync(DATA_DIR, { recursive: true }));
  if (!process.env.TEST_ON_POSTGRES) {
    const embedded = await PGlite.create(join(DATA_DIR, 'postgres'));
    await fill(embedded, release);
    await embedded.close();
    return { DATA_DIR };
  }
  const name = `old${randomUUID().replaceAll('-', '')}`;
  await onPostgres('postgres://', (client) => client.query(`create database ${name}`));
  await onPostgres(`postgres:///${name}`, (client) => fill(client, release));
  return { DATA_DIR, DATABASE_URL: `postgres:///${name}` };
}
