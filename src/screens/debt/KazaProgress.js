import { finishDay } from '@ibadet/core/domain/debt/kazaPlan.js';
import { finishAtTruePace, lastTwelveMonths } from '@ibadet/core/domain/debt/kazaProgress.js';
import { entryOf } from '@ibadet/core/domain/entries/entries.js';
import { KazaChart } from '../../components/debt/KazaChart.js';
import { PaceCard } from '../../components/debt/PaceCard.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectDebtInput, selectDebts } from '../../store/subjects/debts.js';
import { selectSettings } from '../../store/subjects/settings.js';

/** The finish dates, and the last year's make-ups once there are any. */
export function KazaProgress() {
  const { setKazaPace } = useActions();
  const input = useSelect(selectDebtInput);
  const debts = useSelect(selectDebts);
  const { kazaPace } = useSelect(selectSettings);
  const months = lastTwelveMonths(input);
  return (
    <>
      <PaceCard
        pace={kazaPace}
        planned={finishDay(
          debts,
          kazaPace,
          input.today,
          entryOf(input.journal, input.today).makeUps,
        )}
        atTruePace={finishAtTruePace(debts, input)}
        onPace={setKazaPace}
      />
      {months.some(({ count }) => count > 0) && <KazaChart months={months} />}
    </>
  );
}
