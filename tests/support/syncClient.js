// Bare requests to the sync routes.
import { zeroPad } from '@ibadet/core/domain/calendar/days.js';
import { readVersion, REPLY_HEADERS } from '@ibadet/core/protocol.js';
import { cloud, google, newUid } from './syncServer.js';

export const KEY = 'pft:month:2027-01';
export const tick = (date, field = 'sabahFarz') => ({
  [KEY]: { [field]: `${zeroPad(date)}GT_o4W` },
});

export function client(uid = newUid(), app = cloud.app) {
  const headers = {
    authorization: `Bearer ${google.tokenFor(uid)}`,
    'content-type': 'application/json',
  };
  const post = (body) => app.inject({ method: 'POST', url: '/sync', headers, body });
  return {
    uid,
    post,
    push: (pages, since = 0, epoch = 0) => post({ since, epoch, pages }),
    pull: (query = 'since=0') => app.inject({ url: `/sync?${query}`, headers }),
    erase: (query = '') =>
      app.inject({
        method: 'DELETE',
        url: `/me/data${query}`,
        headers: { authorization: headers.authorization },
      }),
  };
}

export const versionIn = (reply) => readVersion(reply.headers[REPLY_HEADERS.version]);
