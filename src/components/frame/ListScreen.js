import { FlashList } from '@shopify/flash-list';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame } from './ScreenFrame.js';

/** Recycled rows are read out in the order of their making, so a short list is drawn whole. */
const MOST_DRAWN_WHOLE = 20;

/**
 * A screen whose content is a list. Of a long one, only what is in view is drawn.
 * @template {{ id: string }} Item
 * @param {Omit<Parameters<typeof ScreenFrame>[0], 'children'> & {
 *   items: readonly Item[],
 *   renderItem: (item: Item) => import('react').ReactElement,
 *   head?: import('react').ReactNode,
 *   foot?: import('react').ReactNode,
 * }} props
 */
export function ListScreen({ items, renderItem, head, foot, ...frame }) {
  if (items.length <= MOST_DRAWN_WHOLE) {
    return (
      <ScreenFrame {...frame}>
        {head}
        {items.map((item) => (
          <Fragment key={item.id}>{renderItem(item)}</Fragment>
        ))}
        {foot}
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame {...frame}>
      {(padding) => (
        <FlashList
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
