import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from './database';

export function openDeviceDatabase(): Promise<Database> {
  // Without useNewConnection, a second open shares a native handle that garbage collection closes.
  return openDatabaseAsync('onehop.db', { useNewConnection: true });
}
