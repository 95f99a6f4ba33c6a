import { countCodePoints, getComparisonKey, normalizeLine } from './text';

export interface TaskContext {
  id: string;
  name: string;
  colour: string;
}

export const CONTEXT_LIMITS = { nameLength: 30, count: 50 } as const;

export const CONTEXT_COLOURS = {
  green: '#3E9B6B',
  blue: '#5B7BD5',
  orange: '#D9702B',
  purple: '#B565C4',
  pink: '#D4566F',
  teal: '#2A97A8',
} as const;

export type ContextErrorCode =
  'contextNameRequired' | 'contextNameTooLong' | 'contextNameDuplicate' | 'tooManyContexts';

export function validateContextName(
  name: string,
  otherContexts: readonly TaskContext[],
): ContextErrorCode | undefined {
  const length = countCodePoints(normalizeLine(name));
  if (length === 0) return 'contextNameRequired';
  if (length > CONTEXT_LIMITS.nameLength) return 'contextNameTooLong';
  const comparisonKey = getComparisonKey(name);
  if (otherContexts.some((context) => getComparisonKey(context.name) === comparisonKey)) {
    return 'contextNameDuplicate';
  }
  return otherContexts.length >= CONTEXT_LIMITS.count ? 'tooManyContexts' : undefined;
}

/** Returns the first of the colours that `contexts` use least. */
export function getNextContextColour(contexts: readonly TaskContext[]): string {
  const countUses = (colour: string): number =>
    contexts.filter((context) => context.colour === colour).length;
  return Object.values<string>(CONTEXT_COLOURS).reduce((leastUsed, colour) =>
    countUses(colour) < countUses(leastUsed) ? colour : leastUsed,
  );
}
