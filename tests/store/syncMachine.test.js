import * as fc from 'fast-check';
import { SIGNED_OUT, step } from '../../src/store/sync/machine.js';
import { SEEDED } from '../support/steps.js';

const event = (type, fields) => fc.record({ type: fc.constant(type), ...fields });
const today = fc.constantFrom('2027-01-05', '2027-01-06');
const chance = fc.double({ min: 0, max: 1, noNaN: true });

const anyEvent = fc.oneof(
  ...['changed', 'nudged', 'asked', 'answered'].map((type) => event(type)),
  ...['left', 'returned'].map((type) => event(type, { now: fc.nat(3_600_000) })),
  event('dayTurned', { today, chance }),
  event('timerFired', { timer: fc.constantFrom('next', 'poll') }),
  event('finished', { hasUnsent: fc.constant(false), hasOthers: fc.boolean() }),
  event('questioned', { question: fc.constant({ kind: 'upload' }) }),
  event('failed', {
    hasUnsent: fc.boolean(),
    problem: fc.constantFrom('offline', 'server', 'busy', 'signInAgain', 'storage'),
    waitMs: fc.constantFrom(0, 0, 5000),
    chance,
  }),
);

/** Plays the engine, passing over the events that could not happen. */
function play(events, check) {
  const world = { state: SIGNED_OUT, timers: new Set(), exchanges: 0 };
  for (const next of [{ type: 'signedIn', today: '2027-01-05' }, ...events]) {
    if (next.type === 'timerFired' && !world.timers.delete(next.timer)) continue;
    if (['finished', 'failed', 'questioned'].includes(next.type)) {
      if (world.exchanges === 0) continue;
      world.exchanges--;
    }
    const { state, effects } = step(Object.freeze(world.state), next);
    world.state = state;
    for (const { type, timer, ms } of effects) {
      if (type === 'exchange') world.exchanges++;
      else if (ms === null) world.timers.delete(timer);
      else world.timers.add(timer);
    }
    check(world);
  }
}

const always = (check) =>
  fc.assert(
    fc.property(fc.array(anyEvent, { maxLength: 60, size: 'max' }), (events) =>
      play(events, check),
    ),
    SEEDED,
  );

test('one exchange runs at a time, and none while it waits for the user or the server', () =>
  always(({ state, exchanges }) => expect(exchanges).toBe(state.phase === 'running' ? 1 : 0)));

test('what is left to do always has a timer that will do it', () =>
  always(({ state: { phase, hasUnsent, wantsPull }, timers }) => {
    const isStuck =
      ['idle', 'barred'].includes(phase) && (hasUnsent || wantsPull) && !timers.has('next');
    expect(isStuck).toBe(false);
  }));

test('it never polls in the background', () =>
  always(({ state, timers }) => expect(timers.has('poll')).toBe(state.leftAt === null)));

test('signed out, no event does anything', () =>
  fc.assert(
    fc.property(anyEvent, (next) => {
      expect(step(SIGNED_OUT, next)).toEqual({ state: SIGNED_OUT, effects: [] });
    }),
    SEEDED,
  ));
