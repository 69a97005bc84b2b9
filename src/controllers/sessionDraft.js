import { createSessionId } from '../storage/sessionKeys';
import { normalizeSessionName } from './sessionName';
import { startSessionRecorder } from './sessionRecorder';

/** Records `drive` in memory. Nothing is stored until `addSession` is called. */
export function createSessionDraft(drive) {
  const lapByIndex = new Map();
  const chunkByIndex = new Map();
  const recorder = startSessionRecorder({
    drive,
    writer: {
      saveLap: lap => lapByIndex.set(lap.summary.index, lap),
      saveChunk: chunk => chunkByIndex.set(chunk.blockIndex, chunk),
      removeChunk: blockIndex => chunkByIndex.delete(blockIndex),
    },
    shouldRecordLaps: () => true,
    onRecordChange: () => {},
  });

  /**
   * Returns the session's archive, or null if no fix was accepted. The id
   * derives from the first fix, so the same fixes give the same id.
   */
  function finish(name = '') {
    recorder.stop();
    const { firstFixAtMs, lastFixAtMs } = recorder.getFixTimeRange();
    if (firstFixAtMs === null) {
      return null;
    }
    return {
      id: createSessionId(firstFixAtMs),
      record: {
        name: normalizeSessionName(name),
        startedAtMs: firstFixAtMs,
        endedAtMs: lastFixAtMs,
        ...recorder.getProgress(),
      },
      laps: [...lapByIndex.values()],
      chunks: [...chunkByIndex.values()],
    };
  }

  return { finish };
}
