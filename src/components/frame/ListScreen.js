import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame } from './ScreenFrame.js';

/**
 * A screen whose content is a long list, of which only what is in view is drawn.
 * @template {{ id: string }} Item
 * @param {Omit<Parameters<typeof ScreenFrame>[0], 'children'> & {
 *   items: readonly Item[],
 *   renderItem: (item: Item) => import('react').ReactElement,
 *   head?: import('react').ReactNode,
 *   foot?: import('react').ReactNode,
 *   list?: Pick<import('react').ComponentProps<typeof FlashList<Item>>, 'ref' | 'onScroll' | 'onContentSizeChange'>,
 * }} props
 */
export function ListScreen({ items, renderItem, head, foot, list, ...frame }) {
  return (
    <ScreenFrame {...frame}>
      {(padding) => (
        <FlashList
          {...list}
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <View style={styles.part}>{renderItem(item)}</View>}
          ListHeaderComponent={<View style={styles.part}>{head}</View>}
          ListFooterComponent={<View style={styles.part}>{foot}</View>}
          // A row that is added at the top is to be seen, not scrolled past.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={padding}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ part: { gap: 8, paddingBottom: 8 } });
