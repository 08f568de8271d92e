export { SavedListScreen as default } from '@/features/saved-lists/SavedListScreen';
