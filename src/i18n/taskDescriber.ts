import type { TFunction } from 'i18next';

import { getAvailability, getNextAvailableTime, type QueueQuery } from '@/domain/availability';
import type { TaskContext } from '@/domain/context';
import { countDoneBites, getChosenOption, type Task } from '@/domain/task';
import { DAY_MS, hasPassed } from '@/domain/time';
import { getFirstAvailableTime } from '@/domain/timeTransitions';

import type { Formatter } from './formatter';

/** The phrases about a task that more than one screen shows. */
export interface TaskDescriber {
  /** Why the task is not on Now: "Delayed until 18:00", "Expired yesterday". Null if available. */
  describeUnavailability: (task: Task) => string | null;
  /** "Due in 2 h", "Decide within 2 days". Null without a deadline. */
  describeDeadline: (task: Task) => string | null;
  /** "1 of 4 bites" for an Elephant, otherwise the estimate. Null without either. */
  describeSize: (task: Task) => string | null;
}

export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

export function createTaskDescriber(
  t: TFunction,
  formatter: Formatter,
  query: QueueQuery,
  contexts: readonly TaskContext[],
): TaskDescriber {
  const { now } = query;

  function describeOutcome(task: Task): string {
    if (task.status === 'decided' || task.status === 'defaulted') {
      return t(`task.${task.status}`, { option: getChosenOption(task)?.label });
    }
    return task.completedAt === null
      ? t('task.removed')
      : t('task.done', { when: formatter.formatDateTimePhrase(task.completedAt, now) });
  }

  function describeRepairReason(task: Task): string {
    if (task.repairReason === 'delayed') return t('task.delayedTimes', { count: task.delayCount });
    if (task.repairReason === 'stalled') {
      return t('task.stalled', { count: Math.floor((now - getFirstAvailableTime(task)) / DAY_MS) });
    }
    return t('task.expired', { when: formatter.formatDayPhrase(task.deadline ?? now, now) });
  }

  function describeReturn(task: Task, reason: 'delayed' | 'notYet' | 'outsideWindow'): string {
    const returnTime = getNextAvailableTime(task, now);
    const text =
      reason === 'delayed'
        ? t('task.delayed', { dateTime: formatter.formatShortDateTime(returnTime, now) })
        : t(`task.${reason}`, { when: formatter.formatDateTimePhrase(returnTime, now) });
    return joinDetails(text, hasPassed(task.deadline, returnTime) && t('task.afterDeadline'));
  }

  return {
    describeUnavailability: (task) => {
      const availability = getAvailability(task, query);
      switch (availability) {
        case 'available':
          return null;
        case 'closed':
          return describeOutcome(task);
        case 'inRepair':
          return describeRepairReason(task);
        case 'otherContext':
          return t('task.otherContext', {
            name: contexts.find(({ id }) => id === task.contextId)?.name,
          });
        default:
          return describeReturn(task, availability);
      }
    },
    describeDeadline: ({ deadline, type }) => {
      if (deadline === null) return null;
      const duration = formatter.formatCountdown(deadline - now);
      return t(type === 'orange' ? 'task.decideWithin' : 'task.dueIn', { duration });
    },
    describeSize: (task) => {
      if (task.type === 'elephant') {
        return preventLineBreaks(
          t('task.biteProgress', { done: countDoneBites(task), count: task.bites.length }),
        );
      }
      if (task.estimateMin === null) return null;
      return preventLineBreaks(formatter.formatDuration(task.estimateMin));
    },
  };
}
