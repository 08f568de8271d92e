export { RetailerRecipeScreen as default } from '@/features/retailer/RetailerRecipeScreen';
