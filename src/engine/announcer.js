import { MS_PER_SECOND } from '../utils/units';
import { estimateSpeechSec } from './noteWording';

// A finish event this much overdue is taken as lost.
const FINISH_EVENT_TIMEOUT_MS = 500;
// Finer than this, a timer gains nothing.
const DUE_TOLERANCE_SEC = 0.01;
const ASIDE_MARGIN_SEC = 1;
// The next note can come sooner than predicted if the driver accelerates.
const ASIDE_TIME_FRACTION = 0.6;

/**
 * Decides what the one voice says, and when. Nothing queues: at most one note
 * and one aside wait, a note comes first, and both expire.
 */
export function createAnnouncer(noteScheduler, emitEvent) {
  let speechTimeoutAtMs = -Infinity;
  let isSpeakingAside = false;
  let pendingNote = null;
  let pendingAside = null;

  function startSpeech(text, nowMs, call = null) {
    speechTimeoutAtMs =
      nowMs + estimateSpeechSec(text) * MS_PER_SECOND + FINISH_EVENT_TIMEOUT_MS;
    isSpeakingAside = call === null;
    emitEvent({ type: 'speech', text });
    if (call) {
      emitEvent({ type: 'call', call });
    }
  }

  function speakPendingNote({ nowMs, motion, lookahead }) {
    if (!pendingNote || (nowMs < speechTimeoutAtMs && !isSpeakingAside)) {
      return;
    }
    const { cornerIndices, dueAtMs } = pendingNote;
    const note = noteScheduler.wordNote(cornerIndices, motion, lookahead);
    pendingNote = null;
    if (note) {
      startSpeech(note.text, nowMs, { ...note, dueAtMs, spokenAtMs: nowMs });
    }
  }

  /** Fires and speaks what is due; returns the seconds until the next note. */
  function updateNotes(context) {
    const { nowMs, motion, lookahead, isVoiceOn } = context;
    speakPendingNote(context);
    while (!pendingNote) {
      const untilNoteSec = noteScheduler.getSecondsUntilNote(motion, lookahead);
      if (untilNoteSec > DUE_TOLERANCE_SEC) {
        return untilNoteSec;
      }
      const cornerIndices = noteScheduler.fireNote(motion);
      pendingNote = isVoiceOn ? { cornerIndices, dueAtMs: nowMs } : null;
      speakPendingNote(context);
    }
    return Infinity;
  }

  function updateAside({ nowMs, isVoiceOn }, untilNoteSec) {
    if (!isVoiceOn || nowMs > pendingAside?.expiresAtMs) {
      pendingAside = null;
    }
    if (
      pendingAside &&
      nowMs >= speechTimeoutAtMs &&
      estimateSpeechSec(pendingAside.text) + ASIDE_MARGIN_SEC <=
        untilNoteSec * ASIDE_TIME_FRACTION
    ) {
      startSpeech(pendingAside.text, nowMs);
      pendingAside = null;
    }
  }

  /**
   * `context` is `{ nowMs, motion, lookahead, isVoiceOn }`, with `motion`
   * null while no corner may be called. Returns when the next note is due and
   * when to update again.
   */
  function update(context) {
    if (!context.motion || !context.isVoiceOn) {
      pendingNote = null;
    }
    const untilNoteSec = context.motion ? updateNotes(context) : Infinity;
    updateAside(context, untilNoteSec);
    const noteDueAtMs = context.nowMs + untilNoteSec * MS_PER_SECOND;
    const isWaitingForVoice =
      (pendingNote || pendingAside) && speechTimeoutAtMs > context.nowMs;
    return {
      noteDueAtMs,
      updateAtMs: Math.min(
        noteDueAtMs,
        isWaitingForVoice ? speechTimeoutAtMs : Infinity,
      ),
    };
  }

  return {
    update,
    finishSpeech() {
      speechTimeoutAtMs = -Infinity;
    },
    setAside(aside) {
      pendingAside = aside;
    },
  };
}
