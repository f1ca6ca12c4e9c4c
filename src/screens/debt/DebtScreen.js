import { prayersOwed } from '@ibadet/core/domain/debt.js';
import { DUE_PRAYERS } from '@ibadet/core/domain/prayer/prayers.js';
import { useState } from 'react';
import { DebtCard } from '../../components/debt/DebtCard.js';
import { StartingDebtDialog } from '../../components/debt/StartingDebtDialog.js';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { Panel } from '../../components/ui/Panel.js';
import { Text } from '../../components/ui/Text.js';
import { Toast } from '../../components/ui/Toast.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectDebts, selectEntry } from '../../store/selectors.js';
import { debtText, nameOfDebt } from '../../strings/debt.js';
import { formatCount } from '../../strings/numbers.js';

/** @import { DebtKind } from '@ibadet/core/domain/debt.js' */

/** @param {import('../../routes/routeTable.js').ScreenProps<'Debt'>} props */
export function DebtScreen({ navigation }) {
  const actions = useActions();
  const debts = useSelect(selectDebts);
  const makeUps = useSelect((state) => selectEntry(state, state.today).makeUps) ?? [];
  const [editing, setEditing] = useState(/** @type {DebtKind | null} */ (null));
  const [tappedAtZero, setTappedAtZero] = useState(/** @type {DebtKind | null} */ (null));

  return (
    <ScreenFrame
      title={debtText.title}
      onBack={navigation.goBack}
      toast={
        tappedAtZero && (
          <Toast key={tappedAtZero} onDismiss={() => setTappedAtZero(null)}>
            {debtText.nothingOwed(nameOfDebt(tappedAtZero))}
          </Toast>
        )
      }
    >
      <Panel accessible>
        <Text variant="small" tone="onPanel">
          {debtText.total}
        </Text>
        <Text variant="figure" tone="onPanel">
          {formatCount(prayersOwed(debts))}
        </Text>
        <Text variant="smallLabel" tone="goldOnPanel">
          {debtText.madeUpTodayTotal(makeUps.reduce((sum, count) => sum + count, 0))}
        </Text>
      </Panel>
      <InlineNote>{debtText.hint}</InlineNote>
      {DUE_PRAYERS.map((prayer, place) => (
        <DebtCard
          key={prayer}
          kind={prayer}
          debt={debts[prayer]}
          onEditStarting={() => setEditing(prayer)}
          makeUps={{
            today: makeUps[place] ?? 0,
            onAdd: () => setTappedAtZero(actions.addMakeUp(prayer) ? null : prayer),
            onUndo: () => actions.undoMakeUp(prayer),
          }}
        />
      ))}
      <DebtCard kind="fast" debt={debts.fast} onEditStarting={() => setEditing('fast')} />
      {editing && (
        <StartingDebtDialog
          name={nameOfDebt(editing)}
          current={debts[editing].starting}
          onSave={(count) => actions.setStartingDebt(editing, count)}
          onClose={() => setEditing(null)}
        />
      )}
    </ScreenFrame>
  );
}
