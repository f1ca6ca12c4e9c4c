import { TIMES } from '@ibadet/core/domain/prayer/prayers.js';
import { useState } from 'react';
import { common } from '../../strings/common.js';
import { exemptText } from '../../strings/exemption.js';
import { prayerNames } from '../../strings/prayers.js';
import { Field } from '../forms/Field.js';
import { Select } from '../forms/Select.js';
import { SwitchRow } from '../forms/SwitchRow.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';

/** @import { EdgeTime, ExemptDetails } from '../../store/subjects/exemptions.js' */

const TIME_OPTIONS = TIMES.map((value) => ({
  value,
  label: exemptText.inTime(prayerNames[value]),
}));
const NIGHT = { value: 'night', label: exemptText.beforeImsak };
const ALL_DAY = { value: '', label: exemptText.allDay };

/** @param {string} time */
const placeOf = (time) => TIME_OPTIONS.findIndex(({ value }) => value === time);

/**
 * The vakit at which "Özel hâl" began or ended, and whether it is lohusalık.
 * @param {object} props
 * @param {import('@ibadet/core/domain/entries/entries.js').Entry} props.entry
 * @param {{ began: boolean, ended: boolean }} props.edges
 * @param {(details: ExemptDetails) => void} props.onSave Only what was changed.
 * @param {() => void} props.onClose
 */
export function ExemptDetailsDialog({ entry: { run, exemptRecord }, edges, onSave, onClose }) {
  const [details, setDetails] = useState(/** @type {ExemptDetails} */ ({}));
  const shown = {
    began: exemptRecord?.from,
    ended: exemptRecord?.until,
    kind: run?.kind,
    ...details,
  };
  const [began, ended] = [shown.began ?? 'sabah', shown.ended ?? (run ? 'sabah' : '')];
  const endsFirst = edges.began && edges.ended && ended !== '' && placeOf(ended) < placeOf(began);

  /**
   * @param {'began' | 'ended'} edge
   * @param {string} value
   * @param {{ value: string, label: string }[]} options
   */
  const picker = (edge, value, options) => (
    <Field
      label={exemptText.edges[edge]}
      hint={exemptText.edgeHints[edge]}
      error={edge === 'ended' && endsFirst ? exemptText.endsFirst : undefined}
    >
      <Select
        label={exemptText.edges[edge]}
        {...{ value, options }}
        onChange={(time) =>
          setDetails({ ...details, [edge]: /** @type {EdgeTime} */ (time || null) })
        }
      />
    </Field>
  );

  function save() {
    if (endsFirst) return;
    onSave(details);
    onClose();
  }

  return (
    <Dialog title={exemptText.name} onClose={onClose}>
      {edges.began && picker('began', began, run ? [NIGHT, ...TIME_OPTIONS] : TIME_OPTIONS)}
      {edges.ended &&
        picker('ended', ended, [
          ...(run && !edges.began ? [NIGHT] : []),
          ...TIME_OPTIONS,
          ...(run ? [] : [ALL_DAY]),
        ])}
      {run && (
        <SwitchRow
          label={exemptText.postnatal}
          hint={exemptText.postnatalHint}
          on={shown.kind === 'postnatal'}
          onChange={(on) => setDetails({ ...details, kind: on ? 'postnatal' : 'period' })}
        />
      )}
      <DialogActions label={common.save} onConfirm={save} onCancel={onClose} />
    </Dialog>
  );
}
