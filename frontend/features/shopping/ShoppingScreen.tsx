import { itemsBought, itemsToBuy, type ShoppingItem } from '@shared-recipe-shopping/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NotLoaded } from '@/features/navigation/NotLoaded';
import { useCollection } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { MoveDialog } from '@/ui/MoveDialog';
import { ReorderList } from '@/ui/ReorderList';
import { Screen } from '@/ui/Screen';
import { SectionHeading } from '@/ui/SectionHeading';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { AddItemField } from './AddItemField';
import { BoughtSection } from './BoughtSection';
import { ItemRow } from './ItemRow';
import { useItemActions } from './use-item-actions';

const handleLabel = ({ name }: ShoppingItem) => `Move or delete ${name}`;

export function ShoppingScreen() {
  const { rows, loaded } = useCollection('items');
  const { toggle, remove, move } = useItemActions();
  const [chosenId, setChosenId] = useState<string>();
  const toBuy = itemsToBuy(rows);
  const chosen = toBuy.find(({ id }) => id === chosenId);
  const dismiss = () => setChosenId(undefined);

  return (
    <Screen>
      <AddItemField toBuy={toBuy} />
      {rows.length === 0 && !loaded && <NotLoaded what="list" />}
      {rows.length === 0 && loaded && (
        <EmptyState icon="cart-outline" title="Your list is empty — add an item or a recipe" />
      )}
      {rows.length > 0 && (
        <ReorderList
          rows={toBuy}
          renderRow={(item, handle) => (
            <ItemRow item={item} handle={handle} onToggle={toggle} onDelete={remove} />
          )}
          handleLabel={handleLabel}
          onMove={move}
          onHandlePress={({ id }) => setChosenId(id)}
          initialNumToRender={15}
          windowSize={3}
          ListHeaderComponent={
            <View style={styles.heading}>
              <SectionHeading>To buy</SectionHeading>
            </View>
          }
          ListEmptyComponent={
            <Text variant="secondary" centred>
              Everything is bought.
            </Text>
          }
          ListFooterComponent={<BoughtSection items={itemsBought(rows)} />}
        />
      )}
      {chosen && (
        <MoveDialog title={chosen.name} rows={toBuy} row={chosen} onMove={move} onDismiss={dismiss}>
          <Button
            variant="danger"
            icon="trash-outline"
            label="Delete"
            onPress={() => {
              dismiss();
              remove(chosen);
            }}
          />
        </MoveDialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.xs, paddingBottom: space.m } });
