export function initialsOf(displayName: string) {
  const words = displayName.trim().split(/\s+/);
  const initials = words.map((word) => [...word][0] ?? '');
  return [initials[0], initials.length > 1 ? initials.at(-1) : ''].join('').toUpperCase();
}
