import { Directory, File, Paths } from 'expo-file-system';
import { keptPerServer } from './chosen-server';
import type { KeyValueStore } from './key-value-store';

const folder = () => new Directory(Paths.document, 'store');
// Keys use letters, digits, "-", "_", "." and "/". Paths are URIs, so percent-escapes would not survive.
const fileOf = (key: string) => new File(folder(), key.replaceAll('/', '~'));

const files: KeyValueStore = {
  async get(key) {
    const file = fileOf(key);
    return file.exists ? file.text() : null;
  },
  async set(key, value) {
    folder().create({ idempotent: true });
    fileOf(key).write(value);
  },
  async remove(key) {
    const file = fileOf(key);
    if (file.exists) file.delete();
  },
  keys: async () =>
    folder().exists
      ? folder()
          .list()
          .map((file) => file.name.replaceAll('~', '/'))
      : [],
};

/** For the cache and for photos: one file per key. */
export const largeStore = keptPerServer(files);
