/** A speech service that finishes at once and records what it was given. */
export function createRecordingSpeech() {
  const speech = {
    spokenTexts: [],
    lastOptions: null,
    stopCount: 0,
    async speak(text, options) {
      speech.spokenTexts.push(text);
      speech.lastOptions = options;
    },
    stop() {
      speech.stopCount += 1;
    },
    prepare() {},
    wakeOutput() {},
  };
  return speech;
}
