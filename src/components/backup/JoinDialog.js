import { useState } from 'react';
import { backupText } from '../../strings/backup.js';
import { common } from '../../strings/common.js';
import { debtText } from '../../strings/debt.js';
import { Field } from '../forms/Field.js';
import { OptionList } from '../forms/OptionList.js';
import { SwitchRow } from '../forms/SwitchRow.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';
import { FigureList } from '../ui/FigureList.js';
import { InlineNote } from '../ui/InlineNote.js';
import { Text } from '../ui/Text.js';

/** @import { JoinAnswer, JoinPreview } from '../../store/subjects/joinPreview.js' */

const SIDES = /** @type {const} */ (['own', 'other']);

/**
 * Shows what another journal holds and what it does to the debt, and asks before joining it.
 * @param {object} props
 * @param {JoinPreview} props.preview
 * @param {{ title: string, contents: string, other: string }} props.words
 * @param {string[]} [props.warnings]
 * @param {boolean} [props.mayBringBack] Whether to offer what has been deleted since.
 * @param {(answer: JoinAnswer) => void} props.onConfirm
 * @param {() => void} props.onClose
 */
export function JoinDialog({ preview, words, warnings = [], mayBringBack, onConfirm, onClose }) {
  const { zakat, before, topics, disputes, debtAfter, addsNothing, deletedCount } = preview;
  const [answer, setAnswer] = useState(/** @type {JoinAnswer} */ ({}));
  const [triedToConfirm, setTriedToConfirm] = useState(false);
  const isAnswered = topics.every((topic) => answer[topic]);
  const offersDeleted = mayBringBack && deletedCount > 0;

  return (
    <Dialog title={words.title} onClose={onClose}>
      <Text tone="onSurfaceVariant">
        {words.contents}
        {backupText.zakatContents(zakat)}
      </Text>
      {warnings.map((warning) => (
        <InlineNote key={warning} kind="error">
          {warning}
        </InlineNote>
      ))}
      {topics.map((topic) => (
        <Field key={topic} label={backupText.topics[topic]}>
          <OptionList
            label={backupText.topics[topic]}
            options={SIDES.map((side) => ({
              value: side,
              label: side === 'other' ? words.other : backupText.onDevice,
              hint: backupText.option(
                topic,
                disputes[side],
                debtAfter({ ...answer, [topic]: side }),
              ),
            }))}
            value={answer[topic]}
            onChoose={(side) => setAnswer({ ...answer, [topic]: side })}
          />
        </Field>
      ))}
      {offersDeleted && (
        <SwitchRow
          label={backupText.bringBack}
          hint={backupText.deletedSince(deletedCount)}
          on={Boolean(answer.bringsBack)}
          onChange={(bringsBack) => setAnswer({ ...answer, bringsBack })}
        />
      )}
      {topics.length > 0 ? (
        <InlineNote>{backupText.loserReplaced}</InlineNote>
      ) : (
        <>
          <FigureList
            figures={[
              [debtText.prayerDebt, debtText.change(before.prayers, debtAfter(answer).prayers)],
              [debtText.fastDebt, debtText.change(before.fasts, debtAfter(answer).fasts)],
            ]}
          />
          <InlineNote>
            {addsNothing && !offersDeleted ? backupText.addsNothing : backupText.merges}
          </InlineNote>
        </>
      )}
      {triedToConfirm && !isAnswered && <InlineNote kind="error">{common.chooseOne}</InlineNote>}
      <DialogActions
        onConfirm={() => (isAnswered ? onConfirm(answer) : setTriedToConfirm(true))}
        onCancel={onClose}
      />
    </Dialog>
  );
}
