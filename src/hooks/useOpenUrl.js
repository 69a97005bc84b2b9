import { useRuntime } from '../contexts/RuntimeContext';

/** Returns a function that opens a URL, with a toast if no app handles it. */
export function useOpenUrl(failureKey = 'visitor.linkFailed', failureValues) {
  const { services, showToast } = useRuntime();
  return async function openUrl(url) {
    try {
      await services.links.openUrl(url);
    } catch {
      showToast(failureKey, failureValues);
    }
  };
}
