import type { Row } from './scale';

/** A row with no amount whose name ends in a colon heads the rows below it. */
export const isHeading = ({ name, quantity, unit }: Row) =>
  quantity === null && !unit && /[:：]$/.test(name.trimEnd());

/** A heading's name as the page shows it, and as an ordinary row would be called. */
export const fromHeadingName = (name: string) => name.replace(/[\s:：]{1,20}$/, '').trim();

/** The name that makes a row with no amount a heading. */
export const toHeadingName = (name: string) => `${fromHeadingName(name)}:`;
