import { MAX_KAZA_DAYS } from '@ibadet/core/domain/debt/kazaPlan.js';
import { parseCount } from '@ibadet/core/domain/input/typedInput.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { debtText } from '../../strings/debt.js';
import { countRefusal } from '../../strings/typedInput.js';
import { TextBox } from '../forms/TextBox.js';
import { TEXT_SCALE } from '../theme.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

/** Records whole days of kaza: one, unless a number is typed.
 * @param {{ onRecord: (days: number) => void, onRefuse: (why: string) => void }} props */
export function DaysOfKazaForm({ onRecord, onRefuse }) {
  const [text, setText] = useState('');
  const { value: days, cause } = parseCount(text.trim() || '1', MAX_KAZA_DAYS);

  function record() {
    if (!days)
      return onRefuse(
        cause && cause !== 'tooLarge'
          ? countRefusal(cause, MAX_KAZA_DAYS)
          : debtText.daysOutOfRange,
      );
    onRecord(days);
    setText('');
  }

  return (
    <Row style={styles.form}>
      <Text aria-hidden variant="small" tone="onSurfaceVariant" style={styles.label}>
        {debtText.dayCount}
      </Text>
      <TextBox
        aria-label={debtText.dayCount}
        placeholder="1"
        value={text}
        invalid={!days}
        onChangeText={setText}
        onSubmitEditing={record}
        style={styles.box}
      />
      <Button once label={debtText.addDays(days)} onPress={record} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  form: { alignItems: 'stretch' },
  label: { maxWidth: 40 * TEXT_SCALE, alignSelf: 'center', textAlign: 'right' },
  box: { width: 26 + 38 * TEXT_SCALE, textAlign: 'center' },
  button: { flexGrow: 1, flexShrink: 1, flexBasis: 170 * TEXT_SCALE, paddingHorizontal: 6 },
});
