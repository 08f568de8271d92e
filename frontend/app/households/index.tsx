export { HouseholdPickerScreen as default } from '@/features/households/HouseholdPickerScreen';
