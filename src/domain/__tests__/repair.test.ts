import {
  buildElephant,
  buildOrange,
  buildTask,
  buildTaskOfType,
  NOW,
  WEEKDAY_WINDOW,
} from '@test/builders';

import {
  applyRepairFix,
  getRepairFixInput,
  listRepairFixes,
  listRepairTasks,
  suggestRepairFix,
  validateRepairFix,
  type RepairFix,
  type RepairFixKind,
} from '../repair';
import { TASK_TYPES, type Task, type TaskType } from '../task';
import { getTaskInput, type TaskInput } from '../taskInput';
import { DAY_MS } from '../time';
import { applyTimeTransitions } from '../timeTransitions';
import type { TaskErrors } from '../validation';

/** Friday 29 January 2027, 10:00 UTC. */
const FIX_TIME = NOW + 21 * DAY_MS;
const NEW_BITE = { id: 'new', title: 'D', done: false };
const OPTIONS = getTaskInput(buildOrange()).options;

const FIELDS_BY_REASON = {
  expired: { repairReason: 'expired', deadline: NOW + DAY_MS },
  delayed: {
    repairReason: 'delayed',
    deadline: FIX_TIME + 5 * DAY_MS,
    delayCount: 3,
    delayedUntil: FIX_TIME + DAY_MS,
    lastActedAt: NOW,
  },
  stalled: { repairReason: 'stalled', deadline: FIX_TIME + 5 * DAY_MS },
} satisfies Record<string, Partial<Task>>;

/** Builds the prefilled form of `kind`, with `changes` entered. */
function buildFix(task: Task, kind: RepairFixKind, changes: Partial<TaskInput> = {}): RepairFix {
  return { kind, input: { ...getRepairFixInput(task, kind, FIX_TIME), ...changes } };
}

function applyValidFix(task: Task, kind: RepairFixKind, changes?: Partial<TaskInput>): Task {
  const fix = buildFix(task, kind, changes);
  expect(validateRepairFix(task, fix, FIX_TIME)).toEqual({});
  return applyTimeTransitions(applyRepairFix(task, fix.input, FIX_TIME), FIX_TIME);
}

describe.each(Object.entries(FIELDS_BY_REASON))('a task with reason %s', (_reason, fields) => {
  const expectedFields = {
    status: 'queued',
    repairReason: 'none',
    delayedUntil: null,
    delayCount: 0,
    lastActedAt: null,
    repairedAt: FIX_TIME,
  };

  describe.each(TASK_TYPES)('and type %s', (type) => {
    const task = buildTaskOfType({ ...fields, type, estimateMin: 30 });

    it('returns to the queue with a new deadline', () => {
      const deadline = FIX_TIME + 1;

      expect(applyValidFix(task, 'deadline', { deadline })).toMatchObject({
        ...expectedFields,
        type,
        deadline,
      });
    });

    it('returns to the queue with a smaller estimate', () => {
      expect(applyValidFix(task, 'estimate', { estimateMin: 29 })).toMatchObject({
        ...expectedFields,
        type,
        estimateMin: 29,
      });
    });

    it('returns to the queue as an Elephant when broken into bites', () => {
      expect(applyValidFix(task, 'bites', { bites: [NEW_BITE] })).toMatchObject({
        ...expectedFields,
        type: 'elephant',
        bites: [NEW_BITE],
        options: [],
      });
    });

    it.each(TASK_TYPES.filter((other) => other !== type))('returns as type %s', (newType) => {
      const changes = { type: newType, bites: [NEW_BITE], options: OPTIONS };

      expect(applyValidFix(task, 'type', changes)).toMatchObject({
        ...expectedFields,
        type: newType,
        bites: newType === 'elephant' ? [NEW_BITE] : [],
        options: newType === 'orange' ? OPTIONS : [],
      });
    });
  });
});

describe('applyRepairFix', () => {
  const expiredTask = buildTask({ ...FIELDS_BY_REASON.expired, delayCount: 2 });

  it('accepts no deadline for an expired task', () => {
    expect(applyValidFix(expiredTask, 'deadline', { deadline: null }).repairReason).toBe('none');
  });

  it('resets a delayCount below 3 with a new deadline', () => {
    expect(applyValidFix(expiredTask, 'deadline').delayCount).toBe(0);
  });

  it('keeps a delayCount below 3 when the deadline stays', () => {
    const task = buildTask({ ...FIELDS_BY_REASON.stalled, delayCount: 2 });

    expect(applyValidFix(task, 'estimate').delayCount).toBe(2);
  });

  it('keeps the finished bites of an Elephant', () => {
    const task = buildElephant({ ...FIELDS_BY_REASON.delayed, doneCount: 1 });

    const { bites } = applyValidFix(task, 'bites', { bites: [...task.bites, NEW_BITE] });

    expect(bites.map(({ doneAt }) => doneAt)).toEqual([NOW, null, null, null]);
  });
});

describe('getRepairFixInput', () => {
  it('prefills a deadline that follows the next window opening', () => {
    const task = buildTask({ ...FIELDS_BY_REASON.expired, ...WEEKDAY_WINDOW, windowDays: [1] });

    const { deadline } = getRepairFixInput(task, 'deadline', FIX_TIME);

    expect(deadline).toBe(Date.parse('2027-02-02T18:00Z'));
  });
});

describe('validateRepairFix', () => {
  const { deadline } = FIELDS_BY_REASON.stalled;

  it.each<[RepairFixKind, TaskType, TaskErrors, Partial<TaskInput>]>([
    ['deadline', 'plain', { deadline: 'deadlineInPast' }, { deadline: FIX_TIME }],
    ['deadline', 'plain', { deadline: 'deadlineUnchanged' }, { deadline }],
    ['deadline', 'orange', { deadline: 'deadlineRequired' }, { deadline: null }],
    ['bites', 'plain', { bites: 'bitesRequired' }, {}],
    ['bites', 'elephant', { bites: 'bitesUnchanged' }, {}],
    ['bites', 'elephant', { bites: 'bitesRequired' }, { bites: [{ ...NEW_BITE, done: true }] }],
    ['type', 'plain', { type: 'typeUnchanged' }, {}],
    ['type', 'plain', { bites: 'bitesRequired' }, { type: 'elephant' }],
    ['type', 'plain', { options: 'tooFewOptions' }, { type: 'orange', options: OPTIONS.slice(1) }],
    ['estimate', 'plain', { estimateMin: 'estimateNotSmaller' }, { estimateMin: 30 }],
    ['estimate', 'plain', { estimateMin: 'estimateRequired' }, { estimateMin: null }],
    ['estimate', 'plain', { estimateMin: 'estimateOutOfRange' }, { estimateMin: 0 }],
  ])('rejects fix %s on type %s with %j', (kind, type, expectedErrors, changes) => {
    const task = buildTaskOfType({ ...FIELDS_BY_REASON.stalled, type, estimateMin: 30 });
    const fix = buildFix(task, kind, changes);

    expect(validateRepairFix(task, fix, FIX_TIME)).toEqual(expectedErrors);
  });

  it('rejects a fix that keeps an expired deadline', () => {
    const task = buildTask(FIELDS_BY_REASON.expired);
    const fix = buildFix(task, 'estimate', { deadline: task.deadline });

    expect(validateRepairFix(task, fix, FIX_TIME)).toEqual({ deadline: 'deadlineInPast' });
  });
});

describe('suggestRepairFix', () => {
  it.each([
    ['deadline', 'expired', 'plain', 15],
    ['deadline', 'expired', 'elephant', 60],
    ['type', 'delayed', 'plain', 15],
    ['estimate', 'delayed', 'plain', 16],
    ['estimate', 'delayed', 'plain', 59],
    ['bites', 'delayed', 'plain', 60],
    ['bites', 'stalled', 'elephant', 5],
    ['deadline', 'stalled', 'orange', 5],
    ['estimate', 'stalled', 'frog', 5],
    ['estimate', 'stalled', 'plain', null],
  ] as const)(
    'suggests %s for reason %s, type %s and estimate %p',
    (expectedKind, repairReason, type, estimateMin) => {
      expect(suggestRepairFix(buildTask({ repairReason, type, estimateMin }))).toBe(expectedKind);
    },
  );
});

describe('listRepairFixes', () => {
  it('omits shrinking for an estimate of 1 minute', () => {
    const task = buildTask({ repairReason: 'stalled', type: 'frog', estimateMin: 1 });

    expect(listRepairFixes(task)).toEqual(['deadline', 'bites', 'type']);
  });
});

describe('listRepairTasks', () => {
  it('lists the flagged tasks, nearest deadline first', () => {
    const tasks = [
      buildTask({ title: 'A', repairReason: 'stalled' }),
      buildTask({ title: 'B' }),
      buildTask({ title: 'C', ...FIELDS_BY_REASON.delayed }),
      buildTask({ title: 'D', ...FIELDS_BY_REASON.expired }),
    ];

    expect(listRepairTasks(tasks).map(({ title }) => title)).toEqual(['D', 'C', 'A']);
  });
});
