import { matchesSearchQuery } from '../search';

describe('matchesSearchQuery', () => {
  it.each([
    ['Тест', 'тест'],
    ['Café', 'cafe'],
    ['Cafe', 'CAFÉ'],
    ['Cafe\u0301', 'café'],
    ['準備搬家了', '搬家'],
    ['Straße', 'STRASSE'],
    ['Οδόσημο', 'ΟΔΟΣ'],
    ['İstanbul', 'istanbul'],
    ['Łódź', 'lodz'],
    ['كَتَبَ', 'كتب'],
    ['Ana’s gift', "ana's"],
    ["Ana's gift", 'ana’s'],
    ['Dentist', 'ntis'],
    ['Call the dentist', ' dentist  call '],
    ['50% of a_b', '% _'],
    ['Feed the 🐸', '🐸'],
    ['Anything', ' '],
  ])('finds %p with %p', (title, query) => {
    expect(matchesSearchQuery(title, query)).toBe(true);
  });

  it.each([
    ['abc', '%'],
    ['abc', 'a_c'],
    ['abc', '.*'],
    ['Call the dentist', 'call ana'],
    ['かき', 'かぎ'],
    ['Feed the 🐸', '🐘'],
  ])('does not find %p with %p', (title, query) => {
    expect(matchesSearchQuery(title, query)).toBe(false);
  });
});
