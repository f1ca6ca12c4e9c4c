import { GUTTER, RADIUS, TEXT_SCALE, themedStyles } from '../theme.js';
import { Button } from './Button.js';
import { LiveRegion } from './LiveRegion.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

/** A problem that stays in view until it is dealt with.
 * @param {{ children: string, action?: { label: string, onPress: () => void } }} props */
export function AlertBanner({ children, action }) {
  const styles = useStyles();
  return (
    <Row style={styles.banner}>
      <LiveRegion kind="alert" message={children} style={styles.text}>
        <Text variant="small">{children}</Text>
      </LiveRegion>
      {action && <Button kind="plain" {...action} />}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    justifyContent: 'flex-end',
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.error,
    backgroundColor: palette.errorContainer,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 160 * TEXT_SCALE },
}));
