import { useEffect } from 'react';
import { common } from '../../strings/common.js';
import { RADIUS, TEXT_SCALE, TOUCH_SIZE, themedStyles } from '../../theme.js';
import { Button } from './Button.js';
import { Box } from './elements';
import { LiveRegion } from './LiveRegion.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const DURATION_MS = 5000;
const DURATION_WITH_UNDO_MS = 120_000;

/** A passing message. A tap closes it, and reaches nothing beneath.
 * @param {{ children: string, onDismiss: () => void, onUndo?: () => void, isError?: boolean }} props */
export function Toast({ children, onDismiss, onUndo, isError }) {
  const styles = useStyles();
  useEffect(() => {
    const timer = setTimeout(onDismiss, onUndo ? DURATION_WITH_UNDO_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [children, onDismiss, onUndo]);

  return (
    <Box style={styles.bar}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={styles.message}
      >
        <LiveRegion kind={isError ? 'alert' : 'status'} message={children}>
          <Text tone="inverseOnSurface">{children}</Text>
        </LiveRegion>
      </Touchable>
      {onUndo && (
        <Button
          kind="inverse"
          label={common.undo}
          spoken={`${common.undo}, ${children}`}
          onPress={onUndo}
        />
      )}
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.control,
    backgroundColor: palette.inverseSurface,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.3)',
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150 * TEXT_SCALE,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
}));
