import { readEstimateForm } from '@ibadet/core/domain/debt/estimateForm.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { common } from '../../strings/common.js';
import { estimateText } from '../../strings/estimate.js';
import { formatCount } from '../../strings/numbers.js';
import { Field } from '../forms/Field.js';
import { TextBox } from '../forms/TextBox.js';
import { TEXT_SCALE } from '../theme.js';
import { Card } from '../ui/Card.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';
import { HintedLabel } from '../ui/HintedLabel.js';

/** @import { EstimateField } from '@ibadet/core/domain/debt/estimateForm.js' */

/**
 * Works out an old debt from ages. The result can be written over before it is saved.
 * @param {object} props
 * @param {boolean} props.isWoman
 * @param {boolean} props.replaces There are starting debts already.
 * @param {(prayers: number, fasts: number | null) => void} props.onSave
 * @param {() => void} props.onClose
 */
export function EstimateDialog({ isWoman, replaces, onSave, onClose }) {
  const [texts, setTexts] = useState(/** @type {Partial<Record<EstimateField, string>>} */ ({}));
  const [submitted, setSubmitted] = useState(false);
  const { answers, result } = readEstimateForm(texts);

  function save() {
    if (!result) return setSubmitted(true);
    onSave(result.prayers, result.fasts);
    onClose();
  }

  /**
   * A result follows its answers again once one of them changes.
   * @param {EstimateField} name
   * @param {string} text
   */
  function type(name, text) {
    const outdated =
      name === 'fasts' ? {} : { [name === 'ramazans' ? 'fasts' : 'prayers']: undefined };
    setTexts({ ...texts, ...outdated, [name]: text });
    setSubmitted(false);
  }

  const computed = {
    prayers: Number.isFinite(answers.prayers.value) ? formatCount(answers.prayers.value ?? 0) : '',
    fasts:
      texts.ramazans?.trim() && Number.isFinite(answers.fasts.value)
        ? formatCount(answers.fasts.value ?? 0)
        : '',
  };
  /** @type {typeof texts} */
  const shown = {
    ...texts,
    prayers: texts.prayers ?? computed.prayers,
    fasts: texts.fasts ?? computed.fasts,
  };
  const [faulty] = /** @type {EstimateField[]} */ (Object.keys(answers)).filter(
    (name) => answers[name].cause,
  );

  /** @param {EstimateField} name */
  const line = (name) => (
    <View style={styles.line}>
      <HintedLabel {...estimateText.fields[name]} />
      <TextBox
        aria-label={estimateText.fields[name].label}
        value={shown[name] ?? ''}
        invalid={submitted && Boolean(answers[name].cause)}
        onChangeText={(text) => type(name, text)}
        onSubmitEditing={save}
        style={styles.box}
      />
    </View>
  );

  const cause = submitted && faulty && answers[faulty].cause;
  return (
    <Dialog title={estimateText.title} onClose={onClose}>
      {line('pubertyAge')}
      {line('regularAge')}
      {isWoman && line('periodDays')}
      {isWoman && line('postnatalDays')}
      {line('ramazans')}
      <Card>
        <Field
          label={estimateText.result}
          hint={estimateText.resultHint(replaces)}
          hintLines={2}
          error={cause ? estimateText.refusal(faulty, cause) : undefined}
        >
          {line('prayers')}
          {line('fasts')}
        </Field>
      </Card>
      <DialogActions label={common.save} onConfirm={save} onCancel={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: TEXT_SCALE > 1.3 ? 'column' : 'row',
    alignItems: TEXT_SCALE > 1.3 ? 'stretch' : 'center',
    gap: 8,
  },
  box: { width: 86 * TEXT_SCALE, textAlign: 'right' },
});
