import { ScrollView } from 'react-native';
import { FLOATING_LOOK, RADIUS, themedStyles } from '../theme.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

/** A question that lies over the foot of the screen until it is answered.
 * @param {{ children: string, answers: { label: string, onPress: () => void }[] }} props
 *   The first answer is the main one. */
export function Prompt({ children, answers }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.prompt} contentContainerStyle={styles.content}>
      <Text variant="small" style={styles.words}>
        {children}
      </Text>
      <Row style={styles.answers}>
        {answers.map((answer, place) => (
          <Button
            key={answer.label}
            kind={place === 0 ? 'tonal' : 'plain'}
            style={styles.answer}
            {...answer}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  prompt: {
    flexGrow: 0,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.gold,
    backgroundColor: palette.surface,
    ...FLOATING_LOOK,
  },
  content: { gap: 6, padding: 6, paddingTop: 10 },
  words: { paddingHorizontal: 8 },
  answers: { gap: 2 },
  answer: { flexGrow: 1, paddingHorizontal: 4 },
}));
