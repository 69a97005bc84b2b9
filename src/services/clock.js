export const systemClock = {
  getEpochMs: () => Date.now(),
  // Unlike the epoch time, this does not jump when the phone corrects its clock.
  getMonotonicMs: () => globalThis.performance.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: timerId => clearTimeout(timerId),
};
