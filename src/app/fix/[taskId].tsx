export { FixScreen as default } from '@/features/repair/FixScreen';
