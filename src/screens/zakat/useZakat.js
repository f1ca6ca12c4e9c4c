import { paidInYearUpTo } from '@ibadet/core/domain/zakat/calculations.js';
import { pricesInForce } from '@ibadet/core/domain/zakat/prices.js';
import { useMemo } from 'react';
import { weakMapMemoize } from 'reselect';
import { useLateActions, useSelect } from '../../store/hooks.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectRates, selectZakat, zakatActions } from '../../store/subjects/zakat.js';

const actionsOf = weakMapMemoize(zakatActions);

export const useZakatActions = () => useLateActions(actionsOf);

/** The live prices, and those in force once the typed ones have replaced them. */
export function usePrices() {
  const rates = useSelect(selectRates);
  const { typedPrices } = useSelect(selectZakat);
  return { rates, prices: useMemo(() => pricesInForce(rates, typedPrices), [rates, typedPrices]) };
}

/** @param {import('@ibadet/core/domain/calendar/days.js').Day} day */
export function usePaidInYearUpTo(day) {
  const { payments } = useSelect(selectZakat);
  return paidInYearUpTo(
    payments.map(({ value }) => value),
    day,
    useSelect(selectCalendar),
  );
}

/**
 * @param {{ value: import('@ibadet/core/domain/zakat/calculations.js').Payment }[]} payments
 * @param {string} id
 */
export const paymentsTowards = (payments, id) =>
  payments.map(({ value }) => value).filter(({ calculationId }) => calculationId === id);
