/** A hint is never further than this from the exact amount. */
export const TOLERANCE = 0.02;
export const errorOf = (value: number, exact: number) => Math.abs(value - exact) / exact;
export const isExact = (value: number, exact: number) => errorOf(value, exact) < 1e-9;
export const isWhole = (value: number) => Math.abs(value - Math.round(value)) < 1e-9;

export const markIfInexact = (text: string, value: number, exact: number) =>
  isExact(value, exact) ? text : `≈ ${text}`;
