import { createStore, promisifyRequest } from 'idb-keyval';
import { endOf, type RowStore } from './row-store-port';

const inTransaction = createStore('rows', 'records');

const under = (prefix: string) => IDBKeyRange.bound(prefix, endOf(prefix), false, true);

export const rowStore: RowStore = {
  readUnder: (prefix) =>
    inTransaction('readonly', async (records) => {
      const [keys, texts] = await Promise.all([
        promisifyRequest(records.getAllKeys(under(prefix))),
        promisifyRequest<string[]>(records.getAll(under(prefix))),
      ]);
      return texts.map((text, index) => [String(keys[index]), text]);
    }),

  change: (prefix, batchFor) =>
    inTransaction('readwrite', async (records) => {
      const head = records.get(prefix);
      head.onsuccess = () => {
        const { replaces, changes } = batchFor(head.result);
        if (replaces) records.delete(under(prefix));
        for (const [key, text] of changes) {
          if (text === null) records.delete(key);
          else records.put(text, key);
        }
      };
      await promisifyRequest(records.transaction);
    }),
};
