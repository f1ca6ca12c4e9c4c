import { useEffect, useRef, useState } from 'react';

const JUMP_DELAYS_MS = [0, 150, 400];

/** The result is the last thing in the list, and is drawn only after "Hesapla" has been tapped. */
export function useScrollToResult() {
  const listRef = useRef(
    /** @type {import('@shopify/flash-list').FlashListRef<{ id: string, line: import('@ibadet/core/domain/zakat/assessment.js').Line }> | null} */ (
      null
    ),
  );
  const [requests, setRequests] = useState(0);
  useEffect(() => {
    if (requests === 0) return;
    // The list's own scrollToEnd draws rows all the way down. A jump draws only the last ones, whose
    // true heights then move the end, so it is made again.
    const jump = () => listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    const timers = JUMP_DELAYS_MS.map((delay) => setTimeout(jump, delay));
    return () => timers.forEach(clearTimeout);
  }, [requests]);
  return { listRef, scrollToResult: () => setRequests((count) => count + 1) };
}
