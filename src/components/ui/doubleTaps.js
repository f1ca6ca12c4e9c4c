// The second half of a double tap lands where the first did. If the first opened, closed or moved
// something, another control is there by then, and must not take it. Neighbouring controls lie
// further apart than a finger wanders, so quick taps on different ones all still count.

const WITHIN_MS = 450;
const WITHIN_DP = 30;

/** @typedef {{ control: string, x: number, y: number, time: number }} Tap */

/** @type {Tap | null} */
let lastTap = null;

/**
 * @param {Tap} first
 * @param {Tap} second
 */
const isDoubleTap = (first, second) =>
  Math.abs(second.time - first.time) < WITHIN_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < WITHIN_DP;

/**
 * Whether a press was meant for the control that got it.
 * @param {string} control
 * @param {import('react-native').GestureResponderEvent} event
 */
export function isAimedAt(control, { nativeEvent, timeStamp: time }) {
  // A press by the keyboard or a screen reader has no coordinates.
  const { pageX: x, pageY: y } = nativeEvent ?? {};
  if (!x && !y) return true;
  const tap = { control, x, y, time };
  if (lastTap && lastTap.control !== control && isDoubleTap(lastTap, tap)) return false;
  lastTap = tap;
  return true;
}
