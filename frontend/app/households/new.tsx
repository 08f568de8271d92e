export { CreateOrJoinScreen as default } from '@/features/households/CreateOrJoinScreen';
