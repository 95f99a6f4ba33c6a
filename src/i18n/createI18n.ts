// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { LANGUAGES, type Language, type Settings } from '@/domain/settings';

import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es }, de: { translation: de } },
    initAsync: false,
    // Translations are rendered as plain text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Resolves `system` to the first supported language in `deviceLanguageCodes`, or to English. */
export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguageCodes: readonly string[],
): Language {
  if (setting !== 'system') return setting;
  return deviceLanguageCodes.find(isSupportedLanguage) ?? 'en';
}

function isSupportedLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}
