// Not in localStorage, which is the app's own key-value store.
const PERMISSION_KEY = 'preview:permission';

/** Keeps `status` across a reload, as a phone does across a relaunch. */
export function savePermission(status) {
  sessionStorage.setItem(PERMISSION_KEY, status);
}

/** Reads the URL parameters, with their defaults. */
export function readPreviewOptions() {
  const query = new URLSearchParams(window.location.search);
  return {
    route: query.get('route') ?? 'flying',
    speed: Number(query.get('speed') ?? 1),
    permission:
      query.get('permission') ??
      sessionStorage.getItem(PERMISSION_KEY) ??
      'undetermined',
    feeds: query.get('feeds') ?? 'online',
    startEpochMs: query.has('at') ? Date.parse(query.get('at')) : Date.now(),
  };
}
