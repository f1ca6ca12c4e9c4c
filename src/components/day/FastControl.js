import { RAMAZAN } from '@ibadet/core/domain/calendar/hijri.js';
import { FAST_STATUSES, isFastAllowed } from '@ibadet/core/domain/fasting/fasts.js';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { debtText } from '../../strings/debt.js';
import { fastText } from '../../strings/fasting.js';
import { FAST_ICONS } from '../fasting/FastIcon.js';
import { ChoiceGroup } from '../forms/ChoiceGroup.js';
import { SMALL_LINE_HEIGHT, TEXT_SCALE, TOUCH_SIZE } from '../theme.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

/**
 * @import { FastStatus } from '@ibadet/core/domain/fasting/fasts.js'
 * @import { HijriDate } from '@ibadet/core/domain/calendar/hijri.js'
 */

const WIDTH_FOR_ONE_ROW = 356;

/**
 * @param {object} props
 * @param {FastStatus | null} props.chosen
 * @param {HijriDate} props.hijri
 * @param {import('@ibadet/core/domain/prayer/prayerTimes.js').PrayerTimes | null} props.times
 * @param {string} [props.dayName] At night, when it can be either of two days.
 * @param {string | null} props.note
 * @param {number} [props.owed]
 * @param {boolean} props.disabled
 * @param {(status: FastStatus | null) => void} props.onFast
 * @param {() => void} [props.onOpenSummary]
 */
function Control({ chosen, hijri, times, dayName, note, owed, disabled, onFast, onOpenSummary }) {
  const fitsOneRow = useWindowDimensions().width >= WIDTH_FOR_ONE_ROW * TEXT_SCALE;
  const choices = FAST_STATUSES.map((status) => ({
    value: status,
    label: fastText.statuses[status],
    icon: FAST_ICONS[status],
    // A mark that a change of calendar has put on a feast day can still be cleared.
    disabled: disabled || (status !== chosen && !isFastAllowed(status, hijri)),
  }));

  return (
    <Card style={styles.card}>
      <Row style={[styles.head, !fitsOneRow && styles.tallHead]}>
        <Text role="heading" aria-level={2} variant="heading">
          {fastText.title}
        </Text>
        {dayName && <Text variant="smallLabel">{dayName}</Text>}
        <View style={styles.facts}>
          {times && hijri.month === RAMAZAN && (
            <Text variant="smallLabel" tone="gold">
              {fastText.hours(times.imsak, times.aksam)}
            </Text>
          )}
          {owed ? (
            <View accessible role="group" aria-label={debtText.owed(fastText.title, owed)}>
              <Text variant="small" tone="onSurfaceVariant">
                {debtText.owedShort(owed)}
              </Text>
            </View>
          ) : null}
        </View>
        {onOpenSummary && (
          <Button kind="plain" label={fastText.openSummary} onPress={onOpenSummary} />
        )}
      </Row>
      <ChoiceGroup
        label={fastText.title}
        choices={choices}
        value={chosen}
        minWidth={fitsOneRow ? '22%' : '48%'}
        onChoose={onFast}
        onClear={() => onFast(null)}
      />
      {note && (
        <Text variant="tiny" tone="onSurfaceVariant" style={styles.note}>
          {note}
        </Text>
      )}
    </Card>
  );
}

/** A prayer's tick leaves it alone. */
export const FastControl = memo(Control);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 5, paddingTop: 0 },
  head: { minHeight: TOUCH_SIZE, alignContent: 'center', columnGap: 8, rowGap: 0, paddingLeft: 9 },
  // Room for the debt under hours that have wrapped, so that it moves nothing when it appears.
  tallHead: { minHeight: 3 * SMALL_LINE_HEIGHT },
  // Under "Kaza tuttum". With large text, the notes take two lines or three.
  note: {
    minHeight: TEXT_SCALE > 1.1 ? 3 * SMALL_LINE_HEIGHT : 0,
    marginBottom: -4,

    paddingHorizontal: 6,
    textAlign: 'right',
  },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: 90 * TEXT_SCALE },
});
