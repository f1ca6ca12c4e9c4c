// The second half of a double tap lands where the first did. If the first opened, closed or moved
// something, another control is there by then, and must not take it. A quick tap on a neighbour that
// was there all along does count.

export const WITHIN_MS = 450;
const WITHIN_DP = 30;

/**
 * @typedef {object} Control
 * @property {string} layer Its screen or dialog.
 * @property {string} [name]
 * @property {number} tapsBefore How many taps there had been when it appeared, or took its name.
 */
/** @typedef {{ getBoundingClientRect?: () => { x: number, y: number, height: number } }} Element */
/** @typedef {{ control: Control, x: number, y: number, time: number, hasMoved: () => boolean }} Tap */

/** @type {Tap | null} */
let lastTap = null;
let tapCount = 0;

/**
 * @param {string} layer
 * @param {string} [name]
 * @returns {Control}
 */
export const newControl = (layer, name) => ({ layer, name, tapsBefore: tapCount });

/** How far down the window the last tap was. */
export const lastTapDepth = () => lastTap?.y ?? 0;

/**
 * @param {Element | undefined} element
 * @returns what tells whether it has moved or gone since
 */
function watch(element) {
  const before = element?.getBoundingClientRect?.();
  return () => {
    const now = element?.getBoundingClientRect?.();
    return !before || now?.x !== before.x || now.y !== before.y || now.height !== before.height;
  };
}

/**
 * @param {Control} control
 * @param {import('react-native').GestureResponderEvent} event
 * @returns {'aimed' | 'repeat' | 'stray'} A double tap's second half is a `repeat` on the same control.
 */
export function judgeTap(control, { nativeEvent, currentTarget, timeStamp: time }) {
  // A press by the keyboard or a screen reader has no coordinates.
  const { pageX: x, pageY: y } = nativeEvent ?? {};
  if (!x && !y) return 'aimed';
  const isQuick =
    lastTap &&
    Math.abs(time - lastTap.time) < WITHIN_MS &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < WITHIN_DP;
  const first = isQuick ? lastTap : null;
  if (first && first.control !== control) {
    const wasThere =
      control.layer === first.control.layer && control.tapsBefore < tapCount && !first.hasMoved();
    if (!wasThere) return 'stray';
  }
  lastTap = { control, x, y, time, hasMoved: watch(/** @type {Element} */ (currentTarget)) };
  tapCount++;
  return first?.control === control ? 'repeat' : 'aimed';
}
