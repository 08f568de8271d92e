export { StartRedirect as default } from '@/features/navigation/StartRedirect';
