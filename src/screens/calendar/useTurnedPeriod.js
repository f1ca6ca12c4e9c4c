import { useState } from 'react';

/**
 * The period on show: the current one until the user turns to another, and again once the date has
 * moved into a new one.
 * @template Period
 * @param {Period} current
 * @param {unknown} [visit] When this changes, it returns to the current period too.
 * @returns {[Period, (period: Period) => void]}
 */
export function useTurnedPeriod(current, visit) {
  const currentKey = JSON.stringify(current);
  const [turn, setTurn] = useState(
    /** @type {{ to: Period, currentKey: string, visit: unknown } | null} */ (null),
  );
  const stands = turn?.currentKey === currentKey && turn.visit === visit;
  return [stands ? turn.to : current, (to) => setTurn({ to, currentKey, visit })];
}
