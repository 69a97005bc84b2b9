import { createInstance } from 'i18next';
import { de } from './de';
import { en } from './en';

const DEFAULT_LANGUAGE = 'en';

export const TRANSLATIONS = { en, de };

/** Resolves the language setting; 'system' takes the first supported tag. */
export function resolveLanguage(languageSetting, deviceLanguageTags) {
  if (languageSetting !== 'system') {
    return languageSetting;
  }
  const languages = deviceLanguageTags.map(tag => tag.split('-')[0]);
  return (
    languages.find(language => language in TRANSLATIONS) ?? DEFAULT_LANGUAGE
  );
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: { en: { translation: en }, de: { translation: de } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
