import { DayBox, readDayBox } from './DayBox.js';
import { Field } from './Field.js';

/** @param {Omit<Parameters<typeof DayBox>[0], 'invalid'> & { hint: string, submitted: boolean }} props */
export function DayField({ hint, submitted, ...box }) {
  const { error } = readDayBox(box.text, box.today, submitted);
  return (
    <Field label={box.label} hint={hint} hintLines={2} error={error}>
      <DayBox {...box} invalid={Boolean(error)} />
    </Field>
  );
}
