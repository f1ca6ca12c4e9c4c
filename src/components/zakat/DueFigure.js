import { View } from 'react-native';
import { formatMoney } from '../../strings/amounts.js';
import { zakatText } from '../../strings/zakat.js';
import { Text } from '../ui/Text.js';

/** What a calculation came to and, if that is nothing, why.
 * @param {{ name: string, result: import('@ibadet/core/domain/zakat/reckoning.js').Result }} props */
export function DueFigure({ name, result }) {
  const [due, why] = [formatMoney(result.sums.due), zakatText.whyNothingDue(result)];
  return (
    <View>
      <View accessible role="group" aria-label={`${name}: ${due}`}>
        <Text variant="small" tone="onSurfaceVariant">
          {name}
        </Text>
        <Text variant="sum" tone="primary">
          {due}
        </Text>
      </View>
      {why && (
        <Text variant="label" tone="gold">
          {why}
        </Text>
      )}
    </View>
  );
}
