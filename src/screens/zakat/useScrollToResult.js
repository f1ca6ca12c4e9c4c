import { useEffect, useRef, useState } from 'react';

/** The result is the last thing in the list, and is drawn only after "Hesapla" has been tapped. */
export function useScrollToResult() {
  const listRef = useRef(
    /** @type {import('@shopify/flash-list').FlashListRef<{ id: string, line: import('@ibadet/core/domain/zakat/assessment.js').Line }> | null} */ (
      null
    ),
  );
  const [requests, setRequests] = useState(0);
  useEffect(() => {
    if (requests > 0) listRef.current?.scrollToEnd({ animated: false });
  }, [requests]);
  return { listRef, scrollToResult: () => setRequests((count) => count + 1) };
}
