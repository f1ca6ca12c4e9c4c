import { createContext, useState } from 'react';
import { View } from 'react-native';
import { CONTENT_WIDTH, themedStyles } from '../theme.js';
import { useInert } from '../ui/useInert.js';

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
  const styles = useStyles();
  const inert = useInert(isHidden);
  return (
    <View {...inert} style={styles.screen}>
      <CoveredHeightContext value={covered}>{children}</CoveredHeightContext>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > covered && setCovered(layout.height)
        }
        style={[styles.dock, { bottom: bottomInset + 8 }]}
      >
        {messages}
      </View>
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
    gap: 6,
    paddingHorizontal: 8,
  },
}));
