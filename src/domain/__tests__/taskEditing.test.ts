import { buildElephant, buildOrange, buildTask, NOW } from '@test/builders';

import { calculateScore } from '../score';
import { getNextBite, type Task } from '../task';
import { completeTask, removeTask } from '../taskActions';
import { editTask, reopenTask } from '../taskEditing';
import { getTaskCopyInput, getTaskInput, type TaskInput } from '../taskInput';
import { DAY_MS, HOUR_MS } from '../time';
import { applyTimeTransitions } from '../timeTransitions';

const EDIT_TIME = NOW + HOUR_MS;

function editFields(task: Task, changes: Partial<TaskInput>): Task {
  return editTask(task, { ...getTaskInput(task), ...changes }, EDIT_TIME);
}

describe('editTask', () => {
  const flaggedTask = buildElephant({ repairReason: 'delayed', delayCount: 3, doneCount: 1 });

  it('changes only the title and updatedAt when the title is edited', () => {
    expect(editFields(flaggedTask, { title: ' Call\nAna ' })).toEqual({
      ...flaggedTask,
      title: 'Call Ana',
      updatedAt: EDIT_TIME,
    });
  });

  it('keeps the points of a reminder that has fired', () => {
    const task = editFields(buildTask({ reminderAt: NOW }), { title: 'Renamed' });

    expect(calculateScore(task, EDIT_TIME).reminder).toBe(30);
  });

  it.each<[string, Partial<TaskInput>]>([
    ['deadline', { deadline: NOW + DAY_MS }],
    ['type', { type: 'frog' }],
    ['bite list', { bites: [{ id: 'new', title: 'D', done: false }] }],
    ['estimate', { estimateMin: 5 }],
  ])('treats a changed %s as a fix', (_name, changes) => {
    expect(editFields(flaggedTask, changes)).toMatchObject({
      repairReason: 'none',
      delayCount: 0,
      repairedAt: EDIT_TIME,
    });
  });

  it('keeps the flag while the deadline is in the past', () => {
    const task = buildTask({ repairReason: 'expired', deadline: NOW });

    expect(editFields(task, { estimateMin: 5 }).repairReason).toBe('expired');
  });

  it('keeps the delay of a task that is not flagged', () => {
    const delay = { delayedUntil: NOW + DAY_MS, delayCount: 2 };

    expect(editFields(buildTask(delay), { estimateMin: 5 })).toMatchObject(delay);
  });

  it('renumbers reordered bites and keeps their progress', () => {
    const task = buildElephant({ doneCount: 1 });

    expect(editFields(task, { bites: getTaskInput(task).bites.reverse() }).bites).toMatchObject([
      { title: 'C', position: 0, doneAt: null },
      { title: 'B', position: 1, doneAt: null },
      { title: 'A', position: 2, doneAt: NOW },
    ]);
  });

  it('completes an Elephant that is left with only finished bites', () => {
    const task = editFields(flaggedTask, { bites: flaggedTask.bites.slice(0, 1) });

    expect(task).toMatchObject({ status: 'done', completedAt: EDIT_TIME, repairReason: 'none' });
  });

  it('stops the timer of a Frog that changes type', () => {
    const frog = buildTask({ type: 'frog', timerStartedAt: NOW });

    expect(editFields(frog, { type: 'plain' }).timerStartedAt).toBeNull();
  });

  it('changes only the text of a finished task', () => {
    const task = editFields(completeTask(buildTask(), NOW), { notes: 'Paid', type: 'frog' });

    expect(task).toMatchObject({ notes: 'Paid', type: 'plain', status: 'done', completedAt: NOW });
  });
});

describe('reopenTask', () => {
  it.each([
    ['done task', completeTask(buildTask(), NOW)],
    ['task that was removed after 3 delays', removeTask(buildTask({ delayCount: 3 }), NOW)],
    ['defaulted Orange', applyTimeTransitions(buildOrange({ deadline: NOW }), NOW)],
  ])('returns a month-old %s to the queue', (_name, closedTask) => {
    const now = NOW + 30 * DAY_MS;

    expect(applyTimeTransitions(reopenTask(closedTask, now), now)).toMatchObject({
      status: 'queued',
      completedAt: null,
      repairReason: 'none',
      delayCount: 0,
    });
  });

  it.each([
    ['done', 'C', completeTask],
    ['removed', 'B', removeTask],
  ])('resumes a %s Elephant at bite %s', (_status, expectedTitle, closeTask) => {
    const task = reopenTask(closeTask(buildElephant({ doneCount: 1 }), NOW), EDIT_TIME);

    expect(getNextBite(task)?.title).toBe(expectedTitle);
  });
});

describe('getTaskCopyInput', () => {
  it('drops the datetimes and the progress', () => {
    const task = buildElephant({ biteTitles: ['A'], doneCount: 1, deadline: NOW, reminderAt: NOW });

    expect(getTaskCopyInput(task)).toMatchObject({
      availableFrom: null,
      deadline: null,
      reminderAt: null,
      bites: [{ title: 'A', done: false }],
    });
  });
});
