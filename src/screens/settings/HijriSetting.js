import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { HIJRI_OFFSETS, HIJRI_TABLES } from '@ibadet/core/domain/settings/preferences.js';
import { useState } from 'react';
import { ChoiceField } from '../../components/forms/ChoiceField.js';
import { QuestionDialog } from '../../components/ui/QuestionDialog.js';
import { useActions, useSelect, useToday } from '../../store/hooks.js';
import { selectCalendar, selectCalendarSettings } from '../../store/subjects/calendar.js';
import { common } from '../../strings/common.js';
import { settingsText } from '../../strings/settings.js';

/** @import { CalendarChange } from '../../store/subjects/calendarChanges.js' */

const TABLE_CHOICES = HIJRI_TABLES.map((value) => ({ value, label: settingsText.tables[value] }));
const OFFSET_CHOICES = HIJRI_OFFSETS.map((value) => ({
  value,
  label: settingsText.offsets[value],
}));

/** The Hijri table and offset. A change that would alter the fast debt asks first. */
export function HijriSetting() {
  const { changeCalendar, previewCalendar } = useActions();
  const { table, offset } = useSelect(selectCalendarSettings);
  const hijri = toHijri(useToday(), useSelect(selectCalendar));
  const [asked, setAsked] = useState(
    /** @type {{ change: CalendarChange, before: number, after: number } | null} */ (null),
  );

  /** @param {CalendarChange} change */
  function choose(change) {
    const { before, after } = previewCalendar(change);
    if (before === after) changeCalendar(change);
    else setAsked({ change, before, after });
  }

  return (
    <>
      <ChoiceField
        label={settingsText.hijriTable}
        choices={TABLE_CHOICES}
        value={table}
        minWidth="45%"
        onChoose={(chosen) => choose({ table: chosen })}
      />
      <ChoiceField
        label={settingsText.hijriOffset}
        hint={hijri ? settingsText.hijriToday(hijri) : undefined}
        choices={OFFSET_CHOICES}
        value={offset}
        onChoose={(chosen) => choose({ offset: chosen })}
      />
      {asked && (
        <QuestionDialog
          title={settingsText.calendarQuestion}
          body={settingsText.calendarEffect(asked.before, asked.after)}
          answers={[{ label: common.confirm, onPress: () => changeCalendar(asked.change) }]}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}
