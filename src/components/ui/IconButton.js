import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/**
 * @param {object} props
 * @param {import('./Icon.js').IconName} props.icon
 * @param {string} props.spoken
 * @param {() => void} props.onPress
 * @param {boolean} [props.disabled]
 * @param {import('./Text.js').Tone} [props.tone]
 */
export function IconButton({ icon, spoken, onPress, disabled, tone = 'onSurface' }) {
  return (
    <Touchable aria-label={spoken} disabled={disabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={26} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
