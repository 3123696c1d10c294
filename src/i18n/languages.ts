import { z } from 'zod';
import type { Preference } from '../shared/preferences/preferences';

export const LANGUAGES = ['en', 'de', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = Language | 'system';

/** Each language is listed under its own name, whatever the current language is. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  zh: '简体中文',
};

export const LANGUAGE_PREFERENCE: Preference<LanguageSetting> = {
  key: 'language',
  schema: z.enum(['system', ...LANGUAGES]),
  defaultValue: 'system',
};

/** Resolves `system` to the first supported language of `languageTags`, or to English. */
export function resolveLanguage(setting: LanguageSetting, languageTags: string[]): Language {
  if (setting !== 'system') {
    return setting;
  }
  const supportedLanguages = languageTags.flatMap(tag =>
    LANGUAGES.filter(language => tag.split('-')[0] === language),
  );
  return supportedLanguages[0] ?? 'en';
}
