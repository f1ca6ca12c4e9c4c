import { PRICE_KEYS } from '@ibadet/core/domain/zakat/assets.js';
import { useMemo, useState } from 'react';
import { ListScreen } from '../../components/frame/ListScreen.js';
import { Button } from '../../components/ui/Button.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { QuestionDialog } from '../../components/ui/QuestionDialog.js';
import { AssetRow } from '../../components/zakat/AssetRow.js';
import { PriceCard } from '../../components/zakat/PriceCard.js';
import { WorkingCard } from '../../components/zakat/WorkingCard.js';
import { useSelect, useToday } from '../../store/hooks.js';
import { selectCalculations, selectZakat } from '../../store/subjects/zakat.js';
import { common } from '../../strings/common.js';
import { formatDay } from '../../strings/dates.js';
import { historyText, priceText } from '../../strings/zakat.js';
import { MissingRecord } from './MissingRecord.js';
import { paymentsTowards, usePaidInYearUpTo, useZakatActions } from './useZakat.js';

/** One saved calculation, with every line and price that it rests on.
 * @param {import('../../routes/routeTable.js').ScreenProps<'Calculation'>} props */
export function CalculationScreen({ navigation, route }) {
  const { id } = route.params;
  const { deleteCalculation } = useZakatActions();
  const today = useToday();
  const utcOffset = useSelect((state) => state.utcOffset);
  const calculation = useSelect(selectCalculations).find((saved) => saved.id === id)?.value;
  const { payments } = useSelect(selectZakat);
  const paidLastYear = usePaidInYearUpTo(calculation?.day ?? today);
  const [isAsking, setAsking] = useState(false);
  const rows = useMemo(
    () => calculation?.lines.map((line, place) => ({ id: String(place), line })) ?? [],
    [calculation],
  );
  if (!calculation)
    return <MissingRecord onBack={() => navigation.popTo('Tabs', { screen: 'Zakat' })} />;

  const { day, prices, live } = calculation;
  return (
    <>
      <ListScreen
        title={formatDay(day)}
        onBack={navigation.goBack}
        action={<Button kind="plain" label={common.delete} onPress={() => setAsking(true)} />}
        head={
          <>
            <WorkingCard calculation={calculation} paidLastYear={paidLastYear} />
            <PriceCard prices={prices} needed={PRICE_KEYS.filter((key) => prices[key])}>
              {live && <InlineNote>{priceText.asOf(live, utcOffset)}</InlineNote>}
            </PriceCard>
          </>
        }
        items={rows}
        renderItem={({ line }) => <AssetRow line={line} day={day} />}
      />
      {isAsking && (
        <QuestionDialog
          title={historyText.deleteTitle}
          body={historyText.deleteBody(paymentsTowards(payments, id).length)}
          answers={[
            { label: common.confirm, onPress: () => deleteCalculation(id) && navigation.goBack() },
          ]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
