import { createI18n, resolveLanguage } from '../createI18n';

describe('interpolation', () => {
  const { t } = createI18n('en');

  it.each(['$t(bag.title)', '{{a}}', '{{title}}', '{{total}}', '$& $1 $$', 'a <b> & "c"', '{{'])(
    'keeps the user text %p unchanged',
    (title) => {
      expect(t('now.score.next', { title, total: 20 })).toContain(`“${title}” with 20.`);
    },
  );
});

describe('plurals', () => {
  it.each([
    ['en', ['0 days', '1 day', '2 days']],
    ['es', ['0 días', '1 día', '2 días']],
    ['de', ['0 Tagen', '1 Tag', '2 Tagen']],
  ] as const)('in language %s are %j', (language, expectedTexts) => {
    const { t } = createI18n(language);

    expect([0, 1, 2].map((count) => t('time.days', { count }))).toEqual(expectedTexts);
  });
});

describe('resolveLanguage', () => {
  it.each([
    ['system', ['de', 'en'], 'de'],
    ['system', ['fr', 'es', 'en'], 'es'],
    ['system', ['fr'], 'en'],
    ['system', [], 'en'],
    ['es', ['de'], 'es'],
  ] as const)(
    'resolves setting %s with device languages %j to %s',
    (setting, languageCodes, expectedLanguage) => {
      expect(resolveLanguage(setting, languageCodes)).toBe(expectedLanguage);
    },
  );
});
