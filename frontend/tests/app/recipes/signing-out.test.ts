import { expect, test } from '@jest/globals';
import { Image } from 'expo-image';
import { largeStore } from '@/device/large-store';
import '@/features/photos/use-photo-uploads';
import { endSession, useSession } from '@/session/session';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('@/device/large-store', () => ({
  largeStore: { keys: async () => ['photos/cook/cake', 'photos/other/soup'], remove: jest.fn() },
}));

test.each([
  ['signing out removes', false, [['photos/cook/cake']]],
  ['a session that the server ended keeps', true, []],
])("%s the user's waiting pictures, and the shown ones are forgotten", async (_what, keepUnsent, removed) => {
  jest.clearAllMocks();
  useSession.setState({ signedIn: { user: { id: 'cook' }, work: { stop() {} } } });
  await endSession({ keepUnsent });
  expect(largeStore.remove.mock.calls).toEqual(removed);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
