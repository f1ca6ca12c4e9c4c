/** Registers the worker that stores the app's files. The dev server has none, and nor has plain HTTP. */
export function keepAppOffline() {
  if (process.env.NODE_ENV !== 'production') return;
  // With no network it fails, and the next visit tries again.
  navigator.serviceWorker?.register('/sw.js').catch(() => {});
}
