export { HouseholdSettingsScreen as default } from '@/features/households/HouseholdSettingsScreen';
