export { EditTaskScreen as default } from '@/features/editor/EditTaskScreen';
