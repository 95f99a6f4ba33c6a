export const TASK_TYPES = ['plain', 'frog', 'elephant', 'orange'] as const;

export type TaskType = (typeof TASK_TYPES)[number];

/**
 * The stored status. Whether a `queued` task is available or delayed depends on the clock, so
 * `getAvailability` derives it.
 */
export type TaskStatus = 'queued' | 'done' | 'decided' | 'defaulted' | 'removed';

export type RepairReason = 'none' | 'expired' | 'delayed' | 'stalled';

export interface Bite {
  id: string;
  taskId: string;
  title: string;
  position: number;
  done: boolean;
  doneAt: number | null;
}

export interface OrangeOption {
  id: string;
  taskId: string;
  label: string;
  isDefault: boolean;
  chosen: boolean;
}

/** Datetimes are epoch milliseconds. */
export interface Task {
  id: string;
  title: string;
  notes: string | null;
  type: TaskType;
  status: TaskStatus;
  availableFrom: number;
  windowDays: number[] | null;
  windowStart: string | null;
  windowEnd: string | null;
  contextId: string | null;
  deadline: number | null;
  reminderAt: number | null;
  reminderNotificationId: string | null;
  estimateMin: number | null;
  delayedUntil: number | null;
  delayCount: number;
  repairReason: RepairReason;
  createdAt: number;
  updatedAt: number;
  completedAt: number | null;
  lastSurfacedAt: number | null;
  /** Set by completing a bite, by Delay and by starting the Frog timer. */
  lastActedAt: number | null;
  repairedAt: number | null;
  /** Start of the Frog timer. Non-null on at most one task. */
  timerStartedAt: number | null;
  /** Sorted by `position`. Empty unless `type` is `elephant`. */
  bites: Bite[];
  /** Empty unless `type` is `orange`. */
  options: OrangeOption[];
}

export function isTaskOpen(task: Task): boolean {
  return task.status === 'queued';
}

export function isInRepair(task: Task): boolean {
  return task.repairReason !== 'none';
}

export function getNextBite(task: Task): Bite | undefined {
  return task.bites.find((bite) => !bite.done);
}

export function countDoneBites(task: Task): number {
  return task.bites.filter((bite) => bite.done).length;
}

export function getDefaultOption(task: Task): OrangeOption | undefined {
  return task.options.find((option) => option.isDefault);
}

export function getChosenOption(task: Task): OrangeOption | undefined {
  return task.options.find((option) => option.chosen);
}
