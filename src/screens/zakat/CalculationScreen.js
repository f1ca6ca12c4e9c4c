import { PRICE_KEYS } from '@ibadet/core/domain/zakat/assets.js';
import { useMemo, useState } from 'react';
import { ListScreen } from '../../components/frame/ListScreen.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { FigureList } from '../../components/ui/FigureList.js';
import { QuestionDialog } from '../../components/ui/QuestionDialog.js';
import { AssetRow } from '../../components/zakat/AssetRow.js';
import { DueFigure } from '../../components/zakat/DueFigure.js';
import { PriceCard } from '../../components/zakat/PriceCard.js';
import { PriceStatus } from '../../components/zakat/PriceStatus.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectCalculations, selectYearOfCalculation } from '../../store/subjects/zakatYears.js';
import { common } from '../../strings/common.js';
import { formatDay } from '../../strings/dates.js';
import { historyText, zakatText } from '../../strings/zakat.js';
import { zakatTitles } from '../../strings/zakatTitles.js';
import { MissingRecord } from './MissingRecord.js';
import { useZakatActions } from './useZakat.js';

/** One saved calculation, with every line and price that it rests on.
 * @param {import('../../routes/routeTable.js').ScreenProps<'Calculation'>} props */
export function CalculationScreen({ navigation, route }) {
  const { id } = route.params;
  const { deleteCalculation, chooseDue } = useZakatActions();
  const { confirmChange } = useActions();
  const utcOffset = useSelect((state) => state.utcOffset);
  const calculation = useSelect(selectCalculations).find((saved) => saved.id === id)?.value;
  const year = useSelect((state) => selectYearOfCalculation(state, id));
  const [isAsking, setAsking] = useState(false);
  const rows = useMemo(
    () => calculation?.lines.map((line, place) => ({ id: String(place), line })) ?? [],
    [calculation],
  );
  if (!calculation)
    return <MissingRecord onBack={() => navigation.popTo('Tabs', { screen: 'Zakat' })} />;

  const { day, live, sums } = calculation;
  const needed = PRICE_KEYS.filter((key) => calculation.prices[key]);
  // Release 0.2.0 saved one origin for all of the live prices.
  const prices = Object.fromEntries(
    Object.entries(calculation.prices).map(([key, price]) => [
      key,
      { live: live ?? undefined, ...price },
    ]),
  );
  return (
    <>
      <ListScreen
        title={formatDay(day)}
        onBack={navigation.goBack}
        action={<Button kind="plain" label={common.delete} onPress={() => setAsking(true)} />}
        head={
          <>
            <Card>
              <DueFigure name={zakatTitles.zakat} result={calculation} />
              <FigureList figures={zakatText.working(calculation)} />
              {year && year.due !== sums.due && (
                <Button
                  kind="tonal"
                  label={historyText.chooseDue}
                  onPress={() =>
                    confirmChange({ text: historyText.dueChosen, undo: chooseDue(id) })
                  }
                />
              )}
            </Card>
            <PriceCard prices={prices} needed={needed}>
              <PriceStatus
                assets={rows.map(({ line }) => line.asset)}
                prices={prices}
                time={{ today: day, utcOffset }}
              />
            </PriceCard>
          </>
        }
        items={rows}
        renderItem={({ line }) => <AssetRow line={line} day={day} />}
      />
      {isAsking && (
        <QuestionDialog
          title={historyText.deleteTitle}
          body={historyText.deleteBody}
          answers={[
            { label: common.confirm, onPress: () => deleteCalculation(id) && navigation.goBack() },
          ]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
