import { createContext, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { CONTENT_WIDTH, themedStyles } from '../theme.js';
import { useInert } from '../ui/useInert.js';

/** @import { ReactNode } from 'react' */

/** The most that messages have covered of the screen's foot. Its content can scroll that much further. */
export const CoveredHeightContext = createContext(0);

const UNDER_THE_HEADER = 60;

/**
 * Lays messages over a screen, so that none of them moves a control.
 * @param {object} props
 * @param {ReactNode} props.messages At the foot.
 * @param {ReactNode} [props.topMessage]
 * @param {number} [props.reserved] A height at the foot that is kept for the messages, which then fill its width.
 * @param {number} props.bottomInset
 * @param {boolean} props.isHidden
 * @param {ReactNode} props.children
 */
export function MessageDock({
  messages,
  topMessage,
  reserved = 0,
  bottomInset,
  isHidden,
  children,
}) {
  // It never shrinks, or content scrolled to its end would slide down when a message goes.
  const [covered, setCovered] = useState(0);
  const styles = useStyles();
  const inert = useInert(isHidden);
  return (
    <View {...inert} style={styles.screen}>
      <View style={[styles.screen, { marginBottom: reserved }]}>
        <CoveredHeightContext value={covered}>{children}</CoveredHeightContext>
      </View>
      <View style={[styles.dock, styles.spaced, { top: UNDER_THE_HEADER }]}>{topMessage}</View>
      <ScrollView
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height - reserved > covered + 1 && setCovered(layout.height - reserved)
        }
        keyboardShouldPersistTaps="handled"
        style={[styles.dock, { bottom: reserved ? 0 : bottomInset + 8 }]}
        contentContainerStyle={!reserved && styles.spaced}
      >
        {messages}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // Hides the screen beneath, also while this one is still being fetched.
  screen: { flex: 1, backgroundColor: palette.background },
  dock: {
    position: 'absolute',
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    maxHeight: '50%',
    alignSelf: 'center',
  },
  spaced: { gap: 6, paddingHorizontal: 8 },
}));
