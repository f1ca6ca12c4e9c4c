import { isAboveZero } from '@ibadet/core/domain/zakat/years.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../strings/amounts.js';
import { historyText, paymentText, yearText } from '../../strings/zakat.js';
import { zakatTitles } from '../../strings/zakatTitles.js';
import { TOUCH_SIZE } from '../theme.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { FigureList } from '../ui/FigureList.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** @import { Year } from '@ibadet/core/domain/zakat/years.js' */

/**
 * @param {Year} year
 * @returns {[string, string][]}
 */
const figuresOf = ({ due, paid, left, overpaid }) => [
  [zakatTitles.zakat, formatMoney(due)],
  [yearText.paid, formatMoney(paid)],
  isAboveZero(overpaid)
    ? [yearText.overpaid, formatMoney(overpaid)]
    : [yearText.left, formatMoney(left)],
];

/**
 * A year in History. The calculation that gave its due is on show, and the others unfold.
 * @param {object} props
 * @param {string} props.title
 * @param {Year} [props.year] Without one, it only lists the calculations.
 * @param {Year['calculations']} props.calculations
 * @param {number} props.utcOffset
 * @param {(id: string) => void} props.onOpen
 * @param {() => void} props.onPay
 * @param {() => void} props.onDelete
 */
export function YearCard({ title, year, calculations, utcOffset, onOpen, onPay, onDelete }) {
  const [isUnfolded, setUnfolded] = useState(false);
  const first = calculations.find(({ id }) => id === year?.calculationId) ?? calculations.at(0);
  const others = calculations.filter((saved) => saved !== first);
  const shown = first ? [first, ...(isUnfolded ? others : [])] : [];

  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {year && <FigureList figures={figuresOf(year)} />}
      {shown.map(({ id, value }) => {
        const [when, due] = [historyText.when(value, utcOffset), formatMoney(value.sums.due)];
        const isInForce = id === year?.calculationId;
        const spoken = [historyText.details, when, due, isInForce && historyText.inForce];
        return (
          <Touchable
            key={id}
            aria-label={spoken.filter(Boolean).join(', ')}
            onPress={() => onOpen(id)}
            style={styles.line}
          >
            <Icon
              name={isInForce ? 'check' : 'history'}
              size={17}
              tone={isInForce ? 'primary' : undefined}
            />
            <Row spread style={styles.words}>
              <Text variant="small" tone="onSurfaceVariant" style={styles.text}>
                {when}{' '}
              </Text>
              <Text variant="small" style={styles.text}>
                {due}
              </Text>
            </Row>
            <Icon name="chevron-right" />
          </Touchable>
        );
      })}
      <Row spread>
        {others.length > 0 && (
          <Button
            kind="plain"
            icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
            label={historyText.others(others.length)}
            expanded={isUnfolded}
            onPress={() => setUnfolded(!isUnfolded)}
          />
        )}
        {year && !first && year.payments.length === 0 && (
          <Button kind="plain" label={historyText.deleteYear} onPress={onDelete} />
        )}
        {year && isAboveZero(year.left) && (
          <Button
            kind="tonal"
            label={paymentText.add}
            spoken={`${paymentText.add}, ${title}`}
            onPress={onPay}
            style={styles.pay}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 2 },
  title: { marginBottom: 8 },
  line: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flex: 1, rowGap: 0 },
  text: { flexShrink: 1 },
  pay: { marginLeft: 'auto', marginVertical: 8 },
});
