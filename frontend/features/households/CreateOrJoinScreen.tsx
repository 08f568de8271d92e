import { householdNameSchema, joinHouseholdSchema, type Household } from '@shared-recipe-shopping/core';
import { useMutation } from '@tanstack/react-query';
import { use, useEffect, useState } from 'react';
import { View } from 'react-native';
import type { ZodType } from 'zod';
import type { Call } from '@/api/call';
import { householdCalls } from '@/api/households';
import { newId } from '@/device/ids';
import { useNameQuestion } from '@/features/account/use-display-name';
import { RefusedWrites } from '@/features/sync-status/RefusedWrites';
import { LostHouseholdNotice } from '@/features/sync-status/RestoreNotice';
import { forgetLink, useLinkedCode } from '@/session/opened-link';
import { HouseholdContext, useCall, useHouseholdDirectory } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { backToTab } from '@/ui/navigation';
import { ScrollScreen } from '@/ui/Screen';
import { SectionHeading } from '@/ui/SectionHeading';
import { TextField } from '@/ui/TextField';
import { layout, space } from '@/ui/theme';
import { AccountLink } from './AccountLink';

/** One field whose text makes a call; the household in the reply becomes the active one. */
function useEntryForm(
  callWith: (text: string, key: string) => Call<Household>,
  rule: ZodType<string>,
  saveName: () => Promise<boolean>,
  initialText = '',
) {
  const call = useCall();
  const directory = useHouseholdDirectory();
  // A retry with the same text repeats the key, so a lost reply does not make two households.
  const [typed, setTyped] = useState(() => ({ text: initialText, key: newId() }));
  const entering = useMutation({
    async mutationFn() {
      const checked = rule.safeParse(typed.text);
      if (!checked.success) throw new Error(checked.error.issues[0]?.message);
      if (!(await saveName())) return false;
      directory.enter(await call(callWith(checked.data, typed.key)));
      return true;
    },
  });
  const submit = () => !entering.isPending && entering.mutate();
  return {
    entered: entering.data,
    button: { busy: entering.isPending, onPress: submit },
    field: {
      value: typed.text,
      error: entering.error?.message,
      onSubmitEditing: submit,
      onChangeText(text: string) {
        setTyped({ text, key: newId() });
        if (entering.isError) entering.reset();
      },
    },
  };
}

/** With the code of an invite link, it offers only to join. */
function CreateOrJoin({
  linkedCode,
  name,
}: {
  linkedCode?: string;
  name: ReturnType<typeof useNameQuestion>;
}) {
  const hasHousehold = Boolean(use(HouseholdContext));
  const create = useEntryForm(householdCalls.create, householdNameSchema.shape.name, name.save);
  const join = useEntryForm(householdCalls.join, joinHouseholdSchema.shape.code, name.save, linkedCode);
  const entered = hasHousehold && (create.entered || join.entered);

  useEffect(() => {
    if (entered) backToTab('Shopping');
  }, [entered]);

  return (
    <ScrollScreen>
      {!hasHousehold && <LostHouseholdNotice />}
      {!hasHousehold && <RefusedWrites />}
      {name.field && (
        <TextField label="Your name" containerStyle={{ marginBottom: space.s }} {...name.field} />
      )}
      {!linkedCode && (
        <View style={[layout.stack, { marginBottom: space.l }]}>
          <SectionHeading>Start a household</SectionHeading>
          <TextField label="Household name" placeholder="Home" returnKeyType="done" {...create.field} />
          <Button label="Create household" {...create.button} />
        </View>
      )}
      <View style={layout.stack}>
        <SectionHeading>Join a household</SectionHeading>
        <TextField
          label="Invite code"
          hint={
            linkedCode ? 'From your invitation.' : '8 characters. Any member finds it in Household settings.'
          }
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
          {...join.field}
        />
        <Button variant={linkedCode ? 'main' : 'soft'} label="Join household" {...join.button} />
        {linkedCode && <Button variant="link" label="Start a household instead" onPress={forgetLink} />}
      </View>
      {!hasHousehold && <AccountLink />}
    </ScrollScreen>
  );
}

export function CreateOrJoinScreen() {
  const linkedCode = useLinkedCode('invite');
  const name = useNameQuestion();
  return <CreateOrJoin key={linkedCode} linkedCode={linkedCode} name={name} />;
}
