import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

export type PickedFile = Pick<DocumentPickerAsset, 'name' | 'size' | 'uri' | 'mimeType' | 'file'>;

/** Any type is offered, since phones give saved pages and exports whatever type the app that saved them chose. */
export const pickFile = async (): Promise<PickedFile | undefined> =>
  // Or a browser would first read the whole file into memory.
  (await getDocumentAsync({ base64: false })).assets?.[0];

/** A multipart body with the file in the field `file`. A browser has the file itself, and a phone its address. */
export function fileForm({ file, uri, name, mimeType = 'application/octet-stream' }: PickedFile) {
  const form = new FormData();
  form.append('file', file ?? ({ uri, name, type: mimeType } as unknown as Blob));
  return form;
}
