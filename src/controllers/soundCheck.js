import { composeCornerNote } from '../engine/noteWording';
import { getVocabulary } from '../i18n/vocabulary';
import { corners } from '../track';
import { selectIsDrivingOnCircuit } from './driveSelectors';

// Keeps the output open until the note has started.
const WAKE_MARGIN_MS = 500;
// The texts in Settings quote this corner's first word, "left".
const SAMPLE_CORNER = corners.find(corner => corner.id === 'adenauer-forst');

/**
 * Speaks a sample note with the drive's current options, lead-in included.
 * Resolves to 'finished', 'failed', or 'skipped' if a real note could be due.
 */
export async function playSoundCheck({ services, drive }) {
  const { clock, speech } = services;
  const { language, detail, volumeBoost, leadInMs } = drive.getOptions();
  const isDriving = () => selectIsDrivingOnCircuit(drive.store.getState());

  if (leadInMs > 0 && !isDriving()) {
    speech.wakeOutput(leadInMs + WAKE_MARGIN_MS);
    await new Promise(resolve => clock.setTimeout(resolve, leadInMs));
  }
  if (isDriving()) {
    return 'skipped';
  }
  try {
    await speech.speak(
      composeCornerNote(SAMPLE_CORNER, getVocabulary(language), detail),
      { language, volumeBoost },
    );
    return 'finished';
  } catch {
    return 'failed';
  }
}
