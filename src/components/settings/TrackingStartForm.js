import { parseTrackingStart } from '@ibadet/core/domain/input/typedInput.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { common } from '../../strings/common.js';
import { MONTHS, formatTypedDay } from '../../strings/dates.js';
import { settingsText } from '../../strings/settings.js';
import { TEXT_SCALE } from '../../theme.js';
import { Field } from '../forms/Field.js';
import { TextBox } from '../forms/TextBox.js';
import { Button } from '../ui/Button.js';
import { InlineNote } from '../ui/InlineNote.js';
import { Row } from '../ui/Row.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

/** Half-typed dates fail in these ways, so they are pointed out only on saving. */
const UNFINISHED = ['empty', 'format', 'shortYear'];

/**
 * @param {object} props
 * @param {Day | null} props.current
 * @param {Day} props.today
 * @param {(start: Day | null) => number} props.owedFrom The prayers owed under a given start.
 * @param {(start: Day) => Promise<boolean>} props.onSave Resolves with whether it is stored.
 */
export function TrackingStartForm({ current, today, owedFrom, onSave }) {
  const [draft, setDraft] = useState(/** @type {string | null} */ (null));
  const [submitted, setSubmitted] = useState(false);
  const [savedStart, setSavedStart] = useState(/** @type {Day | null} */ (null));
  const text = draft ?? (current ? formatTypedDay(current) : '');
  const { value, cause } = parseTrackingStart(text, today, MONTHS);
  const showsError = cause && (submitted || (draft !== null && !UNFINISHED.includes(cause)));

  async function save() {
    setSubmitted(true);
    if (!value || !(await onSave(value))) return;
    setSavedStart(value);
    setDraft((latest) => (latest === draft ? null : latest));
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
      {value && value !== current && (
        <InlineNote kind="status">
          {settingsText.trackingPreview(value, owedFrom(current), owedFrom(value))}
        </InlineNote>
      )}
      {submitted && value && value === current && value === savedStart && (
        <InlineNote kind="status">{settingsText.trackingSaved(value)}</InlineNote>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexShrink: 1, flexBasis: 130 * TEXT_SCALE, minWidth: 0 },
});
