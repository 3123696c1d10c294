// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Logger } from '../shared/logging/logger';
import type { Language } from './languages';
import { GERMAN_TEXTS } from './locales/de';
import { ENGLISH_TEXTS } from './locales/en';
import { CHINESE_TEXTS } from './locales/zh';

/** Returns an instance that is ready at once, because all texts are bundled. */
export function createI18n(language: Language, logger: Logger): i18n {
  const instance = createInstance();
  instance
    .init({
      lng: language,
      fallbackLng: 'en',
      defaultNS: 'common',
      resources: { en: ENGLISH_TEXTS, de: GERMAN_TEXTS, zh: CHINESE_TEXTS },
      // React Native renders strings as text, so HTML escapes would be shown literally.
      interpolation: { escapeValue: false },
    })
    .catch((error: unknown) => logger.logError('Initialising i18next failed', error));
  return instance;
}
