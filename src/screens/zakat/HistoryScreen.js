import { useState } from 'react';
import { ListScreen } from '../../components/frame/ListScreen.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { CalculationCard } from '../../components/zakat/CalculationCard.js';
import { useSelect } from '../../store/hooks.js';
import { selectCalculations, selectZakat } from '../../store/subjects/zakat.js';
import { historyText } from '../../strings/zakat.js';
import { zakatTitles } from '../../strings/zakatTitles.js';
import { PaymentEditor } from './PaymentEditor.js';
import { paymentsTowards } from './useZakat.js';

/** @param {import('../../routes/routeTable.js').ScreenProps<'ZakatHistory'>} props */
export function HistoryScreen({ navigation }) {
  const calculations = useSelect(selectCalculations);
  const { payments } = useSelect(selectZakat);
  const [paying, setPaying] = useState(/** @type {string | null} */ (null));
  return (
    <>
      <ListScreen
        title={zakatTitles.history}
        onBack={navigation.goBack}
        head={
          calculations.length > 0 ? (
            <InlineNote>{historyText.notSummed}</InlineNote>
          ) : (
            <InlineNote kind="highlight">{historyText.empty}</InlineNote>
          )
        }
        items={calculations}
        renderItem={({ id, value }) => (
          <CalculationCard
            calculation={value}
            payments={paymentsTowards(payments, id)}
            onPay={() => setPaying(id)}
            onOpen={() => navigation.navigate('Calculation', { id })}
          />
        )}
      />
      {paying && <PaymentEditor calculationId={paying} onClose={() => setPaying(null)} />}
    </>
  );
}
