import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { RUN_LIMITS } from '@ibadet/core/domain/exemption/exemptDays.js';
import { dayPastLimit } from '@ibadet/core/domain/exemption/runs.js';
import { useState } from 'react';
import { exemptText } from '../../strings/exemption.js';
import { Field } from '../forms/Field.js';
import { Select } from '../forms/Select.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';

/**
 * Asks on which day an "Özel hâl" that ran to its limit ended.
 * @param {object} props
 * @param {import('@ibadet/core/domain/exemption/exemptDays.js').Run} props.run
 * @param {(day: string) => void} props.onSave
 * @param {() => void} props.onClose
 */
export function RunEndDialog({ run, onSave, onClose }) {
  const [day, setDay] = useState(dayPastLimit(run));
  const options = Array.from({ length: RUN_LIMITS[run.kind] }, (_, index) => {
    const value = addDays(run.first, index + 1);
    return { value, label: exemptText.endedAfter(value, index + 1) };
  });
  return (
    <Dialog title={exemptText.whichDay} onClose={onClose}>
      <Field label={exemptText.endDay} hint={exemptText.endDayHint}>
        <Select label={exemptText.endDay} options={options} value={day} onChange={setDay} />
      </Field>
      <DialogActions
        onConfirm={() => {
          onSave(day);
          onClose();
        }}
        onCancel={onClose}
      />
    </Dialog>
  );
}
