// The shapes of sync's requests and replies.
import { DEVICE_HEADER, pageText, readPages } from '@ibadet/core/protocol.js';
import * as v from 'valibot';

const NOT_A_COUNT = 'since and epoch must be whole numbers.';
const NOT_SOUND = 'pages must hold only sound records of a journal, in 1,000 pages at most.';

const count = v.message(
  v.pipe(v.number(), v.safeInteger(), v.minValue(0), v.maxValue(Date.UTC(2200, 0))),
  NOT_A_COUNT,
);
const countInQuery = v.message(
  v.pipe(v.string(), v.digits(), v.transform(Number), count),
  NOT_A_COUNT,
);

/** Key → field → table. Each page is read into its text, which is cheap to pass between threads. */
const soundPages = v.pipe(
  v.unknown(),
  v.transform(readPages),
  v.check((pages) => pages !== null, NOT_SOUND),
  v.transform((pages) => [...(pages ?? [])].map(([key, page]) => ({ key, text: pageText(page) }))),
);

/** The app of 0.2.0 names no device, so all of its phones count as one. */
export const SyncHeaders = v.looseObject({
  [DEVICE_HEADER]: v.optional(
    v.pipe(v.string(), v.regex(/^[\w~]{0,16}$/, `${DEVICE_HEADER} must be a short id.`)),
    '',
  ),
});

export const PullQuery = v.object({
  since: v.optional(countInQuery, '0'),
  epoch: v.optional(countInQuery, '0'),
});

export const PushBody = v.object(
  { since: count, epoch: count, pages: soundPages },
  'The body must be JSON with since, epoch and pages.',
);

export const EraseQuery = v.object({ epoch: v.optional(countInQuery) });

export const PagesReply = v.object({
  remaining: count,
  pages: v.record(v.string(), v.record(v.string(), v.string())),
});
