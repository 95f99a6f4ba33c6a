import { addDays } from 'date-fns/addDays';

import { completeTask, decideTask, removeTask } from '@/domain/taskActions';
import { DAY_MS, HOUR_MS, setTimeOfDay } from '@/domain/time';
import { buildElephant, buildOrange, buildTask, HOME, OFFICE } from '@test/builders';

import type { DataSet } from './dataSet';

/** A week with all four types, each kind of unavailability and each repair reason. */
export function buildSampleWeek(now: number): DataSet {
  const hourStart = now - (now % HOUR_MS);
  const getTime = (dayOffset: number, timeOfDay: string): number =>
    setTimeOfDay(addDays(now, dayOffset), timeOfDay);
  const getAgeFields = (dayCount: number): { createdAt: number; availableFrom: number } => ({
    createdAt: hourStart - dayCount * DAY_MS,
    availableFrom: hourStart - dayCount * DAY_MS,
  });
  const recent = getAgeFields(1);

  const availableTasks = [
    buildTask({
      ...getAgeFields(3),
      title: 'Call the dentist about the bill',
      type: 'frog',
      deadline: hourStart + 2 * HOUR_MS,
      estimateMin: 10,
      contextId: HOME.id,
    }),
    buildOrange({
      ...getAgeFields(0),
      title: 'Renew the phone contract?',
      deadline: getTime(2, '18:00'),
      optionLabels: ['Keep plan', 'Switch to SIM only', 'Cancel it'],
    }),
    buildElephant({
      ...getAgeFields(2),
      title: 'File the tax return',
      deadline: getTime(5, '17:00'),
      estimateMin: 120,
      doneCount: 2,
      biteTitles: [
        'Find last year’s return',
        'Collect the receipts',
        'Download the bank statements',
        'Fill in the form',
        'Check it and send it',
      ],
    }),
    buildTask({
      ...recent,
      title: 'Order Maya’s birthday present',
      notes: 'She mentioned the blue teapot from the market stall. Delivery takes three days.',
      deadline: getTime(10, '12:00'),
      estimateMin: 15,
    }),
    buildTask({ ...recent, title: 'Print the lease', estimateMin: 5, contextId: OFFICE.id }),
  ];
  const queuedTasks = [
    buildTask({
      ...recent,
      title: 'Water the plants',
      delayedUntil: hourStart + 8 * HOUR_MS,
      delayCount: 1,
      lastActedAt: hourStart,
      contextId: HOME.id,
    }),
    buildElephant({
      ...recent,
      title: 'Plan the spring trip',
      windowDays: [0, 1, 2, 3, 4, 5, 6],
      windowStart: '19:00',
      windowEnd: '22:00',
      deadline: getTime(21, '18:00'),
      doneCount: 1,
      biteTitles: [
        'Agree on the dates',
        'Compare trains',
        'Book a room',
        'Ask Sam to feed the cat',
      ],
    }),
    buildTask({
      ...recent,
      title: 'Return the parcel',
      type: 'frog',
      availableFrom: getTime(1, '09:00'),
    }),
    buildOrange({
      ...recent,
      title: 'Go to the reunion?',
      availableFrom: getTime(1, '10:00'),
      deadline: getTime(8, '18:00'),
      optionLabels: ['Send my regards', 'Go'],
    }),
    buildTask({
      ...recent,
      title: 'Book the car service',
      type: 'frog',
      availableFrom: getTime(5, '09:00'),
      estimateMin: 10,
    }),
    buildTask({
      ...recent,
      title: 'Pick up the prescription',
      availableFrom: getTime(3, '09:00'),
      reminderAt: getTime(5, '12:30'),
      estimateMin: 15,
    }),
  ];
  const flaggedTasks = [
    buildTask({
      ...getAgeFields(6),
      title: 'Send the insurance form',
      deadline: getTime(-1, '17:00'),
      repairReason: 'expired',
    }),
    buildTask({
      ...getAgeFields(20),
      title: 'Clear out the garage',
      estimateMin: 180,
      delayCount: 3,
      lastActedAt: hourStart,
      repairReason: 'delayed',
      contextId: HOME.id,
    }),
    buildTask({
      ...getAgeFields(14),
      title: 'Reply to the landlord',
      estimateMin: 5,
      repairReason: 'stalled',
    }),
  ];
  const older = getAgeFields(7);
  const closedTasks = [
    completeTask(buildTask({ ...older, title: 'Cancel the gym trial', type: 'frog' }), hourStart),
    completeTask(buildTask({ ...older, title: 'Pay the electricity bill' }), getTime(-1, '19:10')),
    completeTask(
      buildTask({ ...older, title: 'Email Aunt Rosa back', type: 'frog' }),
      getTime(-1, '08:40'),
    ),
    decideTask(
      buildOrange({
        ...older,
        title: 'Which sofa?',
        deadline: getTime(-1, '18:00'),
        optionLabels: ['Keep the old one', 'The green one'],
      }),
      'option-1',
      getTime(-2, '20:15'),
    ),
    removeTask(buildTask({ ...older, title: 'Learn the ukulele' }), getTime(-3, '21:00')),
  ];

  return {
    contexts: [HOME, OFFICE],
    tasks: [...availableTasks, ...queuedTasks, ...flaggedTasks, ...closedTasks],
  };
}
