import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { MAX_REQUEST_BYTES, REPLY_HEADERS } from '@ibadet/core/protocol.js';
import Fastify, { LogController } from 'fastify';
import * as v from 'valibot';
import { createLatestRates } from './rates/latestRates.js';
import { Refusal } from './refusal.js';
import { checkRequest, FAILURES, writeReply } from './routes/declared.js';
import { ratesRoute } from './routes/rates.js';
import { noSyncRoutes, syncRoutes } from './routes/sync.js';
import { trialSignInRoutes } from './routes/trialSignIn.js';
import { webRoutes } from './routes/web.js';
import { createJournals } from './sync/journals.js';

/** From one address, which on a mobile network many people share. */
const MAX_REQUESTS_A_MINUTE = 6000;
/** A phone that vanished must not hold one of its account's few places for long. */
const SILENCE_MS = 30_000;

const HealthReply = v.object({ ok: v.literal(true) });

/**
 * @param {object} services
 * @param {import('./database/database.js').Database} services.database
 * @param {import('./rates/sources.js').Source[]} services.sources
 * @param {string} services.webDir
 * @param {{ verifyToken: import('./auth/tokens.js').VerifyToken, databaseKey: Uint8Array }} [services.sync]
 *   Without it, there is no sync.
 * @param {number} [services.accountRate] Requests a minute, for the benchmark to raise.
 * @param {string} [services.authDomain]
 * @param {string} [services.emulatorHost]
 * @param {string} [services.trustedProxies] The addresses of those that may name the client's address.
 * @param {() => number} [services.now]
 * @param {boolean} [services.logger]
 */
export async function buildApp({
  database,
  sources,
  webDir,
  sync,
  accountRate,
  authDomain,
  emulatorHost,
  trustedProxies,
  now = Date.now,
  logger = false,
}) {
  // Requests are not logged: an address such as /gun/2027-01-04 tells what someone is doing.
  const app = Fastify({
    logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_REQUEST_BYTES,
    connectionTimeout: SILENCE_MS,
    trustProxy: trustedProxies ?? false,
  });
  app.setValidatorCompiler(checkRequest).setSerializerCompiler(writeReply);
  await app.register(rateLimit, {
    max: MAX_REQUESTS_A_MINUTE,
    timeWindow: 60_000,
    errorResponseBuilder: (_, { max }) =>
      new Refusal(429, `The limit is ${max} requests a minute.`),
  });
  await app.register(compress);
  // A web build that is hosted elsewhere may ask too. No request carries a cookie.
  await app.register(cors, {
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: [...Object.values(REPLY_HEADERS), 'retry-after'],
    maxAge: 86_400,
  });

  // An error's own message could name the database's address.
  app.setErrorHandler((/** @type {import('fastify').FastifyError} */ error, _, reply) => {
    const status = error.statusCode ?? 503;
    // A database error's details can quote a row.
    if (status >= 500) app.log.error(`${error.code ?? error.name}: ${error.message}`);
    if (error instanceof Refusal) reply.headers(error.headers);
    const message =
      error.code === 'FST_ERR_CTP_BODY_TOO_LARGE'
        ? `A request holds ${MAX_REQUEST_BYTES / 1e6} MB at most.`
        : error.message;
    reply.code(status).send({ error: status >= 500 ? 'Unavailable.' : message });
  });

  app.get('/health', { schema: { response: { 200: HealthReply, ...FAILURES } } }, async () => {
    await database.query('select 1');
    return { ok: true };
  });
  const latestRates = createLatestRates({
    database,
    sources,
    now,
    warn: (error) => app.log.warn(`A price source failed: ${error}`),
  });
  await app.register(ratesRoute, { latestRates });
  if (sync) {
    const journals = createJournals(database, sync.databaseKey, now);
    await app.register(syncRoutes, { journals, verifyToken: sync.verifyToken, accountRate });
  } else await app.register(noSyncRoutes);
  if (emulatorHost) await app.register(trialSignInRoutes, { emulatorHost });
  await app.register(webRoutes, { webDir, authDomain });
  return app;
}
