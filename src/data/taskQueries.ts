import { getSearchTerms } from '@/domain/search';
import type { Task } from '@/domain/task';

import type { Database, SqlValue } from './database';
import {
  deserializeTasks,
  TASK_COLUMNS,
  type BiteRow,
  type OptionRow,
  type TaskRow,
} from './taskRows';

export interface HistoryQuery {
  searchQuery: string;
  limit: number;
}

export interface CompletedCounts {
  taskCount: number;
  frogCount: number;
}

/** Takes the search terms as a JSON array. `instr` has no wildcard characters, unlike `LIKE`. */
const SEARCH_CONDITION =
  'NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(searchTitle, value) = 0)';

/** One value per row, because the driver copies each column separately, in JavaScript. */
const TASK_ROW_JSON = `json_object(${TASK_COLUMNS.map((name) => `'${name}', ${name}`).join(', ')})`;

export function selectOpenTasks(database: Database): Promise<Task[]> {
  return selectTasks(database, "WHERE status = 'queued'", []);
}

export async function selectTask(database: Database, taskId: string): Promise<Task | null> {
  const [task = null] = await selectTasks(database, 'WHERE id = ?', [taskId]);
  return task;
}

export function selectTasksDefaultedAfter(database: Database, time: number): Promise<Task[]> {
  return selectTasks(database, "WHERE status = 'defaulted' AND completedAt > ?", [time]);
}

/** Returns done, decided and defaulted tasks, most recently completed first. */
export function selectCompletedTasks(database: Database, query: HistoryQuery): Promise<Task[]> {
  return selectTasks(
    database,
    `WHERE completedAt IS NOT NULL AND ${SEARCH_CONDITION} ORDER BY completedAt DESC LIMIT ?`,
    getHistoryParameters(query),
  );
}

/** Returns removed tasks, most recently changed first. */
export function selectRemovedTasks(database: Database, query: HistoryQuery): Promise<Task[]> {
  return selectTasks(
    database,
    `WHERE status = 'removed' AND ${SEARCH_CONDITION} ORDER BY updatedAt DESC LIMIT ?`,
    getHistoryParameters(query),
  );
}

export async function countTasksCompletedSince(
  database: Database,
  time: number,
): Promise<CompletedCounts> {
  const [counts] = await database.getAllAsync<CompletedCounts>(
    `SELECT count(*) AS taskCount, count(*) FILTER (WHERE type = 'frog') AS frogCount
     FROM tasks WHERE completedAt >= ?`,
    [time],
  );
  return counts ?? { taskCount: 0, frogCount: 0 };
}

function getHistoryParameters({ searchQuery, limit }: HistoryQuery): SqlValue[] {
  return [JSON.stringify(getSearchTerms(searchQuery)), limit];
}

async function selectTasks(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): Promise<Task[]> {
  const jsonRows = await database.getAllAsync<{ json: string }>(
    `SELECT ${TASK_ROW_JSON} AS json FROM tasks ${clauses}`,
    parameters,
  );
  const taskRows = jsonRows.map(({ json }) => JSON.parse(json) as TaskRow);
  const elephantRows = taskRows.filter(({ type }) => type === 'elephant');
  const orangeRows = taskRows.filter(({ type }) => type === 'orange');
  return deserializeTasks(
    taskRows,
    await selectChildRows<BiteRow>(database, 'bites', elephantRows),
    await selectChildRows<OptionRow>(database, 'options', orangeRows),
  );
}

function selectChildRows<Row>(
  database: Database,
  table: 'bites' | 'options',
  taskRows: TaskRow[],
): Promise<Row[]> {
  return database.getAllAsync<Row>(
    `SELECT * FROM ${table} WHERE taskId IN (SELECT value FROM json_each(?))
     ORDER BY taskId, position`,
    [JSON.stringify(taskRows.map(({ id }) => id))],
  );
}
