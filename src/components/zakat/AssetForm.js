import {
  ASSET_TYPES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  subtypesOf,
} from '@ibadet/core/domain/zakat/assets.js';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../strings/amounts.js';
import { assetText, nameSubtype, typeNames } from '../../strings/assets.js';
import { AmountField } from '../forms/AmountField.js';
import { Field } from '../forms/Field.js';
import { Select } from '../forms/Select.js';
import { TextBox } from '../forms/TextBox.js';
import { Card } from '../ui/Card.js';
import { FigureList } from '../ui/FigureList.js';
import { AcquiredField } from './AcquiredField.js';

/**
 * @import { AssetDraft } from '@ibadet/core/domain/zakat/assetDraft.js'
 * @import { AssetType } from '@ibadet/core/domain/zakat/assets.js'
 */

const TYPE_OPTIONS = ASSET_TYPES.map((value) => ({ value, label: typeNames[value] }));

/**
 * @param {object} props
 * @param {AssetDraft} props.draft
 * @param {ReturnType<typeof import('@ibadet/core/domain/zakat/assetDraft.js').readAssetDraft>} props.read
 * @param {string | null} props.value In lira, as typed so far.
 * @param {import('@ibadet/core/domain/calendar/days.js').Day} props.today
 * @param {import('@ibadet/core/domain/calendar/hijri.js').HijriCalendar} props.calendar
 * @param {boolean} props.submitted
 * @param {(change: Partial<AssetDraft>) => void} props.onChange
 * @param {() => void} props.onSubmit
 */
export function AssetForm({ draft, read, value, today, calendar, submitted, onChange, onSubmit }) {
  const { unit } = read.kind;
  const subtypes = subtypesOf(draft.type);
  /** @param {'quantity' | 'price' | 'acquiredOn'} name */
  const bind = (name) => ({
    text: draft[name],
    submitted,
    onSubmit,
    onChange: (/** @type {string} */ text) => onChange({ [name]: text }),
  });
  /** @param {string} chosen */
  function chooseType(chosen) {
    const type = /** @type {AssetType} */ (chosen);
    onChange({ type, subtype: subtypesOf(type)[0] });
  }

  return (
    <Card style={styles.card}>
      <Field label={assetText.type}>
        <Select
          label={assetText.type}
          options={TYPE_OPTIONS}
          value={draft.type}
          onChange={chooseType}
        />
      </Field>
      {subtypes.length > 1 && (
        <Field label={assetText.subtype} hint={assetText.advice(draft)}>
          <Select
            label={assetText.subtype}
            options={subtypes.map((subtype) => ({
              value: subtype,
              label: nameSubtype(draft.type, subtype),
            }))}
            value={draft.subtype}
            onChange={(subtype) => onChange({ subtype })}
          />
        </Field>
      )}
      <AmountField
        label={assetText.quantity}
        hint={assetText.quantityHint(unit)}
        unit={unit}
        parsed={read.quantity}
        {...bind('quantity')}
      />
      {read.kind.price === 'own' && (
        <AmountField
          label={assetText.unitPrice}
          hint={assetText.unitPriceHint}
          unit="TRY"
          parsed={read.price}
          {...bind('price')}
        />
      )}
      <FigureList figures={[[assetText.value, formatMoney(value)]]} />
      <AcquiredField {...bind('acquiredOn')} today={today} calendar={calendar} />
      <Field
        label={assetText.name}
        hint={assetText.nameHint}
        error={read.tooLong.name ? assetText.tooLong(MAX_NAME_LENGTH) : undefined}
      >
        <TextBox
          forWords
          aria-label={assetText.name}
          value={draft.name}
          invalid={read.tooLong.name}
          onChangeText={(name) => onChange({ name })}
        />
      </Field>
      <Field
        label={assetText.note}
        error={read.tooLong.note ? assetText.tooLong(MAX_NOTE_LENGTH) : undefined}
      >
        <TextBox
          forWords
          multiline
          aria-label={assetText.note}
          value={draft.note}
          invalid={read.tooLong.note}
          onChangeText={(note) => onChange({ note })}
          style={styles.note}
        />
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingVertical: 14 },
  note: { minHeight: 72, paddingVertical: 10, textAlignVertical: 'top' },
});
