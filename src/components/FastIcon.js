import { isFasted } from '../domain/fasts.js';
import { Icon } from './Icon.js';

/** @import { FastOutcome } from '../domain/fastStats.js' */

/** @type {Record<FastOutcome, import('./Icon.js').IconName>} */
export const FAST_ICONS = {
  kept: 'moon-waning-crescent',
  missed: 'close',
  excused: 'pause',
  madeUp: 'history',
  unrecorded: 'help',
};

/** @param {{ outcome: FastOutcome, size: number }} props */
export function FastIcon({ outcome, size }) {
  return (
    <Icon
      name={FAST_ICONS[outcome]}
      size={size}
      tone={isFasted(outcome) ? 'gold' : 'onSurfaceVariant'}
    />
  );
}
