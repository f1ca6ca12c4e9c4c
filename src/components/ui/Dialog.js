import { createContext, use } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { Surface } from 'react-native-paper';
import { RADIUS, themedStyles } from '../theme.js';
import { Text } from './Text.js';
import { LayerContext } from './Touchable.js';

/** A dialog is drawn over everything, so it must step aside for the lock. */
export const IsCoveredContext = createContext(false);

/** Built on `Modal`, which holds the keyboard's focus where Paper's dialog does not.
 * @param {{ title: string, onClose: () => void, isAtTop?: boolean, children: import('react').ReactNode }} props
 *   `isAtTop` keeps its first controls still while it grows. */
export function Dialog({ title, onClose, isAtTop, children }) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      visible={!use(IsCoveredContext)}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          contentContainerStyle={[styles.centre, isAtTop && styles.atTop]}
          keyboardShouldPersistTaps="handled"
        >
          <Surface elevation={3} style={styles.dialog}>
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            <LayerContext value={title}>{children}</LayerContext>
          </Surface>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 56,
  },
  atTop: { justifyContent: 'flex-start' },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: 12,
    padding: 20,
    borderRadius: RADIUS.dialog,
    backgroundColor: palette.surface,
  },
}));
