import { useEffect, useState } from 'react';

/**
 * A list that a browser fetches only when it is needed.
 * @template Loaded
 * @param {() => Promise<Loaded>} load It must be the same function each time.
 * @returns {{ loaded?: Loaded, retry?: () => void }} `retry` only after a failure
 */
export function useLoaded(load) {
  const [state, setState] = useState(/** @type {{ loaded?: Loaded, retry?: () => void }} */ ({}));
  const isWanted = !state.loaded && !state.retry;
  useEffect(() => {
    if (isWanted)
      load().then(
        (loaded) => setState({ loaded }),
        () => setState({ retry: () => setState({}) }),
      );
  }, [load, isWanted]);
  return state;
}
