import { QUESTIONS, readEstimate } from '@ibadet/core/domain/debt/estimateForm.js';
import { useState } from 'react';
import { common } from '../../strings/common.js';
import { estimateText } from '../../strings/estimate.js';
import { formatCount } from '../../strings/numbers.js';
import { CountLine } from '../forms/CountLine.js';
import { Card } from '../ui/Card.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';
import { InlineNote } from '../ui/InlineNote.js';
import { Text } from '../ui/Text.js';

/** @import { EstimateField, EstimatePart, EstimateTexts } from '@ibadet/core/domain/debt/estimateForm.js' */

const FOR_WOMEN = ['periodDays', 'postnatalDays', 'periodFasts'];

/**
 * Works out an old debt of prayers, of fasts, or of both. A result can be written over.
 * @param {object} props
 * @param {boolean} props.isWoman
 * @param {import('@ibadet/core/domain/settings/mezhep.js').Mezhep} props.mezhep
 * @param {Record<import('@ibadet/core/domain/debt/debts.js').DebtKind, number>} props.startingDebts
 * @param {(prayers: number | null, fasts: number | null) => void} props.onSave
 * @param {() => void} props.onClose
 */
export function EstimateDialog({ isWoman, mezhep, startingDebts, onSave, onClose }) {
  const [texts, setTexts] = useState(/** @type {EstimateTexts} */ ({}));
  const [submitted, setSubmitted] = useState(false);
  const results = {
    prayers: readEstimate('prayers', texts, mezhep),
    fasts: readEstimate('fasts', texts, mezhep),
  };
  const fault = results.prayers.fault ?? results.fasts.fault;
  const isBlank = results.prayers.count === null && results.fasts.count === null;

  function save() {
    if (fault || isBlank) return setSubmitted(true);
    onSave(results.prayers.count, results.fasts.count);
    onClose();
  }

  /** @param {EstimatePart} part */
  function section(part) {
    const { count } = results[part];

    /**
     * @param {EstimateField} field
     * @param {string} [hint]
     */
    const line = (field, hint = estimateText.fields[field].hint) => (
      <CountLine
        key={field}
        label={estimateText.fields[field].label}
        hint={hint}
        text={texts[field] ?? (field === part && count !== null ? formatCount(count) : '')}
        invalid={submitted && field === fault?.field}
        onChange={(text) => {
          // A result follows its answers again once one of them changes.
          const { [part]: typedResult, ...others } = texts;
          setTexts({ ...others, [field]: text });
          setSubmitted(false);
        }}
        onSubmit={save}
      />
    );

    return (
      <>
        <Text role="heading" aria-level={3} variant="heading" tone="gold">
          {estimateText.parts[part]}
        </Text>
        {QUESTIONS[part].map((field) => (isWoman || !FOR_WOMEN.includes(field)) && line(field))}
        <Card>{line(part, estimateText.replaces(part, startingDebts, mezhep))}</Card>
      </>
    );
  }

  return (
    <Dialog title={estimateText.title} onClose={onClose} isAtTop>
      {section('prayers')}
      {section('fasts')}
      {submitted && (fault || isBlank) ? (
        <InlineNote kind="error">
          {fault ? estimateText.refusal(fault, mezhep) : estimateText.blank}
        </InlineNote>
      ) : (
        <InlineNote>{estimateText.hint}</InlineNote>
      )}
      <DialogActions label={common.save} onConfirm={save} onCancel={onClose} />
    </Dialog>
  );
}
