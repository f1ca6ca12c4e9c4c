import { StyleSheet, useWindowDimensions } from 'react-native';
import { FAST_STATUSES, countedFast, isFastAllowed, restrictionOn } from '../domain/fasts.js';
import { isSameHijriDate } from '../domain/hijri.js';
import { debtNames, fastText } from '../strings.js';
import { TEXT_SCALE } from '../theme.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { ChoiceGroup } from './ChoiceGroup.js';
import { FAST_ICONS } from './FastIcon.js';
import { Note } from './Note.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

/** @import { FastStatus } from '../domain/fasts.js' */

const WIDTH_FOR_ONE_ROW = 380;

/**
 * @param {object} props
 * @param {import('../domain/entries.js').Entry} props.entry
 * @param {import('../domain/hijri.js').HijriDate} props.hijri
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
          {debtNames.fast}
        </Text>
        {onOpenSummary && (
          <Button kind="plain" label={fastText.openSummary} onPress={onOpenSummary} />
        )}
      </Row>
      <ChoiceGroup
        label={debtNames.fast}
        choices={choices}
        value={chosen}
        basis={fitsOneRow ? '20%' : '40%'}
        onChoose={(status) => onFast(status === chosen ? null : status)}
      />
      {restriction && <Note>{fastText.restrictions[restriction]}</Note>}
      {counted && !chosen && <Note>{fastText.countsAsExcused}</Note>}
      {counted && !isSameHijriDate(counted.hijri, hijri) && (
        <Note>{fastText.markedUnder(counted.hijri)}</Note>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8, paddingTop: 0 },
  head: { minHeight: 44, alignContent: 'center', marginBottom: -8 },
  title: { paddingLeft: 6 },
});
