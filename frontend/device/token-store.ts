import { SECOND } from '@shared-recipe-shopping/core';
import * as SecureStore from 'expo-secure-store';
import { keptPerServer } from './chosen-server';
import type { KeyValueStore } from './key-value-store';

// Readable when the system starts the app behind the lock screen, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const ANSWER_TIME = 3 * SECOND;

/** The app's start waits for the store, so one that never answers must fail instead. */
const inTime = <Result>(call: Promise<Result>) =>
  new Promise<Result>((resolve, reject) => {
    const deadline = setTimeout(() => reject(new Error('The secure store did not answer')), ANSWER_TIME);
    call.then(resolve, reject).finally(() => clearTimeout(deadline));
  });

export const tokenStore = keptPerServer<Omit<KeyValueStore, 'keys'>>({
  get: (key) => inTime(SecureStore.getItemAsync(key, OPTIONS)),
  set: (key, value) => inTime(SecureStore.setItemAsync(key, value, OPTIONS)),
  remove: (key) => inTime(SecureStore.deleteItemAsync(key, OPTIONS)),
});
