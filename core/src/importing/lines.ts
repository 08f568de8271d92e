import { LINE_BREAK } from '../quantities';

/** The lines of a text, each with single spaces. Blank ones stay, since they part paragraphs. */
export const toLines = (text: string) =>
  text.split(LINE_BREAK).map((line) =>
    line
      .replace(/[\u200b\ufeff]/g, '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  );

/** Without Markdown's marks for a heading or bold text. */
export const withoutMarkup = (line: string) => line.replace(/^#{1,6} |\*\*|__/g, '').trim();

/** A line of dashes or the like, under a heading or between parts. */
export const isRule = (line: string) => /^[-=_*]{3,}$/.test(line);

export const endsSentence = (line: string) => /[.!?。]["”’)]?$/.test(line);
