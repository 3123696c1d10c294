import { createI18n } from '../../src/i18n/createI18n';
import { createLogger } from '../../src/shared/logging/logger';

export function createTranslator(language) {
  return createI18n(language, createLogger()).getFixedT(language, 'projects');
}
