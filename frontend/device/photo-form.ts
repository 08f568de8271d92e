import { File, Paths } from 'expo-file-system';
import { newId } from './ids';

/** Lends `send` the multipart body for a JPEG in base64. React Native uploads only from a file. */
export async function withPhotoForm<Result>(jpeg: string, send: (form: FormData) => Promise<Result>) {
  const file = new File(Paths.cache, `${newId()}.jpg`);
  file.write(jpeg, { encoding: 'base64' });
  const form = new FormData();
  form.append('photo', { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return send(form).finally(() => file.delete());
}
