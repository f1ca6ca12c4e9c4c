import { useState } from 'react';
import { common } from '../../strings/common.js';
import { formatTypedDay } from '../../strings/dates.js';
import { settingsText } from '../../strings/settings.js';
import { DayBox, readDayBox } from '../forms/DayBox.js';
import { Field } from '../forms/Field.js';
import { Button } from '../ui/Button.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

/**
 * @param {object} props
 * @param {Day | null} props.current
 * @param {Day} props.today
 * @param {number} props.owed The prayers owed now.
 * @param {(start: Day) => number} props.owedFrom Those owed under another start.
 * @param {string | null} props.draft What has been typed and not yet saved.
 * @param {(text: string) => void} props.onDraft
 * @param {(start: Day) => void} props.onSave
 */
export function TrackingStartForm({ current, today, owed, owedFrom, draft, onDraft, onSave }) {
  const [submitted, setSubmitted] = useState(false);
  const text = draft ?? (current ? formatTypedDay(current) : '');
  const { value, error } = readDayBox(text, today, submitted);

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
      error={error}
      status={
        value && value !== current
          ? settingsText.trackingPreview(value, owed, owedFrom(value))
          : undefined
      }
    >
      <DayBox
        label={settingsText.trackingStart}
        {...{ text, today }}
        invalid={Boolean(error)}
        onChange={edit}
        onSubmit={save}
      >
        <Button label={common.save} kind={draft === null ? 'tonal' : 'filled'} onPress={save} />
      </DayBox>
    </Field>
  );
}
