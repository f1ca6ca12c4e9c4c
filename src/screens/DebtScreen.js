import { useState } from 'react';
import { DebtCard } from '../components/DebtCard.js';
import { Note } from '../components/Note.js';
import { Notice } from '../components/Notice.js';
import { Panel } from '../components/Panel.js';
import { ScreenFrame } from '../components/ScreenFrame.js';
import { StartingDebtDialog } from '../components/StartingDebtDialog.js';
import { Text } from '../components/Text.js';
import { prayersOwed } from '../domain/debt.js';
import { DUE_PRAYERS } from '../domain/prayers.js';
import { useActions, useSelect } from '../store/hooks.js';
import { selectDebts, selectEntry } from '../store/selectors.js';
import { debtNames, debtText, formatCount, screenTitles } from '../strings.js';

/** @import { DebtKind } from '../domain/debt.js' */

/** @param {import('../routes/routeList.js').StackProps<'Debt'>} props */
export function DebtScreen({ navigation }) {
  const actions = useActions();
  const debts = useSelect(selectDebts);
  const makeUps = useSelect((state) => selectEntry(state, state.today).makeUps) ?? [];
  const [editing, setEditing] = useState(/** @type {DebtKind | null} */ (null));
  const [tappedAtZero, setTappedAtZero] = useState(/** @type {DebtKind | null} */ (null));

  return (
    <ScreenFrame
      title={screenTitles.Debt}
      onBack={navigation.goBack}
      notice={
        tappedAtZero && (
          <Notice key={tappedAtZero} onDismiss={() => setTappedAtZero(null)}>
            {debtText.nothingOwed(debtNames[tappedAtZero])}
          </Notice>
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
      <Note>{debtText.hint}</Note>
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
          name={debtNames[editing]}
          current={debts[editing].starting}
          onSave={(count) => actions.setStartingDebt(editing, count)}
          onClose={() => setEditing(null)}
        />
      )}
    </ScreenFrame>
  );
}
