import { kindsDueIn, prayersOwed } from '@ibadet/core/domain/debt/debts.js';
import { percentMadeUp } from '@ibadet/core/domain/debt/kazaPlan.js';
import { targetFor, timeLeft } from '@ibadet/core/domain/debt/kazaProgress.js';
import { countMakeUps } from '@ibadet/core/domain/entries/entries.js';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { DaysOfKazaForm } from '../../components/debt/DaysOfKazaForm.js';
import { DebtDialog } from '../../components/debt/DebtDialog.js';
import { DebtPanel } from '../../components/debt/DebtPanel.js';
import { DebtRow } from '../../components/debt/DebtRow.js';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { kazaSheet } from '../../components/paper/kazaSheet.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { LinkRow } from '../../components/ui/LinkRow.js';
import { useActions, useSelect, useToday } from '../../store/hooks.js';
import { selectEntry } from '../../store/journal.js';
import { selectDebts, selectIsTracking } from '../../store/subjects/debts.js';
import { selectCountsInDoubt, selectUndoableMakeUps } from '../../store/subjects/makeUps.js';
import { selectSettings } from '../../store/subjects/settings.js';
import { debtText, nameOfDebt } from '../../strings/debt.js';
import { estimateText } from '../../strings/estimate.js';
import { paperText } from '../../strings/paper.js';
import { PrintButton } from '../PrintButton.js';
import { Estimator } from './Estimator.js';
import { KazaProgress } from './KazaProgress.js';
import { MakeUpsEditor } from './MakeUpsEditor.js';
import { ReplacedFigures } from './ReplacedFigures.js';
import { useAddMakeUp } from './useAddMakeUp.js';

/** @import { DebtKind } from '@ibadet/core/domain/debt/debts.js' */

/** @param {import('../../routes/routeTable.js').ScreenProps<'Debt'>} props */
export function DebtScreen({ navigation, route }) {
  const actions = useActions();
  const addMakeUp = useAddMakeUp();
  const today = useToday();
  const debts = useSelect(selectDebts);
  const isInDoubt = useSelect(selectCountsInDoubt);
  const entry = useSelect((state) => selectEntry(state, state.today));
  const { kazaPace, mezhep, trackingStart } = useSelect(selectSettings);
  const isTracking = useSelect(selectIsTracking);
  const madeUpToday = countMakeUps(entry);
  const undoable = useSelect(useShallow(selectUndoableMakeUps));
  const [opened, setOpened] = useState(
    /** @type {DebtKind | 'estimate' | 'makeUps' | null} */ (null),
  );
  const scroller = useRef(/** @type {import('react-native').ScrollView | null} */ (null));
  /** @param {import('react-native').LayoutChangeEvent} event */
  const showCounts = ({ nativeEvent }) =>
    scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  const close = () => setOpened(null);

  /** @param {number} days */
  function recordDays(days) {
    const made = actions.addDaysOfKaza(days);
    if (made === 'nothingOwed')
      actions.showToast({ text: isInDoubt ? debtText.noPrayerShown : debtText.noPrayerOwed });
    else if (made !== 'refused')
      actions.confirmChange({ text: debtText.addedDays(days, made.count), undo: made.undo });
  }

  return (
    <ScreenFrame title={debtText.title} onBack={navigation.goBack} scrollRef={scroller}>
      <DebtPanel
        owed={prayersOwed(debts)}
        percent={percentMadeUp(debts)}
        timeLeft={timeLeft(debts)}
        madeUpToday={madeUpToday}
        target={targetFor(debts, kazaPace, entry.makeUps)}
        isInDoubt={isInDoubt}
      />
      <DaysOfKazaForm
        onRecord={recordDays}
        onRefuse={(text) => actions.showToast({ text, isError: true })}
      />
      <Card onLayout={route.params?.borc === 'oruc' ? showCounts : undefined} style={styles.counts}>
        {kindsDueIn(mezhep).map((kind, place) => (
          <DebtRow
            key={kind}
            name={nameOfDebt(kind)}
            owed={debts[kind].owed}
            isFirst={place === 0}
            onOpen={() => setOpened(kind)}
            makeUps={
              kind === 'fast'
                ? undefined
                : {
                    canUndo: undoable.includes(kind),
                    onAdd: () => addMakeUp(kind),
                    onUndo: () => actions.undoMakeUp(kind),
                  }
            }
          />
        ))}
      </Card>
      {madeUpToday > 0 && (
        <Button
          kind="plain"
          icon="pencil-outline"
          label={debtText.typeOverToday}
          onPress={() => setOpened('makeUps')}
        />
      )}
      <KazaProgress />
      <Button
        kind="plain"
        icon="calculator-variant-outline"
        label={estimateText.title}
        onPress={() => setOpened('estimate')}
      />
      {Object.values(debts).some(({ owed }) => owed > 0) && (
        <PrintButton label={paperText.printKaza} makePage={() => kazaSheet(debts, mezhep, today)} />
      )}
      <ReplacedFigures />
      <LinkRow
        label={debtText.basis}
        hint={debtText.basisHint(trackingStart ?? today, mezhep, isTracking)}
        onPress={() => navigation.navigate('Settings')}
      />
      <InlineNote>{debtText.hint}</InlineNote>
      {opened === 'estimate' && <Estimator onClose={close} />}
      {opened === 'makeUps' && <MakeUpsEditor day={today} onClose={close} />}
      {opened && opened !== 'estimate' && opened !== 'makeUps' && (
        <DebtDialog
          kind={opened}
          debt={debts[opened]}
          onSave={(count) => actions.setStartingDebt(opened, count)}
          onClose={close}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ counts: { gap: 0, paddingHorizontal: 6, paddingVertical: 3 } });
