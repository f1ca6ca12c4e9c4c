import { useState } from 'react';
import { ListScreen } from '../../components/frame/ListScreen.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { YearCard } from '../../components/zakat/YearCard.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectYears } from '../../store/subjects/zakatYears.js';
import { historyText, yearText } from '../../strings/zakat.js';
import { zakatTitles } from '../../strings/zakatTitles.js';
import { PaymentEditor } from './PaymentEditor.js';
import { useZakatActions } from './useZakat.js';

/** @param {import('../../routes/routeTable.js').ScreenProps<'ZakatHistory'>} props */
export function HistoryScreen({ navigation }) {
  const { deleteYear } = useZakatActions();
  const { confirmChange } = useActions();
  const { years, unfiled } = useSelect(selectYears);
  const calendar = useSelect(selectCalendar);
  const utcOffset = useSelect((state) => state.utcOffset);
  const [paying, setPaying] = useState(/** @type {string | null} */ (null));
  const cards = [
    ...years.map((year) => ({
      id: year.begunOn,
      title: yearText.name(year.begunOn, calendar),
      year,
      calculations: year.calculations,
    })),
    ...(unfiled.length > 0
      ? [{ id: 'unfiled', title: historyText.unfiled, year: undefined, calculations: unfiled }]
      : []),
  ];

  return (
    <>
      <ListScreen
        title={zakatTitles.history}
        onBack={navigation.goBack}
        head={cards.length === 0 && <InlineNote kind="highlight">{historyText.empty}</InlineNote>}
        items={cards}
        renderItem={({ id: cardId, ...card }) => (
          <YearCard
            key={cardId}
            {...card}
            utcOffset={utcOffset}
            onOpen={(id) => navigation.navigate('Calculation', { id })}
            onPay={() => setPaying(cardId)}
            onDelete={() =>
              card.year &&
              confirmChange({ text: historyText.yearDeleted, undo: deleteYear(card.year) })
            }
          />
        )}
      />
      {paying && <PaymentEditor begunOn={paying} onClose={() => setPaying(null)} />}
    </>
  );
}
