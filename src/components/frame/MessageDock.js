import { createContext, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CONTENT_WIDTH } from '../../theme.js';
import { Box } from '../ui/elements';

/** @import { ReactNode } from 'react' */

/** The most that messages have covered of the screen's foot. Its content can scroll that much further. */
export const CoveredHeightContext = createContext(0);

/**
 * Lays messages over the foot of a screen, so that none of them moves a control.
 * @param {{ messages: ReactNode, bottomInset: number, isHidden: boolean, children: ReactNode }} props
 */
export function MessageDock({ messages, bottomInset, isHidden, children }) {
  // It never shrinks, or content scrolled to its end would slide down when a message goes.
  const [covered, setCovered] = useState(0);
  return (
    // A browser would let the keyboard into a tab that lies behind another.
    <Box {...(Platform.OS === 'web' && { inert: isHidden })} style={styles.screen}>
      <CoveredHeightContext value={covered}>{children}</CoveredHeightContext>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > covered && setCovered(layout.height)
        }
        style={[styles.dock, { bottom: bottomInset + 8 }]}
      >
        {messages}
      </View>
    </Box>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  dock: {
    position: 'absolute',
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    maxHeight: '50%',
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: 8,
  },
});
