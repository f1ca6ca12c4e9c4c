import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../theme.js';
import { Icon } from '../ui/Icon.js';

/** The room that a picker's text takes, clear of its arrow. */
export const SELECT_BOX = { minHeight: TOUCH_SIZE, paddingLeft: 12, paddingRight: 30 };

export function SelectArrow() {
  return <Icon name="chevron-down" style={styles.arrow} />;
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', right: 6, pointerEvents: 'none' },
});
