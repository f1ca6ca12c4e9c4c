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
/** `onClose` is called before an answer too, which may then ask another. @typedef {Question & { onClose: () => void }} Asked */

/** @param {Asked} props */
function Answers({ body, answers, onClose }) {
  return (
    <>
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
              onClose();
              onPress();
            }}
          />
        ))}
      </Row>
      <Button label={common.cancel} kind="plain" onPress={onClose} />
    </>
  );
}

/** @param {Asked} props */
export const QuestionDialog = (props) => (
  <Dialog title={props.title} onClose={props.onClose}>
    <Answers {...props} />
  </Dialog>
);

/**
 * A form whose saving can raise questions. Each takes its place, and "Vazgeç" goes back to it.
 * @param {Parameters<typeof Dialog>[0] & { asked: Asked | null }} props
 */
export const FormDialog = ({ asked, title, onClose, isAtTop, children }) => (
  <Dialog
    title={asked?.title ?? title}
    onClose={asked?.onClose ?? onClose}
    isAtTop={isAtTop && !asked}
  >
    {asked ? <Answers {...asked} /> : children}
  </Dialog>
);

/**
 * @param {() => void} onYes
 * @param {() => void} onNo
 */
export const yesOrNo = (onYes, onNo) => [
  { label: common.yes, onPress: onYes },
  { label: common.no, onPress: onNo },
];

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });
