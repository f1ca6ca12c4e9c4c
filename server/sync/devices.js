// Whether an account has more than one device. That needs no list of them: only the last device, when
// it was seen, and when any other was.

/** @typedef {{ lastDevice: string, lastSeenAt: number, otherSeenAt: number }} Sightings */

const DAY_MS = 86_400_000;
const REMEMBERED_MS = 30 * DAY_MS;

/**
 * @param {Sightings} sightings
 * @param {string} device
 * @param {number} now
 */
export const hasOtherDevices = ({ lastDevice, lastSeenAt, otherSeenAt }, device, now) =>
  now - (device === lastDevice ? otherSeenAt : lastSeenAt) < REMEMBERED_MS;

/**
 * One device's requests cost a write only once a day.
 * @param {Sightings} sightings
 * @param {string} device
 * @param {number} now
 */
export const isNewSighting = ({ lastDevice, lastSeenAt }, device, now) =>
  device !== lastDevice || now - lastSeenAt >= DAY_MS;
