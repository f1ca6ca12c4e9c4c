import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { client, tick, versionIn } from '../support/syncClient.js';
import { rowsOf } from '../support/syncServer.js';

const refusalIn = (reply) => [reply.statusCode, reply.json().error];

test('an account holds 20 MB, which comes back in parts, and a push past that is refused whole', async () => {
  const { uid, push, pull } = client();
  const note = (id) => ({ [`pft:notes:${id}`]: { text: `GT_o4W=${'a'.repeat(990_000)}` } });
  for (let id = 0; id < 20; id++) assert.equal((await push(note(id), id)).statusCode, 204);
  assert.equal((await push({ ...note(20), ...tick(4) }, 20)).statusCode, 413);
  assert.equal((await rowsOf(uid)).length, 20);
  const part = await pull('since=3');
  assert.deepEqual(
    [Object.keys(part.json().pages), part.json().remaining, versionIn(part).since],
    [['pft:notes:3'], 16, 4],
  );
});

test('past its rate, one account gets 429 with a time, and another is still served', async () => {
  const { pull } = client();
  let reply;
  for (let count = 0; count <= 600; count++) reply = await pull();
  assert.deepEqual([reply.statusCode, reply.headers['retry-after'] > 0], [429, true]);
  assert.equal((await client().pull()).statusCode, 204);
});

test('a page holds 2 MB, and the refusal names that', async () => {
  const { push } = client();
  const note = (id) => ({ 'pft:notes': { text: `${id}GT_o4W=${'a'.repeat(900_000)}` } });
  for (const id of [0, 1]) assert.equal((await push(note(id), id)).statusCode, 204);
  assert.deepEqual(refusalIn(await push(note(2), 2)), [413, 'A page holds 2 MB at most.']);
  assert.equal((await push(tick(4), 2)).statusCode, 204);
});

test('an account holds 5,000 pages, which can still be changed, and come back 1,000 at most at a time', async () => {
  const { push, pull } = client();
  const notes = (first, count, text = 'GT_o4W') =>
    Object.fromEntries(
      Array.from({ length: count }, (_, id) => [`pft:notes:${first + id}`, { text }]),
    );
  for (let first = 0; first < 5000; first += 1000) await push(notes(first, 1000), first);
  assert.deepEqual(refusalIn(await push(notes(5000, 1), 5000)), [
    413,
    'An account holds 5000 pages at most.',
  ]);
  assert.equal((await push(notes(0, 1, 'GT_o4X'), 5000)).statusCode, 204);

  const sizes = [];
  for (let since = 0; since < 5001;) {
    const reply = await pull(`since=${since}`);
    sizes.push(Object.keys(reply.json().pages).length);
    ({ since } = versionIn(reply));
  }
  assert.deepEqual(sizes, [998, 998, 998, 998, 998, 10]);
});

test('a fifth request at once is refused unread, another account is served, and the places come free', async () => {
  const { post, pull } = client();
  const bodies = Array.from({ length: 4 }, () => new PassThrough());
  await pull();
  const slow = Promise.all(bodies.map(post));
  while (bodies.some((body) => body.listenerCount('readable') === 0)) await setImmediate();
  assert.deepEqual(refusalIn(await pull()), [429, 'An account makes 4 requests at once at most.']);
  assert.equal((await client().pull()).statusCode, 204);

  bodies.forEach((body) => body.end(JSON.stringify({ since: 0, epoch: 0, pages: tick(4) })));
  await slow;
  assert.equal((await pull()).statusCode, 200);
});
