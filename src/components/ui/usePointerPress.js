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

/** Takes back the last pressed look, or calls it off if it is still to come. */
let release = () => {};

// A touch leaves its control by lifting, by scrolling, or when a swipe takes it over.
window.addEventListener('lostpointercapture', () => release(), true);

// React walks the whole tree twice for each event, and no control needs these four of a finger's.
/** @param {globalThis.PointerEvent} event */
const keepFromReact = (event) => event.pointerType === 'touch' && event.stopPropagation();
window.addEventListener('pointerover', keepFromReact, true);
window.addEventListener('pointerout', keepFromReact, true);
window.addEventListener('gotpointercapture', keepFromReact, true);
window.addEventListener('lostpointercapture', keepFromReact, true);

/** A finger that lands to scroll has moved on by then, and makes no control flash. */
const PRESSED_AFTER_MS = 50;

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

  // The look never holds up what the tap does.
  function press() {
    release();
    const timer = setTimeout(() => {
      startTransition(() => setPressed(true));
      release = () => startTransition(() => setPressed(false));
    }, PRESSED_AFTER_MS);
    release = () => clearTimeout(timer);
  }

  const handlers = {
    /** @param {PointerEvent} event */
    onPointerDown({ pointerType }) {
      touch.current =
        pointerType === 'touch' && performance.now() - scrolledAt > STILL_MS ? 'down' : null;
      press();
    },
    /** @param {PointerEvent} event */
    onPointerUp(event) {
      release();
      if (!actsOnLift || touch.current !== 'down' || !isWithinTarget(event)) return;
      touch.current = 'acted';
      onPress(event);
    },
    onPointerLeave: () => release(),
    /** Calls off the click of a lift that has acted. @param {TouchEvent} event */
    onTouchEnd: (event) => touch.current === 'acted' && event.cancelable && event.preventDefault(),
    /** A key's click has no count. @param {MouseEvent} event */
    onClick: (event) => (touch.current !== 'acted' || event.detail === 0) && onPress(event),
  };
  return { pressed, handlers };
}
