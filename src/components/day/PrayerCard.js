import { isTicked, OGLE_INSTEAD_OF_CUMA, partsOf } from '@ibadet/core/domain/prayer/prayers.js';
import { memo } from 'react';
import { exemptText } from '../../strings/exemption.js';
import { prayerText } from '../../strings/prayers.js';
import { TEXT_SCALE, themedStyles } from '../theme.js';
import { Card } from '../ui/Card.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { PartToggle, QuietPartToggle } from './PartToggle.js';
import { PrayerHeading } from './PrayerHeading.js';

/** @import { Part, Ticks } from '@ibadet/core/domain/prayer/prayers.js' */

/**
 * @typedef {import('./PrayerHeading.js').HeadingProps & {
 *   ticks: Ticks,
 *   isExempt: boolean,
 *   withCuma: boolean,
 *   disabled: boolean,
 *   onTick: (part: Part, ticked: boolean) => void,
 * }} Props
 */

export const PrayerCard = memo(function PrayerCard(/** @type {Props} */ props) {
  const { ticks, isExempt, withCuma, disabled, onTick, ...heading } = props;
  const { time } = heading;
  const styles = useStyles();
  /** @param {Part} part */
  const toggleProps = (part) => ({
    part,
    ticked: isTicked(ticks, part),
    isExempt,
    disabled,
    onTick,
  });
  return (
    <Card style={[styles.card, heading.isCurrent && styles.current, isExempt && styles.exempt]}>
      <Row style={styles.row}>
        <PrayerHeading {...heading} />
        <Row style={styles.toggles}>
          {partsOf(time, ticks, withCuma).map((part) => (
            <PartToggle key={part.id} {...toggleProps(part)} />
          ))}
        </Row>
      </Row>
      {time === 'ogle' && withCuma && (
        <QuietPartToggle label={prayerText.ogleInstead} {...toggleProps(OGLE_INSTEAD_OF_CUMA)} />
      )}
      {isExempt && (
        <Text variant="micro" tone="onSurfaceVariant" style={styles.tag}>
          {exemptText.tag}
        </Text>
      )}
    </Card>
  );
});

const useStyles = themedStyles((palette) => ({
  current: { borderColor: palette.gold, backgroundColor: palette.goldContainer },
  exempt: {
    borderStyle: 'dashed',
    borderColor: palette.outline,
    backgroundColor: palette.background,
  },
  // It lies on the card's edge, so that it moves nothing.
  tag: {
    position: 'absolute',
    top: -7 * TEXT_SCALE,
    left: 22,
    paddingHorizontal: 4,
    backgroundColor: palette.background,
  },
  card: { gap: 0, padding: 5 },
  row: { columnGap: 4, alignItems: 'stretch' },
  toggles: {
    flexGrow: 8,
    flexShrink: 1,
    flexBasis: 200 * TEXT_SCALE,
    gap: 4,
    alignItems: 'stretch',
  },
}));
