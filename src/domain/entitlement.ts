import { DAY_MS } from './time';

/** The store's last definite answer. */
export interface Entitlement {
  active: boolean;
  productId: string | null;
  expiresAt: number | null;
  lastCheckedAt: number;
}

export const NO_ENTITLEMENT: Entitlement = {
  active: false,
  productId: null,
  expiresAt: null,
  lastCheckedAt: 0,
};

const CACHE_DURATION_MS = 7 * DAY_MS;
const CLOCK_ROLLBACK_TOLERANCE_MS = DAY_MS;

/** `unconfirmed`: the cache says active, but is too old to trust or dated in the future. */
export type AccessState = 'entitled' | 'inactive' | 'unconfirmed';

/** `expiresAt` plays no part, because the subscription may have renewed since the last check. */
export function getAccessState(entitlement: Entitlement, now: number): AccessState {
  if (!entitlement.active) return 'inactive';
  const cacheAge = now - entitlement.lastCheckedAt;
  const isCacheValid = cacheAge >= -CLOCK_ROLLBACK_TOLERANCE_MS && cacheAge < CACHE_DURATION_MS;
  return isCacheValid ? 'entitled' : 'unconfirmed';
}

export function isEntitled(entitlement: Entitlement, now: number): boolean {
  return getAccessState(entitlement, now) === 'entitled';
}

/** Returns when the app locks unless the store confirms the entitlement again; `now` if locked. */
export function getLockTime(entitlement: Entitlement, now: number): number {
  return isEntitled(entitlement, now) ? entitlement.lastCheckedAt + CACHE_DURATION_MS : now;
}
