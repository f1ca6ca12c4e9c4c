import { monthIndex, toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { HIJRI_OFFSETS, HIJRI_TABLES } from '@ibadet/core/domain/settings/preferences.js';
import { useState } from 'react';
import { ChoiceField } from '../../components/forms/ChoiceField.js';
import { QuestionDialog } from '../../components/ui/QuestionDialog.js';
import { useActions, useSelect, useToday } from '../../store/hooks.js';
import { selectCalendar, selectCalendarSettings } from '../../store/subjects/calendar.js';
import { common } from '../../strings/common.js';
import { hijriText } from '../../strings/hijriSetting.js';

/** @import { Question } from '../../components/ui/QuestionDialog.js' */

const TABLE_CHOICES = HIJRI_TABLES.map((value) => ({ value, label: hijriText.tables[value] }));
const OFFSET_CHOICES = HIJRI_OFFSETS.map((value) => ({ value, label: hijriText.offsets[value] }));

/** The Hijri table and offset. A change that would give a fast another meaning asks first. */
export function HijriSetting() {
  const { changeCalendar, previewCalendar } = useActions();
  const { table, offset, choices, tableChanges } = useSelect(selectCalendarSettings);
  const hijri = toHijri(useToday(), useSelect(selectCalendar));
  const [question, ask] = useState(/** @type {Question | null} */ (null));

  /** @param {import('../../store/subjects/calendarChanges.js').CalendarChange} change */
  function choose(change) {
    const effect = previewCalendar(change);
    if (!effect) return changeCalendar(change);
    const { later } = effect;
    const answers = [{ label: common.confirm, onPress: () => changeCalendar(change) }];
    if (later) {
      const onPress = () => changeCalendar({ ...change, from: later.from });
      answers.unshift({ label: hijriText.beginLater(later), onPress });
    }
    ask({ title: hijriText.question, body: hijriText.effect(effect), answers });
  }

  const tableFrom = tableChanges.at(-1)?.from;
  const offsetFrom = choices.at(-1)?.from;
  const comingOffset = hijri && offsetFrom && monthIndex(offsetFrom) > monthIndex(hijri);

  return (
    <>
      <ChoiceField
        label={hijriText.table}
        hint={tableFrom && hijriText.holdsFrom(tableFrom)}
        choices={TABLE_CHOICES}
        value={table}
        minWidth="45%"
        onChoose={(chosen) => chosen === table || choose({ table: chosen })}
      />
      <ChoiceField
        label={hijriText.offset}
        hint={hijri ? hijriText.today(hijri, comingOffset ? offsetFrom : null) : undefined}
        choices={OFFSET_CHOICES}
        value={offset}
        onChoose={(chosen) => choose({ offset: chosen })}
      />
      {question && <QuestionDialog {...question} onClose={() => ask(null)} />}
    </>
  );
}
