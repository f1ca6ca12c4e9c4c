import { useContext } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '../../strings/common.js';
import { CONTENT_WIDTH, GUTTER, themedStyles } from '../theme.js';
import { IconButton } from '../ui/IconButton.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { CoveredHeightContext } from './MessageDock.js';

/** @import { ReactNode } from 'react' */

/**
 * A header over scrolling content.
 * @param {object} props
 * @param {string} props.title
 * @param {() => void} [props.onMenu] For a tab, whose bar keeps it clear of the home bar.
 * @param {() => void} [props.onBack]
 * @param {ReactNode} [props.action] Shown at the header's end.
 * @param {ReactNode} [props.footer]
 * @param {import('react').Ref<ScrollView>} [props.scrollRef]
 * @param {ReactNode | ((padding: import('react-native').ViewStyle) => ReactNode)} props.children
 *   A function draws a list, which scrolls by itself.
 */
export function ScreenFrame({ title, onMenu, onBack, action, footer, scrollRef, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const foot = { paddingBottom: GUTTER + (onMenu ? 0 : bottom) + useContext(CoveredHeightContext) };
  return (
    <View role="main" style={styles.screen}>
      <View style={[styles.column, styles.header]}>
        {onMenu && <IconButton icon="menu" spoken={common.menu} onPress={onMenu} />}
        {onBack && <IconButton icon="arrow-left" spoken={common.back} onPress={onBack} />}
        <Row spread style={[styles.titleRow, !onMenu && !onBack && styles.alone]}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          {action}
        </Row>
      </View>
      {typeof children === 'function' ? (
        <View style={[styles.column, styles.list]}>
          {children({ paddingHorizontal: GUTTER, ...foot })}
        </View>
      ) : (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
          contentContainerStyle={[styles.column, styles.content, !footer && foot]}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={[styles.column, styles.footer, foot]}>{footer}</View>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 4,
    paddingRight: GUTTER,
    paddingVertical: 4,
  },
  titleRow: { flex: 1, rowGap: 0 },
  alone: { paddingLeft: GUTTER },
  title: { flexShrink: 1 },
  content: { flexGrow: 1, gap: 8, paddingHorizontal: GUTTER },
  list: { flex: 1 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 8 },
}));
