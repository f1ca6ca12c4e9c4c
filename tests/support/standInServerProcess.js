// The server as a process of its own, on PostgreSQL, with Google's keys at the port that it is given.
import assert from 'node:assert/strict';
import { tmpdir } from 'node:os';
import { buildApp } from '../../server/app.js';
import { createTokenVerifier } from '../../server/auth/tokens.js';
import { openDatabase } from '../../server/database/database.js';
import { openDatabaseKey } from '../../server/encryption/masterKey.js';
import { agentTo, PROJECT } from './standInGoogle.js';
import { TEST_MASTER_KEY } from './standInServer.js';

const database = await openDatabase({ DATABASE_URL: 'postgres://' }, assert.ifError);
const app = await buildApp({
  database,
  sources: [],
  accountRate: 1e9,
  webDir: tmpdir(),
  sync: {
    verifyToken: createTokenVerifier(PROJECT, agentTo(Number(process.argv[2]))),
    databaseKey: await openDatabaseKey(database, TEST_MASTER_KEY),
  },
});
process.on('message', () => (globalThis.gc?.(), process.send(process.memoryUsage())));
process.send(await app.listen({ host: '127.0.0.1', port: 0 }));
