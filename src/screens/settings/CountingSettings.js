import { countDebts, prayersOwed } from '@ibadet/core/domain/debt/debts.js';
import { MEZHEPS } from '@ibadet/core/domain/settings/mezhep.js';
import { useState } from 'react';
import { ChoiceField } from '../../components/forms/ChoiceField.js';
import { SwitchRow } from '../../components/forms/SwitchRow.js';
import { QuestionDialog } from '../../components/ui/QuestionDialog.js';
import { useActions, useSelect } from '../../store/hooks.js';
import {
  selectDebtInput,
  selectIsTracking,
  selectPrayersOwed,
} from '../../store/subjects/debts.js';
import { common } from '../../strings/common.js';
import { settingsText } from '../../strings/settings.js';

/** @import { Mezhep } from '@ibadet/core/domain/settings/mezhep.js' */

const CHOICES = MEZHEPS.map((value) => ({ value, label: settingsText.mezheps[value] }));

/** "Kaza takibi" and the mezhep. A mezhep that would alter the debt shows by how much, and asks first. */
export function CountingSettings() {
  const { setMezhep, setTracking } = useActions();
  const input = useSelect(selectDebtInput);
  const owed = useSelect(selectPrayersOwed);
  const isTracking = useSelect(selectIsTracking);
  const [asked, ask] = useState(/** @type {{ mezhep: Mezhep, after: number } | null} */ (null));

  /** @param {Mezhep} mezhep */
  function choose(mezhep) {
    const after = prayersOwed(countDebts({ ...input, mezhep }));
    if (after === owed) setMezhep(mezhep);
    else ask({ mezhep, after });
  }

  return (
    <>
      <SwitchRow
        label={settingsText.tracking}
        hint={settingsText.trackingSwitchHint}
        on={isTracking}
        onChange={setTracking}
      />
      <ChoiceField
        label={settingsText.mezhep}
        hint={settingsText.mezhepHint}
        choices={CHOICES}
        value={input.mezhep}
        minWidth="45%"
        onChoose={choose}
      />
      {asked && (
        <QuestionDialog
          {...settingsText.mezhepQuestion(asked.mezhep, owed, asked.after)}
          answers={[{ label: common.confirm, onPress: () => setMezhep(asked.mezhep) }]}
          onClose={() => ask(null)}
        />
      )}
    </>
  );
}
