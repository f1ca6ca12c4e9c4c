// The server as a process of its own, on PostgreSQL, with Google's keys at the port that it is given.
import assert from 'node:assert/strict';
import { tmpdir } from 'node:os';
import { PROJECT, agentTo } from '../../scripts/standInGoogle.js';
import { buildApp } from '../../server/app.js';
import { createTokenVerifier } from '../../server/auth/tokens.js';
import { openDatabase } from '../../server/database/database.js';

const app = await buildApp({
  database: await openDatabase({ DATABASE_URL: 'postgres://' }, assert.ifError),
  sources: [],
  webDir: tmpdir(),
  verifyToken: createTokenVerifier(PROJECT, agentTo(Number(process.argv[2]))),
});
process.send(await app.listen({ host: '127.0.0.1', port: 0 }));
