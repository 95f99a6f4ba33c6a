import { getRepairFixInput, REPAIR_FIX_KINDS } from '@/domain/repair';
import { isInRepair, type Task, type TaskType } from '@/domain/task';
import { getTaskInput, type TaskInput } from '@/domain/taskInput';
import type { ActionResult } from '@/state/tasks/actionResult';
import type { TaskState } from '@/state/tasks/taskStore';

import type { ModelApp } from './ModelApp';
import { buildStepInput, selectItem, type StepValues } from './stepValues';

interface StepContext extends StepValues {
  actions: TaskState;
  input: TaskInput;
  now: number;
}

type TaskAction = (task: Task, context: StepContext) => Promise<ActionResult | void>;
type TaskStep = (app: ModelApp, values: StepValues) => Promise<ActionResult | void>;

const RECENT_CLOSED_TASK_COUNT = 2;

/** Brings the app to the foreground, where the user acts. */
async function beginUserAction(app: ModelApp, values: StepValues): Promise<StepContext> {
  await app.setAppState('active');
  const actions = app.getTaskState();
  const now = app.dependencies.clock.getTime();
  const contextIds = actions.contexts.map(({ id }) => id);
  return { ...values, actions, now, input: buildStepInput(values, contextIds, now) };
}

/** The step runs `action` on one of the listed tasks, and does nothing when there is none. */
function createStep(
  listTasks: (app: ModelApp) => Task[] | Promise<Task[]>,
  action: TaskAction,
): TaskStep {
  return async (app, values) => {
    const context = await beginUserAction(app, values);
    const task = selectItem(await listTasks(app), values.targetIndex);
    const result = task && (await action(task, context));
    if (result && result.status === 'saved') app.undoRecord = result.previous;
    return result;
  };
}

const listOpenTasks = (app: ModelApp) => app.getTaskState().openTasks;
const listFlaggedTasks = (app: ModelApp) => listOpenTasks(app).filter(isInRepair);
const listUnflaggedTasks = (app: ModelApp) =>
  listOpenTasks(app).filter((task) => !isInRepair(task));
const listClosedTasks = (app: ModelApp) => app.loadClosedTasks(RECENT_CLOSED_TASK_COUNT);
const listAllTasks = async (app: ModelApp) => [
  ...listOpenTasks(app),
  ...(await listClosedTasks(app)),
];

function createTypedStep(type: TaskType, action: TaskAction): TaskStep {
  return createStep((app) => listUnflaggedTasks(app).filter((task) => task.type === type), action);
}

const editOneField: TaskAction = (task, { actions, input, variantIndex }) => {
  const { type, bites, options, ...otherFields } = input;
  const changes = [
    { type, bites, options },
    ...Object.entries(otherFields).map(([field, value]) => ({ [field]: value })),
  ];
  return actions.editTask(task, { ...getTaskInput(task), ...selectItem(changes, variantIndex) });
};

const applyFix: TaskAction = (task, { actions, input, now, variantIndex }) => {
  const kind = selectItem(REPAIR_FIX_KINDS, variantIndex)!;
  const changesByKind = {
    deadline: { deadline: input.deadline },
    bites: { bites: [...task.bites, ...input.bites] },
    type: { type: input.type, bites: input.bites, options: input.options },
    estimate: { estimateMin: input.estimateMin },
  };
  const fixInput = { ...getRepairFixInput(task, kind, now), ...changesByKind[kind] };
  return actions.repairTask(task.id, { kind, input: fixInput });
};

/** Single random delays rarely reach the count that flags a task. */
const delayThreeTimes: TaskAction = async ({ id }, { actions, now, duration }) => {
  await actions.delayTask(id, now + duration);
  await actions.delayTask(id, now + duration);
  return actions.delayTask(id, now + duration);
};

export const TASK_STEPS = {
  addTask: async (app, values) => {
    const { actions, input } = await beginUserAction(app, values);
    return actions.addTask(input);
  },
  editTask: createStep(listAllTasks, editOneField),
  repairTask: createStep(listFlaggedTasks, applyFix),
  delayTask: createStep(listUnflaggedTasks, ({ id }, { actions, now, duration }) =>
    actions.delayTask(id, now + duration),
  ),
  delayThreeTimes: createStep(listUnflaggedTasks, delayThreeTimes),
  endDelay: createStep(listUnflaggedTasks, ({ id }, { actions }) => actions.endDelay(id)),
  showTask: createStep(listUnflaggedTasks, ({ id }, { actions }) => actions.markTaskSurfaced(id)),
  completeBite: createTypedStep('elephant', ({ id }, { actions }) => actions.completeBite(id)),
  decideTask: createTypedStep('orange', ({ id, options }, { actions, variantIndex }) =>
    actions.decideTask(id, selectItem(options, variantIndex)!.id),
  ),
  convertToFrog: createTypedStep('plain', ({ id }, { actions }) => actions.convertToFrog(id)),
  startFrogTimer: createTypedStep('frog', ({ id }, { actions }) => actions.startFrogTimer(id)),
  stopFrogTimer: createTypedStep('frog', ({ id }, { actions }) => actions.stopFrogTimer(id)),
  completeTask: createStep(listOpenTasks, ({ id }, { actions }) => actions.completeTask(id)),
  removeTask: createStep(listOpenTasks, ({ id }, { actions }) => actions.removeTask(id)),
  reopenTask: createStep(listClosedTasks, ({ id }, { actions }) => actions.reopenTask(id)),
  deleteTask: createStep(listAllTasks, ({ id }, { actions }) => actions.deleteTask(id)),
  undoAction: createStep(
    ({ undoRecord }) => (undoRecord ? [undoRecord] : []),
    (record, { actions }) => actions.revertTask(record),
  ),
} satisfies Record<string, TaskStep>;
