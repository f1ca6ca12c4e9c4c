import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { prayerText } from '../../strings/prayers.js';
import { TOUCH_SIZE } from '../theme.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** @typedef {{ ticked: boolean, disabled: boolean, onTick: (ticked: boolean) => void }} Props */

export const TeravihRow = memo(function TeravihRow(
  /** @type {Props} */ { ticked, disabled, onTick },
) {
  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-label={prayerText.teravih}
        aria-checked={ticked}
        disabled={disabled}
        onPress={() => onTick(!ticked)}
        style={styles.row}
      >
        <Text variant="heading" style={styles.name}>
          {prayerText.teravih}
        </Text>
        <Icon
          name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          tone={ticked ? 'primary' : 'onSurfaceVariant'}
        />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 14 },
  name: { flex: 1 },
});
