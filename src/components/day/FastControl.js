import { isSameHijriDate } from '@ibadet/core/domain/calendar/hijri.js';
import {
  FAST_STATUSES,
  countedFast,
  isFastAllowed,
  restrictionOn,
} from '@ibadet/core/domain/fasting/fasts.js';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { fastText } from '../../strings/fasting.js';
import { TEXT_SCALE } from '../../theme.js';
import { FAST_ICONS } from '../fasting/FastIcon.js';
import { ChoiceGroup } from '../forms/ChoiceGroup.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { InlineNote } from '../ui/InlineNote.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

/** @import { FastStatus } from '@ibadet/core/domain/fasting/fasts.js' */

const WIDTH_FOR_ONE_ROW = 380;

/**
 * @param {object} props
 * @param {import('@ibadet/core/domain/entries.js').Entry} props.entry
 * @param {import('@ibadet/core/domain/calendar/hijri.js').HijriDate} props.hijri
 * @param {boolean} props.disabled
 * @param {(status: FastStatus | null) => void} props.onFast
 * @param {() => void} [props.onOpenSummary]
 */
export function FastControl({ entry, hijri, disabled, onFast, onOpenSummary }) {
  const fitsOneRow = useWindowDimensions().width >= WIDTH_FOR_ONE_ROW * TEXT_SCALE;
  const chosen = entry.fast?.status ?? null;
  const counted = countedFast(entry);
  const restriction = restrictionOn(hijri);
  const choices = FAST_STATUSES.map((status) => ({
    value: status,
    label: fastText.statuses[status],
    icon: FAST_ICONS[status],
    // A mark made under another Hijri offset can still be cleared.
    disabled: disabled || (status !== chosen && !isFastAllowed(status, hijri)),
  }));

  return (
    <Card style={styles.card}>
      <Row spread style={styles.head}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
          {fastText.title}
        </Text>
        {onOpenSummary && (
          <Button kind="plain" label={fastText.openSummary} onPress={onOpenSummary} />
        )}
      </Row>
      <ChoiceGroup
        label={fastText.title}
        choices={choices}
        value={chosen}
        minWidth={fitsOneRow ? '22%' : '48%'}
        onChoose={(status) => onFast(status === chosen ? null : status)}
      />
      {restriction && <InlineNote>{fastText.restrictions[restriction]}</InlineNote>}
      {counted && !chosen && <InlineNote>{fastText.countsAsExcused}</InlineNote>}
      {counted && !isSameHijriDate(counted.hijri, hijri) && (
        <InlineNote>{fastText.markedUnder(counted.hijri)}</InlineNote>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8, paddingTop: 0 },
  head: { minHeight: 44, alignContent: 'center', marginBottom: -8 },
  title: { paddingLeft: 6 },
});
