import { buildTask, buildTaskInput, NOW } from '@test/builders';

import { getTaskInput, type TaskInput } from '../taskInput';
import { DAY_MS, HOUR_MS } from '../time';
import { isWindowClosedUntilDeadline, validateTaskInput, type TaskErrors } from '../validation';

function buildElephantFields(titles: string[]): Partial<TaskInput> {
  const bites = titles.map((title, index) => ({ id: `${index}`, title, done: false }));
  return { type: 'elephant', bites };
}

function buildOrangeFields(labels: string[], defaultCount = 1): Partial<TaskInput> {
  const options = labels.map((label, index) => ({
    id: `${index}`,
    label,
    isDefault: index < defaultCount,
  }));
  return { type: 'orange', deadline: NOW + DAY_MS, options };
}

describe('validateTaskInput for a new task', () => {
  const options = { now: NOW, original: null };

  it.each<[string, Partial<TaskInput>]>([
    ['a title alone', { title: 'a' }],
    ['a padded title of 119 letters and an emoji', { title: ` ${'a'.repeat(119)}🐸 ` }],
    ['notes of 10,000 code points', { notes: '🐸'.repeat(10_000) }],
    ['a deadline and a reminder in 1 ms', { deadline: NOW + 1, reminderAt: NOW + 1 }],
    ['a deadline equal to the start', { availableFrom: NOW + 1, deadline: NOW + 1 }],
    ['a window of 1 minute', { window: { days: [0], start: '09:00', end: '09:01' } }],
    ['an estimate of 1', { estimateMin: 1 }],
    ['an estimate of 1440', { estimateMin: 1440 }],
    ['1 bite of 120 code points', buildElephantFields(['🐸'.repeat(120)])],
    ['100 bites', buildElephantFields(Array(100).fill('a'))],
    ['2 options, one of 80 code points', buildOrangeFields(['a', '🐸'.repeat(80)])],
    ['5 options', buildOrangeFields([...'abcde'])],
    ['invalid options that the type does not use', { ...buildOrangeFields(['a']), type: 'frog' }],
  ])('accepts %s', (_name, fields) => {
    expect(validateTaskInput(buildTaskInput(fields), options)).toEqual({});
  });

  it.each<[string, Partial<TaskInput>, TaskErrors]>([
    ['a blank title', { title: ' \n\t\u00a0' }, { title: 'titleRequired' }],
    ['a title of 121 letters', { title: 'a'.repeat(121) }, { title: 'titleTooLong' }],
    ['notes of 10,001 letters', { notes: 'a'.repeat(10_001) }, { notes: 'notesTooLong' }],
    ['a deadline of now', { deadline: NOW }, { deadline: 'deadlineInPast' }],
    [
      'a deadline before the start',
      { availableFrom: NOW + 2, deadline: NOW + 1 },
      { deadline: 'deadlineBeforeStart' },
    ],
    ['a reminder of now', { reminderAt: NOW }, { reminderAt: 'reminderInPast' }],
    [
      'a window without days',
      { window: { days: [], start: '09:00', end: '17:00' } },
      { window: 'windowDaysRequired' },
    ],
    [
      'a window that ends at its start',
      { window: { days: [1], start: '09:00', end: '09:00' } },
      { window: 'windowEndNotAfterStart' },
    ],
    ['an estimate of 0', { estimateMin: 0 }, { estimateMin: 'estimateOutOfRange' }],
    ['an estimate of 1441', { estimateMin: 1441 }, { estimateMin: 'estimateOutOfRange' }],
    ['an estimate of 1.5', { estimateMin: 1.5 }, { estimateMin: 'estimateOutOfRange' }],
    ['an estimate of NaN', { estimateMin: NaN }, { estimateMin: 'estimateOutOfRange' }],
    ['only a blank bite', buildElephantFields([' ']), { bites: 'bitesRequired' }],
    ['101 bites', buildElephantFields(Array(101).fill('a')), { bites: 'tooManyBites' }],
    ['a bite of 121 letters', buildElephantFields(['a'.repeat(121)]), { bites: 'biteTooLong' }],
    ['1 option and a blank one', buildOrangeFields(['a', ' ']), { options: 'tooFewOptions' }],
    ['6 options', buildOrangeFields([...'abcdef']), { options: 'tooManyOptions' }],
    ['an 81-letter option', buildOrangeFields(['a', 'b'.repeat(81)]), { options: 'optionTooLong' }],
    ['equal options', buildOrangeFields(['Sí', ' SÍ']), { options: 'optionsNotDistinct' }],
    ['no default', buildOrangeFields(['a', 'b'], 0), { options: 'defaultOptionRequired' }],
    ['2 defaults', buildOrangeFields(['a', 'b'], 2), { options: 'defaultOptionRequired' }],
    ['a blank default', buildOrangeFields(['', 'a', 'b']), { options: 'defaultOptionRequired' }],
    [
      'an Orange without a deadline',
      { ...buildOrangeFields(['a', 'b']), deadline: null },
      { deadline: 'deadlineRequired' },
    ],
  ])('rejects %s', (_name, fields, expectedErrors) => {
    expect(validateTaskInput(buildTaskInput(fields), options)).toEqual(expectedErrors);
  });
});

describe('validateTaskInput for a task whose deadline and reminder have passed', () => {
  const pastTime = NOW - HOUR_MS;
  const original = buildTask({ availableFrom: pastTime, deadline: pastTime, reminderAt: pastTime });

  it.each<[string, TaskErrors, Partial<TaskInput>]>([
    ['a new title', {}, { title: 'Renamed' }],
    ['another past deadline', { deadline: 'deadlineInPast' }, { deadline: pastTime + 1 }],
    ['another past reminder', { reminderAt: 'reminderInPast' }, { reminderAt: pastTime + 1 }],
    [
      'a change to Orange',
      { deadline: 'deadlineInPast' },
      { ...buildOrangeFields(['a', 'b']), deadline: pastTime },
    ],
  ])('given %s returns %j', (_name, expectedErrors, changes) => {
    const input = { ...getTaskInput(original), ...changes };

    expect(validateTaskInput(input, { now: NOW, original })).toEqual(expectedErrors);
  });
});

describe('isWindowClosedUntilDeadline', () => {
  it.each([
    [true, '09:00', [1]],
    [false, '09:01', [1]],
    [false, '09:00', []],
  ])(
    'is %p for a deadline on Monday %s and a 09:00 window on days %j',
    (expectedResult, time, days) => {
      const input = buildTaskInput({
        window: { days, start: '09:00', end: '17:00' },
        deadline: Date.parse(`2027-01-11T${time}Z`),
      });

      expect(isWindowClosedUntilDeadline(input, NOW)).toBe(expectedResult);
    },
  );
});
