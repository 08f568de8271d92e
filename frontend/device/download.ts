import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { serverOrigin } from './server-address';

export interface Download {
  /** From the server's root. */
  path: string;
  token: string;
  name: string;
}

const exportsFolder = () => new Directory(Paths.cache, 'exports');

/** On Android the receiving app reads a zip after the sheet has closed, so it stays until the next one or sign-out. */
export function forgetSavedZip() {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}

/** Streams a zip to disk, and offers it in the share sheet. */
export async function saveZip({ path, token, name }: Download) {
  forgetSavedZip();
  const folder = exportsFolder();
  folder.create();
  const { uri } = await File.downloadFileAsync(serverOrigin() + path, new File(folder, name), {
    headers: { authorization: `Bearer ${token}` },
  });
  await shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}
