import { isFasted } from '@ibadet/core/domain/fasting/fasts.js';
import { Icon } from '../ui/Icon.js';

/** @import { FastOutcome } from '@ibadet/core/domain/fasting/fastStats.js' */

/** @type {Record<FastOutcome, import('../ui/Icon.js').IconName>} */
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
