import { isSameCalculation, methodsAgree } from '@ibadet/core/domain/zakat/calculations.js';
import { reckon } from '@ibadet/core/domain/zakat/reckoning.js';
import { isAboveZero } from '@ibadet/core/domain/zakat/years.js';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../../components/forms/SwitchRow.js';
import { Button } from '../../components/ui/Button.js';
import { Card } from '../../components/ui/Card.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { Row } from '../../components/ui/Row.js';
import { DueFigure } from '../../components/zakat/DueFigure.js';
import { ReckoningQuestion } from '../../components/zakat/ReckoningQuestion.js';
import { useSelect } from '../../store/hooks.js';
import { selectCalculations, selectHoldings } from '../../store/subjects/zakatYears.js';
import { historyText, zakatText } from '../../strings/zakat.js';
import { zakatTitles } from '../../strings/zakatTitles.js';
import { useZakatActions } from './useZakat.js';

/** @import { Answers, valueHoldings } from '@ibadet/core/domain/zakat/reckoning.js' */

/** "Hesapla", its questions, and today's result. Its children lie between the button and the result.
 * @param {{ valued: ReturnType<typeof valueHoldings>, onOpen: (id: string) => void, children: import('react').ReactNode }} props */
export function Reckoner({ valued: { sums, heldNisabOffer }, onOpen, children }) {
  const { calculate, setHeldNisab } = useZakatActions();
  const holdings = useSelect(selectHoldings);
  const isStored = useSelect((state) => !state.saveFailure);
  const { assets, years, method, today, calendar } = holdings;
  const todays = useSelect(selectCalculations).filter(({ value }) => value.day === today);
  const [answers, setAnswers] = useState(/** @type {Answers | null} */ (null));
  // It follows the prices while it is open, so that the sum on show is the one that is saved.
  const question = useMemo(
    () => answers && reckon(holdings, answers)?.question,
    [holdings, answers],
  );
  const hasCalculated = todays.length > 0;
  const present = useMemo(
    () =>
      hasCalculated &&
      reckon(holdings, { year: holdings.years.at(0)?.begunOn, due: 'kept' })?.result,
    [holdings, hasCalculated],
  );
  const saved = present && todays.find(({ value }) => isSameCalculation(value, present));
  const isInPanel =
    saved && saved.value.verdict === 'due' && saved.value.sums.due === years.at(0)?.due;

  /** @param {Answers} given */
  const goOn = (given) => setAnswers(calculate(given) ? given : null);

  return (
    <>
      <Button
        icon="calculator-variant-outline"
        kind={isAboveZero(years.at(0)?.left ?? '0') ? 'tonal' : 'filled'}
        label={zakatText.calculate}
        disabled={!sums || assets.length === 0}
        onPress={() => goOn({})}
      />
      {children}
      {hasCalculated && sums && (
        <Card style={styles.card}>
          {saved && !isInPanel && (
            <DueFigure
              name={years.length > 0 ? zakatText.todaysResult : zakatTitles.zakat}
              result={saved.value}
            />
          )}
          {heldNisabOffer && (
            <SwitchRow
              label={zakatText.heldNisab}
              hint={zakatText.heldNisabHint(heldNisabOffer.due)}
              on={heldNisabOffer.isSaid}
              onChange={setHeldNisab}
            />
          )}
          <Row spread>
            <View style={styles.status}>
              {isStored && (
                <InlineNote kind="status">
                  {saved ? zakatText.saved : zakatText.outdated}
                </InlineNote>
              )}
            </View>
            {saved && (
              <Button kind="plain" label={historyText.details} onPress={() => onOpen(saved.id)} />
            )}
            {method && !methodsAgree(sums) && (
              <Button
                kind="plain"
                label={zakatText.changeMethod}
                onPress={() => goOn({ method: null })}
              />
            )}
          </Row>
        </Card>
      )}
      {question && (
        <ReckoningQuestion
          key={question.kind}
          {...{ question, method, calendar }}
          onAnswer={(answer) => goOn({ ...answers, ...answer })}
          onClose={() => setAnswers(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4, paddingTop: 8 },
  status: { flexGrow: 1, flexBasis: 150 },
});
