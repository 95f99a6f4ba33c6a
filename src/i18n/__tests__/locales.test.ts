import { de } from '../locales/de';
import { en } from '../locales/en';
import { es } from '../locales/es';

/** Returns each text in `node` with its dotted key. */
function listTexts(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listTexts(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(translations: object) {
  return Object.fromEntries(
    listTexts(translations).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

describe('the translations', () => {
  it.each(Object.entries({ es, de }))(
    'in %s have the keys and placeholders of English',
    (_language, translations) => {
      expect(getPlaceholdersByKey(translations)).toEqual(getPlaceholdersByKey(en));
    },
  );

  it.each(Object.entries({ en, es, de }))('in %s have no blank text', (_language, translations) => {
    expect(listTexts(translations).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('have both forms of every plural', () => {
    const keys = listTexts(en).map(([key]) => key);
    const listBaseKeys = (suffix: string) =>
      keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));

    expect(listBaseKeys('_one')).toEqual(listBaseKeys('_other'));
  });
});
