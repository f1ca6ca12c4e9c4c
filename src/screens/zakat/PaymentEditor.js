import { balanceOf } from '@ibadet/core/domain/zakat/calculations.js';
import { useState } from 'react';
import { PaymentDialog } from '../../components/zakat/PaymentDialog.js';
import { useActions, useSelect, useToday } from '../../store/hooks.js';
import { selectCalculations, selectZakat } from '../../store/subjects/zakat.js';
import { paymentText } from '../../strings/zakat.js';
import { paymentsTowards, useZakatActions } from './useZakat.js';

/** Records a payment towards a calculation or, given `id`, corrects one.
 * @param {{ id?: string, calculationId: string | null, onClose: () => void }} props */
export function PaymentEditor({ id, calculationId, onClose }) {
  const { setPayment, newId } = useZakatActions();
  const { confirmChange } = useActions();
  const today = useToday();
  const { payments } = useSelect(selectZakat);
  const calculation = useSelect(selectCalculations).find(
    (saved) => saved.id === calculationId,
  )?.value;
  const [paymentId] = useState(() => id ?? newId());
  const original = payments.find((saved) => saved.id === id)?.value;

  const balance =
    calculation &&
    calculationId &&
    balanceOf(calculation.sums.due, paymentsTowards(payments, calculationId));
  const stillDue =
    balance && !balance.isOverpaid && balance.rest !== '0.00' ? balance.rest : undefined;

  return (
    <PaymentDialog
      initial={original ?? { amount: stillDue }}
      purpose={paymentText.towards(calculation?.day)}
      today={today}
      onSave={(amount, paidOn) =>
        setPayment(paymentId, { ...original, amount, paidOn, calculationId }) && onClose()
      }
      onDelete={
        original &&
        (() => {
          if (!setPayment(paymentId, null)) return;
          confirmChange({
            text: paymentText.deleted(original.amount),
            undo: () => setPayment(paymentId, original),
          });
          onClose();
        })
      }
      onClose={onClose}
    />
  );
}
