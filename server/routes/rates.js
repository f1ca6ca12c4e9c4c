import { RatesSchema } from '@ibadet/core/domain/zakat/rates.js';
import { RATES_PATH } from '@ibadet/core/protocol.js';
import { FAILURES } from './declared.js';

/** It needs no sign-in, and learns nothing of what the user holds.
 * @param {import('fastify').FastifyInstance} app
 * @param {{ latestRates: ReturnType<typeof import('../rates/latestRates.js').createLatestRates> }} services */
export async function ratesRoute(app, { latestRates }) {
  app.get(
    RATES_PATH,
    { schema: { response: { 200: RatesSchema, ...FAILURES } } },
    async (_, reply) => {
      const rates = await latestRates();
      reply.header('cache-control', 'no-store');
      return rates ?? reply.code(503).send({ error: 'No price source has answered yet.' });
    },
  );
}
