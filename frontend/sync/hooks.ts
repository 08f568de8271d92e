import {
  RuleViolation,
  type CollectionName,
  type Household,
  type Write,
  writeSchema,
} from '@shared-recipe-shopping/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { createStore, useStore } from 'zustand';
import type { Snapshot } from './snapshot';
import type { SyncedSession } from './start-sync';
import type { SyncClient, SyncState } from './sync-client';
import { fromFirstWrite } from './queue-format';

// Contexts rather than stores, so that a screen on its way out never sees its user or household vanish.
export const SignedInContext = createContext<SyncedSession | undefined>(undefined);
export const HouseholdContext = createContext<Household | undefined>(undefined);

export function useSignedIn() {
  const signedIn = use(SignedInContext);
  if (!signedIn) throw new Error('This screen needs a signed-in user');
  return signedIn;
}

/** The active household. */
export function useHousehold() {
  const household = use(HouseholdContext);
  if (!household) throw new Error('This screen needs an active household');
  return household;
}

/** Undefined until the list has been read once. */
export const useHouseholds = () => useStore(useSignedIn().sync.state, (state) => state.households);

const NO_SESSION = createStore<Partial<SyncState>>(() => ({}));

export const useActiveHousehold = (sync: SyncClient | undefined) =>
  useStore(sync?.state ?? NO_SESSION, ({ households, activeHouseholdId }) =>
    households?.find(({ id }) => id === activeHouseholdId),
  );

/** A collection of the active household, with queued writes laid over it. `loaded` is false until a first read. */
export function useCollection<Name extends CollectionName>(name: Name) {
  const { sync } = useSignedIn();
  const { cache, overlay } = sync.collection(useHousehold().id, name);
  const { data: snapshot } = useQuery<Snapshot<Name>>({ queryKey: cache.queryKey, queryFn: skipToken });
  const rows = useStore(sync.queue.state, ({ writes }) => overlay.view(snapshot, writes));
  return { rows, loaded: snapshot !== undefined };
}

/** Queues a write to the active household. Returns a message, and queues nothing, when it would pass a limit. */
export function useSubmit() {
  const { sync } = useSignedIn();
  const { id } = useHousehold();
  return (write: Write | { type: 'editSavedList'; listId: string; name: string; edit: object }) => {
    try {
      sync.submit(id, write.type === 'editSavedList' ? writeSchema.parse(fromFirstWrite(write)) : write);
    } catch (error) {
      if (error instanceof RuleViolation) return error.message;
      throw error;
    }
  };
}

export const useIsOffline = () =>
  useStore(
    useSignedIn().sync.state,
    ({ socketDown, readFailed, sendStalled }) => socketDown || readFailed || sendStalled,
  );
