import { PACES } from '@ibadet/core/domain/debt/kazaPlan.js';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../strings/dates.js';
import { debtText } from '../../strings/debt.js';
import { NO_FIGURE } from '../../strings/numbers.js';
import { Select } from '../forms/Select.js';
import { TEXT_SCALE } from '../theme.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

const OPTIONS = PACES.map((pace) => ({ value: String(pace), label: debtText.pace(pace) }));

/** @param {{ pace: number, finish: string | null, onPace: (pace: number) => void }} props */
export function PacePicker({ pace, finish, onPace }) {
  const date = finish ? formatDay(finish) : NO_FIGURE;
  return (
    <Row style={styles.row}>
      <Select
        label={debtText.paceField}
        options={OPTIONS}
        value={String(pace)}
        onChange={(value) => onPace(Number(value))}
        style={styles.picker}
      />
      <View
        accessible
        role="group"
        aria-label={`${debtText.finish}: ${date}`}
        style={styles.finish}
      >
        <Text variant="tiny" tone="onSurfaceVariant">
          {debtText.finish}
        </Text>
        <Text variant="smallLabel">{date}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 12 },
  picker: { flexGrow: 1, flexShrink: 1, flexBasis: 200 * TEXT_SCALE },
  finish: { minWidth: 108 * TEXT_SCALE },
});
