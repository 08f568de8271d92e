export { SavedListsScreen as default } from '@/features/saved-lists/SavedListsScreen';
