import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ScreenFrame } from './ScreenFrame.js';

/** In a browser, the rows of a screen that lies under another measure 0, so the list draws all it has. */
const ROWS_WHILE_HIDDEN = 24;

/**
 * A screen whose content is a long list, of which only what is in view is drawn.
 * @template {{ id: string }} Item
 * @param {Omit<Parameters<typeof ScreenFrame>[0], 'children'> & {
 *   items: readonly Item[],
 *   renderItem: (item: Item) => import('react').ReactElement,
 *   isHidden: boolean,
 *   head?: import('react').ReactNode,
 *   foot?: import('react').ReactNode,
 *   listRef?: import('react').Ref<import('@shopify/flash-list').FlashListRef<Item>>,
 * }} props
 */
export function ListScreen({ items, renderItem, head, foot, listRef, isHidden, ...frame }) {
  // A screen has the focus back a moment before it is laid out again.
  const [isCollapsed, setCollapsed] = useState(false);
  const isShort = Platform.OS === 'web' && (isHidden || isCollapsed);
  return (
    <ScreenFrame {...frame}>
      {(padding) => (
        <View
          style={styles.fill}
          onLayout={({ nativeEvent }) => setCollapsed(nativeEvent.layout.height === 0)}
        >
          <FlashList
            ref={listRef}
            data={isShort ? items.slice(0, ROWS_WHILE_HIDDEN) : items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <View style={styles.part}>{renderItem(item)}</View>}
            ListHeaderComponent={<View style={styles.part}>{head}</View>}
            ListFooterComponent={<View style={styles.part}>{foot}</View>}
            // A row that is added at the top is to be seen, not scrolled past.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={padding}
          />
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, part: { gap: 8, paddingBottom: 8 } });
