/** A background service whose foreground state its caller sets. */
export function createScriptedBackground() {
  const listeners = new Set();
  let isForeground = true;
  const background = {
    isRunning: false,
    isForeground: () => isForeground,
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async start() {
      background.isRunning = true;
    },
    async stop() {
      background.isRunning = false;
    },
    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      listeners.forEach(listener => listener(isForeground));
    },
  };
  return background;
}
