import { householdNameSchema } from '@shared-recipe-shopping/core';
import { useState } from 'react';
import { View } from 'react-native';
import { InviteButton } from '@/features/links/InviteButton';
import { useHousehold, useSignedIn, useSubmit } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { CopyableCode } from '@/ui/CopyableCode';
import { IconButton } from '@/ui/IconButton';
import { NameDialog } from '@/ui/NameDialog';
import { ScrollScreen } from '@/ui/Screen';
import { SectionHeading } from '@/ui/SectionHeading';
import { Text } from '@/ui/Text';
import { layout } from '@/ui/theme';
import {
  deleteHousehold,
  leave,
  regenerateCode,
  removeMember,
  type HouseholdAction,
} from './household-actions';
import { HouseholdActionDialog } from './HouseholdActionDialog';
import { MemberList } from './MemberList';

export function HouseholdSettingsScreen() {
  const { user } = useSignedIn();
  const household = useHousehold();
  const submit = useSubmit();
  const [renaming, setRenaming] = useState(false);
  const [action, setAction] = useState<HouseholdAction>();
  const isCreator = household.creatorId === user.id;

  return (
    <ScrollScreen>
      <View style={layout.row}>
        <Text variant="title" style={layout.grow}>
          {household.name}
        </Text>
        {isCreator && <IconButton icon="pencil" label="Rename household" onPress={() => setRenaming(true)} />}
      </View>

      <SectionHeading>Members</SectionHeading>
      <MemberList
        members={household.members}
        onRemove={isCreator ? (member) => setAction(removeMember(household, member)) : undefined}
      />

      <SectionHeading>Invite code</SectionHeading>
      <Text variant="secondary" centred>
        Anyone who enters this code joins the household.
      </Text>
      <CopyableCode code={household.inviteCode} kind="invite code" />
      <InviteButton />
      <Button
        variant="soft"
        icon="refresh"
        label="Regenerate code"
        onPress={() => setAction(regenerateCode(household))}
      />

      <Button variant="danger" label="Leave" onPress={() => setAction(leave(household, user.id))} />
      {isCreator && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete household"
          onPress={() => setAction(deleteHousehold(household))}
        />
      )}

      {action && <HouseholdActionDialog action={action} onDismiss={() => setAction(undefined)} />}
      {renaming && (
        <NameDialog
          title="Rename household"
          label="Household name"
          initialName={household.name}
          rule={householdNameSchema.shape.name}
          onSave={(name) => submit({ type: 'renameHousehold', name })}
          onDismiss={() => setRenaming(false)}
        />
      )}
    </ScrollScreen>
  );
}
