export const WORD_DURATION_MS = 400;

/** A silent speech service that takes WORD_DURATION_MS a word on `clock`. */
export function createTimedSpeech(clock) {
  const utterances = [];
  let finishCurrent = null;

  function stop() {
    finishCurrent?.();
  }

  function speak(text) {
    stop();
    const startedAt = clock.getEpochMs();
    const durationMs = text.split(' ').length * WORD_DURATION_MS;
    const utterance = { text, startedAt, endedAt: startedAt + durationMs };
    utterances.push(utterance);
    return new Promise(resolve => {
      const timerId = clock.setTimeout(stop, durationMs);
      finishCurrent = () => {
        finishCurrent = null;
        clock.clearTimeout(timerId);
        utterance.endedAt = clock.getEpochMs();
        resolve();
      };
    });
  }

  return { utterances, speak, stop, prepare() {}, wakeOutput() {} };
}
