// In Chromium NetInfo listens only to `navigator.connection`, which misses a connection coming back.
export function onNetworkChange(listener: (hasNetwork: boolean) => void): () => void {
  const listening = new AbortController();
  const report = (): void => listener(navigator.onLine);
  window.addEventListener('online', report, { signal: listening.signal });
  window.addEventListener('offline', report, { signal: listening.signal });
  report();
  return () => listening.abort();
}
