import 'i18next';
import type { ENGLISH_TEXTS } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_TEXTS;
  }
}
