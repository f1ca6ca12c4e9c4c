import { balanceOf } from '@ibadet/core/domain/zakat/calculations.js';
import { formatMoney } from '../../strings/amounts.js';
import { formatDay } from '../../strings/dates.js';
import { historyText, paymentText, zakatText } from '../../strings/zakat.js';
import { zakatTitles } from '../../strings/zakatTitles.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { FigureList } from '../ui/FigureList.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

/**
 * A saved calculation: what was due, what is paid, and what is left.
 * @param {object} props
 * @param {import('@ibadet/core/domain/zakat/calculations.js').Calculation} props.calculation
 * @param {import('@ibadet/core/domain/zakat/calculations.js').Payment[]} props.payments Its own.
 * @param {() => void} props.onPay
 * @param {() => void} props.onOpen
 */
export function CalculationCard({ calculation: { day, sums, verdict }, payments, onPay, onOpen }) {
  const { paid, rest, isOverpaid } = balanceOf(sums.due, payments);
  return (
    <Card>
      <Row spread>
        <Text role="heading" aria-level={2} variant="subtitle">
          {formatDay(day)}
        </Text>
        {verdict !== 'due' && (
          <Text variant="smallLabel" tone="gold">
            {zakatText.verdicts[verdict]}
          </Text>
        )}
      </Row>
      <FigureList
        figures={[
          [zakatTitles.zakat, formatMoney(sums.due)],
          [paymentText.paid, formatMoney(paid)],
          [isOverpaid ? paymentText.overpaid : paymentText.left, formatMoney(rest)],
        ]}
      />
      <Row spread>
        <Button
          kind="plain"
          label={historyText.details}
          spoken={`${historyText.details}, ${formatDay(day)}`}
          onPress={onOpen}
        />
        <Button
          kind="tonal"
          label={paymentText.add}
          spoken={`${paymentText.add}, ${formatDay(day)}`}
          onPress={onPay}
        />
      </Row>
    </Card>
  );
}
