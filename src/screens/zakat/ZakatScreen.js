import { MAX_ASSETS, PRICE_KEYS } from '@ibadet/core/domain/zakat/assets.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ListScreen } from '../../components/frame/ListScreen.js';
import { Button } from '../../components/ui/Button.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { LinkRow } from '../../components/ui/LinkRow.js';
import { Row } from '../../components/ui/Row.js';
import { AssetRow } from '../../components/zakat/AssetRow.js';
import { DebtsDialog } from '../../components/zakat/DebtsDialog.js';
import { MethodChoice } from '../../components/zakat/MethodChoice.js';
import { NisabPanel } from '../../components/zakat/NisabPanel.js';
import { PriceCard } from '../../components/zakat/PriceCard.js';
import { PriceStatus } from '../../components/zakat/PriceStatus.js';
import { TypedPriceDialog } from '../../components/zakat/TypedPriceDialog.js';
import { WorkingCard } from '../../components/zakat/WorkingCard.js';
import { useActions, useSelect, useToday } from '../../store/hooks.js';
import { selectUnsoundZakatCount, selectZakat } from '../../store/subjects/zakat.js';
import { formatMoney } from '../../strings/amounts.js';
import { assetText } from '../../strings/assets.js';
import { paymentText, priceText, zakatText } from '../../strings/zakat.js';
import { zakatTitles } from '../../strings/zakatTitles.js';
import { NEW_ASSET } from './AssetScreen.js';
import { PaymentEditor } from './PaymentEditor.js';
import { useAssessment } from './useAssessment.js';
import { useRefreshedRates } from './useRefreshedRates.js';
import { useScrollToResult } from './useScrollToResult.js';
import { usePaidInYearUpTo, usePrices, useZakatActions } from './useZakat.js';

/** @param {import('../../routes/routeTable.js').ScreenProps<'Zakat'>} props */
export function ZakatScreen({ navigation }) {
  const actions = useZakatActions();
  const { showToast } = useActions();
  const today = useToday();
  const utcOffset = useSelect((state) => state.utcOffset);
  const isStored = useSelect((state) => !state.saveFailure);
  const unsound = useSelect(selectUnsoundZakatCount);
  const { debts, method, typedPrices } = useSelect(selectZakat);
  const { rates, prices } = usePrices();
  const progress = useRefreshedRates();
  const { rows, sums, missing, needed, calculation, saved, hasCalculatedToday } = useAssessment();
  const paidLastYear = usePaidInYearUpTo(today);
  const [dialog, setDialog] = useState(/** @type {'price' | 'debts' | 'payment' | null} */ (null));
  const close = () => setDialog(null);
  const { list, scrollToResult } = useScrollToResult();

  function calculate() {
    if (calculation) actions.saveCalculation(calculation);
    scrollToResult();
  }

  function addAsset() {
    if (rows.length >= MAX_ASSETS) showToast({ text: assetText.tooMany });
    else navigation.navigate('Asset', { id: NEW_ASSET });
  }

  const head = (
    <>
      <NisabPanel sums={sums} />
      <PriceStatus
        {...{ rates, progress, missing, utcOffset }}
        allTyped={needed.every((key) => typedPrices[key])}
      />
      {unsound > 0 && <InlineNote kind="error">{zakatText.unsound(unsound)}</InlineNote>}
      <Row>
        <Button
          kind={rows.length > 0 ? 'tonal' : 'filled'}
          icon="plus"
          label={assetText.add}
          onPress={addAsset}
          style={styles.grow}
        />
        <Button
          kind="tonal"
          label={priceText.type}
          onPress={() => setDialog('price')}
          style={styles.grow}
        />
      </Row>
      {rows.length === 0 && <InlineNote kind="highlight">{zakatText.empty}</InlineNote>}
    </>
  );

  const foot = (
    <>
      <LinkRow
        icon="scale-balance"
        label={`${zakatText.debts}: ${formatMoney(debts)}`}
        hint={zakatText.debtsHint}
        onPress={() => setDialog('debts')}
      />
      <PriceCard prices={prices} needed={needed} />
      <Row>
        <Button
          kind="tonal"
          icon="history"
          label={zakatTitles.history}
          onPress={() => navigation.navigate('ZakatHistory')}
          style={styles.grow}
        />
        <Button
          kind="tonal"
          icon="receipt-text-outline"
          label={zakatTitles.payments}
          onPress={() => navigation.navigate('Payments')}
          style={styles.grow}
        />
      </Row>
      <MethodChoice sums={sums} method={method} onChoose={actions.setMethod} />
      {/* Once on show it follows the figures, so that choosing a method does not pull the page away. */}
      {calculation && hasCalculatedToday && (
        <WorkingCard calculation={calculation} paidLastYear={paidLastYear}>
          {isStored && (
            <InlineNote kind="status">{saved ? zakatText.saved : zakatText.notSaved}</InlineNote>
          )}
          <Button
            kind="tonal"
            label={paymentText.add}
            disabled={!saved}
            onPress={() => setDialog('payment')}
          />
        </WorkingCard>
      )}
    </>
  );

  return (
    <>
      <ListScreen
        title={zakatTitles.zakat}
        onMenu={navigation.openDrawer}
        action={<Button label={zakatText.calculate} disabled={!calculation} onPress={calculate} />}
        items={rows}
        renderItem={({ id, line }) => (
          <AssetRow line={line} day={today} onPress={() => navigation.navigate('Asset', { id })} />
        )}
        {...{ head, foot, list }}
      />
      {dialog === 'price' && (
        <TypedPriceDialog
          first={missing[0] ?? PRICE_KEYS[0]}
          typed={typedPrices}
          onSave={actions.setTypedPrice}
          onClose={close}
        />
      )}
      {dialog === 'debts' && (
        <DebtsDialog current={debts} onSave={actions.setDebts} onClose={close} />
      )}
      {dialog === 'payment' && <PaymentEditor calculationId={saved?.id ?? null} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, paddingHorizontal: 8 } });
