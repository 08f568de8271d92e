import { countOf, type Household } from '@shared-recipe-shopping/core';
import { use } from 'react';
import { HouseholdContext, useHouseholdDirectory, useSignedIn } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { MenuButton } from '@/ui/MenuButton';
import { navigate } from '@/ui/navigation';
import { whatSetsApart } from './namesakes';

interface Props {
  households: Household[];
  onChosen?(): void;
}

export function HouseholdChoices({ households, onChosen }: Props) {
  const directory = useHouseholdDirectory();
  const active = use(HouseholdContext);
  const { user } = useSignedIn();
  const detailOf = (household: Household) =>
    [
      countOf(household.members.length, 'member'),
      whatSetsApart(household, households, user.id),
      household.id === active?.id && 'active',
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <>
      {households.map((household) => (
        <MenuButton
          key={household.id}
          icon="home-outline"
          label={household.name}
          detail={detailOf(household)}
          selected={household.id === active?.id}
          onPress={() => {
            directory.switchTo(household.id);
            onChosen?.();
          }}
        />
      ))}
      <Button
        variant="link"
        icon="add"
        label="Create or join a household"
        onPress={() => {
          onChosen?.();
          navigate('CreateOrJoin');
        }}
      />
    </>
  );
}
