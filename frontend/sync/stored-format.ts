const FORMAT = 1;

export const toStored = (value: unknown) => JSON.stringify({ format: FORMAT, value });

/** Gives nothing for a record that is missing, torn, or from a later release. */
export function fromStored<Value>(text: string | null | undefined): Value | undefined {
  try {
    const { format, value } = JSON.parse(text ?? '');
    return format === FORMAT ? value : undefined;
  } catch {
    return undefined;
  }
}
