import { parseCount } from '@ibadet/core/domain/input/typedInput.js';
import { useState } from 'react';
import { common } from '../../strings/common.js';
import { debtText } from '../../strings/debt.js';
import { formatCount } from '../../strings/numbers.js';
import { prayerNames } from '../../strings/prayers.js';
import { countRefusal } from '../../strings/typedInput.js';
import { CountLine } from '../forms/CountLine.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';
import { InlineNote } from '../ui/InlineNote.js';

/**
 * A day's make-ups, to be typed over one by one or all at once.
 * @param {object} props
 * @param {import('@ibadet/core/domain/calendar/days.js').Day} props.day
 * @param {readonly import('@ibadet/core/domain/prayer/prayers.js').DuePrayer[]} props.prayers
 * @param {readonly number[]} props.counts
 * @param {readonly number[]} props.most What each can be, by what was owed that day.
 * @param {(counts: number[]) => void} props.onSave
 * @param {() => void} props.onClose
 */
export function MakeUpsDialog({ day, prayers, counts, most, onSave, onClose }) {
  const [all, setAll] = useState('');
  const [texts, setTexts] = useState(counts.map(formatCount));
  const [submitted, setSubmitted] = useState(false);
  const parsed = texts.map((text, place) => parseCount(text, most[place]));
  const faulty = submitted ? parsed.findIndex(({ cause }) => cause) : -1;

  /** @param {string} text */
  function typeAll(text) {
    const { value } = parseCount(text, Infinity);
    /** @param {number} place As with a day's kaza, no prayer gets more than it owed. */
    const typedFor = (place) =>
      value === undefined ? text : formatCount(Math.min(value, most[place]));
    setAll(text);
    setTexts(
      counts.map((count, place) =>
        text.trim() && place < prayers.length ? typedFor(place) : formatCount(count),
      ),
    );
  }

  function save() {
    if (parsed.some(({ cause }) => cause)) return setSubmitted(true);
    onSave(parsed.map(({ value }) => value ?? 0));
    onClose();
  }

  const cause = parsed[faulty]?.cause;
  return (
    <Dialog title={debtText.makeUpsOf(day)} onClose={onClose} isAtTop>
      <CountLine {...debtText.allPrayers} text={all} onChange={typeAll} onSubmit={save} />
      {prayers.map((prayer, place) => (
        <CountLine
          key={prayer}
          label={prayerNames[prayer]}
          text={texts[place]}
          invalid={place === faulty}
          onChange={(text) => {
            setAll('');
            setTexts(texts.map((other, at) => (at === place ? text : other)));
          }}
          onSubmit={save}
        />
      ))}
      {cause && (
        <InlineNote kind="error">
          {`${prayerNames[prayers[faulty]]}: ${cause === 'tooLarge' ? debtText.owedThen(most[faulty]) : countRefusal(cause, most[faulty])}`}
        </InlineNote>
      )}
      <DialogActions label={common.save} onConfirm={save} onCancel={onClose} />
    </Dialog>
  );
}
