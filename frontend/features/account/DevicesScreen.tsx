import { DAY, SESSION_IDLE_LIMIT, type Device, type DeviceList } from '@shared-recipe-shopping/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { describeFailure } from '@/features/sign-in/code-request';
import type { RequestFailure } from '@/api/client';
import { useSignedIn } from '@/sync/hooks';
import { Button } from '@/ui/Button';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { Loading } from '@/ui/EmptyState';
import { LoadFailed } from '@/ui/LoadFailed';
import { ScrollScreen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { layout } from '@/ui/theme';
import { DeviceRow } from './DeviceRow';

const endingOne = ({ id, name }: Device) => ({
  title: 'Sign out this device?',
  message: `${name} will need a new code to sign in.`,
  request: { method: 'DELETE', url: `/me/sessions/${id}` },
});

const ENDING_OTHERS = {
  title: 'Sign out all other devices?',
  message: 'Each will need a new code to sign in. This one stays signed in.',
  request: { method: 'POST', url: '/me/sessions/end-others' },
};

export function DevicesScreen() {
  const { sync } = useSignedIn();
  const [asked, setAsked] = useState<typeof ENDING_OTHERS>();
  const devices = useQuery({
    queryKey: ['devices'],
    queryFn: async () => (await sync.callOnline<DeviceList>({ url: '/me/sessions' })).sessions,
  });
  const ending = useMutation({
    async mutationFn({ request }: typeof ENDING_OTHERS) {
      await sync.callOnline(request).catch((failure: RequestFailure) => {
        // A device that has signed out by itself meanwhile is just as gone.
        if (failure.status !== 404) throw failure;
      });
      await devices.refetch();
      setAsked(undefined);
    },
  });

  // An old list is not shown: it could hide a device that has signed in since.
  if (devices.error) {
    return <LoadFailed query={devices} hint="Your devices could not be loaded." />;
  }
  if (!devices.data) return <Loading />;
  return (
    <ScrollScreen>
      <View style={layout.stack}>
        {devices.data.map((device) => (
          <DeviceRow key={device.id} device={device} onSignOut={() => setAsked(endingOne(device))} />
        ))}
      </View>
      <Text variant="secondary" centred>
        {`A device is signed out after ${SESSION_IDLE_LIMIT / DAY} days without use.`}
      </Text>
      {devices.data.length > 1 && (
        <Button variant="danger" label="Sign out all other devices" onPress={() => setAsked(ENDING_OTHERS)} />
      )}
      {asked && (
        <ConfirmDialog
          title={asked.title}
          message={asked.message}
          confirmLabel="Sign out"
          busy={ending.isPending}
          error={ending.error && describeFailure(ending.error)}
          onConfirm={() => ending.mutate(asked)}
          onDismiss={() => {
            setAsked(undefined);
            ending.reset();
          }}
        />
      )}
    </ScrollScreen>
  );
}
