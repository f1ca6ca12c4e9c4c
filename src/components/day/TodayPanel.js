import { StyleSheet, View } from 'react-native';
import { dayText } from '../../strings/day.js';
import { placeText } from '../../strings/places.js';
import { timesText } from '../../strings/times.js';
import { TEXT_SCALE, TOUCH_SIZE } from '../theme.js';
import { Icon } from '../ui/Icon.js';
import { Panel } from '../ui/Panel.js';
import { Row } from '../ui/Row.js';
import { TapCover } from '../ui/TapCover.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** @import { Wait } from '../../strings/times.js' */

/**
 * Both dates, and beneath them the place and the countdown.
 * @param {object} props
 * @param {string} props.gregorian
 * @param {string} props.hijri
 * @param {string} props.occasion
 * @param {import('@ibadet/core/domain/places/places.js').Place | null} props.place
 * @param {boolean} props.isOnOtherClock
 * @param {import('react').ReactNode} props.countdown
 * @param {() => void} props.onOpenCalendar
 * @param {() => void} props.onChoosePlace
 */
export function TodayPanel({
  gregorian,
  hijri,
  occasion,
  place,
  isOnOtherClock,
  countdown,
  onOpenCalendar,
  onChoosePlace,
}) {
  const clock = place && isOnOtherClock && placeText.onClockOf(place);
  // The spaces keep the texts apart for voice control, which reads them as one.
  return (
    <Panel plain style={styles.panel}>
      <Touchable
        aria-label={[gregorian, hijri, occasion, dayText.openCalendar].filter(Boolean).join(', ')}
        onPress={onOpenCalendar}
        style={styles.dates}
      >
        <Text variant="title" tone="onPanel">
          {gregorian}{' '}
        </Text>
        <Row style={styles.second}>
          <Text variant="label" tone="goldOnPanel" style={styles.shrink}>
            {hijri}{' '}
          </Text>
          {occasion ? (
            <Text variant="smallLabel" tone="onPanel" style={styles.shrink}>
              {occasion}
            </Text>
          ) : null}
        </Row>
      </Touchable>
      <Row spread style={styles.foot}>
        <Touchable
          aria-label={[placeText.title, place?.name ?? placeText.choose, clock]
            .filter(Boolean)
            .join(', ')}
          onPress={onChoosePlace}
          style={styles.place}
        >
          <Icon name="map-marker-outline" size={18} tone="onPanel" />
          <Text tone="onPanel" style={styles.shrink}>
            {clock || (place?.name ?? placeText.choose)}
          </Text>
        </Touchable>
        {countdown}
      </Row>
    </Panel>
  );
}

/** It is no live region, so a screen reader does not speak each minute.
 * @param {{ next: Wait, iftar: Wait | null, onPress: () => void }} props */
export function Countdown({ next, iftar, onPress }) {
  const spoken = [timesText.spokenNext(next), iftar && timesText.countdown(iftar)];
  return (
    <View style={styles.countdown}>
      <View aria-hidden style={styles.waits}>
        <Text variant="heading" tone="goldOnPanel">
          {timesText.countdown(iftar ?? next)}{' '}
        </Text>
        {iftar && (
          <Text variant="small" tone="onPanel">
            {timesText.countdown(next)}{' '}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={20} tone="goldOnPanel" />
      <TapCover aria-label={spoken.filter(Boolean).join(', ')} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 0, paddingVertical: 0 },
  dates: { minHeight: TOUCH_SIZE, paddingHorizontal: 16, paddingTop: 8 },
  second: { alignItems: 'baseline', columnGap: 10, rowGap: 0 },
  foot: { gap: 0 },
  place: {
    minHeight: TOUCH_SIZE,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 90 * TEXT_SCALE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 13,
  },
  countdown: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 8,
  },
  waits: { flexShrink: 1, alignItems: 'flex-end' },
  shrink: { flexShrink: 1 },
});
