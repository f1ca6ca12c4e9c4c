import { Field } from './Field.js';
import { TextBox } from './TextBox.js';

/**
 * A whole number.
 * @param {Omit<Parameters<typeof Field>[0], 'children'> & {
 *   text: string,
 *   onChange: (text: string) => void,
 *   onSubmit: () => void,
 * }} props
 */
export function CountField({ text, onChange, onSubmit, ...field }) {
  return (
    <Field {...field}>
      <TextBox
        aria-label={field.label}
        value={text}
        invalid={Boolean(field.error)}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
    </Field>
  );
}
