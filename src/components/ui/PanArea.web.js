import { useRef } from 'react';

/** Pointer events do here what gesture-handler does on phones, at 50 kB less.
 * @param {import('./PanArea.js').PanProps} props */
export function PanArea({ slack, onMove, onEnd, children }) {
  const drag = useRef(/** @type {{ x: number, y: number, isOn: boolean } | null} */ (null));

  /** @param {import('react').PointerEvent} event */
  function move({ clientX, clientY, buttons, currentTarget, pointerId }) {
    const start = drag.current;
    if (!start || !buttons) return;
    if (!start.isOn) {
      if (Math.abs(clientX - start.x) < slack || Math.abs(clientY - start.y) > 2 * slack) return;
      start.isOn = true;
      currentTarget.setPointerCapture(pointerId);
    }
    onMove(clientX - start.x);
  }

  /** @param {import('react').PointerEvent} event */
  function end({ type, clientX }) {
    if (drag.current?.isOn) onEnd(type === 'pointerup' ? clientX - drag.current.x : 0);
    drag.current = null;
  }

  return (
    <div
      className="box pan-area"
      onPointerDown={({ clientX: x, clientY: y }) => (drag.current = { x, y, isOn: false })}
      onPointerMove={move}
      onPointerUp={end}
      onPointerCancel={end}
    >
      {children}
    </div>
  );
}
