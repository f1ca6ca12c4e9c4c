// The three requests, made as one user.
import { isObject } from '@ibadet/core/journal/json.js';
import {
  MY_DATA_PATH,
  readPages,
  readVersion,
  REPLY_HEADERS,
  STATUS_DELETED,
  STATUS_DELETION_FORGOTTEN,
  SYNC_PATH,
  writePages,
} from '@ibadet/core/protocol.js';
import { OtherEpochError, SyncError } from './problems.js';

/**
 * @import { Pages } from '@ibadet/core/journal/pages.js'
 * @import { AccountVersion } from '@ibadet/core/protocol.js'
 * @import { RequestOptions, Services } from '../services.js'
 * @import { SyncProblem } from './problems.js'
 */
/** @typedef {{ version: AccountVersion, pages: Pages, remaining: number, accountBytes: number, hasOthers: boolean }} Received */
/** @typedef {ReturnType<typeof cloudOf>} Cloud */

const DEFAULT_WAIT_SECONDS = 60;

/** @type {Record<number, SyncProblem | undefined>} */
const PROBLEMS = { 401: 'signInAgain', 413: 'full', 429: 'busy' };

/**
 * @param {unknown} cause
 * @returns {never}
 */
function offline(cause) {
  throw new SyncError('offline', { cause });
}

/**
 * @param {Services} services
 * @param {string} uid
 * @param {string} device
 */
export function cloudOf({ auth, request }, uid, device) {
  /**
   * @param {string} path
   * @param {RequestOptions} options
   * @param {boolean} refresh
   */
  async function attempt(path, options, refresh) {
    const user = await auth?.currentUser().catch(offline);
    // Another tab may have signed someone else in.
    if (user?.uid !== uid) throw new SyncError('signInAgain');
    const token = await user.getToken(refresh).catch(offline);
    return request(path, { ...options, token, device }).catch(offline);
  }

  /**
   * @param {string} path
   * @param {RequestOptions} options
   * @returns {Promise<Received>}
   */
  async function send(path, options) {
    let reply = await attempt(path, options, false);
    if (reply.status === 401) reply = await attempt(path, options, true);
    const { status, header } = reply;
    const json = status === 204 ? { pages: {}, remaining: 0 } : reply.json;

    const version = readVersion(header(REPLY_HEADERS.version));
    if (version && [STATUS_DELETED, STATUS_DELETION_FORGOTTEN].includes(status))
      throw new OtherEpochError(version.epoch, Number(header(REPLY_HEADERS.deletedAgo)));
    if (!version || !isObject(json)) {
      const waitMs =
        status === 429 ? 1000 * (Number(header('retry-after')) || DEFAULT_WAIT_SECONDS) : 0;
      throw new SyncError(PROBLEMS[status] ?? 'server', { waitMs });
    }
    // The server has checked these records, so only a later version can have written them.
    const pages = readPages(json.pages);
    if (!pages) throw new SyncError('appOutdated');
    return {
      version,
      pages,
      remaining: Number(json.remaining),
      accountBytes: Number(header(REPLY_HEADERS.accountBytes)),
      hasOthers: header(REPLY_HEADERS.otherDevices) === '1',
    };
  }

  return {
    /**
     * @param {number} since
     * @param {number} epoch
     */
    pull: (since, epoch) => send(`${SYNC_PATH}?since=${since}&epoch=${epoch}`, {}),

    /**
     * @param {number} since
     * @param {number} epoch
     * @param {Pages} pages
     */
    push: (since, epoch, pages) =>
      send(SYNC_PATH, { method: 'POST', body: { since, epoch, pages: writePages(pages) } }),

    /** @param {number} [forgotten] The epoch of a deletion to repeat. */
    erase: (forgotten) =>
      send(MY_DATA_PATH + (forgotten ? `?epoch=${forgotten}` : ''), { method: 'DELETE' }),
  };
}
