import { assess } from '@ibadet/core/domain/zakat/assessment.js';
import { calculationOf, isSameCalculation } from '@ibadet/core/domain/zakat/calculations.js';
import { pricesNeededBy } from '@ibadet/core/domain/zakat/prices.js';
import { useMemo } from 'react';
import { useSelect, useToday } from '../../store/hooks.js';
import { selectCalendar } from '../../store/subjects/calendar.js';
import { selectCalculations, selectZakat } from '../../store/subjects/zakat.js';
import { usePrices } from './useZakat.js';

/** Today's valuation of the assets, and the calculation that "Hesapla" would save. */
export function useAssessment() {
  const { assets, debts, method } = useSelect(selectZakat);
  const { rates, prices } = usePrices();
  const today = useToday();
  const calendar = useSelect(selectCalendar);
  const history = useSelect(selectCalculations);

  return useMemo(() => {
    const held = assets.map(({ value }) => value);
    const assessment = assess({ assets: held, prices, debts, today, calendar });
    const calculation =
      held.length > 0 ? calculationOf(assessment, { prices, rates, debts, method, today }) : null;
    return {
      ...assessment,
      rows: assessment.lines.map((line, place) => ({ id: assets[place].id, line })),
      needed: pricesNeededBy(held),
      calculation,
      hasCalculatedToday: history.some(({ value }) => value.day === today),
      saved: calculation && history.find(({ value }) => isSameCalculation(value, calculation)),
    };
  }, [assets, debts, method, rates, prices, today, calendar, history]);
}
