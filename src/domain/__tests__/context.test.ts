import { HOME, OFFICE } from '@test/builders';

import { CONTEXT_COLOURS, getNextContextColour, validateContextName } from '../context';

describe('validateContextName', () => {
  it.each([
    ['  ', 'contextNameRequired'],
    ['🏠'.repeat(30), undefined],
    ['a'.repeat(31), 'contextNameTooLong'],
    [' BÜRO ', 'contextNameDuplicate'],
    ['Bu\u0308ro', 'contextNameDuplicate'],
    ['Buro', undefined],
  ])('given %p beside "Büro" returns %p', (name, expectedError) => {
    expect(validateContextName(name, [{ ...OFFICE, name: 'Büro' }])).toBe(expectedError);
  });

  it.each([
    [49, undefined],
    [50, 'tooManyContexts'],
  ])('given %i other contexts returns %p', (contextCount, expectedError) => {
    expect(validateContextName('Garden', Array(contextCount).fill(HOME))).toBe(expectedError);
  });
});

describe('getNextContextColour', () => {
  it('returns the first unused colour', () => {
    const contexts = [{ ...HOME, colour: CONTEXT_COLOURS.green }];

    expect(getNextContextColour(contexts)).toBe(CONTEXT_COLOURS.blue);
  });
});
