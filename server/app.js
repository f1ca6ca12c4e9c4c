import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { createLatestRates } from './rates/latestRates.js';
import { ratesRoute } from './routes/rates.js';
import { webRoutes } from './routes/web.js';

const MAX_BODY_BYTES = 1_000_000;

/** From one address, which on a mobile network many people share. */
const MAX_REQUESTS_A_MINUTE = 6000;

const POLICY = {
  defaultSrc: ["'self'"],
  // React Native for Web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/**
 * @param {object} services
 * @param {import('./database/database.js').Database} services.database
 * @param {import('./rates/sources.js').Source[]} services.sources
 * @param {string} services.webDir
 * @param {string} [services.trustedProxies] The addresses of those that may name the client's address.
 * @param {() => number} [services.now]
 * @param {boolean} [services.logger]
 */
export async function buildApp({
  database,
  sources,
  webDir,
  trustedProxies,
  now = Date.now,
  logger = false,
}) {
  // Requests are not logged: an address such as /gun/2027-01-04 tells what someone is doing.
  const app = Fastify({
    logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: trustedProxies ?? false,
  });
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: POLICY },
    hsts: false,
  });
  await app.register(rateLimit, { max: MAX_REQUESTS_A_MINUTE, timeWindow: 60_000 });
  await app.register(compress);

  // An error's own message could name the database's address.
  app.setErrorHandler((/** @type {import('fastify').FastifyError} */ error, _, reply) => {
    const status = error.statusCode ?? 503;
    if (status >= 500) app.log.error(error);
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
  await app.register(webRoutes, { webDir });
  return app;
}
