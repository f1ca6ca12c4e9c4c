import { LEADS } from '@ibadet/core/domain/reminders/reminderSettings.js';
import { reminderText } from '../../strings/reminders.js';
import { Field } from '../forms/Field.js';
import { Select } from '../forms/Select.js';

/** @import { LeadSetting } from '@ibadet/core/domain/reminders/reminderSettings.js' */

/** How long before its vakit a notice comes.
 * @param {{ name: LeadSetting, value: number, onChoose: (name: LeadSetting, minutes: number) => void }} props */
export function LeadPicker({ name, value, onChoose }) {
  const { label, hint, option } = reminderText.leads[name];
  return (
    <Field {...{ label, hint }}>
      <Select
        label={label}
        options={LEADS[name].map((lead) => ({ value: String(lead), label: option(lead) }))}
        value={String(value)}
        onChange={(lead) => onChoose(name, Number(lead))}
      />
    </Field>
  );
}
