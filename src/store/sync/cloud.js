// The three requests, made as one user.
import { isObject } from '@ibadet/core/journal/json.js';
import {
  MY_DATA_PATH,
  STANDING_HEADER,
  STATUS_DELETED,
  STATUS_DELETION_FORGOTTEN,
  SYNC_PATH,
  readPages,
  readStanding,
  writePages,
} from '@ibadet/core/protocol.js';
import { SyncError } from './syncStatus.js';

/**
 * @import { Pages } from '@ibadet/core/journal/pages.js'
 * @import { Standing } from '@ibadet/core/protocol.js'
 * @import { RequestOptions, Services } from '../services.js'
 * @import { SyncProblem } from './syncStatus.js'
 */
/** @typedef {{ standing: Standing, pages: Pages, remaining: number }} Received */
/** @typedef {ReturnType<typeof cloudOf>} Cloud */

const DEFAULT_WAIT_SECONDS = 60;

/** @type {Record<number, SyncProblem | undefined>} */
const PROBLEMS = { 401: 'signInAgain', 413: 'full', 429: 'busy' };

/** The phone and the server disagree on when the cloud data was last deleted. */
export class OtherEpochError extends Error {
  /** @param {number} epoch The server's. */
  constructor(epoch) {
    super('The server is in another epoch.');
    this.epoch = epoch;
  }
}

/** @param {unknown} cause @returns {never} */
function offline(cause) {
  throw new SyncError('offline', { cause });
}

/** @param {Services} services @param {string} uid */
export function cloudOf({ auth, request }, uid) {
  /** @param {string} path @param {RequestOptions} options @param {boolean} refresh */
  async function attempt(path, options, refresh) {
    const user = await auth?.currentUser().catch(offline);
    // Another tab may have signed someone else in.
    if (user?.uid !== uid) throw new SyncError('signInAgain');
    return request(path, { ...options, token: await user.getToken(refresh).catch(offline) }).catch(
      offline,
    );
  }

  /** @param {string} path @param {RequestOptions} options @returns {Promise<Received>} */
  async function send(path, options) {
    let reply = await attempt(path, options, false);
    if (reply.status === 401) reply = await attempt(path, options, true);
    const { status, header, json } = reply;

    const standing = readStanding(header(STANDING_HEADER));
    if (standing && [STATUS_DELETED, STATUS_DELETION_FORGOTTEN].includes(status))
      throw new OtherEpochError(standing.epoch);
    if (standing && status === 204) return { standing, pages: new Map(), remaining: 0 };
    if (!standing || !isObject(json)) {
      const waitMs =
        status === 429 ? 1000 * (Number(header('retry-after')) || DEFAULT_WAIT_SECONDS) : 0;
      throw new SyncError(PROBLEMS[status] ?? 'server', { waitMs });
    }
    // The server has checked these records, so only a later version can have written them.
    const pages = readPages(json.pages);
    if (!pages) throw new SyncError('appOutdated');
    return { standing, pages, remaining: Number(json.remaining) };
  }

  return {
    /** @param {number} since @param {number} epoch */
    pull: (since, epoch) => send(`${SYNC_PATH}?since=${since}&epoch=${epoch}`, {}),

    /** @param {number} since @param {number} epoch @param {Pages} pages */
    push: (since, epoch, pages) =>
      send(SYNC_PATH, { method: 'POST', body: { since, epoch, pages: writePages(pages) } }),

    /** @param {number} [forgotten] The epoch of a deletion to repeat. */
    erase: (forgotten) =>
      send(MY_DATA_PATH + (forgotten ? `?epoch=${forgotten}` : ''), { method: 'DELETE' }),
  };
}
