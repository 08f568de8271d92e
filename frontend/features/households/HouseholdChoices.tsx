import { countOf, type Household } from '@shared-recipe-shopping/core';
import { router } from 'expo-router';
import { use } from 'react';
import { HouseholdContext, useSignedIn } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { MenuButton } from '@/ui/MenuButton';

interface Props {
  households: Household[];
  onChosen?(): void;
}

export function HouseholdChoices({ households, onChosen }: Props) {
  const { sync } = useSignedIn();
  const active = use(HouseholdContext);
  return (
    <>
      {households.map(({ id, name, members }) => (
        <MenuButton
          key={id}
          icon="home-outline"
          label={name}
          detail={countOf(members.length, 'member') + (id === active?.id ? ' · active' : '')}
          selected={id === active?.id}
          onPress={() => {
            sync.switchTo(id);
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
          router.push('/households/new');
        }}
      />
    </>
  );
}
