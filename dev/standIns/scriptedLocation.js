/**
 * A location service driven by its caller. `status` is the current permission,
 * and `promptResult` is the user's answer to the system prompt.
 */
export function createScriptedLocation({
  status = 'undetermined',
  promptResult = 'granted',
} = {}) {
  const watchers = new Set();
  const location = {
    status,
    promptResult,
    openSettingsCount: 0,
    watch(onFix, onStatusChange) {
      const watcher = { onFix, onStatusChange };
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
    getPermission: async () => location.status,
    async requestPermission() {
      if (location.status === 'undetermined') {
        location.status = location.promptResult;
      }
      return location.status;
    },
    async openSettings() {
      location.openSettingsCount += 1;
    },
    isWatching: () => watchers.size > 0,
    emitFix(fix) {
      watchers.forEach(watcher => watcher.onFix(fix));
    },
    setStatus(nextStatus) {
      location.status = nextStatus;
      [...watchers].forEach(watcher => watcher.onStatusChange?.(nextStatus));
    },
  };
  return location;
}
