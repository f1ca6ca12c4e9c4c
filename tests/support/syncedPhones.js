// Real stores, signed in to the real server.
import { begin, launch } from './journal.js';
import { manualClock, memoryStorage } from './standIns.js';
import { anotherServer, connection, newUid } from './syncServer.js';

export const TODAY = '2027-01-05';
export const MINUTE_MS = 60_000;

export async function signIn(journal, uid) {
  await journal.signIn('google', uid);
  await journal.catchUp();
}

/** A phone that has finished the guide today, or holds `stored`. */
export async function phone({ stored, server, ...services } = {}) {
  const line = connection(server);
  const all = { ...line.services, ...services };
  const journal = stored
    ? await launch({ storage: memoryStorage(stored), ...all })
    : await begin(TODAY, 'male', all);
  return [journal, line];
}

/**
 * One clock for a server and its phones.
 * @returns what `phone` takes to join it
 */
export async function household() {
  const clock = manualClock(TODAY);
  return { clock, server: { app: await anotherServer({ now: clock.now }) } };
}

export async function twoPhones(home) {
  const uid = newUid();
  const [first, firstLine] = await phone(home);
  const [second, secondLine] = await phone({ stored: {}, ...home });
  await signIn(first, uid);
  await signIn(second, uid);
  return { uid, first, firstLine, second, secondLine };
}

/** Takes the requests made so far. */
export const methodsOf = (line) => line.requests.splice(0).map(({ method }) => method);
