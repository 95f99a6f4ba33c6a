import type { TaskContext } from '@/domain/context';
import type { Task } from '@/domain/task';

export interface DataSet {
  contexts: TaskContext[];
  tasks: Task[];
}
