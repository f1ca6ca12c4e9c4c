import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { removalOf } from '@ibadet/core/domain/exemption/periodControls.js';
import {
  endOfDay,
  hasLapsed,
  latestEndOf,
  limitOf,
} from '@ibadet/core/domain/exemption/periods.js';
import { dayOfVakit } from '@ibadet/core/domain/prayer/vakits.js';
import { useState } from 'react';
import { common } from '../../strings/common.js';
import { exemptText } from '../../strings/exemption.js';
import { Field } from '../forms/Field.js';
import { Select } from '../forms/Select.js';
import { SwitchRow } from '../forms/SwitchRow.js';
import { Button } from '../ui/Button.js';
import { DialogActions } from '../ui/DialogActions.js';
import { FormDialog } from '../ui/QuestionDialog.js';
import { Text } from '../ui/Text.js';
import { VakitField } from './VakitField.js';

/**
 * @import { Edit } from '@ibadet/core/domain/exemption/periodControls.js'
 * @import { Period } from '@ibadet/core/domain/exemption/periods.js'
 */

/**
 * Bleeding that outlasts the limit counts for her usual days alone.
 * @param {{ period: Period, usualDays: number, onSave: (until: number) => void, onCancel: () => void }} props
 */
function UsualDaysForm({ period, usualDays, onSave, onCancel }) {
  const [days, setDays] = useState(String(usualDays));
  const options = Array.from({ length: limitOf(period) }, (_, index) => ({
    value: String(index + 1),
    label: exemptText.days(index + 1),
  }));
  return (
    <>
      <Field label={exemptText.usualDays} hint={exemptText.usualDaysHint}>
        <Select label={exemptText.usualDays} options={options} value={days} onChange={setDays} />
      </Field>
      <DialogActions
        label={common.save}
        onConfirm={() => onSave(endOfDay(period, Number(days)))}
        onCancel={onCancel}
      />
    </>
  );
}

/**
 * A period's beginning, end and kind, and removing it.
 * @param {object} props
 * @param {Edit} props.initial
 * @param {import('@ibadet/core/domain/prayer/vakits.js').Vakit} props.now
 * @param {number} props.usualDays
 * @param {boolean} [props.asksUsualDays] It opens on that question.
 * @param {Parameters<typeof FormDialog>[0]['asked']} props.asked
 * @param {(edit: Edit) => void} props.onSave
 * @param {() => void} props.onClose
 */
export function PeriodDialog({ initial, now, usualDays, asksUsualDays, asked, onSave, onClose }) {
  const { replaces: stored } = initial;
  const [draft, setDraft] = useState({ kind: stored.kind, ...initial });
  const [isAskingDays, setAskingDays] = useState(asksUsualDays);
  const period = { ...stored, ...draft };
  const isLapsed = hasLapsed({ ...period, until: stored.until }, now);
  const endsFirst = draft.until !== null && draft.until <= draft.from;
  const lastDay = dayOfVakit(Math.min(now, latestEndOf(period)));

  const form = isAskingDays ? (
    <UsualDaysForm
      {...{ period, usualDays }}
      onSave={(until) => onSave({ ...draft, until })}
      onCancel={asksUsualDays ? onClose : () => setAskingDays(false)}
    />
  ) : (
    <>
      {isLapsed && <Text tone="onSurfaceVariant">{exemptText.lapsed(period)}</Text>}
      <VakitField
        edge="from"
        value={draft.from}
        first={addDays(dayOfVakit(stored.from), -limitOf(period))}
        last={lastDay}
        now={now}
        onChange={(from) => setDraft({ ...draft, from: from ?? draft.from })}
      />
      <VakitField
        edge="until"
        value={draft.until}
        first={dayOfVakit(draft.from)}
        last={lastDay}
        now={now}
        mayBeOpen={!hasLapsed({ ...period, until: null }, now)}
        error={endsFirst ? exemptText.endsFirst : undefined}
        onChange={(until) => setDraft({ ...draft, until })}
      />
      <SwitchRow
        label={exemptText.postnatal}
        hint={exemptText.postnatalHint(period)}
        on={draft.kind === 'postnatal'}
        onChange={(on) => {
          // The end that was filled in for a lapsed one is its limit, which no longer holds.
          const until = on && isLapsed && draft.until === initial.until ? null : draft.until;
          setDraft({ ...draft, until, kind: on ? 'postnatal' : 'period' });
        }}
      />
      {isLapsed && (
        <Button kind="tonal" label={exemptText.stillOn} onPress={() => setAskingDays(true)} />
      )}
      <Button kind="plain" label={exemptText.remove} onPress={() => onSave(removalOf(stored))} />
      <DialogActions
        label={common.save}
        onConfirm={() => endsFirst || onSave(draft)}
        onCancel={onClose}
      />
    </>
  );

  return (
    <FormDialog title={exemptText.name} {...{ asked, onClose }}>
      {form}
    </FormDialog>
  );
}
