import {
  MY_DATA_PATH,
  STANDING_HEADER,
  SYNC_PATH,
  readPages,
  writeStanding,
} from '@ibadet/core/protocol.js';
import * as v from 'valibot';
import { Refusal } from '../refusal.js';

/**
 * @import { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
 * @import { Pulled } from '../sync/journals.js'
 */

/** A hurried user makes about 30, and a first sync of a full account 100. */
const MAX_REQUESTS_A_MINUTE = 600;

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0), v.maxValue(Date.UTC(2200, 0)));
const countInQuery = v.pipe(v.string(), v.digits(), v.transform(Number), count);

const PullSchema = v.object({
  since: v.optional(countInQuery, '0'),
  epoch: v.optional(countInQuery, '0'),
});
const PushSchema = v.object({ since: count, epoch: count, pages: v.unknown() });
const EraseSchema = v.object({ epoch: v.optional(countInQuery) });

/** @template {v.GenericSchema} Schema @param {Schema} schema @param {unknown} input */
function read(schema, input) {
  const result = v.safeParse(schema, input);
  if (!result.success) throw new Refusal(400, 'since and epoch must be whole numbers.');
  return result.output;
}

/** @param {FastifyReply} reply @param {Pulled} pulled */
function send(reply, { standing, pages, remaining }) {
  reply.header(STANDING_HEADER, writeStanding(standing));
  if (pages.length === 0) return reply.code(204).send();
  // The pages are stored as JSON already.
  const members = pages.map(({ key, body }) => `"${key}":${body}`);
  return reply.type('application/json').send(`{"remaining":${remaining},"pages":{${members}}}`);
}

/**
 * @param {FastifyInstance} app
 * @param {object} services
 * @param {ReturnType<typeof import('../sync/journals.js').createJournals>} services.journals
 * @param {import('../auth/tokens.js').VerifyToken} [services.verifyToken]
 * @param {number} [services.accountRate]
 */
export async function syncRoutes(
  app,
  { journals, verifyToken, accountRate = MAX_REQUESTS_A_MINUTE },
) {
  /** @type {WeakMap<FastifyRequest, string>} */
  const uids = new WeakMap();

  /** @param {FastifyRequest} request */
  function uidOf(request) {
    const uid = uids.get(request);
    if (!uid) throw new Refusal(401, 'The token is missing or not valid.');
    return uid;
  }

  // The token is checked first, then the rate, and only then is a body read.
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (!verifyToken) throw new Refusal(503, 'Sign-in is not set up.');
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const uid = token && (await verifyToken(token));
    if (uid) uids.set(request, uid);
  });
  app.addHook('preParsing', async (request) => void uidOf(request));

  const keyGenerator = (/** @type {FastifyRequest} */ request) =>
    uids.has(request) ? `uid ${uids.get(request)}` : request.ip;
  const limited = { config: { rateLimit: { max: accountRate, keyGenerator } } };

  app.get(SYNC_PATH, limited, async (request, reply) =>
    send(reply, await journals.pull({ ...read(PullSchema, request.query), uid: uidOf(request) })),
  );

  app.post(SYNC_PATH, limited, async (request, reply) => {
    const { since, epoch, pages } = read(PushSchema, request.body);
    const pushed = readPages(pages);
    if (!pushed) throw new Refusal(400, 'pages must hold only sound records of a journal.');
    return send(reply, await journals.push({ since, epoch, uid: uidOf(request) }, pushed));
  });

  app.delete(MY_DATA_PATH, limited, async (request, reply) => {
    const standing = await journals.erase(uidOf(request), read(EraseSchema, request.query).epoch);
    return send(reply, { standing, pages: [], remaining: 0 });
  });
}
