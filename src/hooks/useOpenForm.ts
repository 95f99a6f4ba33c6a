import { router, type Href } from 'expo-router';

import { openPaywall } from '@/services/navigation';

import { useIsLocked } from './useAccessState';

/** Returns a function that opens a form, or the paywall when the form could not be saved. */
export function useOpenForm(): (href: Href) => void {
  const isLocked = useIsLocked();
  return (href) => (isLocked ? openPaywall() : router.navigate(href));
}
