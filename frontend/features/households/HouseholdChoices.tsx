import { countOf, type Household } from '@shared-recipe-shopping/core';
import { use } from 'react';
import { HouseholdContext, useHouseholdDirectory } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { MenuButton } from '@/ui/MenuButton';
import { navigate } from '@/ui/navigation';

interface Props {
  households: Household[];
  onChosen?(): void;
}

export function HouseholdChoices({ households, onChosen }: Props) {
  const directory = useHouseholdDirectory();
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
            directory.switchTo(id);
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
