import { useState } from 'react';
import { weakMapMemoize } from 'reselect';
import { Field } from '../../components/forms/Field.js';
import { SwitchRow } from '../../components/forms/SwitchRow.js';
import { Button } from '../../components/ui/Button.js';
import { useLateActions, useSelect } from '../../store/hooks.js';
import { selectSettings } from '../../store/subjects/settings.js';
import { tableActions } from '../../store/subjects/tables.js';
import { tableText } from '../../strings/tables.js';
import { useFileOffer } from '../backup/useFileOffer.js';

const actionsOf = weakMapMemoize(tableActions);

/** The days and zakat, each as a CSV file. */
export function TableControls() {
  const { offerDayTable, offerZakatTable } = useLateActions(actionsOf);
  const isWoman = useSelect(selectSettings).gender === 'female';
  const [withExempt, setWithExempt] = useState(false);
  const { result, offer } = useFileOffer(tableText);
  return (
    <Field label={tableText.heading} hint={tableText.hint} hintLines={2} {...result}>
      {isWoman && <SwitchRow {...tableText.withExempt} on={withExempt} onChange={setWithExempt} />}
      <Button
        kind="tonal"
        icon="table-large"
        label={tableText.days}
        onPress={() => offer(() => offerDayTable(isWoman && withExempt))}
      />
      <Button
        kind="tonal"
        icon="table-large"
        label={tableText.zakat}
        onPress={() => offer(offerZakatTable)}
      />
    </Field>
  );
}
