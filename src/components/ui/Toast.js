import { View } from 'react-native';
import { common } from '../../strings/common.js';
import { FLOATING_LOOK, RADIUS, TEXT_SCALE, themedStyles, TOUCH_SIZE } from '../theme.js';
import { Button } from './Button.js';
import { LiveRegion } from './LiveRegion.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A passing message. A tap closes it, and reaches nothing beneath.
 * @param {{ children: string, onDismiss: () => void, onUndo?: (() => void) | null, followUp?: { label: string, onPress: () => void }, isError?: boolean }} props */
export function Toast({ children, onDismiss, onUndo, followUp, isError }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={[styles.message, followUp && onUndo && styles.ownLine]}
      >
        <LiveRegion kind={isError ? 'alert' : 'status'} message={children}>
          <Text tone="inverseOnSurface">{children}</Text>
        </LiveRegion>
      </Touchable>
      {followUp && <Button kind="inverse" {...followUp} />}
      {onUndo && (
        <Button
          kind="inverse"
          label={common.undo}
          spoken={`${common.undo}, ${children}`}
          onPress={onUndo}
        />
      )}
    </View>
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
    ...FLOATING_LOOK,
  },
  ownLine: { flexBasis: '100%', marginBottom: -10 },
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
