import { householdNameSchema } from '@shared-recipe-shopping/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { InviteButton } from '@/features/links/InviteButton';
import { SyncNotices } from '@/features/sync-status/SyncNotices';
import { useHousehold, useSignedIn, useSubmit } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { CopyableCode } from '@/ui/CopyableCode';
import { IconButton } from '@/ui/IconButton';
import { NameDialog } from '@/ui/NameDialog';
import { ScrollScreen } from '@/ui/Screen';
import { SectionHeading } from '@/ui/SectionHeading';
import { Text } from '@/ui/Text';
import { colors, layout, space } from '@/ui/theme';
import { ExportHousehold } from './ExportHousehold';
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
    <ScrollScreen footer={<InviteButton variant="main" />}>
      <SyncNotices />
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
      <View style={styles.code}>
        <Text variant="secondary" centred>
          Anyone who enters this code joins the household.
        </Text>
        <CopyableCode code={household.inviteCode} kind="invite code" />
        <Button variant="link" label="Regenerate code" onPress={() => setAction(regenerateCode(household))} />
      </View>

      <SectionHeading>Your data</SectionHeading>
      <ExportHousehold />

      <View style={styles.exits}>
        <Button variant="dangerLink" label="Leave" onPress={() => setAction(leave(household, user.id))} />
        {isCreator && (
          <Button
            variant="dangerLink"
            label="Delete household"
            onPress={() => setAction(deleteHousehold(household))}
          />
        )}
      </View>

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

const styles = StyleSheet.create({
  code: { gap: space.s },
  exits: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.l,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    paddingTop: space.s,
  },
});
