import { StyleSheet } from 'react-native';
import { common } from '../strings.js';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.body
 * @param {string[]} props.answers
 * @param {(index: number) => void} props.onAnswer
 * @param {() => void} props.onClose Called after an answer too.
 */
export function QuestionDialog({ title, body, answers, onAnswer, onClose }) {
  return (
    <Dialog title={title} onClose={onClose}>
      <Text variant="lead" tone="onSurfaceVariant">
        {body}
      </Text>
      <Row>
        {answers.map((answer, index) => (
          <Button
            key={answer}
            label={answer}
            kind={index === 0 ? 'filled' : 'tonal'}
            style={styles.answer}
            onPress={() => {
              onAnswer(index);
              onClose();
            }}
          />
        ))}
      </Row>
      <Button label={common.cancel} kind="plain" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });
