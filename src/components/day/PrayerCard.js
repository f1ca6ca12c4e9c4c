import { OGLE_INSTEAD_OF_CUMA, isTicked, partsOf } from '@ibadet/core/domain/prayer/prayers.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { prayerNames, prayerText } from '../../strings/prayers.js';
import { TEXT_SCALE } from '../../theme.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { PartToggle, QuietPartToggle } from './PartToggle.js';

/** @import { Part, Ticks, Time } from '@ibadet/core/domain/prayer/prayers.js' */

const ICONS = /** @type {const} */ ({
  sabah: 'weather-sunset-up',
  ogle: 'white-balance-sunny',
  ikindi: 'weather-sunny',
  aksam: 'weather-sunset-down',
  yatsi: 'weather-night',
});

/**
 * @typedef {object} Props
 * @property {Time} time
 * @property {Ticks} ticks
 * @property {boolean} withCuma
 * @property {boolean} disabled
 * @property {(part: Part, ticked: boolean) => void} onTick
 */

export const PrayerCard = memo(function PrayerCard(/** @type {Props} */ props) {
  const { time, ticks, withCuma, disabled, onTick } = props;
  /** @param {Part} part */
  const toggleProps = (part) => ({ part, ticked: isTicked(ticks, part), disabled, onTick });
  return (
    <Card style={styles.card}>
      <Row style={styles.row}>
        <View style={styles.name}>
          <Icon name={ICONS[time]} size={20} tone="gold" />
          <Text role="heading" aria-level={2} variant="heading">
            {prayerNames[time]}
          </Text>
        </View>
        <Row style={styles.toggles}>
          {partsOf(time, ticks, withCuma).map((part) => (
            <PartToggle key={part.id} {...toggleProps(part)} />
          ))}
        </Row>
      </Row>
      {time === 'ogle' && withCuma && (
        <QuietPartToggle label={prayerText.ogleInstead} {...toggleProps(OGLE_INSTEAD_OF_CUMA)} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 6 },
  row: { columnGap: 2 },
  name: { minWidth: 65 * TEXT_SCALE, flexGrow: 1, alignItems: 'center' },
  toggles: {
    flexGrow: 8,
    flexShrink: 1,
    flexBasis: 208 * TEXT_SCALE,
    gap: 5,
    alignItems: 'stretch',
  },
});
