// Says whose request this is, and keeps one account from taking more than its share of the server.
import { Refusal } from '../refusal.js';

/** @import { FastifyInstance, FastifyRequest } from 'fastify' */

/** Each of a person's devices makes one at a time. */
const MAX_AT_ONCE = 4;

const givenUp = () => new Refusal(408, 'The request was given up.');

/**
 * @param {FastifyInstance} app
 * @param {import('../auth/tokens.js').VerifyToken} verifyToken
 */
export function accountGate(app, verifyToken) {
  /** @type {WeakMap<FastifyRequest, string>} */
  const uids = new WeakMap();
  /** The accounts with a request or work under way.
   * @type {Map<string, { requests: Set<FastifyRequest>, lastWork: Promise<unknown> }>} */
  const busy = new Map();

  /** @param {FastifyRequest} request */
  function uidOf(request) {
    const uid = uids.get(request);
    if (!uid) throw new Refusal(401, 'The token is missing or not valid.');
    return uid;
  }

  // The token is checked first, then the rate and the requests at once, and only then is a body read.
  app.addHook('onRequest', async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const uid = token && (await verifyToken(token));
    if (uid) uids.set(request, uid);
  });

  app.addHook('preParsing', async (request, reply) => {
    const uid = uidOf(request);
    if (reply.raw.closed) throw givenUp();
    const account = busy.get(uid) ?? { requests: new Set(), lastWork: Promise.resolve() };
    if (account.requests.size >= MAX_AT_ONCE) {
      throw new Refusal(429, `An account makes ${MAX_AT_ONCE} requests at once at most.`, {
        'retry-after': '1',
      });
    }
    busy.set(uid, account);
    account.requests.add(request);
    reply.raw.once('close', async () => {
      account.requests.delete(request);
      // The work of a request that was given up may still be running.
      await account.lastWork;
      if (account.requests.size === 0 && busy.get(uid) === account) busy.delete(uid);
    });
  });

  return {
    uidOf,

    /**
     * The rate limit counts by account, or else by address.
     * @param {FastifyRequest} request
     */
    rateKeyOf: (request) => (uids.has(request) ? `uid ${uids.get(request)}` : request.ip),

    /**
     * An account's work is done one piece at a time, so it takes one thread and one connection.
     * @template Result
     * @param {FastifyRequest} request
     * @param {() => Promise<Result>} work
     */
    async inTurn(request, work) {
      const account = busy.get(uidOf(request));
      if (!account) throw givenUp();
      const result = account.lastWork.then(() =>
        account.requests.has(request) ? work() : Promise.reject(givenUp()),
      );
      account.lastWork = result.catch(() => {});
      return result;
    },
  };
}
