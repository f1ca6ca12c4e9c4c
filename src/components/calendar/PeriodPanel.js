import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../theme.js';
import { Icon } from '../ui/Icon.js';
import { IconButton } from '../ui/IconButton.js';
import { LiveRegion } from '../ui/LiveRegion.js';
import { Panel } from '../ui/Panel.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/**
 * @typedef {object} Stepper
 * @property {string} previous
 * @property {string} next
 * @property {(count: number) => boolean} canStep
 * @property {(count: number) => void} onStep
 */

/**
 * Names a day or a month in both calendars.
 * @param {object} props
 * @param {string} props.gregorian
 * @param {string} props.hijri
 * @param {string} [props.occasion] A named day.
 * @param {string} [props.place] Whose prayer times are shown.
 * @param {Stepper} [props.stepper] For arrows to its neighbours.
 * @param {{ spoken: string, onPress: () => void }} [props.action] What a tap on the names does.
 */
export function PeriodPanel({ gregorian, hijri, occasion, place, stepper, action }) {
  /** @param {number} count */
  const arrow = (count) =>
    stepper && (
      <View style={styles.arrow}>
        <IconButton
          icon={count < 0 ? 'chevron-left' : 'chevron-right'}
          spoken={count < 0 ? stepper.previous : stepper.next}
          tone="onPanel"
          disabled={!stepper.canStep(count)}
          onPress={() => stepper.onStep(count)}
        />
      </View>
    );
  const align = stepper && styles.centred;
  const spoken = [gregorian, hijri, place, occasion].filter(Boolean).join(', ');
  // The spaces keep the texts apart for voice control, which reads them as one.
  const names = (
    <LiveRegion kind="change" message={spoken}>
      <View style={[styles.line, stepper && styles.centredLine]}>
        <Text
          variant={stepper ? 'subtitle' : 'title'}
          tone="onPanel"
          style={[styles.shrink, align]}
        >
          {gregorian}{' '}
        </Text>
        {stepper && action && <Icon name="chevron-down" size={20} tone="onPanel" />}
      </View>
      <Row style={[styles.secondLine, stepper && styles.centredLine]}>
        <Text
          variant={stepper ? 'smallLabel' : 'label'}
          tone="goldOnPanel"
          style={[styles.shrink, align]}
        >
          {hijri}{' '}
        </Text>
        {place && (
          <Text variant="small" tone="onPanel" style={[styles.shrink, align]}>
            {place}{' '}
          </Text>
        )}
      </Row>
      {occasion ? (
        <Text variant="smallLabel" tone="onPanel" style={align}>
          {occasion}
        </Text>
      ) : null}
    </LiveRegion>
  );

  return (
    <Panel plain={Boolean(stepper)} style={styles.panel}>
      {arrow(-1)}
      {action ? (
        <Touchable
          aria-label={`${spoken}, ${action.spoken}`}
          onPress={action.onPress}
          style={[styles.names, !stepper && styles.padded]}
        >
          {names}
        </Touchable>
      ) : (
        <View style={styles.names}>{names}</View>
      )}
      {arrow(1)}
    </Panel>
  );
}

const HEIGHT = 76;

const styles = StyleSheet.create({
  panel: { minHeight: HEIGHT, flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 0 },
  // Fixed from the top, so that the arrows stay under the thumb when a name wraps.
  arrow: { paddingTop: (HEIGHT - TOUCH_SIZE) / 2 },
  names: { flex: 1, justifyContent: 'center', paddingVertical: 4 },
  padded: { paddingHorizontal: 16 },
  line: { flexDirection: 'row', alignItems: 'center' },
  secondLine: { alignItems: 'baseline', columnGap: 10, rowGap: 0 },
  centredLine: { justifyContent: 'center' },
  shrink: { flexShrink: 1 },
  centred: { textAlign: 'center' },
});
