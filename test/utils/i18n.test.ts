import { createTranslator, selectSupportedLanguage } from '@/utils/i18n';

it.each([
  [['de', 'fr'], 'de'],
  [['ja', null, 'fr', 'en'], 'fr'],
  [['ja'], 'en'],
])('selectSupportedLanguage for %j gives %s', (languageCodes, expectedLanguage) => {
  expect(selectSupportedLanguage(languageCodes)).toBe(expectedLanguage);
});

it.each([
  [1, 'Wrong code. 1 try left.'],
  [2, 'Wrong code. 2 tries left.'],
])('chooses the plural form for %i', (count, expectedText) => {
  expect(createTranslator('en').t('code.wrong', { count })).toBe(expectedText);
});

it.each([
  ['en', /^12,345$/],
  ['de', /^12\.345$/],
  ['fr', /^12\s345$/],
] as const)('groups thousands in %s', (language, expectedPattern) => {
  expect(createTranslator(language).formatCount(12_345)).toMatch(expectedPattern);
});

it('inserts a value that has replacement patterns unchanged', () => {
  const zone = 'Bar $& Grill $1';

  expect(createTranslator('en').t('zones.accessRemoved', { zone })).toContain(zone);
});
