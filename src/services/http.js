const TIMEOUT_MS = 10_000;

/** @param {string | undefined} server Its address; empty for the page's own, and undefined if there is none.
 * @returns {import('../store/services.js').Services['getJson']} */
export const jsonGetterFor = (server) => async (path) => {
  if (server === undefined) throw new Error('This build has no server address.');
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const reply = await fetch(server.replace(/\/$/, '') + path, {
      signal: timeout.signal,
      credentials: 'omit',
    });
    if (!reply.ok) throw new Error(`${path} answered ${reply.status}.`);
    return await reply.json();
  } finally {
    clearTimeout(timer);
  }
};
