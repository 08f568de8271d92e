import {
  normalizeCode,
  SHARE_CODE_LENGTH,
  type Recipe,
  type SharePreview,
} from '@shared-recipe-shopping/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { newId } from '@/device/ids';
import { catchUp } from '@/sync/recipe-sync';
import { useHousehold, useSignedIn } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { replaceScreen } from '@/ui/navigation';
import { ScrollScreen } from '@/ui/Screen';
import { ErrorText } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { ImportPreview } from './ImportPreview';

const WHOLE_CODE = new RegExp(`^[A-Z\\d]{${SHARE_CODE_LENGTH}}$`);

export function ImportScreen() {
  const { sync } = useSignedIn();
  const householdId = useHousehold().id;
  const [typed, setTyped] = useState('');

  const lookUp = useMutation({
    async mutationFn(code: string) {
      if (!WHOLE_CODE.test(code)) throw new Error(`A share code has ${SHARE_CODE_LENGTH} letters and digits`);
      const preview = await sync.callOnline<SharePreview>({ url: `/share/${code}` });
      Keyboard.dismiss();
      // Every try at importing this preview has the same key, so a lost reply does not make two copies.
      return { code, preview, key: newId() };
    },
  });
  const importing = useMutation({
    async mutationFn({ code, key }: { code: string; key: string }) {
      const { id } = await sync.callOnline<Recipe>({
        method: 'POST',
        url: `/share/${code}/import`,
        data: { householdId },
        headers: { 'idempotency-key': key },
      });
      await catchUp(sync, householdId, (recipe) => recipe.id === id);
      return id;
    },
  });

  const found = lookUp.data;
  const find = () => !lookUp.isPending && lookUp.mutate(normalizeCode(typed));

  function type(text: string) {
    setTyped(text);
    lookUp.reset();
    importing.reset();
  }

  return (
    <ScrollScreen
      footer={
        found && (
          <>
            <ErrorText centred>{importing.error?.message}</ErrorText>
            <Button
              icon="download-outline"
              label="Import"
              busy={importing.isPending}
              onPress={() =>
                importing.mutate(found, { onSuccess: (id) => replaceScreen('Recipe', { recipeId: id }) })
              }
            />
          </>
        )
      }
    >
      <TextField
        label="Share code"
        hint={`${SHARE_CODE_LENGTH} characters, from Share on a friend's recipe.`}
        value={typed}
        onChangeText={type}
        onSubmitEditing={find}
        error={lookUp.error?.message}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="go"
      />
      {found ? (
        <ImportPreview preview={found.preview} />
      ) : (
        <Button label="Preview recipe" busy={lookUp.isPending} onPress={find} />
      )}
    </ScrollScreen>
  );
}
