// The real server on PGlite or, with TEST_ON_POSTGRES, on the database that the PG* variables name.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { parseJson } from '@ibadet/core/journal/json.js';
import { DEVICE_HEADER } from '@ibadet/core/protocol.js';
import { buildApp } from '../../server/app.js';
import { createTokenVerifier } from '../../server/auth/tokens.js';
import { openDatabase } from '../../server/database/database.js';
import { openDatabaseKey } from '../../server/encryption/masterKey.js';
import { agentTo, PROJECT, standInGoogle } from './standInGoogle.js';
import { TEST_MASTER_KEY } from './standInServer.js';

const folder = mkdtempSync(join(tmpdir(), 'sync-'));
export const [database, google] = await Promise.all([
  openDatabase(
    { DATABASE_URL: process.env.TEST_ON_POSTGRES && 'postgres://', DATA_DIR: folder },
    assert.ifError,
  ),
  standInGoogle(),
]);
export const sync = {
  verifyToken: createTokenVerifier(PROJECT, agentTo(google.port)),
  databaseKey: await openDatabaseKey(database, TEST_MASTER_KEY),
};

export const anotherServer = (services) =>
  buildApp({ database, sources: [], webDir: folder, sync, ...services });

export const cloud = { app: await anotherServer() };

after(async () => {
  google.close();
  await database.close();
  rmSync(folder, { recursive: true });
});

export const newUid = () => randomUUID();

export const rowsOf = async (uid) =>
  (await database.query('select key, sealed from pages where uid = $1 order by key', [uid])).rows;

/**
 * Takes a backup of one account.
 * @returns what restores it
 */
export async function backUp(uid) {
  const dumps = [];
  for (const table of ['accounts', 'pages']) {
    const { rows } = await database.query(
      `select coalesce(json_agg(t), '[]')::text as dump from ${table} t where uid = $1`,
      [uid],
    );
    dumps.push([table, rows[0].dump]);
  }
  return async () => {
    for (const [table, dump] of dumps) {
      await database.query(`delete from ${table} where uid = $1`, [uid]);
      await database.query(
        `insert into ${table} select * from json_populate_recordset(null::${table}, $1::text::json)`,
        [dump],
      );
    }
  };
}

/**
 * The services of a phone that talks to `server.app`. Signing in takes the uid as its address.
 * `faults` says what befalls its next requests: `lost`, `replyLost`, `expired`, `ok` or a status.
 */
export function connection(server = cloud) {
  const line = { requests: [], faults: [], isOffline: false, user: null, refreshes: 0 };

  function userOf(uid) {
    let token = google.tokenFor(uid);
    async function getToken(refresh) {
      line.refreshes += refresh;
      if (refresh) token = google.tokenFor(uid);
      return line.faults[0] === 'expired' ? google.tokenFor(uid, { secondsLeft: -5 }) : token;
    }
    return { uid, email: uid, getToken };
  }

  line.services = {
    auth: {
      signIn: async (_, uid) => ({ value: (line.user = userOf(uid)) }),
      async confirm(_, uid) {
        line.user = userOf(uid);
        return { value: { uid, remove: async () => (line.removedUid = uid) } };
      },
      currentUser: async () => line.user,
      signOut: async () => (line.user = null),
    },
    async request(url, { method = 'GET', token, device, body }) {
      const fault = line.isOffline ? 'lost' : line.faults.shift();
      line.requests.push({ method, url, body });
      if (fault === 'lost') throw new TypeError('Failed to fetch.');
      if (typeof fault === 'number') return { status: fault, header: () => null };
      const reply = await server.app.inject({
        method,
        url,
        body,
        headers: { authorization: `Bearer ${token}`, [DEVICE_HEADER]: device },
      });
      if (fault === 'replyLost') throw new TypeError('Failed to fetch.');
      return {
        status: reply.statusCode,
        header: (name) => reply.headers[name] ?? null,
        json: parseJson(reply.body),
      };
    },
  };
  return line;
}
