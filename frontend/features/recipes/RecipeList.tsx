import { labelKey, labelsInUse, searchRecipes, sortByTitle } from '@shared-recipe-shopping/core';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { TextField } from '@/ui/TextField';
import { layout, space } from '@/ui/theme';
import { Chip } from '@/ui/Chip';
import { RecipeCard, type ListedRecipe } from './RecipeCard';

export interface SearchProps {
  query: string;
  onQueryChange(query: string): void;
}

interface Props extends SearchProps {
  recipes: ListedRecipe[];
  onOpen(id: string): void;
  /** Shown when there are no recipes at all. */
  empty: ReactElement;
  /** Buttons to stand beside the search field. */
  actions?: ReactNode;
}

export function RecipeList({ recipes, onOpen, query, onQueryChange, empty, actions }: Props) {
  const [chosenKeys, setChosenKeys] = useState<string[]>([]);
  const sorted = useMemo(() => sortByTitle(recipes), [recipes]);
  const labels = useMemo(() => labelsInUse(recipes), [recipes]);
  // A label that has gone out of use has no chip left to switch it off, so it filters nothing.
  const chosen = labels.filter((label) => chosenKeys.includes(labelKey(label)));
  const found = searchRecipes(sorted, useDeferredValue(query), chosen);

  function toggle(label: string) {
    const key = labelKey(label);
    setChosenKeys((keys) => (keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key]));
  }

  function showAll() {
    onQueryChange('');
    setChosenKeys([]);
  }

  const filters = recipes.length > 0 && (
    <View style={styles.filters}>
      <View style={layout.row}>
        <TextField
          label="Search by title or ingredient"
          placeholder="Search recipes"
          hideLabel
          round
          inputMode="search"
          returnKeyType="search"
          clearButtonMode="while-editing"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          value={query}
          onChangeText={onQueryChange}
          containerStyle={layout.grow}
        />
        {actions}
      </View>
      {labels.length > 0 && (
        <FlatList
          horizontal
          data={labels}
          keyExtractor={labelKey}
          renderItem={({ item }) => (
            <Chip label={item} selected={chosen.includes(item)} onPress={() => toggle(item)} />
          )}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        />
      )}
    </View>
  );

  const nothingFound = (
    <EmptyState icon="search-outline" title="No recipes match" hint="Try other words or fewer labels.">
      <Button variant="soft" label="Show all recipes" onPress={showAll} />
    </EmptyState>
  );

  return (
    <FlatList
      data={found}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RecipeCard recipe={item} onOpen={onOpen} />}
      ListHeaderComponent={filters || null}
      ListEmptyComponent={recipes.length > 0 ? nothingFound : empty}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.l },
  filters: { gap: space.s, paddingTop: space.xs },
  chips: { gap: space.s },
});
