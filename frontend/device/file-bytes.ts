import type { ByteSource } from '@shared-recipe-shopping/core';
import { File, FileMode } from 'expo-file-system';
import { Inflate } from 'fflate';
import type { PickedFile } from './file-picker';

/** What the zip reader needs of a DecompressionStream. Expo brings web streams to phones, but not this one. */
function InflatingStream() {
  const inflate = new Inflate();
  return new TransformStream<Uint8Array, Uint8Array>({
    start: (output) => void (inflate.ondata = (bytes) => output.enqueue(bytes)),
    transform: (bytes) => inflate.push(bytes),
    flush: () => inflate.push(new Uint8Array(0), true),
  });
}

/** Reads stretches of a picked zip, and never the whole. */
export function bytesOf({ uri }: PickedFile): ByteSource {
  globalThis.DecompressionStream ??= InflatingStream as never;
  const file = new File(uri);
  return {
    getLength: async () => file.size,
    async read(offset, size) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(size);
      } finally {
        handle.close();
      }
    },
  };
}
