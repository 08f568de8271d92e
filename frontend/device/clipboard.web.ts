/** Over plain HTTP a browser copies only what is selected. */
function copyBySelecting(text: string) {
  const focused = document.activeElement as HTMLElement | null;
  const field = Object.assign(document.createElement('textarea'), { value: text, readOnly: true });
  field.style.cssText = 'position: fixed; opacity: 0; font-size: 16px';
  // An open dialog takes the focus back from anything outside it, which defeats expo-clipboard's own way.
  (document.querySelector('[aria-modal]') ?? document.body).append(field);
  field.focus();
  field.setSelectionRange(0, text.length);
  const isCopied = document.execCommand('copy');
  focused?.focus();
  field.remove();
  return isCopied;
}

/** Resolves to whether the text was copied. */
export async function copyText(text: string) {
  if (!navigator.clipboard) return copyBySelecting(text);
  return navigator.clipboard.writeText(text).then(
    () => true,
    () => false,
  );
}
