export { ImportScreen as default } from '@/features/sharing/ImportScreen';
