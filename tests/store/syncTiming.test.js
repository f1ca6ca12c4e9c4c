import { begin } from '../support/journal.js';
import { manualClock } from '../support/standIns.js';

const TODAY = '2027-01-05';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A signed-in journal whose server always answers with `status`. */
async function failingWith(status, retryAfter) {
  const user = { uid: 'ayse', email: '', getToken: async () => 'token' };
  const times = [];
  const journal = await begin(TODAY, 'male', {
    clock: { ...manualClock(TODAY), now: () => Date.now() },
    setTimer(fire, ms) {
      const timer = setTimeout(fire, ms);
      return () => clearTimeout(timer);
    },
    auth: { signIn: async () => ({ value: user }), currentUser: async () => user },
    async request() {
      times.push(Date.now());
      return { status, header: (name) => (name === 'retry-after' ? retryAfter : null) };
    },
  });
  journal.start();
  await journal.signIn();
  await jest.advanceTimersByTimeAsync(0);
  return { journal, times };
}

test('failures are retried after 2 s, then twice as long each time, up to 5 minutes, with jitter', async () => {
  const { journal, times } = await failingWith(503);
  journal.setCity('06');
  await jest.advanceTimersByTimeAsync(3_600_000);
  const gaps = times.slice(1).map((time, place) => (time - times[place]) / 1000);
  gaps.slice(0, 7).forEach((gap, place) => expect(Math.floor(gap / 2 ** place)).toBe(2));
  expect(gaps.slice(7).filter((gap) => gap < 200 || gap > 300)).toEqual([]);
  expect(new Set(gaps.slice(7)).size).toBeGreaterThan(5);
  expect(journal.syncStatus().problem).toBe('server');
});

test('after a 429 nothing is sent until its time, whatever the user does', async () => {
  const { journal, times } = await failingWith(429, '40');
  journal.setCity('06');
  await journal.syncNow();
  await jest.advanceTimersByTimeAsync(39_000);
  expect([times.length, journal.syncStatus().problem]).toEqual([1, 'busy']);
  await jest.advanceTimersByTimeAsync(2000);
  expect(times).toHaveLength(2);
});
