import { once } from 'node:events';
import { promisify } from 'node:util';
import ZipStream from 'zip-stream';
import type { ExportedFile } from './contents';

/** Takes the next file only once the reader has taken the one before. A failure cuts the stream short. */
export function zipOf(files: AsyncIterable<ExportedFile>) {
  const zip = new ZipStream();
  const add = promisify(zip.entry.bind(zip));
  async function fill() {
    for await (const { name, bytes } of files) {
      await add(bytes, { name, store: name.endsWith('.jpg') });
      if (zip.destroyed) return;
      if (zip.writableNeedDrain) await once(zip, 'drain');
    }
    zip.finalize();
  }
  fill().catch((error) => zip.destroy(error));
  return zip;
}
