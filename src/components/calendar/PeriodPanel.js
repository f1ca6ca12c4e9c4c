import { StyleSheet } from 'react-native';
import { IconButton } from '../ui/IconButton.js';
import { LiveRegion } from '../ui/LiveRegion.js';
import { Panel } from '../ui/Panel.js';
import { Text } from '../ui/Text.js';

/**
 * @typedef {object} Stepper
 * @property {string} previous
 * @property {string} next
 * @property {(count: number) => boolean} canStep
 * @property {(count: number) => void} onStep
 */

/** Names a day or a month in both calendars, with arrows to its neighbours if it has a stepper.
 * @param {{ gregorian: string, hijri: string, stepper?: Stepper }} props */
export function PeriodPanel({ gregorian, hijri, stepper }) {
  /** @param {number} count */
  const arrow = (count) =>
    stepper && (
      <IconButton
        icon={count < 0 ? 'chevron-left' : 'chevron-right'}
        spoken={count < 0 ? stepper.previous : stepper.next}
        tone="onPanel"
        disabled={!stepper.canStep(count)}
        onPress={() => stepper.onStep(count)}
      />
    );
  const align = stepper && styles.centred;
  return (
    <Panel plain={Boolean(stepper)} style={[styles.panel, stepper && styles.withArrows]}>
      {arrow(-1)}
      <LiveRegion kind="change" message={`${gregorian}, ${hijri}`} style={styles.names}>
        <Text variant={stepper ? 'subtitle' : 'title'} tone="onPanel" style={align}>
          {gregorian}
        </Text>
        <Text variant={stepper ? 'smallLabel' : 'label'} tone="goldOnPanel" style={align}>
          {hijri}
        </Text>
      </LiveRegion>
      {arrow(1)}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Tall enough for a name that wraps, so that the arrows stay under the thumb.
  panel: { minHeight: 74, flexDirection: 'row', alignItems: 'center' },
  withArrows: { paddingHorizontal: 0, paddingVertical: 2 },
  names: { flex: 1 },
  centred: { textAlign: 'center' },
});
