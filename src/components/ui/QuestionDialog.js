import { StyleSheet } from 'react-native';
import { common } from '../../strings/common.js';
import { Button } from './Button.js';
import { Dialog } from './Dialog.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

/**
 * @typedef {object} Question
 * @property {string} title
 * @property {string} body
 * @property {{ label: string, onPress: () => void }[]} answers The first is the main one.
 */

/** @param {Question & { onClose: () => void }} props `onClose` is called after an answer too. */
export function QuestionDialog({ title, body, answers, onClose }) {
  return (
    <Dialog title={title} onClose={onClose}>
      <Text variant="lead" tone="onSurfaceVariant">
        {body}
      </Text>
      <Row>
        {answers.map(({ label, onPress }, index) => (
          <Button
            key={label}
            label={label}
            kind={index === 0 ? 'filled' : 'tonal'}
            style={styles.answer}
            onPress={() => {
              onPress();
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
