/** @typedef {{ cause: 'full' | 'keysForgotten' | 'unknown', detail: string }} Failure */

/** Keys that storage listed have gone after a failed read. iOS lists them again after a restart. */
export class KeysForgottenError extends Error {}

// How browsers, Android's SQLite and iOS's Foundation say that there is no room.
const FULL = /QuotaExceeded|disk is full|SQLITE_FULL|No space left|NSCocoaErrorDomain Code=640/i;

/**
 * @param {unknown} error
 * @returns {Failure}
 */
export function describeFailure(error) {
  const detail = String(error);
  if (error instanceof KeysForgottenError) return { cause: 'keysForgotten', detail };
  return { cause: FULL.test(detail) ? 'full' : 'unknown', detail };
}
