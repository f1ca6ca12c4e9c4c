import { PRICE_KEYS } from '@ibadet/core/domain/zakat/assets.js';
import { priceText } from '../../strings/zakatPrices.js';
import { Card } from '../ui/Card.js';
import { FigureList } from '../ui/FigureList.js';
import { Text } from '../ui/Text.js';

/**
 * @param {object} props
 * @param {import('@ibadet/core/domain/zakat/prices.js').Prices} props.prices
 * @param {import('@ibadet/core/domain/zakat/assets.js').PriceKey[]} props.needed Listed even if missing.
 * @param {import('react').ReactNode} [props.children]
 */
export function PriceCard({ prices, needed, children }) {
  const listed = PRICE_KEYS.filter((key) => needed.includes(key) || prices[key]?.typedOn);
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="heading">
        {priceText.heading}
      </Text>
      <FigureList figures={listed.map((key) => priceText.line(key, prices[key]))} />
      {children}
    </Card>
  );
}
