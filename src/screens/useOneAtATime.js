import { useRef } from 'react';

/** Wraps a task so that taps do nothing while it runs, and for `pauseMs` after.
 * @template {unknown[]} Given
 * @param {(...given: Given) => Promise<void>} task */
export function useOneAtATime(task, pauseMs = 0) {
  const isBusy = useRef(false);
  return async (/** @type {Given} */ ...given) => {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      await task(...given);
    } finally {
      setTimeout(() => (isBusy.current = false), pauseMs);
    }
  };
}
