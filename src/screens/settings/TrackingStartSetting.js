import { countDebts, prayersOwed } from '@ibadet/core/domain/debt.js';
import { parseTrackingStart } from '@ibadet/core/domain/input/typedInput.js';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { TrackingStartForm } from '../../components/settings/TrackingStartForm.js';
import { QuestionDialog } from '../../components/ui/QuestionDialog.js';
import { selectDebtInput } from '../../store/debts.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { common } from '../../strings/common.js';
import { MONTHS } from '../../strings/dates.js';
import { settingsText } from '../../strings/settings.js';

/** Holds the typed date, and asks before Settings is left with it unsaved. */
export function TrackingStartSetting() {
  const { setTrackingStart, showToast } = useActions();
  const navigation = useNavigation();
  const debtInput = useSelect(selectDebtInput);
  const { trackingStart: current, today } = debtInput;
  const [draft, setDraft] = useState(/** @type {string | null} */ (null));
  const [exit, setExit] = useState(
    /** @type {import('@react-navigation/native').NavigationAction | null} */ (null),
  );

  const isUnsaved =
    Boolean(draft?.trim()) && parseTrackingStart(draft ?? '', today, MONTHS).value !== current;
  usePreventRemove(isUnsaved, ({ data }) => setExit(data.action));

  /** @param {import('@ibadet/core/domain/calendar/days.js').Day} start */
  async function save(start) {
    if (!(await setTrackingStart(start))) return;
    setDraft((latest) => (latest === draft ? null : latest));
    showToast({ text: settingsText.trackingSaved(start) });
  }

  return (
    <>
      <TrackingStartForm
        {...{ current, today, draft }}
        owedFrom={(trackingStart) => prayersOwed(countDebts({ ...debtInput, trackingStart }))}
        onDraft={setDraft}
        onSave={save}
      />
      {exit && (
        <QuestionDialog
          {...settingsText.unsavedStart}
          answers={[{ label: common.confirm, onPress: () => navigation.dispatch(exit) }]}
          onClose={() => setExit(null)}
        />
      )}
    </>
  );
}
