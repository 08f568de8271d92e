import type { z } from 'zod';
import { create } from 'zustand';
import { smallStore } from './small-store';
import { onStoredElsewhere } from './storage-changes';
import { recordFormat, storedRecord } from './stored-record';

/** A choice that this device keeps, and that its tabs share. Where storage fails, it lasts until the app closes. */
export function remembered<Value>(key: string, schema: z.ZodType<Value>, initial: Value) {
  const record = storedRecord(smallStore, key, recordFormat(schema));
  const useChoice = create(() => ({ value: initial }));

  async function load() {
    const before = useChoice.getState();
    const value = (await record.read().catch(() => before.value)) ?? initial;
    // A choice that was made during the read is the newer one.
    if (useChoice.getState() === before) useChoice.setState({ value });
  }
  void load();
  onStoredElsewhere(key, load);

  return {
    useChoice,
    set(value: Value) {
      useChoice.setState({ value });
      (value === initial ? record.remove() : record.write(value)).catch(() => {});
    },
  };
}
