export { NewTaskScreen as default } from '@/features/editor/NewTaskScreen';
