import { MAX_ASSETS, PRICE_KEYS } from '@ibadet/core/domain/zakat/assets.js';
import { pricesNeededBy } from '@ibadet/core/domain/zakat/prices.js';
import { valueHoldings } from '@ibadet/core/domain/zakat/reckoning.js';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ListScreen } from '../../components/frame/ListScreen.js';
import { Button } from '../../components/ui/Button.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { LinkRow } from '../../components/ui/LinkRow.js';
import { Row } from '../../components/ui/Row.js';
import { AssetRow } from '../../components/zakat/AssetRow.js';
import { DebtsDialog } from '../../components/zakat/DebtsDialog.js';
import { PriceCard } from '../../components/zakat/PriceCard.js';
import { PriceStatus } from '../../components/zakat/PriceStatus.js';
import { TypedPriceDialog } from '../../components/zakat/TypedPriceDialog.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectLivePrices, selectZakat } from '../../store/subjects/zakat.js';
import { selectHoldings, selectUnsoundZakatCount } from '../../store/subjects/zakatYears.js';
import { formatMoney } from '../../strings/amounts.js';
import { assetText } from '../../strings/assets.js';
import { zakatText } from '../../strings/zakat.js';
import { priceText } from '../../strings/zakatPrices.js';
import { zakatTitles } from '../../strings/zakatTitles.js';
import { NEW_ASSET } from './AssetScreen.js';
import { Reckoner } from './Reckoner.js';
import { useRefreshedRates } from './useRefreshedRates.js';
import { useZakatActions } from './useZakat.js';
import { YearSummary } from './YearSummary.js';

/** @param {import('../../routes/routeTable.js').ScreenProps<'Zakat'>} props */
export function ZakatScreen({ navigation }) {
  const actions = useZakatActions();
  const { showToast } = useActions();
  const utcOffset = useSelect((state) => state.utcOffset);
  const unsound = useSelect(selectUnsoundZakatCount);
  const live = useSelect(selectLivePrices);
  const saved = useSelect(selectZakat).assets;
  const holdings = useSelect(selectHoldings);
  const progress = useRefreshedRates();
  const [dialog, setDialog] = useState(/** @type {'price' | 'debts' | null} */ (null));
  const close = () => setDialog(null);
  const { assets, prices, debts, debtsOn, today } = holdings;
  const valued = useMemo(() => valueHoldings(holdings), [holdings]);
  const rows = useMemo(
    () => valued.lines.map((line, place) => ({ id: saved[place].id, line })),
    [valued, saved],
  );

  function addAsset() {
    if (rows.length >= MAX_ASSETS) showToast({ text: assetText.tooMany });
    else navigation.navigate('Asset', { id: NEW_ASSET });
  }

  const head = (
    <>
      <YearSummary sums={valued.sums} onOpenPayments={() => navigation.navigate('Payments')} />
      <Reckoner valued={valued} onOpen={(id) => navigation.navigate('Calculation', { id })}>
        <PriceStatus {...{ assets, prices, progress }} time={{ today, utcOffset }} />
      </Reckoner>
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
        hint={debtsOn ? zakatText.debtsOn(debtsOn) : zakatText.debtsHint}
        onPress={() => setDialog('debts')}
      />
      <PriceCard prices={prices} needed={pricesNeededBy(assets)} />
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
    </>
  );

  return (
    <>
      <ListScreen
        title={zakatTitles.zakat}
        onMenu={navigation.openDrawer}
        items={rows}
        renderItem={({ id, line }) => (
          <AssetRow line={line} day={today} onPress={() => navigation.navigate('Asset', { id })} />
        )}
        {...{ head, foot }}
      />
      {dialog === 'price' && (
        <TypedPriceDialog
          first={valued.missing[0] ?? PRICE_KEYS[0]}
          {...{ prices, live }}
          onSave={actions.setTypedPrice}
          onClose={close}
        />
      )}
      {dialog === 'debts' && (
        <DebtsDialog
          current={debts}
          onSave={(amount) => actions.setDebts(amount) && close()}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, paddingHorizontal: 8 } });
