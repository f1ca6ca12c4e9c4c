import { amountReading, amountRefusal } from '../../strings/amounts.js';
import { Field } from './Field.js';
import { TextBox } from './TextBox.js';

/**
 * A number, with how it was read beneath it.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.hint
 * @param {string} props.text
 * @param {import('@ibadet/core/domain/input/typedAmount.js').ParsedAmount} props.parsed
 * @param {import('@ibadet/core/domain/zakat/assets.js').Unit} props.unit
 * @param {boolean} props.submitted Until then, a number that may be half typed is no error.
 * @param {string} [props.status] Shown while the box is empty, which is then no error.
 * @param {boolean} [props.autoFocus]
 * @param {(text: string) => void} props.onChange
 * @param {() => void} props.onSubmit
 */
export function AmountField({
  label,
  hint,
  text,
  parsed,
  unit,
  submitted,
  status,
  autoFocus,
  onChange,
  onSubmit,
}) {
  const isUnfinished = ['empty', 'zero', 'grouping'].includes(parsed.cause ?? '');
  const error = (submitted && !status) || !isUnfinished ? amountRefusal(parsed, unit) : undefined;
  return (
    <Field
      label={label}
      hint={hint}
      hintLines={2}
      error={error}
      status={parsed.value && text ? amountReading(parsed.value, unit) : status}
    >
      <TextBox
        aria-label={label}
        value={text}
        invalid={Boolean(error)}
        autoFocus={autoFocus}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
    </Field>
  );
}
