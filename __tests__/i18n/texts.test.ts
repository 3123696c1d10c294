import { flattenObject, mapValues, omitBy } from 'es-toolkit';
import { resolveLanguage } from '../../src/i18n/languages';
import { GERMAN_TEXTS } from '../../src/i18n/locales/de';
import { ENGLISH_TEXTS } from '../../src/i18n/locales/en';
import { CHINESE_TEXTS } from '../../src/i18n/locales/zh';

function getPlaceholdersByKey(texts) {
  return mapValues(flattenObject(texts), text => new Set(text.match(/\{\{\w+/g)));
}

test('German has every English key with the same placeholders', () => {
  expect(getPlaceholdersByKey(GERMAN_TEXTS)).toEqual(getPlaceholdersByKey(ENGLISH_TEXTS));
});

test('Chinese has every English key except the singular forms, with the same placeholders', () => {
  const expected = omitBy(getPlaceholdersByKey(ENGLISH_TEXTS), (_value, key) =>
    key.endsWith('_one'),
  );

  expect(getPlaceholdersByKey(CHINESE_TEXTS)).toEqual(expected);
});

test.each([
  [['de-CH'], 'de'],
  [['fr-FR', 'zh-Hans-CN', 'en-US'], 'zh'],
  [['fr-FR'], 'en'],
])('resolves the system languages %j to %s', (languageTags, expected) => {
  expect(resolveLanguage('system', languageTags)).toBe(expected);
});

test('prefers the chosen language to the system language', () => {
  expect(resolveLanguage('zh', ['de-DE'])).toBe('zh');
});
