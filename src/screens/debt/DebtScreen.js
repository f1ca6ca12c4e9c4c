import { prayersOwed } from '@ibadet/core/domain/debt.js';
import { DUE_PRAYERS } from '@ibadet/core/domain/prayer/prayers.js';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { DebtCard } from '../../components/debt/DebtCard.js';
import { StartingDebtDialog } from '../../components/debt/StartingDebtDialog.js';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { Panel } from '../../components/ui/Panel.js';
import { Text } from '../../components/ui/Text.js';
import { selectDebts, selectUndoableMakeUps } from '../../store/debts.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectEntry } from '../../store/journal.js';
import { debtText, nameOfDebt } from '../../strings/debt.js';
import { formatCount } from '../../strings/numbers.js';

/**
 * @import { DebtKind } from '@ibadet/core/domain/debt.js'
 * @import { DuePrayer } from '@ibadet/core/domain/prayer/prayers.js'
 */

/** @param {import('../../routes/routeTable.js').ScreenProps<'Debt'>} props */
export function DebtScreen({ navigation, route }) {
  const actions = useActions();
  const debts = useSelect(selectDebts);
  const makeUps = useSelect((state) => selectEntry(state, state.today).makeUps) ?? [];
  const [editing, setEditing] = useState(/** @type {DebtKind | null} */ (null));
  const undoable = useSelect(useShallow(selectUndoableMakeUps));
  const scroller = useRef(/** @type {import('react-native').ScrollView | null} */ (null));
  const opensAtFasts = route.params?.borc === 'oruc';

  /** @param {DuePrayer} prayer */
  function addMakeUp(prayer) {
    const outcome = actions.addMakeUp(prayer);
    if (outcome === 'nothingOwed')
      actions.showToast({ text: debtText.nothingOwed(nameOfDebt(prayer)) });
    if (outcome === 'countUnknown') actions.showToast({ text: debtText.countUnknown });
  }

  return (
    <ScreenFrame title={debtText.title} onBack={navigation.goBack} scrollRef={scroller}>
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
            canUndo: undoable.includes(prayer),
            onAdd: () => addMakeUp(prayer),
            onUndo: () => actions.undoMakeUp(prayer),
          }}
        />
      ))}
      <View
        onLayout={
          opensAtFasts ? () => scroller.current?.scrollToEnd({ animated: false }) : undefined
        }
      >
        <DebtCard kind="fast" debt={debts.fast} onEditStarting={() => setEditing('fast')} />
      </View>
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
