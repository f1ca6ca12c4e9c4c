import { themedStyles } from '../theme.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

/** A question that stays under Today's panel until it is answered.
 * @param {{ children: string, answers: { label: string, onPress: () => void }[] }} props
 *   The first answer is the main one. */
export function QuestionCard({ children, answers }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Text style={styles.words}>{children}</Text>
      <Row style={styles.answers}>
        {answers.map((answer, place) => (
          <Button
            key={answer.label}
            kind={place === 0 ? 'filled' : 'plain'}
            style={[styles.answer, answers.length === 4 && styles.half]}
            {...answer}
          />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { padding: 6, paddingTop: 10, borderColor: palette.gold },
  words: { paddingHorizontal: 8 },
  answers: { gap: 2 },
  answer: { flexGrow: 1, paddingHorizontal: 4 },
  half: { minWidth: '48%' },
}));
