import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DAY_MS } from '@/domain/time';
import { buildElephant, buildTask, HOME, NOW, OFFICE, WEEKDAY_WINDOW } from '@test/builders';
import { SqlJsDatabase } from '@test/SqlJsDatabase';

import { NewerSchemaError } from '../migrations';
import { openTaskStorage } from '../taskStorage';

const FIXTURE_PATH = join(__dirname, '../../../test/fixtures/schemaVersion1.sql');

async function createVersion1Database(): Promise<SqlJsDatabase> {
  const database = await SqlJsDatabase.create();
  await database.execAsync(readFileSync(FIXTURE_PATH, 'utf8'));
  return database;
}

async function readSchema(database: SqlJsDatabase): Promise<string[]> {
  const rows = await database.getAllAsync<{ sql: string }>(
    'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name',
  );
  return rows.map(({ sql }) => sql.replace(/\s+/g, ' '));
}

describe('a database of schema version 1', () => {
  const query = { searchQuery: '', limit: 10 };

  it('migrates to the schema of a new database', async () => {
    const oldDatabase = await createVersion1Database();
    const newDatabase = await SqlJsDatabase.create();

    await openTaskStorage(oldDatabase);
    await openTaskStorage(newDatabase);

    expect(await readSchema(oldDatabase)).toEqual(await readSchema(newDatabase));
  });

  it('keeps every field of its open tasks', async () => {
    const storage = await openTaskStorage(await createVersion1Database());

    expect(await storage.loadOpenTasks()).toEqual([
      buildElephant({
        ...WEEKDAY_WINDOW,
        id: 'elephant',
        title: 'Move house',
        notes: 'Ask Ana for boxes',
        biteTitles: ['Pack', 'Book a van'],
        doneCount: 1,
        contextId: HOME.id,
        deadline: NOW + 7 * DAY_MS,
        reminderAt: NOW + DAY_MS,
        reminderNotificationId: 'reminder:elephant',
        estimateMin: 180,
        delayedUntil: NOW + 2 * DAY_MS,
        delayCount: 3,
        repairReason: 'delayed',
        repairedAt: NOW + 1,
        lastSurfacedAt: NOW + 2,
        lastActedAt: NOW + 3,
        updatedAt: NOW + 4,
      }),
      buildTask({
        id: 'frog',
        title: 'Call the dentist 🐸',
        type: 'frog',
        lastActedAt: NOW,
        timerStartedAt: NOW,
      }),
    ]);
  });

  it('keeps its completed tasks with their chosen options', async () => {
    const storage = await openTaskStorage(await createVersion1Database());

    expect(await storage.loadCompletedTasks(query)).toMatchObject([
      { title: 'Gym plan', status: 'defaulted', options: [{ chosen: true }, { chosen: false }] },
      { title: 'Phone plan', status: 'decided', options: [{ chosen: false }, { chosen: true }] },
      { title: 'Book the Café', status: 'done', completedAt: NOW },
    ]);
  });

  it('keeps its removed tasks', async () => {
    const storage = await openTaskStorage(await createVersion1Database());

    expect(await storage.loadRemovedTasks(query)).toMatchObject([{ title: 'Sort the mail' }]);
  });

  it('keeps its contexts in order', async () => {
    const storage = await openTaskStorage(await createVersion1Database());

    expect(await storage.loadContexts()).toEqual([OFFICE, HOME]);
  });

  it('stays searchable', async () => {
    const storage = await openTaskStorage(await createVersion1Database());

    const tasks = await storage.loadCompletedTasks({ ...query, searchQuery: 'CAFÉ' });

    expect(tasks).toMatchObject([{ title: 'Book the Café' }]);
  });
});

describe('a database that is newer than the app', () => {
  it('is rejected after only its version is read', async () => {
    const database = await createVersion1Database();
    await database.execAsync('PRAGMA user_version = 999');
    database.statements.length = 0;

    await expect(openTaskStorage(database)).rejects.toThrow(NewerSchemaError);

    expect(database.statements).toEqual(['PRAGMA user_version']);
  });
});

describe('a migration that fails midway', () => {
  const conflictingTableSql = 'CREATE TABLE options (id TEXT)';

  async function failMigration(): Promise<SqlJsDatabase> {
    const database = await SqlJsDatabase.create();
    await database.execAsync(conflictingTableSql);
    jest.spyOn(database, 'closeAsync');
    await expect(openTaskStorage(database)).rejects.toThrow('table options already exists');
    return database;
  }

  it('leaves the schema and the version unchanged', async () => {
    const database = await failMigration();

    expect(await readSchema(database)).toEqual([conflictingTableSql]);
    expect(await database.getAllAsync('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
  });

  it('closes the connection', async () => {
    const database = await failMigration();

    expect(database.closeAsync).toHaveBeenCalledTimes(1);
  });
});
