import { ChoiceGroup } from './ChoiceGroup.js';
import { Field } from './Field.js';

/**
 * Radios under a visible label, which is also the group's spoken name.
 * @template Value
 * @param {Parameters<typeof ChoiceGroup<Value>>[0] & { hint?: string, error?: string }} props
 */
export function ChoiceField({ hint, error, ...group }) {
  return (
    <Field label={group.label} hint={hint} error={error}>
      <ChoiceGroup {...group} />
    </Field>
  );
}
