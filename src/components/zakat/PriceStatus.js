import { StyleSheet, View } from 'react-native';
import { priceText, zakatText } from '../../strings/zakat.js';
import { IS_NARROW, SMALL_LINE_HEIGHT } from '../theme.js';
import { InlineNote } from '../ui/InlineNote.js';

/**
 * Where the prices come from and when, or why "Hesapla" must wait. It keeps its room as that changes.
 * @param {object} props
 * @param {import('@ibadet/core/domain/zakat/rates.js').Rates | null} props.rates
 * @param {'asking' | 'done' | 'failed'} props.progress
 * @param {import('@ibadet/core/domain/zakat/assets.js').PriceKey[]} props.missing
 * @param {boolean} props.allTyped
 * @param {number} props.utcOffset
 */
export function PriceStatus({ rates, progress, missing, allTyped, utcOffset }) {
  const failed = progress === 'failed';
  let sentences;
  if (allTyped) sentences = [priceText.allTyped];
  else if (rates)
    sentences = [`${priceText.asOf(rates, utcOffset)}.`, failed && priceText.notRefreshed];
  else sentences = [failed ? priceText.none : priceText.asking];
  if (missing.length > 0) sentences.push(zakatText.missingPrices(missing));
  return (
    <View style={styles.status}>
      <InlineNote>{sentences.filter(Boolean).join(' ')}</InlineNote>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: (IS_NARROW ? 3 : 2) * SMALL_LINE_HEIGHT, justifyContent: 'center' },
});
