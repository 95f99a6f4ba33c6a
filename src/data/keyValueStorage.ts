/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Returns the parsed value of `key`, or null if the key is absent. Rejects on malformed JSON. */
export async function readJson(storage: KeyValueStorage, key: string): Promise<unknown> {
  return JSON.parse((await storage.getItem(key)) ?? 'null');
}
