// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import type { Language } from '@campus/domain/language';
import { createInstance, type i18n as I18n } from 'i18next';

import { getResources } from './resources';

function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: getResources(language) } },
    initAsync: false,
    // Text is never rendered as HTML.
    interpolation: { escapeValue: false },
    saveMissing: true,
    missingKeyHandler: (_languages, _namespace, key) =>
      console.error(`Missing translation: key "${key}", language "${language}".`),
  });
  return i18n;
}

export const I18N_BY_LANGUAGE: Record<Language, I18n> = {
  ja: createI18n('ja'),
  en: createI18n('en'),
};
