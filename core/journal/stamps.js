// A stamp orders the edits of one record: tenths of a second since 1970, as six base-64 digits.

/** In ASCII order, so that stamps compare as strings. */
export const DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ_abcdefghijklmnopqrstuvwxyz~';

/** Each digit's value, by its character code. */
const VALUES = Array.from({ length: 128 }, (_, code) => DIGITS.indexOf(String.fromCharCode(code)));

export const STAMP_LENGTH = 6;

/** Matches the stamps up to the year 2129. V8 matches it twice as fast written out as with `{5}`. */
export const STAMP_PATTERN = `[0-9A-Z_a-j]${'[\\w~]'.repeat(STAMP_LENGTH - 1)}`;

const MS_PER_STAMP = 100;

// Thirty years short of the last valid stamp, so that a wild clock leaves room for later edits.
const LATEST_CLOCK = Date.UTC(2100, 0);

/** @param {number} time Milliseconds since 1970. */
export const stampAt = (time) =>
  Math.floor(Math.min(Math.max(time, 0), LATEST_CLOCK) / MS_PER_STAMP);

/** @param {number} stamp */
export const timeOf = (stamp) => stamp * MS_PER_STAMP;

/** @param {number} stamp */
export function encodeStamp(stamp) {
  let text = '';
  for (let rest = stamp; text.length < STAMP_LENGTH; rest = Math.floor(rest / DIGITS.length)) {
    text = DIGITS[rest % DIGITS.length] + text;
  }
  return text;
}

/**
 * @param {string} text
 * @param {number} [start] Where in the text the stamp starts.
 */
export function decodeStamp(text, start = 0) {
  let stamp = 0;
  for (let at = start; at < start + STAMP_LENGTH; at++)
    stamp = stamp * DIGITS.length + VALUES[text.charCodeAt(at)];
  return stamp;
}

const LAST_STAMP = decodeStamp('j~~~~~');

/**
 * The stamp of an edit that replaces `previous`, even if the clock has been set back since.
 * @param {number} previous
 * @param {number} now
 */
export const stampAfter = (previous, now) =>
  Math.min(Math.max(stampAt(now), previous + 1), LAST_STAMP);
