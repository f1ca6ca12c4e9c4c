import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { parseStartingDebt } from '../domain/typedInput.js';
import { common, debtText, formatCount } from '../strings.js';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';
import { Field } from './Field.js';
import { Row } from './Row.js';
import { TextBox } from './TextBox.js';

/** @param {{ name: string, current: number, onSave: (count: number) => void, onClose: () => void }} props */
export function StartingDebtDialog({ name, current, onSave, onClose }) {
  const [text, setText] = useState(current ? formatCount(current) : '');
  const [error, setError] = useState(/** @type {string | undefined} */ (undefined));

  function save() {
    const parsed = parseStartingDebt(text);
    if (parsed.cause) return setError(debtText.refusals[parsed.cause]);
    onSave(parsed.value);
    onClose();
  }

  return (
    <Dialog title={name} onClose={onClose}>
      <Field label={debtText.startingField} hint={debtText.startingHint} error={error}>
        <TextBox
          aria-label={debtText.startingField}
          autoFocus
          value={text}
          invalid={Boolean(error)}
          onSubmitEditing={save}
          onChangeText={(typed) => {
            setText(typed);
            setError(undefined);
          }}
        />
      </Field>
      <Row style={styles.actions}>
        <Button kind="plain" label={common.cancel} onPress={onClose} />
        <Button label={common.save} onPress={save} />
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end' } });
