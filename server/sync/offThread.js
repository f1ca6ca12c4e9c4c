import { Piscina } from 'piscina';
import { mergePush, readPush } from './jobs.js';

const jobs = { mergePush, readPush };

/** A job this small takes a few milliseconds at worst, and a tick's is far smaller. */
const LARGEST_ON_MAIN_THREAD = 32_000;

/** An account has one job at a time, so with two threads it cannot keep another's waiting. */
const threads = new Piscina({
  filename: new URL('jobs.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10_000,
});

/**
 * Runs a large job on another thread, so that it holds up no other request.
 * @template {keyof typeof jobs} Name
 * @param {Name} name
 * @param {Parameters<(typeof jobs)[Name]>[0]} input
 * @param {number} bytes How much it has to read.
 * @returns {Promise<ReturnType<(typeof jobs)[Name]>>}
 */
export const runJob = async (name, input, bytes) =>
  bytes > LARGEST_ON_MAIN_THREAD
    ? threads.run(input, { name })
    : /** @type {Function} */ (jobs[name])(input);
