import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { readVersion, REPLY_HEADERS } from '@ibadet/core/protocol.js';
import { requesterFor } from '../../src/services/http.js';
import { standInGoogle } from '../support/standInGoogle.js';

const [ACCOUNTS, WRITERS, PUSHES] = [4, 4, 60];

test(
  'with one of two servers killed under load, no acknowledged push is lost and no pull misses one',
  { skip: !process.env.TEST_ON_POSTGRES },
  async (t) => {
    const google = await standInGoogle();
    const servers = [0, 1].map(() => fork('tests/support/standInServerProcess.js', [google.port]));
    t.after(() => (google.close(), servers.forEach((server) => server.kill('SIGKILL'))));
    const origins = (await Promise.all(servers.map((server) => once(server, 'message')))).map(
      ([origin]) => origin,
    );
    let [answered, unanswered] = [0, 0];

    async function load() {
      const token = google.tokenFor(randomUUID());
      const send = (server, path, options) =>
        requesterFor(origins[server % 2])(path, { token, ...options }).catch(
          () => void unanswered++,
        );
      const [acknowledged, pulled] = [[], new Set()];
      let [since, turn, isWriting] = [0, 0, true];

      async function write(_, writer) {
        for (let count = 0; count < PUSHES; count++) {
          const record = `w${writer}n${count}GT_o4W`;
          const pages = { [`pft:notes:${count % 7}`]: { text: record } };
          const reply = await send(writer + count, '/sync', {
            method: 'POST',
            body: { since: 0, epoch: 0, pages },
          });
          if (reply?.status < 300) acknowledged.push(record);
          if (reply && ++answered === (ACCOUNTS * WRITERS * PUSHES) / 3) servers[0].kill('SIGKILL');
        }
      }

      /** It only ever asks for what came after its last answer. */
      async function pull(server) {
        const reply = await send(server, `/sync?since=${since}`);
        if (!(reply?.status < 300)) return;
        ({ since } = readVersion(reply.header(REPLY_HEADERS.version)));
        for (const { text } of Object.values(reply.json?.pages ?? {}))
          text.split(' ').forEach((record) => pulled.add(record));
      }

      const writing = Promise.all(Array.from({ length: WRITERS }, write)).then(
        () => (isWriting = false),
      );
      while (isWriting && turn < 300) await pull(turn++);
      await writing;
      await pull(1);
      assert.ok(acknowledged.length > (WRITERS * PUSHES) / 2);
      assert.deepEqual(
        acknowledged.filter((record) => !pulled.has(record)),
        [],
      );
    }

    await Promise.all(Array.from({ length: ACCOUNTS }, load));
    assert.ok(unanswered > 0);
  },
);
