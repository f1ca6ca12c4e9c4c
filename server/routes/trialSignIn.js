import * as v from 'valibot';
import { FAILURES } from './declared.js';

/** All that Firebase's client asks of the Auth emulator. */
const PATHS = [
  '/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp',
  '/identitytoolkit.googleapis.com/v1/accounts:lookup',
  '/identitytoolkit.googleapis.com/v1/accounts:delete',
  '/securetoken.googleapis.com/v1/token',
];

/** Both ways, the text is Firebase's own and is passed on unread. */
const schema = { body: v.string(), response: { 200: v.string(), ...FAILURES } };

/**
 * Passes the local trial's sign-in on to the emulator, so that the page calls only its own origin.
 * @param {import('fastify').FastifyInstance} app
 * @param {{ emulatorHost: string }} options
 */
export async function trialSignInRoutes(app, { emulatorHost }) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_, body, done) => done(null, body));

  for (const path of PATHS) {
    app.post(path.replace(':', '::'), { schema }, async (request, reply) => {
      const answer = await fetch(`http://${emulatorHost}${path}?key=trial`, {
        method: 'POST',
        headers: { 'content-type': request.headers['content-type'] ?? '' },
        body: String(request.body),
      });
      return reply
        .code(answer.status)
        .type('application/json')
        .send(await answer.text());
    });
  }
}
