import {
  savedListNameSchema,
  type SavedItem,
  type SavedList,
  type SavedListEdit,
} from '@shared-recipe-shopping/core';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { newId } from '@/device/ids';
import { NotLoaded } from '@/features/sync-status/NotLoaded';
import { SyncNotices } from '@/features/sync-status/SyncNotices';
import { useAddToShopping } from '@/features/shopping/use-add-to-shopping';
import { useCollection, useSubmit } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { NameDialog } from '@/ui/NameDialog';
import { goBackOr, useParams } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { colors, layout, space } from '@/ui/theme';
import { SavedItemDialog } from './SavedItemDialog';
import { SavedItemRow } from './SavedItemRow';

const goBack = () => goBackOr('Tabs', { screen: 'SavedLists' });

function SavedListDetail({ list: { id: listId, name, items } }: { list: SavedList }) {
  const submit = useSubmit();
  const [dialog, setDialog] = useState<'rename' | 'delete' | { item?: SavedItem }>();
  const close = () => setDialog(undefined);
  const edit = (change: SavedListEdit) => submit({ type: 'editSavedList', listId, name, edit: change });
  const addAll = useAddToShopping(() => items.map((item) => ({ ...item, id: newId() })));

  function deleteList() {
    close();
    goBack();
    submit({ type: 'deleteSavedList', listId, name });
  }

  return (
    <Screen
      footer={
        <>
          <Button variant="soft" icon="add" label="Add item" onPress={() => setDialog({})} />
          <Button icon="cart" label="Add all to shopping" disabled={items.length === 0} onPress={addAll} />
        </>
      }
    >
      <SyncNotices />
      <FlatList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SavedItemRow
            item={item}
            onEdit={() => setDialog({ item })}
            onDelete={() => edit({ type: 'removeItem', itemId: item.id })}
          />
        )}
        ListHeaderComponent={
          <View style={[layout.row, styles.title]}>
            <Text variant="title" style={layout.grow}>
              {name}
            </Text>
            <IconButton icon="pencil" label="Rename list" onPress={() => setDialog('rename')} />
            <IconButton
              icon="trash"
              label="Delete list"
              color={colors.danger}
              onPress={() => setDialog('delete')}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="list-outline"
            title="No items yet"
            hint="Add the things that belong on this list."
          />
        }
        contentContainerStyle={[layout.column, styles.content]}
      />
      {typeof dialog === 'object' && <SavedItemDialog item={dialog.item} onEdit={edit} onDismiss={close} />}
      {dialog === 'rename' && (
        <NameDialog
          title="Rename list"
          label="List name"
          initialName={name}
          rule={savedListNameSchema.shape.name}
          onSave={(newName) => edit({ type: 'rename', name: newName })}
          onDismiss={close}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title="Delete this list?"
          message={`${name} is deleted for everyone in the household. Items on the shopping list stay.`}
          confirmLabel="Delete"
          onConfirm={deleteList}
          onDismiss={close}
        />
      )}
    </Screen>
  );
}

export function SavedListScreen() {
  const { listId } = useParams<'SavedList'>();
  const { rows, loaded } = useCollection('savedLists');
  const list = rows.find(({ id }) => id === listId);
  if (list) return <SavedListDetail list={list} />;
  if (!loaded) return <NotLoaded what="saved lists" />;
  return (
    <EmptyState icon="bookmarks-outline" title="This list has been deleted">
      <Button variant="soft" label="Go back" onPress={goBack} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: space.s },
  title: { paddingBottom: space.s, borderBottomWidth: 2, borderBottomColor: colors.outline },
});
