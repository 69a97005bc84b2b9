import { Platform } from 'react-native';
import Tts from 'react-native-tts';

const LANGUAGE_TAGS = { en: 'en-GB', de: 'de-DE' };
// Note timing assumes the normal rate, whatever the system setting is.
const NORMAL_RATE = 0.5;

/** Returns the best installed Android voice that needs no network, if any. */
function selectOfflineVoice(voices, language) {
  const isPreferredRegion = voice => voice.language === LANGUAGE_TAGS[language];
  return voices
    .filter(
      voice =>
        voice.language.split('-')[0] === language &&
        !voice.networkConnectionRequired &&
        !voice.notInstalled,
    )
    .sort(
      (first, second) =>
        isPreferredRegion(second) - isPreferredRegion(first) ||
        second.quality - first.quality,
    )[0];
}

async function setOfflineVoice(language) {
  const voice = selectOfflineVoice(await Tts.voices(), language);
  if (voice) {
    await Tts.setDefaultVoice(voice.id);
  }
}

/** Rejects only if the device has no speech engine. */
export async function configureEngine(language) {
  await Tts.getInitStatus();
  // A note with one setting missing is better than silence.
  await Promise.allSettled([
    Tts.setIgnoreSilentSwitch('ignore'),
    Tts.setDucking(true),
    Tts.setDefaultRate(NORMAL_RATE),
    Tts.setDefaultLanguage(LANGUAGE_TAGS[language]),
    // Every iOS voice is offline, and the default is the user's own choice.
    Platform.OS === 'android' ? setOfflineVoice(language) : null,
  ]);
}
