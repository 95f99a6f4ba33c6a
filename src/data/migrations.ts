import type { Database } from './database';

/** Append-only: the script at index N upgrades `user_version` N to N + 1. */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE contexts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL UNIQUE COLLATE NOCASE CHECK (length(name) BETWEEN 1 AND 30),
    colour TEXT NOT NULL
  ) STRICT;

  CREATE TABLE tasks (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    searchTitle TEXT NOT NULL,
    notes TEXT CHECK (length(notes) <= 10000),
    type TEXT NOT NULL CHECK (type IN ('plain', 'frog', 'elephant', 'orange')),
    status TEXT NOT NULL CHECK (status IN ('queued', 'done', 'decided', 'defaulted', 'removed')),
    availableFrom INTEGER NOT NULL,
    windowDays TEXT CHECK (json_array_length(windowDays) BETWEEN 1 AND 7),
    windowStart TEXT CHECK ((windowStart IS NULL) = (windowDays IS NULL)),
    windowEnd TEXT CHECK ((windowEnd IS NULL) = (windowDays IS NULL) AND windowEnd > windowStart),
    contextId TEXT REFERENCES contexts (id) ON DELETE SET NULL,
    deadline INTEGER CHECK (deadline >= availableFrom),
    reminderAt INTEGER,
    reminderNotificationId TEXT,
    estimateMin INTEGER CHECK (estimateMin BETWEEN 1 AND 1440),
    delayedUntil INTEGER,
    delayCount INTEGER NOT NULL CHECK (delayCount >= 0),
    repairReason TEXT NOT NULL CHECK (repairReason IN ('none', 'expired', 'delayed', 'stalled')),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    completedAt INTEGER,
    lastSurfacedAt INTEGER,
    lastActedAt INTEGER,
    repairedAt INTEGER,
    timerStartedAt INTEGER,
    CHECK (type <> 'orange' OR deadline IS NOT NULL),
    CHECK (status = 'queued' OR repairReason = 'none'),
    CHECK ((completedAt IS NULL) = (status IN ('queued', 'removed')))
  ) STRICT;
  CREATE INDEX tasksByStatus ON tasks (status, completedAt);
  CREATE INDEX tasksByContext ON tasks (contextId, status) WHERE contextId IS NOT NULL;
  CREATE INDEX completedTasks ON tasks (completedAt, searchTitle) WHERE completedAt IS NOT NULL;

  CREATE TABLE bites (
    taskId TEXT NOT NULL REFERENCES tasks (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    position INTEGER NOT NULL,
    done INTEGER NOT NULL CHECK (done = (doneAt IS NOT NULL)),
    doneAt INTEGER,
    PRIMARY KEY (taskId, id),
    UNIQUE (taskId, position)
  ) STRICT;

  CREATE TABLE options (
    taskId TEXT NOT NULL REFERENCES tasks (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 80),
    position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 4),
    isDefault INTEGER NOT NULL CHECK (isDefault IN (0, 1)),
    chosen INTEGER NOT NULL CHECK (chosen IN (0, 1)),
    PRIMARY KEY (taskId, id),
    UNIQUE (taskId, position)
  ) STRICT;
  CREATE UNIQUE INDEX defaultOptionByTask ON options (taskId) WHERE isDefault = 1;
  `,
];

export class NewerSchemaError extends Error {
  constructor(version: number) {
    super(`Database user_version ${version} is above the supported ${MIGRATIONS.length}`);
    this.name = 'NewerSchemaError';
  }
}

/** Configures the connection and runs each pending migration in its own transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerSchemaError(version);

  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await database.withTransactionAsync(() =>
      database.execAsync(`${script} PRAGMA user_version = ${index + 1};`),
    );
  }
}
