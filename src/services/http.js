import { parseJson } from '@ibadet/core/journal/json.js';
import { DEVICE_HEADER } from '@ibadet/core/protocol.js';

const TIMEOUT_MS = 10_000;

/** @param {string | undefined} server Its address; empty for the page's own, and undefined if there is none.
 * @returns {import('../store/services.js').Services['request']} */
export const requesterFor =
  (server) =>
  async (path, { method, token, device, body } = {}) => {
    if (server === undefined) throw new Error('This build has no server address.');
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      const reply = await fetch(server.replace(/\/$/, '') + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(device && { [DEVICE_HEADER]: device }),
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        signal: timeout.signal,
        credentials: 'omit',
      });
      return {
        status: reply.status,
        header: (name) => reply.headers.get(name),
        json: parseJson(await reply.text()),
      };
    } finally {
      clearTimeout(timer);
    }
  };
