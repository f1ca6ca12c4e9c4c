// A day's two marks. Each state has a shape of its own.
import { isFasted } from '@ibadet/core/domain/fasting/fasts.js';
import { Icon } from '../ui/Icon.js';

/** By the times prayed. */
const SHARES = /** @type {const} */ ([
  'circle-outline',
  'circle-slice-2',
  'circle-slice-3',
  'circle-slice-5',
  'circle-slice-6',
  'circle',
]);

/** @param {Pick<import('@ibadet/core/domain/prayer/daySummary.js').DaySummary, 'state' | 'prayed'> & { size: number }} props */
export function PrayerMark({ state, prayed, size }) {
  if (state === 'exempt') return <Icon name="minus" size={size} tone="primary" />;
  if (state === 'uncounted') return <Icon name="dots-circle" size={size} tone="onSurfaceVariant" />;
  if (state === 'open') return null;
  const name = state === 'vitirMissed' ? 'circle-slice-7' : SHARES[prayed];
  return <Icon name={name} size={size} tone={prayed > 0 ? 'primary' : 'onSurfaceVariant'} />;
}

/** @param {{ fast: import('@ibadet/core/domain/fasting/fasts.js').CountedFast, size: number }} props */
export const FastMark = ({ fast, size }) =>
  isFasted(fast) ? (
    <Icon name="moon-waning-crescent" size={size} tone="gold" />
  ) : (
    <Icon name="close" size={size} tone="onSurfaceVariant" />
  );
