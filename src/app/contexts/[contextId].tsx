export { EditContextScreen as default } from '@/features/settings/EditContextScreen';
