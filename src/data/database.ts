export type SqlValue = string | number | null;

/**
 * The part of expo-sqlite's `SQLiteDatabase` that the app uses. A query issued during
 * `withTransactionAsync` joins that transaction, so callers must serialise access.
 */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(operation: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}
