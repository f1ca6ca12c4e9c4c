// A database as release 0.2.0 left it. The fixture's rows were written by that release's own server.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { MIGRATIONS } from '../../server/database/migrations.js';

export const OLD_ROWS = JSON.parse(gunzipSync(readFileSync('tests/fixtures/server-0.2.0.json.gz')));

async function onPostgres(connectionString, work) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await work(client).finally(() => client.end());
}

async function fill(database) {
  await database.query(`do $$ begin
    ${MIGRATIONS.slice(0, 2).join(';')};
    create table migrations (version integer primary key);
    insert into migrations values (0), (1);
  end $$`);
  for (const [table, rows] of Object.entries(OLD_ROWS)) {
    await database.query(
      `insert into ${table} select * from json_populate_recordset(null::${table}, $1::text::json)`,
      [JSON.stringify(rows)],
    );
  }
}

/** @returns the settings that open it */
export async function oldDatabase() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'old-'));
  process.on('exit', () => rmSync(DATA_DIR, { recursive: true }));
  if (!process.env.TEST_ON_POSTGRES) {
    const embedded = await PGlite.create(join(DATA_DIR, 'postgres'));
    await fill(embedded);
    await embedded.close();
    return { DATA_DIR };
  }
  const name = `old${randomUUID().replaceAll('-', '')}`;
  await onPostgres('postgres://', (client) => client.query(`create database ${name}`));
  await onPostgres(`postgres:///${name}`, fill);
  return { DATA_DIR, DATABASE_URL: `postgres:///${name}` };
}
