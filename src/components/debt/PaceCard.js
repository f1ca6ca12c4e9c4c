import { PACES } from '@ibadet/core/domain/debt/kazaPlan.js';
import { formatDay } from '../../strings/dates.js';
import { debtText } from '../../strings/debt.js';
import { NO_FIGURE } from '../../strings/numbers.js';
import { Field } from '../forms/Field.js';
import { Select } from '../forms/Select.js';
import { Card } from '../ui/Card.js';
import { FigureList } from '../ui/FigureList.js';

const OPTIONS = PACES.map((pace) => ({ value: String(pace), label: debtText.pace(pace) }));

/** @param {string | null} day */
const formatFinish = (day) => (day ? formatDay(day) : NO_FIGURE);

/** The target, and when the debt ends by it and by what is really prayed.
 * @param {{ pace: number, planned: string | null, atTruePace: string | null, onPace: (pace: number) => void }} props */
export function PaceCard({ pace, planned, atTruePace, onPace }) {
  return (
    <Card>
      <Field label={debtText.paceField}>
        <Select
          label={debtText.paceField}
          options={OPTIONS}
          value={String(pace)}
          onChange={(value) => onPace(Number(value))}
        />
      </Field>
      <FigureList
        figures={[
          [debtText.finish, formatFinish(planned)],
          [debtText.finishAtTruePace, formatFinish(atTruePace)],
        ]}
      />
    </Card>
  );
}
