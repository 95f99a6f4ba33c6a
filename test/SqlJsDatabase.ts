import initSqlJs, { type Database as Connection } from 'sql.js';

import type { Database, SqlValue } from '@/data/database';

/** Real SQLite in memory. It outlives `closeAsync`, as a database file does. */
export class SqlJsDatabase implements Database {
  /** Every statement issued so far, transaction control included. */
  readonly statements: string[] = [];
  /** A statement for which this returns true throws instead of running. */
  shouldFail: (sql: string) => boolean = () => false;

  private constructor(private readonly connection: Connection) {}

  static async create(): Promise<SqlJsDatabase> {
    const sqlJs = await initSqlJs();
    return new SqlJsDatabase(new sqlJs.Database());
  }

  async execAsync(sql: string): Promise<void> {
    this.recordStatement(sql);
    this.connection.exec(sql);
  }

  async runAsync(sql: string, parameters: SqlValue[]): Promise<void> {
    this.recordStatement(sql);
    this.connection.run(sql, parameters);
  }

  async getAllAsync<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    this.recordStatement(sql);
    const rows: Row[] = [];
    const statement = this.connection.prepare(sql, parameters);
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  }

  /** Has the control flow of expo-sqlite's method of the same name. */
  async withTransactionAsync(operation: () => Promise<void>): Promise<void> {
    try {
      await this.execAsync('BEGIN');
      await operation();
      await this.execAsync('COMMIT');
    } catch (error) {
      this.connection.exec('ROLLBACK');
      throw error;
    }
  }

  async closeAsync(): Promise<void> {}

  private recordStatement(sql: string): void {
    this.statements.push(sql);
    if (this.shouldFail(sql)) throw new Error(`Injected failure at statement: ${sql}`);
  }
}
