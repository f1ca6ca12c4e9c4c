import { isAboveZero } from '@ibadet/core/domain/zakat/years.js';
import { View } from 'react-native';
import { formatMoney } from '../../strings/amounts.js';
import { yearText, zakatText } from '../../strings/zakat.js';
import { zakatTitles } from '../../strings/zakatTitles.js';
import { themedStyles } from '../theme.js';
import { LabelledFigure } from '../ui/LabelledFigure.js';
import { Panel } from '../ui/Panel.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { NisabBar } from './NisabBar.js';

/** @typedef {import('@ibadet/core/domain/zakat/assessment.js').Assessment['sums']} Sums */

/**
 * Before the first zakat year.
 * @param {{ sums: Sums }} props
 */
export function TotalPanel({ sums }) {
  return (
    <Panel plain style={useStyles().panel}>
      <LabelledFigure name={zakatText.total} figure={formatMoney(sums?.total)} />
      <NisabBar sums={sums} />
    </Panel>
  );
}

/**
 * What is due, paid and left of the latest year, above today's total.
 * @param {object} props
 * @param {import('@ibadet/core/domain/zakat/years.js').Year} props.year
 * @param {{ name: string, equivalents: string, nextDay: string }} props.words
 * @param {Sums} props.sums
 */
export function YearPanel({ year, words, sums }) {
  const styles = useStyles();
  const due = formatMoney(year.due);
  return (
    <Panel plain style={styles.panel}>
      <View>
        <Text role="heading" aria-level={2} variant="smallLabel" tone="goldOnPanel">
          {words.name}
        </Text>
        <View accessible role="group" aria-label={`${zakatTitles.zakat}: ${due}`}>
          <Text variant="sum" tone="onPanel">
            {due}
          </Text>
        </View>
        {isAboveZero(year.due) && (
          <Text variant="small" tone="onPanel">
            {words.equivalents}
          </Text>
        )}
      </View>
      <Row style={styles.figures}>
        <LabelledFigure variant="subtitle" name={yearText.paid} figure={formatMoney(year.paid)} />
        <LabelledFigure variant="subtitle" name={yearText.left} figure={formatMoney(year.left)} />
        {isAboveZero(year.overpaid) && (
          <LabelledFigure
            variant="subtitle"
            name={yearText.overpaid}
            figure={formatMoney(year.overpaid)}
          />
        )}
      </Row>
      <Text variant="smallLabel" tone="goldOnPanel">
        {words.nextDay}
      </Text>
      <View style={styles.rule} />
      <NisabBar sums={sums} showsTotal />
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: { gap: 10 },
  figures: { columnGap: 28 },
  rule: { height: 1, opacity: 0.2, backgroundColor: palette.onPanel },
}));
