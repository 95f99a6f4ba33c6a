import {
  getNextContextColour,
  validateContextName,
  type ContextErrorCode,
  type TaskContext,
} from '@/domain/context';
import { normalizeLine } from '@/domain/text';

import type { AppDependencies } from '../dependencies';
import type { RunExclusive, TaskWriter } from './taskWriter';

export type ContextResult =
  | { status: 'saved'; context: TaskContext }
  | { status: 'invalid'; error: ContextErrorCode }
  | { status: 'failed' };

/** Contexts belong to onboarding and Settings, so these writes need no entitlement. */
export interface ContextActions {
  addContext: (name: string) => Promise<ContextResult>;
  updateContext: (context: TaskContext) => Promise<ContextResult>;
  /** Keeps the context's tasks, without a context. */
  deleteContext: (context: TaskContext) => Promise<ContextResult>;
}

export function createContextActions(
  runExclusive: RunExclusive,
  { createId, errorReporter }: AppDependencies,
): ContextActions {
  function runAction(
    action: (writer: TaskWriter) => Promise<ContextResult>,
  ): Promise<ContextResult> {
    return runExclusive(action).catch((error: unknown) => {
      errorReporter.reportError(error);
      return { status: 'failed' };
    });
  }

  return {
    addContext: (name) =>
      runAction((writer) => {
        const colour = getNextContextColour(writer.getData().contexts);
        return saveContext(writer, { id: createId(), name, colour });
      }),
    updateContext: (context) => runAction((writer) => saveContext(writer, context)),
    deleteContext: (context) =>
      runAction(async ({ storage, getData, setData }) => {
        await storage.deleteContext(context.id);
        const { contexts, openTasks, historyVersion } = getData();
        setData({
          contexts: contexts.filter(({ id }) => id !== context.id),
          openTasks: openTasks.map((task) =>
            task.contextId === context.id ? { ...task, contextId: null } : task,
          ),
          historyVersion: historyVersion + 1,
        });
        return { status: 'saved', context };
      }),
  };
}

async function saveContext(writer: TaskWriter, input: TaskContext): Promise<ContextResult> {
  const { contexts } = writer.getData();
  const otherContexts = contexts.filter(({ id }) => id !== input.id);
  const error = validateContextName(input.name, otherContexts);
  if (error) return { status: 'invalid', error };

  const context = { ...input, name: normalizeLine(input.name) };
  await writer.storage.saveContext(context);
  const isNew = otherContexts.length === contexts.length;
  writer.setData({
    contexts: isNew
      ? [...contexts, context]
      : contexts.map((existing) => (existing.id === context.id ? context : existing)),
  });
  return { status: 'saved', context };
}
