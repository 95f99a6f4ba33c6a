import { normalizeLine, normalizeParagraphs, splitLines } from '../text';

describe.each([
  ['normalizeLine', normalizeLine],
  ['normalizeParagraphs', normalizeParagraphs],
])('%s', (_name, normalizeText) => {
  it.each([
    ['high', 'a\ud83db'],
    ['low', 'a\udc38b'],
  ])('replaces a lone %s surrogate, which UTF-8 cannot encode', (_kind, text) => {
    expect(normalizeText(text)).toBe('a\ufffdb');
  });

  it('keeps surrogate pairs', () => {
    expect(normalizeText('🐸🐘')).toBe('🐸🐘');
  });
});

describe('splitLines', () => {
  it('returns each non-blank line, trimmed', () => {
    expect(splitLines(' Pack\r\n\r\nBook\ta van\n')).toEqual(['Pack', 'Book a van']);
  });
});
