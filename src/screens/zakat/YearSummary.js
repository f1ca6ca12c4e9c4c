import { equivalentsOf } from '@ibadet/core/domain/zakat/prices.js';
import { balanceOf, isAboveZero, zakatDayAfter } from '@ibadet/core/domain/zakat/years.js';
import { useState } from 'react';
import { Button } from '../../components/ui/Button.js';
import { LinkRow } from '../../components/ui/LinkRow.js';
import { TotalPanel, YearPanel } from '../../components/zakat/ZakatPanel.js';
import { useSelect } from '../../store/hooks.js';
import { selectHoldings, selectYears } from '../../store/subjects/zakatYears.js';
import { paymentText, yearText } from '../../strings/zakat.js';
import { PaymentEditor } from './PaymentEditor.js';

/** The panel, and beneath it all that is still to pay.
 * @param {{ sums: import('@ibadet/core/domain/zakat/assessment.js').Assessment['sums'], onOpenPayments: () => void }} props */
export function YearSummary({ sums, onOpenPayments }) {
  const { assets, prices, today, calendar } = useSelect(selectHoldings);
  const { years, advances } = useSelect(selectYears);
  const [paying, setPaying] = useState(/** @type {string | null} */ (null));
  const latest = years.at(0);
  const unpaidBefore = years.slice(1).filter(({ left }) => isAboveZero(left));

  return (
    <>
      {latest ? (
        <YearPanel
          year={latest}
          sums={sums}
          words={{
            name: yearText.name(latest.begunOn, calendar),
            equivalents: yearText.equivalents(equivalentsOf(latest.due, assets, prices)),
            nextDay: yearText.nextDay(zakatDayAfter(latest.begunOn, calendar), today),
          }}
        />
      ) : (
        <TotalPanel sums={sums} />
      )}
      {latest && isAboveZero(latest.left) && (
        <Button
          icon="hand-coin-outline"
          label={paymentText.add}
          onPress={() => setPaying(latest.begunOn)}
        />
      )}
      {unpaidBefore.map(({ begunOn, left }) => (
        <LinkRow
          key={begunOn}
          label={yearText.leftOver(yearText.shortName(begunOn, calendar), left)}
          hint={yearText.leftOverHint}
          onPress={() => setPaying(begunOn)}
        />
      ))}
      {advances.length > 0 && (
        <LinkRow
          label={yearText.advances(balanceOf('0', advances).paid)}
          hint={yearText.advancesHint}
          onPress={onOpenPayments}
        />
      )}
      {paying && <PaymentEditor begunOn={paying} onClose={() => setPaying(null)} />}
    </>
  );
}
