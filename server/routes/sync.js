import {
  DEVICE_HEADER,
  MY_DATA_PATH,
  REPLY_HEADERS,
  SYNC_PATH,
  writeVersion,
} from '@ibadet/core/protocol.js';
import { Refusal } from '../refusal.js';
import { runJob } from '../sync/offThread.js';
import { EraseQuery, PagesReply, PullQuery, PushBody, SyncHeaders } from '../sync/schemas.js';
import { accountGate } from './accountGate.js';
import { checkRequest, FAILURES, NO_BODY } from './declared.js';

/**
 * @import { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
 * @import { InferOutput } from 'valibot'
 * @import { Answer } from '../sync/journals.js'
 */

/** A hurried user makes about 30, and a first sync of a full account 100. */
const MAX_REQUESTS_A_MINUTE = 600;

const PAGES_OR_NOTHING = { 200: PagesReply, 204: NO_BODY, ...FAILURES };

/**
 * @param {FastifyReply} reply
 * @param {Answer} answer
 */
function send(reply, { version, pages, remaining, hasOthers, accountBytes }) {
  reply.headers({
    [REPLY_HEADERS.version]: writeVersion(version),
    [REPLY_HEADERS.otherDevices]: Number(hasOthers),
    [REPLY_HEADERS.accountBytes]: accountBytes,
  });
  if (pages.length === 0) return reply.code(204).send();
  // The pages are JSON already. As bytes they are never parsed, and stay out of the heap.
  const members = pages.flatMap(({ key, json }, place) => [
    Buffer.from(`${place > 0 ? ',' : ''}"${key}":`),
    json,
  ]);
  const opening = Buffer.from(`{"remaining":${remaining},"pages":{`);
  return reply
    .type('application/json')
    .send(Buffer.concat([opening, ...members, Buffer.from('}}')]));
}

/**
 * @param {FastifyInstance} app
 * @param {object} services
 * @param {ReturnType<typeof import('../sync/journals.js').createJournals>} services.journals
 * @param {import('../auth/tokens.js').VerifyToken} services.verifyToken
 * @param {number} [services.accountRate]
 */
export async function syncRoutes(
  app,
  { journals, verifyToken, accountRate = MAX_REQUESTS_A_MINUTE },
) {
  app.addHook('onRequest', async (_, reply) => void reply.header('cache-control', 'no-store'));
  const { uidOf, rateKeyOf, inTurn } = accountGate(app, verifyToken);
  const config = { rateLimit: { max: accountRate, keyGenerator: rateKeyOf } };

  /** @param {FastifyRequest} request */
  const senderOf = (request) => ({
    uid: uidOf(request),
    device: String(request.headers[DEVICE_HEADER]),
  });

  app.get(SYNC_PATH, {
    config,
    schema: { headers: SyncHeaders, querystring: PullQuery, response: PAGES_OR_NOTHING },
    async handler(request, reply) {
      const query = /** @type {InferOutput<typeof PullQuery>} */ (request.query);
      return send(
        reply,
        await inTurn(request, () => journals.pull({ ...query, ...senderOf(request) })),
      );
    },
  });

  // A body can be a megabyte, so it is kept as text, and `readPush` checks it in the account's turn.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (_, body, done) =>
    done(null, body),
  );

  app.post(SYNC_PATH, {
    config,
    schema: { headers: SyncHeaders, body: PushBody, response: PAGES_OR_NOTHING },
    validatorCompiler: (part) => (part.httpPart === 'body' ? () => true : checkRequest(part)),
    async handler(request, reply) {
      const body = String(request.body);
      const answer = await inTurn(request, async () => {
        const read = await runJob('readPush', body, body.length);
        if (read.fault !== undefined) throw new Refusal(400, read.fault);
        const { since, epoch, pages } = read.push;
        return journals.push({ since, epoch, ...senderOf(request) }, pages);
      });
      return send(reply, answer);
    },
  });

  app.delete(MY_DATA_PATH, {
    config,
    schema: { querystring: EraseQuery, response: { 204: NO_BODY, ...FAILURES } },
    async handler(request, reply) {
      const { epoch } = /** @type {InferOutput<typeof EraseQuery>} */ (request.query);
      const version = await inTurn(request, () => journals.erase(uidOf(request), epoch));
      return reply.header(REPLY_HEADERS.version, writeVersion(version)).code(204).send();
    },
  });
}

/**
 * For a server with no Firebase project.
 * @param {FastifyInstance} app
 */
export async function noSyncRoutes(app) {
  for (const path of [SYNC_PATH, MY_DATA_PATH]) {
    app.all(path, { schema: { response: FAILURES } }, async () => {
      throw new Refusal(503, 'Sign-in is not set up.');
    });
  }
}
