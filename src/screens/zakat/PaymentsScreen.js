import { useState } from 'react';
import { ListScreen } from '../../components/frame/ListScreen.js';
import { Button } from '../../components/ui/Button.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { LabelledFigure } from '../../components/ui/LabelledFigure.js';
import { LinkRow } from '../../components/ui/LinkRow.js';
import { Panel } from '../../components/ui/Panel.js';
import { useSelect } from '../../store/hooks.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectZakat } from '../../store/subjects/zakat.js';
import { selectYears } from '../../store/subjects/zakatYears.js';
import { formatMoney } from '../../strings/amounts.js';
import { formatDay } from '../../strings/dates.js';
import { paymentText, yearText } from '../../strings/zakat.js';
import { zakatTitles } from '../../strings/zakatTitles.js';
import { PaymentEditor } from './PaymentEditor.js';

/** @param {import('../../routes/routeTable.js').ScreenProps<'Payments'>} props */
export function PaymentsScreen({ navigation }) {
  const { payments } = useSelect(selectZakat);
  const { years } = useSelect(selectYears);
  const calendar = useSelect(selectCalendar);
  const [editing, setEditing] = useState(
    /** @type {{ id?: string, begunOn?: string } | null} */ (null),
  );
  const latest = years.at(0);
  const yearOf = new Map(
    years.flatMap((year) => year.payments.map(({ id }) => [id, year.begunOn])),
  );

  return (
    <>
      <ListScreen
        title={zakatTitles.payments}
        onBack={navigation.goBack}
        head={
          <>
            {latest && (
              <Panel plain>
                <LabelledFigure
                  name={paymentText.paidFor(yearText.shortName(latest.begunOn, calendar))}
                  figure={formatMoney(latest.paid)}
                />
              </Panel>
            )}
            <Button
              icon="plus"
              label={paymentText.add}
              onPress={() => setEditing({ begunOn: latest?.begunOn })}
            />
            {payments.length === 0 && <InlineNote kind="highlight">{paymentText.empty}</InlineNote>}
          </>
        }
        items={payments}
        renderItem={({ id, value: { amount, paidOn } }) => {
          const begunOn = yearOf.get(id);
          return (
            <LinkRow
              label={formatMoney(amount)}
              hint={`${formatDay(paidOn)} · ${begunOn ? yearText.shortName(begunOn, calendar) : paymentText.advance}`}
              onPress={() => setEditing({ id, begunOn })}
            />
          );
        }}
      />
      {editing && <PaymentEditor {...editing} onClose={() => setEditing(null)} />}
    </>
  );
}
