import { countMakeUps } from '@ibadet/core/domain/entries/entries.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { debtText } from '../../strings/debt.js';
import { formatCount } from '../../strings/numbers.js';
import { prayerNames } from '../../strings/prayers.js';
import { TEXT_SCALE, TOUCH_SIZE } from '../theme.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { HintedLabel } from '../ui/HintedLabel.js';
import { Icon } from '../ui/Icon.js';
import { IconButton } from '../ui/IconButton.js';
import { LiveRegion } from '../ui/LiveRegion.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** @import { DuePrayer } from '@ibadet/core/domain/prayer/prayers.js' */

/**
 * The make-ups prayed on a day, folded away until they are wanted.
 * @param {object} props
 * @param {import('@ibadet/core/domain/entries/entries.js').Entry} props.entry
 * @param {readonly DuePrayer[]} props.prayers
 * @param {() => void} props.onTypeOver
 * @param {(prayer: DuePrayer) => void} props.onAdd
 * @param {(prayer: DuePrayer) => void} props.onRemove
 * @param {() => void} props.onUnfolded Called once the rows are laid out.
 */
export function DayMakeUps({ entry, prayers, onTypeOver, onAdd, onRemove, onUnfolded }) {
  const [isOpen, setOpen] = useState(false);
  const summary = debtText.madeUpOnDay(countMakeUps(entry));
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${debtText.makeUps}, ${summary}`}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.row}
      >
        <HintedLabel label={debtText.makeUps} hint={summary} />
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} style={styles.arrow} />
      </Touchable>
      {isOpen && (
        <View onLayout={onUnfolded}>
          {prayers.map((prayer, place) => {
            const [name, count] = [prayerNames[prayer], entry.makeUps?.[place] ?? 0];
            const spoken = debtText.spoken(name);
            return (
              <View key={prayer} style={styles.row}>
                <Text style={styles.name}>{name}</Text>
                <IconButton
                  icon="minus"
                  tone="primary"
                  spoken={spoken.remove}
                  disabled={count === 0}
                  onPress={() => onRemove(prayer)}
                />
                <LiveRegion
                  kind="change"
                  message={spoken.count(count)}
                  accessible
                  role="group"
                  aria-label={spoken.count(count)}
                >
                  <Text variant="heading" style={styles.count}>
                    {formatCount(count)}
                  </Text>
                </LiveRegion>
                <IconButton
                  icon="plus"
                  tone="primary"
                  spoken={spoken.add}
                  onPress={() => onAdd(prayer)}
                />
              </View>
            );
          })}
          <Button
            kind="plain"
            icon="pencil-outline"
            label={debtText.typeOver}
            onPress={onTypeOver}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2, paddingLeft: 14, paddingRight: 4 },
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  arrow: { paddingHorizontal: 13 },
  name: { flex: 1 },
  count: { minWidth: 42 * TEXT_SCALE, textAlign: 'center' },
});
