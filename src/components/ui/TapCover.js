import { RADIUS, themedStyles } from '../theme.js';
import { Touchable } from './Touchable.js';

/**
 * Makes its parent a button, where that shows only figures and signs and the spoken name says more.
 * It goes last among the parent's children, whose texts are then hidden from screen readers.
 * @param {Omit<Parameters<typeof Touchable>[0], 'style' | 'children'>} props
 */
export function TapCover(props) {
  const styles = useStyles();
  return <Touchable style={styles.cover} pressedLook={styles.pressed} {...props} />;
}

const useStyles = themedStyles((palette) => ({
  cover: {
    position: 'absolute',
    top: -1,
    right: -1,
    bottom: -1,
    left: -1,
    borderRadius: RADIUS.box,
  },
  pressed: { opacity: 0.15, backgroundColor: palette.primary },
}));
