import { METHODS } from '@ibadet/core/domain/zakat/assessment.js';
import { zakatText } from '../../strings/zakat.js';
import { Field } from '../forms/Field.js';
import { OptionList } from '../forms/OptionList.js';
import { Card } from '../ui/Card.js';

/** @import { Assessment, Method } from '@ibadet/core/domain/zakat/assessment.js' */

/** Both ways of counting the year, where they give different sums.
 * @param {{ sums: Assessment['sums'], method: Method, onChoose: (method: Method) => void }} props */
export function MethodChoice({ sums, method, onChoose }) {
  if (!sums || sums.outcomes.ownYear.due === sums.outcomes.nisabYear.due) return null;
  const options = METHODS.map((value) => ({
    value,
    label: zakatText.methods[value],
    hint: zakatText.methodDue(sums.outcomes[value].due),
  }));
  return (
    <Card>
      <Field label={zakatText.method} hint={zakatText.methodsDiffer}>
        <OptionList label={zakatText.method} options={options} value={method} onChoose={onChoose} />
      </Field>
    </Card>
  );
}
