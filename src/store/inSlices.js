/**
 * Does a long job a slice at a time. The screen is drawn between them, and shows the progress.
 * @template Item
 * @param {Pick<import('./createStore.js').Tools, 'getState' | 'setState'>} store
 * @param {readonly Item[]} items
 * @param {number} sliceSize
 * @param {(slice: Item[]) => unknown} doSlice
 */
export async function inSlices({ getState, setState }, items, sliceSize, doSlice) {
  try {
    for (let done = 0; done < items.length; done += sliceSize) {
      if (done > 0) {
        setState({ progress: done / items.length });
        await new Promise((resolve) => setTimeout(resolve));
      }
      await doSlice(items.slice(done, done + sliceSize));
    }
  } finally {
    if (getState().progress !== null) setState({ progress: null });
  }
}
