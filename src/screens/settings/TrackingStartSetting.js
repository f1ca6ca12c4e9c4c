import { countDebts, prayersOwed } from '@ibadet/core/domain/debt/debts.js';
import { parsePastDay } from '@ibadet/core/domain/input/typedInput.js';
import { useState } from 'react';
import { TrackingStartForm } from '../../components/settings/TrackingStartForm.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectDebtInput, selectPrayersOwed } from '../../store/subjects/debts.js';
import { MONTHS } from '../../strings/dates.js';
import { settingsText } from '../../strings/settings.js';
import { LeaveGuard } from '../problems/LeaveGuard.js';

/** Holds the typed date, and asks before Settings is left with it unsaved. */
export function TrackingStartSetting() {
  const { setTrackingStart, showToast } = useActions();
  const debtInput = useSelect(selectDebtInput);
  const { trackingStart: current, today } = debtInput;
  const owed = useSelect(selectPrayersOwed);
  const [draft, setDraft] = useState(/** @type {string | null} */ (null));

  const isUnsaved =
    Boolean(draft?.trim()) && parsePastDay(draft ?? '', today, MONTHS).value !== current;

  /** @param {import('@ibadet/core/domain/calendar/days.js').Day} start */
  async function save(start) {
    if (!(await setTrackingStart(start))) return;
    setDraft((latest) => (latest === draft ? null : latest));
    showToast({ text: settingsText.trackingSaved(start) });
  }

  return (
    <>
      <TrackingStartForm
        {...{ current, today, draft, owed }}
        owedFrom={(trackingStart) => prayersOwed(countDebts({ ...debtInput, trackingStart }))}
        onDraft={setDraft}
        onSave={save}
      />
      <LeaveGuard isUnsaved={isUnsaved} {...settingsText.unsavedStart} />
    </>
  );
}
