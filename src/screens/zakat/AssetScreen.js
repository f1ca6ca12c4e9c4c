import { toTypedAmount } from '@ibadet/core/domain/input/typedAmount.js';
import { valueAsset } from '@ibadet/core/domain/zakat/assessment.js';
import { readAssetDraft } from '@ibadet/core/domain/zakat/assetDraft.js';
import { useCallback, useEffect, useRef, useState } from 'react';
import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { Button } from '../../components/ui/Button.js';
import { AssetForm } from '../../components/zakat/AssetForm.js';
import { useActions, useSelect, useToday } from '../../store/hooks.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectPrices, selectZakat } from '../../store/subjects/zakat.js';
import { assetText } from '../../strings/assets.js';
import { common } from '../../strings/common.js';
import { formatTypedDay, MONTHS } from '../../strings/dates.js';
import { zakatTitles } from '../../strings/zakatTitles.js';
import { LeaveGuard } from '../problems/LeaveGuard.js';
import { MissingRecord } from './MissingRecord.js';
import { useZakatActions } from './useZakat.js';

/**
 * @import { AssetDraft } from '@ibadet/core/domain/zakat/assetDraft.js'
 * @import { Asset } from '@ibadet/core/domain/zakat/assets.js'
 */

/** In the address, in place of an id. */
export const NEW_ASSET = 'yeni';

/**
 * @param {Asset | undefined} asset
 * @returns {AssetDraft}
 */
const draftOf = (asset) => ({
  type: asset?.type ?? 'gold',
  subtype: asset?.subtype ?? '24k',
  quantity: toTypedAmount(asset?.quantity ?? ''),
  acquiredOn: asset ? formatTypedDay(asset.acquiredOn) : '',
  note: asset?.note ?? '',
  name: asset?.own?.name ?? asset?.name ?? '',
  price: toTypedAmount(asset?.own?.price ?? ''),
});

/** @param {import('../../routes/routeTable.js').ScreenProps<'Asset'>} props */
export function AssetScreen({ navigation, route }) {
  const { setAsset, newId } = useZakatActions();
  const { confirmChange } = useActions();
  const today = useToday();
  const { assets } = useSelect(selectZakat);
  const prices = useSelect(selectPrices);
  const calendar = useSelect(selectCalendar);
  // The id is fixed from the start, so that a double tap on "Kaydet" saves one asset.
  const [{ id, original, initial }] = useState(() => {
    const found = assets.find((saved) => saved.id === route.params.id);
    return {
      id: found?.id ?? newId(),
      original: found?.value,
      initial: draftOf(found?.value),
    };
  });
  const [draft, setDraft] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const [isDone, setDone] = useState(false);
  const scroller = useRef(/** @type {import('react-native').ScrollView | null} */ (null));
  const read = readAssetDraft(draft, { today, monthNames: MONTHS, original });

  const backToZakat = useCallback(
    () => navigation.popTo('Tabs', { screen: 'Zakat' }),
    [navigation],
  );
  // Only once the guard against leaving has been lifted.
  useEffect(() => {
    if (isDone) backToZakat();
  }, [isDone, backToZakat]);

  function save() {
    setSubmitted(true);
    if (read.asset) setDone(setAsset(id, read.asset));
    else if (read.quantity.cause) scroller.current?.scrollTo({ y: 0, animated: false });
    else scroller.current?.scrollToEnd({ animated: false });
  }

  /** @param {Asset} asset */
  function remove(asset) {
    if (!setAsset(id, null)) return;
    confirmChange({
      text: assetText.deleted(asset),
      undo: () => setAsset(id, asset),
      forNextScreen: true,
    });
    setDone(true);
  }

  if (!original && route.params.id !== NEW_ASSET) return <MissingRecord onBack={backToZakat} />;

  return (
    <ScreenFrame
      title={original ? zakatTitles.asset : assetText.add}
      onBack={navigation.goBack}
      scrollRef={scroller}
      action={
        original && <Button kind="plain" label={common.delete} onPress={() => remove(original)} />
      }
      footer={<Button label={common.save} onPress={save} />}
    >
      <AssetForm
        {...{ draft, read, today, calendar, submitted }}
        value={read.valued && valueAsset(read.valued, prices).value}
        onChange={(change) => setDraft((before) => ({ ...before, ...change }))}
        onSubmit={save}
      />
      <LeaveGuard
        isUnsaved={!isDone && JSON.stringify(draft) !== JSON.stringify(initial)}
        {...assetText.unsaved}
      />
    </ScreenFrame>
  );
}
