import { FORMER_MEMBER, successorOf, type Household } from '@shared-recipe-shopping/core';
import { View } from 'react-native';
import { useSignedIn } from '@/sync/hooks';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { layout, space } from '@/ui/theme';

function outcomeFor({ members, creatorId }: Household, userId: string) {
  const successor = successorOf(members, userId);
  if (!successor) return 'Deleted with its recipes and lists, since you are its only member.';
  const succession = creatorId === userId ? ` ${successor.displayName} becomes the creator.` : '';
  return `You leave.${succession} What you added stays, credited to “${FORMER_MEMBER}”.`;
}

/** What deleting the account does to each household. */
export function DeletionOutcomes({ households }: { households: Household[] }) {
  const { user } = useSignedIn();
  if (households.length === 0) return <Text variant="secondary">You belong to no household.</Text>;
  return (
    <View role="list" style={layout.stack}>
      {households.map((household) => (
        <View role="listitem" key={household.id}>
          <Card style={{ gap: space.xs }}>
            <Text variant="name">{household.name}</Text>
            <Text>{outcomeFor(household, user.id)}</Text>
          </Card>
        </View>
      ))}
    </View>
  );
}
