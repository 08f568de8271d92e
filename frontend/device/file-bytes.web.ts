import type { ByteSource } from '@shared-recipe-shopping/core';
import type { PickedFile } from './file-picker';

export function bytesOf({ file: blob = new File([], '') }: PickedFile): ByteSource {
  return {
    getLength: async () => blob.size,
    read: async (offset, size) => new Uint8Array(await blob.slice(offset, offset + size).arrayBuffer()),
  };
}
