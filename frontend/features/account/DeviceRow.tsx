import type { Device } from '@shared-recipe-shopping/core';
import { View } from 'react-native';
import { deviceLocale } from '@/device/locale';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { layout } from '@/ui/theme';

const DATE = { year: 'numeric', month: 'short', day: 'numeric' } as const;
const DATE_AND_TIME = { ...DATE, hour: 'numeric', minute: '2-digit' } as const;

const written = (time: string, format: Intl.DateTimeFormatOptions) =>
  new Date(time).toLocaleString(deviceLocale(), format);

export function DeviceRow({ device, onSignOut }: { device: Device; onSignOut(): void }) {
  return (
    <Card style={layout.row}>
      <View style={layout.grow}>
        <Text variant="name">{device.name}</Text>
        <Text variant="secondary">
          {device.current
            ? 'This device, in use now'
            : `Last used ${written(device.lastUsedAt, DATE_AND_TIME)}`}
        </Text>
        <Text variant="secondary">{`Signed in ${written(device.createdAt, DATE)}`}</Text>
      </View>
      {!device.current && (
        <Button
          variant="danger"
          label="Sign out"
          spokenLabel={`Sign out ${device.name}`}
          onPress={onSignOut}
        />
      )}
    </Card>
  );
}
