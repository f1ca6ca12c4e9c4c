// A press in a browser.
import { startTransition, useRef, useState } from 'react';

/** @import { MouseEvent, PointerEvent, TouchEvent } from 'react' */

/** A touch this soon after a scroll may be meant to stop it. Only the browser knows, and then sends no click. */
const STILL_MS = 200;

let scrolledAt = -Infinity;
window.addEventListener('scroll', () => (scrolledAt = performance.now()), {
  capture: true,
  passive: true,
});

/** @param {PointerEvent} event */
function isWithinTarget({ currentTarget, clientX: x, clientY: y }) {
  const { left, right, top, bottom } = currentTarget.getBoundingClientRect();
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** @param {(event: MouseEvent) => void} onPress
 * @param {boolean} actsOnLift As on a phone, a finger acts as it lifts: a frame or two before its click. */
export function usePointerPress(onPress, actsOnLift) {
  const [pressed, setPressed] = useState(false);
  const touch = useRef(/** @type {'down' | 'acted' | null} */ (null));
  /** The pressed look never holds up what the tap does. @param {boolean} isDown */
  const showPressed = (isDown) => startTransition(() => setPressed(isDown));

  const handlers = {
    /** @param {PointerEvent} event */
    onPointerDown({ pointerType }) {
      touch.current =
        pointerType === 'touch' && performance.now() - scrolledAt > STILL_MS ? 'down' : null;
      showPressed(true);
    },
    /** @param {PointerEvent} event */
    onPointerUp(event) {
      showPressed(false);
      if (!actsOnLift || touch.current !== 'down' || !isWithinTarget(event)) return;
      touch.current = 'acted';
      onPress(event);
    },
    onPointerLeave: () => showPressed(false),
    /** Calls off the click of a lift that has acted. @param {TouchEvent} event */
    onTouchEnd: (event) => touch.current === 'acted' && event.cancelable && event.preventDefault(),
    /** A key's click has no count. @param {MouseEvent} event */
    onClick: (event) => (touch.current !== 'acted' || event.detail === 0) && onPress(event),
  };
  return { pressed, handlers };
}
