import { balanceOf } from '@ibadet/core/domain/zakat/years.js';
import { useState } from 'react';
import { PaymentDialog } from '../../components/zakat/PaymentDialog.js';
import { useActions, useSelect, useToday } from '../../store/hooks.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectZakat } from '../../store/subjects/zakat.js';
import { selectYears } from '../../store/subjects/zakatYears.js';
import { paymentText, yearText } from '../../strings/zakat.js';
import { useZakatActions } from './useZakat.js';

/** Records a payment towards the year begun on `begunOn` or, given `id`, corrects one.
 * @param {{ id?: string, begunOn?: string, onClose: () => void }} props */
export function PaymentEditor({ id, begunOn, onClose }) {
  const { setPayment, deletePayment, newId } = useZakatActions();
  const { confirmChange } = useActions();
  const today = useToday();
  const calendar = useSelect(selectCalendar);
  const { years } = useSelect(selectYears);
  const [paymentId] = useState(() => id ?? newId());
  const original = useSelect(selectZakat).payments.find((saved) => saved.id === id)?.value;

  const choices = years.map((year) => ({
    begunOn: year.begunOn,
    name: yearText.name(year.begunOn, calendar),
    left: balanceOf(
      year.due,
      year.payments.filter((saved) => saved.id !== paymentId),
    ).left,
  }));

  /** @param {string} amount */
  function remove(amount) {
    confirmChange({ text: paymentText.deleted(amount), undo: deletePayment(paymentId) });
    onClose();
  }

  return (
    <PaymentDialog
      initial={{ ...original, begunOn }}
      years={choices}
      today={today}
      onSave={(payment, year) => setPayment(paymentId, payment, year) && onClose()}
      onDelete={original && (() => remove(original.amount))}
      onClose={onClose}
    />
  );
}
