import { compareText } from '@ibadet/core/domain/compareText.js';
import { useState } from 'react';
import { ListScreen } from '../../components/frame/ListScreen.js';
import { Button } from '../../components/ui/Button.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { LabelledFigure } from '../../components/ui/LabelledFigure.js';
import { LinkRow } from '../../components/ui/LinkRow.js';
import { Panel } from '../../components/ui/Panel.js';
import { useSelect } from '../../store/hooks.js';
import { selectAlms } from '../../store/subjects/alms.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectZakat } from '../../store/subjects/zakat.js';
import { selectYears } from '../../store/subjects/zakatYears.js';
import { almsText } from '../../strings/alms.js';
import { formatMoney } from '../../strings/amounts.js';
import { formatDay } from '../../strings/dates.js';
import { paymentText, yearText } from '../../strings/zakat.js';
import { zakatTitles } from '../../strings/zakatTitles.js';
import { AlmsEditor } from '../alms/AlmsEditor.js';
import { PaymentEditor } from './PaymentEditor.js';

/** @param {import('../../routes/routeTable.js').ScreenProps<'Payments'>} props */
export function PaymentsScreen({ navigation }) {
  const { payments } = useSelect(selectZakat);
  const { years } = useSelect(selectYears);
  const calendar = useSelect(selectCalendar);
  const [editing, setEditing] = useState(
    /** @type {{ id?: string, begunOn?: string } | null} */ (null),
  );
  const alms = useSelect(selectAlms);
  const [editedAlms, editAlms] = useState(/** @type {(typeof alms)[number] | null} */ (null));
  const latest = years.at(0);
  const yearOf = new Map(
    years.flatMap((year) => year.payments.map(({ id }) => [id, year.begunOn])),
  );

  const rows = [
    ...payments.map(({ id, value: { amount, paidOn } }) => {
      const begunOn = yearOf.get(id);
      const year = begunOn ? yearText.shortName(begunOn, calendar) : paymentText.advance;
      const [label, hint] = [formatMoney(amount), `${formatDay(paidOn)} · ${year}`];
      return { id, paidOn, label, hint, onPress: () => setEditing({ id, begunOn }) };
    }),
    ...alms.map((each) => {
      const [label, hint] = [almsText.title(each), almsText.detail(each)];
      return {
        id: each.kind + each.id,
        paidOn: each.paidOn,
        label,
        hint,
        onPress: () => editAlms(each),
      };
    }),
  ].sort((a, b) => compareText(b.paidOn, a.paidOn));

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
            {rows.length === 0 && <InlineNote kind="highlight">{paymentText.empty}</InlineNote>}
          </>
        }
        items={rows}
        renderItem={({ label, hint, onPress }) => <LinkRow {...{ label, hint, onPress }} />}
      />
      {editing && <PaymentEditor {...editing} onClose={() => setEditing(null)} />}
      {editedAlms && (
        <AlmsEditor kind={editedAlms.kind} id={editedAlms.id} onClose={() => editAlms(null)} />
      )}
    </>
  );
}
