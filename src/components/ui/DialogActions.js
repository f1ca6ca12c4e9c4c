import { StyleSheet } from 'react-native';
import { common } from '../../strings/common.js';
import { Button } from './Button.js';
import { Row } from './Row.js';

/** "Vazgeç", and the button that acts.
 * @param {{ label?: string, onConfirm: () => void, onCancel: () => void }} props */
export function DialogActions({ label = common.confirm, onConfirm, onCancel }) {
  return (
    <Row style={styles.actions}>
      <Button kind="plain" label={common.cancel} onPress={onCancel} />
      <Button label={label} onPress={onConfirm} />
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end' } });
