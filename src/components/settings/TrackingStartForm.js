import { makeDay } from '@ibadet/core/domain/calendar/days.js';
import {
  EARLIEST_TRACKING_YEAR,
  parseTrackingStart,
} from '@ibadet/core/domain/input/typedInput.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { common } from '../../strings/common.js';
import { MONTHS, formatTypedDay } from '../../strings/dates.js';
import { settingsText } from '../../strings/settings.js';
import { TEXT_SCALE } from '../../theme.js';
import { DatePicker } from '../forms/DatePicker';
import { Field } from '../forms/Field.js';
import { TextBox } from '../forms/TextBox.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Row.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

/** Half-typed dates fail in these ways, so they are pointed out only on saving. */
const UNFINISHED = ['empty', 'format', 'shortYear'];

/**
 * @param {object} props
 * @param {Day | null} props.current
 * @param {Day} props.today
 * @param {(start: Day | null) => number} props.owedFrom The prayers owed under a given start.
 * @param {string | null} props.draft What has been typed and not yet saved.
 * @param {(text: string) => void} props.onDraft
 * @param {(start: Day) => void} props.onSave
 */
export function TrackingStartForm({ current, today, owedFrom, draft, onDraft, onSave }) {
  const [submitted, setSubmitted] = useState(false);
  const text = draft ?? (current ? formatTypedDay(current) : '');
  const { value, cause } = parseTrackingStart(text, today, MONTHS);
  const showsError = cause && (submitted || !UNFINISHED.includes(cause));

  /** @param {string} typed */
  function edit(typed) {
    onDraft(typed);
    setSubmitted(false);
  }

  function save() {
    setSubmitted(true);
    if (value) onSave(value);
  }

  return (
    <Field
      label={settingsText.trackingStart}
      hint={settingsText.trackingHint}
      hintLines={2}
      error={showsError ? settingsText.refusals[cause] : undefined}
      status={
        value && value !== current
          ? settingsText.trackingPreview(value, owedFrom(current), owedFrom(value))
          : undefined
      }
    >
      <Row>
        <TextBox
          aria-label={settingsText.trackingStart}
          value={text}
          invalid={Boolean(showsError)}
          onSubmitEditing={save}
          onChangeText={edit}
          style={styles.box}
        />
        <DatePicker
          label={common.pickDate}
          value={value ?? today}
          earliest={makeDay(EARLIEST_TRACKING_YEAR, 1, 1)}
          latest={today}
          onPick={(day) => edit(formatTypedDay(day))}
        />
        <Button label={common.save} kind={draft === null ? 'tonal' : 'filled'} onPress={save} />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexShrink: 1, flexBasis: 115 * TEXT_SCALE, minWidth: 0 },
});
