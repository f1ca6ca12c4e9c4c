import { parseTime } from '@ibadet/core/domain/input/typedTime.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { TimeFields } from '../../components/reminders/TimeFields.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectReminderSettings } from '../../store/subjects/reminders.js';
import { formatTime } from '../../strings/dates.js';
import { reminderText } from '../../strings/reminders.js';
import { LeaveGuard } from '../problems/LeaveGuard.js';

/** @import { TimeSetting } from '@ibadet/core/domain/reminders/reminderSettings.js' */
/** @typedef {{ name: TimeSetting, text: string, error?: string }} Draft */

/** Two times, and what has been typed over them.
 * @param {{ label: string, hint: string, names: TimeSetting[] }} props */
export function ReminderTimes(props) {
  const { setReminderTime } = useActions();
  const settings = useSelect(selectReminderSettings);
  const [drafts, setDrafts] = useState(/** @type {Draft[]} */ ([]));

  /**
   * @param {TimeSetting} name
   * @param {Draft[]} replacement
   */
  const replaceDraft = (name, replacement) =>
    setDrafts((all) => [...all.filter((draft) => draft.name !== name), ...replacement]);

  /** @param {TimeSetting} name */
  function save(name) {
    const draft = drafts.find((typed) => typed.name === name);
    if (!draft) return;
    const { value, cause } = parseTime(draft.text);
    if (!cause) setReminderTime(name, value);
    replaceDraft(name, cause ? [{ ...draft, error: reminderText.refusals[cause] }] : []);
  }

  // Android's Back and iOS's swipe close the screen without leaving the box first.
  const saveAll = useEffectEvent(() => drafts.forEach(({ name }) => save(name)));
  useEffect(() => () => saveAll(), []);

  const fields = {
    /** @param {TimeSetting} name */
    boxOf: (name) =>
      drafts.find((draft) => draft.name === name) ?? { text: formatTime(settings[name]) },
    /**
     * @param {TimeSetting} name
     * @param {string} text
     */
    onType: (name, text) => replaceDraft(name, [{ name, text }]),
    onDone: save,
  };

  return (
    <>
      <TimeFields {...props} {...fields} />
      <LeaveGuard
        isUnsaved={drafts.some(({ text }) => text.trim() && parseTime(text).cause)}
        {...reminderText.unsaved}
      />
    </>
  );
}
