import fastifyStatic from '@fastify/static';
import helmet from 'helmet';
import { securityHeaders } from '../securityHeaders.js';

/** Such a file's name has a hash of its content. */
const HASHED = /[.-][0-9a-f]{32}\.\w+$/;

/**
 * Serves the web export, and its page for any other address that a browser opens.
 * @param {import('fastify').FastifyInstance} app
 * @param {{ webDir: string, authDomain?: string }} options
 */
export async function webRoutes(app, { webDir, authDomain }) {
  // These govern pages. On the API they would only lengthen each tick's reply.
  const secure = helmet(securityHeaders(authDomain));
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));

  await app.register(fastifyStatic, {
    root: webDir,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });

  app.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send({ error: 'Not found.' }),
  );
}
