export { ContextListScreen as default } from '@/features/settings/ContextListScreen';
