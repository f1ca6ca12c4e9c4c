import { isFasted } from '@ibadet/core/domain/fasting/fasts.js';
import { Icon } from '../ui/Icon.js';

/** @import { FastOutcome } from '@ibadet/core/domain/fasting/fastStats.js' */

/** @type {Record<FastOutcome, import('../ui/Icon.js').IconName>} */
export const FAST_ICONS = {
  kept: 'moon-waning-crescent',
  voluntary: 'moon-waning-crescent',
  forbidden: 'cancel',
  missed: 'close',
  excused: 'pause',
  madeUp: 'history',
  unrecorded: 'help',
};

/** @param {{ outcome: FastOutcome, size: number, style?: import('react-native').TextStyle }} props */
export function FastIcon({ outcome, ...props }) {
  return (
    <Icon
      name={FAST_ICONS[outcome]}
      {...props}
      tone={isFasted(outcome) ? 'gold' : 'onSurfaceVariant'}
    />
  );
}
