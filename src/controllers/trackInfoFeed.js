export const INITIAL_FEED_STATE = {
  data: null,
  fetchedAt: null,
  errorCode: null,
  isFetching: false,
};

/**
 * Loads one feed, cache first, and reports changes through `updateState`.
 * `refresh` resolves to an error code, or to null on success.
 */
export function createFeedLoader({
  clock,
  cache,
  maxAgeMs,
  fetchData,
  getState,
  updateState,
}) {
  let cacheRead = null;
  let pendingRefresh = null;
  let isDisposed = false;

  async function readCache() {
    const { status, data: cachedState } = await cache.read();
    if (status === 'ok' && !isDisposed) {
      updateState(cachedState);
    }
  }

  function isStale() {
    const { fetchedAt, errorCode } = getState();
    if (fetchedAt === null || errorCode !== null) {
      return true;
    }
    // The age is negative after the device clock was set back.
    const ageMs = clock.getEpochMs() - Date.parse(fetchedAt);
    return ageMs < 0 || ageMs >= maxAgeMs;
  }

  async function fetchStatePatch() {
    try {
      const data = await fetchData(getState().data);
      const fetchedAt = new Date(clock.getEpochMs()).toISOString();
      return { data, fetchedAt, errorCode: null };
    } catch (error) {
      return { errorCode: error.code ?? 'invalid' };
    }
  }

  async function fetchAndCache() {
    updateState({ isFetching: true });
    const patch = await fetchStatePatch();
    if (isDisposed) {
      return null;
    }
    updateState({ ...patch, isFetching: false });
    if (patch.errorCode) {
      return patch.errorCode;
    }
    try {
      await cache.write({ data: patch.data, fetchedAt: patch.fetchedAt });
      return null;
    } catch {
      return 'cacheWrite';
    }
  }

  async function refresh({ onlyIfStale }) {
    cacheRead ??= readCache();
    await cacheRead;
    if (isDisposed || (onlyIfStale && !isStale())) {
      return null;
    }
    pendingRefresh ??= fetchAndCache().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  /** Discards any response still in flight, and waits for pending writes. */
  function dispose() {
    isDisposed = true;
    return cache.waitForWrites();
  }

  return { refresh, dispose };
}
