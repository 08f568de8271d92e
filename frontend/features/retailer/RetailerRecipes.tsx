import { StyleSheet, View } from 'react-native';
import { RecipeList, type SearchProps } from '@/features/recipes/RecipeList';
import { Button } from '@/ui/Button';
import { navigate } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { layout, space } from '@/ui/theme';
import { RetailerUnavailable } from './RetailerUnavailable';
import { useRetailerRecipes } from './use-retailer-recipes';

const open = (externalId: string) => navigate('RetailerRecipe', { externalId });

export function RetailerRecipes(search: SearchProps) {
  const { recipes, isLoading, hasFailed, retry } = useRetailerRecipes();
  return (
    <>
      <RecipeList
        {...search}
        recipes={recipes}
        onOpen={open}
        empty={<RetailerUnavailable loading={isLoading} onRetry={retry} />}
      />
      {hasFailed && recipes.length > 0 && (
        <View style={[layout.column, styles.notice]}>
          <Notice icon="storefront-outline" message="Retailer recipes unavailable. These are from last time.">
            <Button variant="link" label="Try again" busy={isLoading} onPress={retry} />
          </Notice>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: space.s } });
