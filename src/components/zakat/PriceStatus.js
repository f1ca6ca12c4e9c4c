import { oldPrices, pricesNeededBy } from '@ibadet/core/domain/zakat/prices.js';
import { StyleSheet, View } from 'react-native';
import { priceText } from '../../strings/zakatPrices.js';
import { SMALL_LINE_HEIGHT } from '../theme.js';
import { InlineNote } from '../ui/InlineNote.js';

/**
 * Where and when each price in use comes from, which are old, and which are missing.
 * @param {object} props
 * @param {readonly import('@ibadet/core/domain/zakat/assets.js').Asset[]} props.assets
 * @param {import('@ibadet/core/domain/zakat/prices.js').Prices} props.prices
 * @param {{ today: import('@ibadet/core/domain/calendar/days.js').Day, utcOffset: number }} props.time
 * @param {'asking' | 'done' | 'failed'} [props.progress]
 */
export function PriceStatus({ assets, prices, time, progress = 'done' }) {
  const needed = pricesNeededBy(assets);
  const missing = needed.filter((key) => !prices[key]);
  const old = oldPrices(assets, prices, time);
  const usesLive = needed.some((key) => prices[key]?.live);
  const isWithoutLive = missing.length > 0 && !usesLive;
  const sentences = [
    priceText.origins(
      needed,
      prices,
      assets.some(({ own }) => own),
      time.utcOffset,
    ),
    usesLive && progress === 'failed' && priceText.notRefreshed,
    isWithoutLive && { asking: priceText.asking, failed: priceText.none, done: '' }[progress],
    missing.length > 0 && priceText.missing(missing),
  ];
  return (
    <>
      <View style={styles.status}>
        <InlineNote>{sentences.filter(Boolean).join(' ')}</InlineNote>
      </View>
      {old.length > 0 && <InlineNote kind="warning">{priceText.old(old)}</InlineNote>}
    </>
  );
}

// Room for the longer line, so that the prices' arrival moves nothing.
const styles = StyleSheet.create({
  status: { minHeight: 2 * SMALL_LINE_HEIGHT, justifyContent: 'center' },
});
