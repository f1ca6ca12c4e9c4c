import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTokenVerifier } from '../../server/auth/tokens.js';
import { agentTo, makeCertificate, PROJECT, standInGoogle } from '../support/standInGoogle.js';
import { client, KEY, tick, versionIn } from '../support/syncClient.js';
import { anotherServer, cloud, google, newUid, rowsOf, sync } from '../support/syncServer.js';

test('pushes merge, a repeat changes nothing, and with nothing new a reply has no body', async () => {
  const { push, pull } = client();
  const first = await push(tick(4));
  assert.deepEqual([first.statusCode, first.body], [204, '']);
  const second = await push(tick(5), 1);
  assert.deepEqual(versionIn(await push(tick(4), 2)), versionIn(second));
  assert.deepEqual((await pull()).json(), {
    remaining: 0,
    pages: { [KEY]: { sabahFarz: '04GT_o4W 05GT_o4W' } },
  });
  assert.equal((await pull('since=2')).body, '');
});

for (const [name, token] of [
  ['missing', ''],
  ['garbled', 'a.b.c'],
  ['expired', google.tokenFor('ayse', { secondsLeft: -1 })],
  ['unsigned', google.tokenFor('ayse', { signer: null })],
  ['wrongly signed', google.tokenFor('ayse', { signer: makeCertificate().key })],
  ['wrong-project', google.tokenFor('ayse', { project: 'another' })],
]) {
  test(`a ${name} token gets 401 on every route`, async () => {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    for (const request of [
      { url: '/sync' },
      { url: '/sync', method: 'POST', body: { since: 0, epoch: 0, pages: tick(4) } },
      { url: '/me/data', method: 'DELETE' },
    ]) {
      assert.equal((await cloud.app.inject({ ...request, headers })).statusCode, 401);
    }
    assert.deepEqual(await rowsOf('ayse'), []);
  });
}

test('a remembered token still expires', async (t) => {
  const { pull } = client();
  assert.equal((await pull()).statusCode, 204);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 3_601_000 });
  assert.equal((await pull()).statusCode, 401);
});

test('an outage of Google’s keys is a 503, whether they fail or cannot be reached', async (t) => {
  const broken = await standInGoogle();
  t.after(broken.close);
  broken.isDown = true;
  const { pull } = client(
    newUid(),
    await anotherServer({
      sync: { ...sync, verifyToken: createTokenVerifier(PROJECT, agentTo(broken.port)) },
    }),
  );
  assert.equal((await pull()).statusCode, 503);
  broken.close();
  assert.equal((await pull()).statusCode, 503);
});

test('no account can read, change or delete another’s rows', async () => {
  const [ayse, other] = [client(), client()];
  await ayse.push(tick(4));
  const before = await rowsOf(ayse.uid);
  assert.equal((await other.pull(`since=0&uid=${ayse.uid}`)).body, '');
  await other.post({ uid: ayse.uid, since: 0, epoch: 0, pages: tick(5) });
  await other.erase(`?uid=${ayse.uid}`);
  assert.deepEqual([await rowsOf(ayse.uid), (await ayse.pull()).statusCode], [before, 200]);
});

test('malformed, oversized and deeply nested requests get a 4xx and store nothing', async () => {
  const { uid, post, pull } = client();
  const withPages = (pages) => ({ since: 0, epoch: 0, pages: { ...tick(1), ...pages } });
  const deep = '['.repeat(400_000) + ']'.repeat(400_000);
  for (const [body, status] of [
    ['{"since":', 400],
    ['null', 400],
    [deep, 400],
    [`{"since":0,"epoch":0,"pages":{"${KEY}":{"vitir":${deep}}}}`, 400],
    ['{"since":0,"epoch":0,"pages":{"__proto__":{"a":"b"}}}', 400],
    [{ ...withPages(), since: -1 }, 400],
    [{ ...withPages(), epoch: '0' }, 400],
    [withPages({ 'pft:month:2027-02': { vitir: '31GT#o4W' } }), 400],
    [withPages({ 'pft:device': { theme: 'GT_o4W=dark' } }), 400],
    [withPages({ 'pft:notes': { text: 'GT_o4W=\u0000' } }), 400],
    [withPages({ 'pft:notes': { text: 'a'.repeat(900_000) } }), 400],
    [
      withPages(
        Object.fromEntries(Array.from({ length: 1001 }, (_, id) => [`pft:notes:${id}`, {}])),
      ),
      400,
    ],
    [withPages({ 'pft:notes': { text: `GT_o4W=${'a'.repeat(1_000_000)}` } }), 413],
  ]) {
    assert.equal((await post(body)).statusCode, status, JSON.stringify(body).slice(0, 90));
  }
  for (const query of ['since=x', 'since=1e99', 'since=1&since=2'])
    assert.equal((await pull(query)).statusCode, 400);
  assert.deepEqual(await rowsOf(uid), []);
});

test('a deletion leaves no content, turns away older phones, and is repeated only if forgotten', async () => {
  const { uid, push, pull, erase } = client();
  await push(tick(4));
  const { epoch } = versionIn(await erase());
  assert.deepEqual(
    [await rowsOf(uid), (await push(tick(5), 1)).statusCode, (await pull()).statusCode],
    [[], 410, 410],
  );
  await push(tick(6), 0, epoch);
  await erase(`?epoch=${epoch}`);
  assert.equal((await rowsOf(uid)).length, 1);
});

test('pushes to one account through two servers at once all count', async () => {
  const uid = newUid();
  const clients = [client(uid), client(uid, await anotherServer())];
  const replies = [];
  for (let first = 1; first <= 28; first += 4) {
    const pushes = [0, 1, 2, 3].map((index) => clients[index % 2].push(tick(first + index)));
    replies.push(...(await Promise.all(pushes)));
  }
  assert.deepEqual(
    replies.filter(({ statusCode }) => statusCode >= 300),
    [],
  );
  assert.equal((await clients[0].pull()).json().pages[KEY].sabahFarz.split(' ').length, 28);
});
