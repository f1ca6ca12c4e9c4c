import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../strings/amounts.js';
import { assetText, nameAsset, nameKind, workingOf } from '../../strings/assets.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Row.js';
import { TapCover } from '../ui/TapCover.js';
import { Text } from '../ui/Text.js';

/**
 * An asset with its value, how that comes about, and its hawl.
 * @param {object} props
 * @param {import('@ibadet/core/domain/zakat/assessment.js').Line} props.line
 * @param {import('@ibadet/core/domain/calendar/days.js').Day} props.day The day of the valuation.
 * @param {() => void} [props.onPress]
 */
export function AssetRow({ line, day, onPress }) {
  const { asset, hawlDone, hawlOn } = line;
  const [name, value] = [nameAsset(asset), formatMoney(line.value)];
  const working = [name !== nameKind(asset) && nameKind(asset), workingOf(line)]
    .filter(Boolean)
    .join(' · ');
  const priceAge = asset.own && assetText.priceAge(asset.own.pricedOn, day);
  const completes = !hawlDone && hawlOn && assetText.hawlOn(hawlOn);
  const hawl = hawlDone ? assetText.hawlDone : assetText.hawlPending;
  const tone = hawlDone ? 'primary' : 'gold';
  const spoken = [name, value, working, priceAge, asset.note, completes, hawl]
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={styles.card}>
      <View aria-hidden={Boolean(onPress)} style={styles.words}>
        <Row spread style={styles.line}>
          <Text variant="heading" style={styles.text}>
            {name}
          </Text>
          <Text variant="label" style={styles.text}>
            {value}
          </Text>
        </Row>
        {working ? (
          <Text variant="small" tone="onSurfaceVariant">
            {[working, priceAge].filter(Boolean).join(' · ')}
          </Text>
        ) : null}
        {asset.note ? <Text variant="small">{asset.note}</Text> : null}
        <View style={styles.hawl}>
          <Icon name={hawlDone ? 'check' : 'timer-sand'} size={15} tone={tone} />
          <Text variant="small" tone={tone} style={styles.text}>
            {assetText.hawlShown(hawlDone, hawlOn)}
          </Text>
        </View>
      </View>
      {onPress && <TapCover aria-label={spoken} onPress={onPress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 10 },
  words: { gap: 3 },
  line: { rowGap: 0 },
  text: { flexShrink: 1 },
  hawl: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
