import { afterEach, beforeEach } from '@jest/globals';
import * as mockPhone from './device';

jest.mock('expo-secure-store', () => mockPhone.secureStore);
jest.mock('@/device/small-store', () => ({ smallStore: mockPhone.storeOn(mockPhone.device.small) }));
jest.mock('@/device/large-store', () => ({ largeStore: mockPhone.storeOn(mockPhone.device.large) }));
jest.mock('@/api/client', () => {
  const actual = jest.requireActual('@/api/client');
  return {
    ...actual,
    createApiClient: (options) => actual.createApiClient({ ...options, adapter: mockPhone.adapter }),
  };
});

beforeEach(() => {
  jest.useFakeTimers();
  mockPhone.resetDevice();
});
afterEach(() => jest.clearAllTimers());
