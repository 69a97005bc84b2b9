import { de } from './de';
import { en } from './en';

const VOCABULARIES = {
  en: { language: 'en', ...en.notes, cautions: en.cautions },
  de: { language: 'de', ...de.notes, cautions: de.cautions },
};

/** Returns the words from which the engine composes notes in `language`. */
export function getVocabulary(language) {
  return VOCABULARIES[language];
}
