import { useState } from 'react';
import { ListScreen } from '../../components/frame/ListScreen.js';
import { Button } from '../../components/ui/Button.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { LabelledFigure } from '../../components/ui/LabelledFigure.js';
import { LinkRow } from '../../components/ui/LinkRow.js';
import { Panel } from '../../components/ui/Panel.js';
import { useSelect, useToday } from '../../store/hooks.js';
import { selectCalculations, selectZakat } from '../../store/subjects/zakat.js';
import { formatMoney } from '../../strings/amounts.js';
import { formatDay } from '../../strings/dates.js';
import { paymentText } from '../../strings/zakat.js';
import { zakatTitles } from '../../strings/zakatTitles.js';
import { PaymentEditor } from './PaymentEditor.js';
import { usePaidInYearUpTo } from './useZakat.js';

/** @param {import('../../routes/routeTable.js').ScreenProps<'Payments'>} props */
export function PaymentsScreen({ navigation }) {
  const { payments } = useSelect(selectZakat);
  const calculations = useSelect(selectCalculations);
  const paidLastYear = formatMoney(usePaidInYearUpTo(useToday()));
  const [editing, setEditing] = useState(
    /** @type {{ id?: string, calculationId: string | null } | null} */ (null),
  );

  return (
    <>
      <ListScreen
        title={zakatTitles.payments}
        onBack={navigation.goBack}
        head={
          <>
            <Panel plain>
              <LabelledFigure name={paymentText.lastYear} figure={paidLastYear} />
            </Panel>
            <Button
              icon="plus"
              label={paymentText.add}
              onPress={() => setEditing({ calculationId: calculations[0]?.id ?? null })}
            />
            {payments.length === 0 && <InlineNote kind="highlight">{paymentText.empty}</InlineNote>}
          </>
        }
        items={payments}
        renderItem={({ id, value: { amount, paidOn, calculationId } }) => (
          <LinkRow
            label={formatMoney(amount)}
            hint={`${formatDay(paidOn)} · ${paymentText.towards(calculations.find((saved) => saved.id === calculationId)?.value.day)}`}
            onPress={() => setEditing({ id, calculationId })}
          />
        )}
      />
      {editing && <PaymentEditor {...editing} onClose={() => setEditing(null)} />}
    </>
  );
}
