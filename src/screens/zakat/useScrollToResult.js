import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** @import { NativeScrollEvent } from 'react-native' */

/**
 * The result is the last thing in the list. The list's own `scrollToEnd` draws every row on the way, so
 * this jumps instead. The end moves as the result and the last rows are drawn, and the list follows it
 * until the user scrolls back or leaves.
 */
export function useScrollToResult() {
  const ref = useRef(/** @type {import('@shopify/flash-list').FlashListRef<any> | null} */ (null));
  const isFollowing = useRef(false);
  const lastScroll = useRef({ offset: 0, height: 0 });
  useFocusEffect(useCallback(() => () => void (isFollowing.current = false), []));

  function followEnd() {
    if (isFollowing.current) ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  /** @param {{ nativeEvent: NativeScrollEvent }} event */
  function onScroll({ nativeEvent: { contentOffset, contentSize } }) {
    const { offset, height } = lastScroll.current;
    if (contentOffset.y < offset && contentSize.height >= height) isFollowing.current = false;
    lastScroll.current = { offset: contentOffset.y, height: contentSize.height };
  }

  return {
    list: { ref, onScroll, onContentSizeChange: followEnd },
    scrollToResult() {
      isFollowing.current = true;
      followEnd();
    },
  };
}
