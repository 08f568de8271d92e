export function withPhotoForm<Result>(jpeg: string, send: (form: FormData) => Promise<Result>) {
  const bytes = Uint8Array.from(atob(jpeg), (character) => character.charCodeAt(0));
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return send(form);
}
