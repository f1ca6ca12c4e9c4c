import { View } from 'react-native';
import { formatMoney } from '../../strings/amounts.js';
import { zakatText } from '../../strings/zakat.js';
import { zakatTitles } from '../../strings/zakatTitles.js';
import { Card } from '../ui/Card.js';
import { FigureList } from '../ui/FigureList.js';
import { InlineNote } from '../ui/InlineNote.js';
import { Text } from '../ui/Text.js';

/**
 * A calculation's sums, line by line.
 * @param {object} props
 * @param {Omit<import('@ibadet/core/domain/zakat/calculations.js').Calculation, 'savedAt'>} props.calculation
 * @param {string} props.paidLastYear
 * @param {import('react').ReactNode} [props.children]
 */
export function WorkingCard({ calculation, paidLastYear, children }) {
  const { sums, verdict } = calculation;
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="subtitle">
        {zakatText.result}
      </Text>
      <FigureList figures={zakatText.working(calculation)} />
      <View accessible role="group" aria-label={`${zakatTitles.zakat}: ${formatMoney(sums.due)}`}>
        <Text variant="small" tone="onSurfaceVariant">
          {zakatTitles.zakat}
        </Text>
        <Text variant="sum" tone="primary">
          {formatMoney(sums.due)}
        </Text>
      </View>
      {verdict !== 'due' && (
        <Text variant="label" tone="gold">
          {zakatText.verdicts[verdict]}
        </Text>
      )}
      <InlineNote>{zakatText.paidLastYear(paidLastYear)}</InlineNote>
      {children}
    </Card>
  );
}
