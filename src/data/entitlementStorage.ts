import * as z from 'zod/mini';

import { NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';

import { readJson, type KeyValueStorage } from './keyValueStorage';

const ENTITLEMENT_KEY = 'onehop.entitlement';

const entitlementSchema = z.catch(
  z.object({
    active: z.boolean(),
    productId: z.nullable(z.string()),
    expiresAt: z.nullable(z.number()),
    lastCheckedAt: z.number(),
  }),
  NO_ENTITLEMENT,
);

export async function readEntitlement(storage: KeyValueStorage): Promise<Entitlement> {
  return entitlementSchema.parse(await readJson(storage, ENTITLEMENT_KEY));
}

export function writeEntitlement(
  storage: KeyValueStorage,
  entitlement: Entitlement,
): Promise<void> {
  return storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}
