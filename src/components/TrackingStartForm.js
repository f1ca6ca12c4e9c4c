import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseTrackingStart } from '../domain/typedInput.js';
import { MONTHS, common, formatTypedDay, settingsText } from '../strings.js';
import { TEXT_SCALE } from '../theme.js';
import { Button } from './Button.js';
import { Field } from './Field.js';
import { Note } from './Note.js';
import { Row } from './Row.js';
import { TextBox } from './TextBox.js';

/** @import { Day } from '../domain/days.js' */

/** Half-typed dates fail in these ways, so they are pointed out only on saving. */
const UNFINISHED = ['empty', 'format', 'shortYear'];

/**
 * @param {object} props
 * @param {Day | null} props.current
 * @param {Day} props.today
 * @param {(start: Day | null) => number} props.owedFrom The prayers owed under a given start.
 * @param {(start: Day) => boolean} props.onSave Returns whether it was taken.
 */
export function TrackingStartForm({ current, today, owedFrom, onSave }) {
  const [draft, setDraft] = useState(/** @type {string | null} */ (null));
  const [submitted, setSubmitted] = useState(false);
  const text = draft ?? (current ? formatTypedDay(current) : '');
  const { value, cause } = parseTrackingStart(text, today, MONTHS);
  const showsError = cause && (submitted || (draft !== null && !UNFINISHED.includes(cause)));

  function save() {
    setSubmitted(true);
    if (value && onSave(value)) setDraft(null);
  }

  return (
    <Field
      label={settingsText.trackingStart}
      hint={settingsText.trackingHint}
      error={showsError ? settingsText.refusals[cause] : undefined}
    >
      <Row>
        <TextBox
          aria-label={settingsText.trackingStart}
          value={text}
          invalid={Boolean(showsError)}
          onSubmitEditing={save}
          onChangeText={(typed) => {
            setDraft(typed);
            setSubmitted(false);
          }}
          style={styles.box}
        />
        <Button label={common.save} kind={draft === null ? 'tonal' : 'filled'} onPress={save} />
      </Row>
      {value && (value !== current || submitted) && (
        <View role="status" aria-live="polite">
          <Note kind="highlight">
            {value === current
              ? settingsText.trackingSaved(value)
              : settingsText.trackingPreview(value, owedFrom(current), owedFrom(value))}
          </Note>
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexShrink: 1, flexBasis: 130 * TEXT_SCALE, minWidth: 0 },
});
