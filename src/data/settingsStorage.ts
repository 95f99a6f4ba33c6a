import * as z from 'zod/mini';

import { DEFAULT_SETTINGS, LANGUAGES, type Settings } from '@/domain/settings';

import { readJson, type KeyValueStorage } from './keyValueStorage';

const SETTINGS_KEY = 'onehop.settings';

// Each field falls back separately, so one invalid value does not reset the others.
const settingsSchema = z.catch(
  z.object({
    summaryEnabled: z.catch(z.boolean(), DEFAULT_SETTINGS.summaryEnabled),
    summaryTime: z.catch(z.iso.time({ precision: -1 }), DEFAULT_SETTINGS.summaryTime),
    currentContextId: z.catch(z.nullable(z.string()), DEFAULT_SETTINGS.currentContextId),
    onboardingDone: z.catch(z.boolean(), DEFAULT_SETTINGS.onboardingDone),
    language: z.catch(z.enum([...LANGUAGES, 'system']), DEFAULT_SETTINGS.language),
    defaultsSeenAt: z.catch(z.number(), DEFAULT_SETTINGS.defaultsSeenAt),
  }),
  DEFAULT_SETTINGS,
);

export async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  return settingsSchema.parse(await readJson(storage, SETTINGS_KEY));
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
