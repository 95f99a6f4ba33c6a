import { isTaskOpen, type Task } from '@/domain/task';
import { joinDetails } from '@/i18n/taskDescriber';

import { useLatestTaskDescriber } from './useTaskDescriber';

/** Returns a function that adds to `message` why the saved task is not on Now, if it is not. */
export function useSavedMessage(): (message: string, task: Task) => string {
  const getDescriber = useLatestTaskDescriber();
  return (message, task) =>
    joinDetails(message, isTaskOpen(task) && getDescriber().describeUnavailability(task));
}
