import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { MAX_REQUEST_BYTES, STANDING_HEADER } from '@ibadet/core/protocol.js';
import Fastify, { LogController } from 'fastify';
import { createLatestRates } from './rates/latestRates.js';
import { Refusal } from './refusal.js';
import { ratesRoute } from './routes/rates.js';
import { syncRoutes } from './routes/sync.js';
import { trialSignInRoutes } from './routes/trialSignIn.js';
import { webRoutes } from './routes/web.js';
import { securityHeaders } from './securityHeaders.js';
import { createJournals } from './sync/journals.js';

/** From one address, which on a mobile network many people share. */
const MAX_REQUESTS_A_MINUTE = 6000;

/**
 * @param {object} services
 * @param {import('./database/database.js').Database} services.database
 * @param {import('./rates/sources.js').Source[]} services.sources
 * @param {string} services.webDir
 * @param {import('./auth/tokens.js').VerifyToken} [services.verifyToken] Without it, there is no sync.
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
  verifyToken,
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
    trustProxy: trustedProxies ?? false,
  });
  await app.register(helmet, securityHeaders(authDomain));
  await app.register(rateLimit, { max: MAX_REQUESTS_A_MINUTE, timeWindow: 60_000 });
  await app.register(compress);
  // A web build that is hosted elsewhere may ask too. No request carries a cookie.
  await app.register(cors, {
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: [STANDING_HEADER, 'retry-after'],
    maxAge: 86_400,
  });

  // An error's own message could name the database's address.
  app.setErrorHandler((/** @type {import('fastify').FastifyError} */ error, _, reply) => {
    const status = error.statusCode ?? 503;
    // A database error's details can quote a row.
    if (status >= 500) app.log.error(`${error.code ?? error.name}: ${error.message}`);
    if (error instanceof Refusal) reply.headers(error.headers);
    reply.code(status).send({ error: status >= 500 ? 'Unavailable.' : error.message });
  });

  app.get('/health', async () => {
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
  await app.register(syncRoutes, {
    journals: createJournals(database, now),
    verifyToken,
    accountRate,
  });
  if (emulatorHost) await app.register(trialSignInRoutes, { emulatorHost });
  await app.register(webRoutes, { webDir });
  return app;
}
