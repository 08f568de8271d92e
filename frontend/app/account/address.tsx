export { ChangeAddressScreen as default } from '@/features/account/ChangeAddressScreen';
