import { countOf, kindOf } from '@shared-recipe-shopping/core';
import { useState } from 'react';
import { View } from 'react-native';
import { useSignedIn } from '@/sync/hooks';
import { keyOf, type RefusedWrite } from '@/sync/write-queue';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { IconButton } from '@/ui/IconButton';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

const describe = ({ write }: RefusedWrite) => kindOf(write).describe(write);

export function RefusedWrites({ refused }: { refused: RefusedWrite[] }) {
  const { queue } = useSignedIn().sync;
  const [listing, setListing] = useState(false);
  const [first] = refused;
  const dismiss = () => queue.remove(refused);

  if (first && refused.length === 1) {
    return (
      <Notice
        danger
        icon="alert-circle-outline"
        message={`${describe(first)} was not saved. ${first.refusal}.`}
      >
        <IconButton icon="close" label="Dismiss" onPress={dismiss} />
      </Notice>
    );
  }
  return (
    <Notice
      danger
      icon="alert-circle-outline"
      message={`${countOf(refused.length, 'change')} were not saved`}
    >
      <Button variant="link" label="Show" onPress={() => setListing(true)} />
      {listing && (
        <Dialog title="Not saved" onDismiss={() => setListing(false)}>
          {refused.map((refusedWrite) => (
            <View key={keyOf(refusedWrite)}>
              <Text variant="name">{describe(refusedWrite)}</Text>
              <Text variant="secondary">{refusedWrite.refusal}</Text>
            </View>
          ))}
          <Button variant="soft" label="Dismiss all" onPress={dismiss} />
          <Button variant="link" label="Close" onPress={() => setListing(false)} />
        </Dialog>
      )}
    </Notice>
  );
}
