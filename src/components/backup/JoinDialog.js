import { useState } from 'react';
import { backupText } from '../../strings/backup.js';
import { debtText } from '../../strings/debt.js';
import { Field } from '../forms/Field.js';
import { OptionList } from '../forms/OptionList.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';
import { FigureList } from '../ui/FigureList.js';
import { InlineNote } from '../ui/InlineNote.js';
import { Text } from '../ui/Text.js';

/** @import { Side } from '@ibadet/core/journal/meeting.js' */

/**
 * Shows what another journal holds and what it does to the debt, and asks before joining it.
 * @param {object} props
 * @param {import('../../store/subjects/backup.js').BackupPreview} props.preview
 * @param {{ title: string, contents: string, merges: string, other: string }} props.words
 * @param {string | null} [props.damagedParts] The names of the parts that have unsound records.
 * @param {(side: Side | undefined) => void} props.onConfirm
 * @param {() => void} props.onClose
 */
export function JoinDialog({ preview, words, damagedParts, onConfirm, onClose }) {
  const { zakat, before, outcomes, addsNothing } = preview;
  const [side, setSide] = useState(/** @type {Side | undefined} */ (undefined));
  const [triedToConfirm, setTriedToConfirm] = useState(false);
  const mustChoose = outcomes.length > 1;
  const outcome = mustChoose ? outcomes.find((candidate) => candidate.side === side) : outcomes[0];

  return (
    <Dialog title={words.title} onClose={onClose}>
      <Text tone="onSurfaceVariant">
        {words.contents}
        {backupText.zakatContents(zakat)}
      </Text>
      {damagedParts && <InlineNote kind="error">{backupText.damaged(damagedParts)}</InlineNote>}
      {mustChoose ? (
        <Field
          label={backupText.whichBasis}
          hint={words.merges}
          error={triedToConfirm && !outcome ? backupText.chooseBasis : undefined}
        >
          <OptionList
            label={backupText.whichBasis}
            options={outcomes.map((option) => ({
              value: option.side,
              label: option.side === 'other' ? words.other : backupText.onDevice,
              hint: backupText.basis(option),
            }))}
            value={side}
            onChoose={setSide}
          />
        </Field>
      ) : (
        <>
          <FigureList
            figures={[
              [debtText.prayerDebt, debtText.change(before.prayers, outcomes[0].debt.prayers)],
              [debtText.fastDebt, debtText.change(before.fasts, outcomes[0].debt.fasts)],
            ]}
          />
          <InlineNote>{addsNothing ? backupText.addsNothing : words.merges}</InlineNote>
        </>
      )}
      <DialogActions
        onConfirm={() => (outcome ? onConfirm(outcome.side) : setTriedToConfirm(true))}
        onCancel={onClose}
      />
    </Dialog>
  );
}
