import { DomHandler, isTag, isText, type AnyNode } from 'domhandler';
import { Parser } from 'htmlparser2';
import { setImmediate } from 'node:timers/promises';
import { ApiError } from '../../platform/http/errors';

const PIECE_LENGTH = 16 * 1024;
// Far beyond any real page. The parser slows with the depth, and the tree takes memory by the element.
const DEEPEST = 1000;
const MOST_ELEMENTS = 100_000;

const BLOCKS = new Set('p div br li ul ol tr h1 h2 h3 h4 h5 h6 section dt dd blockquote'.split(' '));
const UNSEEN = new Set('script style noscript svg button figcaption template'.split(' '));

class BoundedTree extends DomHandler {
  private elements = 0;

  override onopentag(name: string, attributes: Record<string, string>) {
    if (this.tagStack.length > DEEPEST || ++this.elements > MOST_ELEMENTS)
      throw new ApiError(413, 'too_large', 'That page has too many parts to read. Paste the recipe');
    super.onopentag(name, attributes);
  }
}

/** Parses in pieces, between which other requests are served. */
export async function parseHtml(html: string) {
  const tree = new BoundedTree();
  const parser = new Parser(tree);
  for (let start = 0; start < html.length; start += PIECE_LENGTH) {
    if (start > 0) await setImmediate();
    parser.write(html.slice(start, start + PIECE_LENGTH));
  }
  parser.end();
  return tree.root;
}

/** The text as a browser would show it, with a line for each block. */
export function shownText(node: AnyNode, keepLineBreaks = false): string {
  if (isText(node)) return keepLineBreaks ? node.data : node.data.replace(/\s+/g, ' ');
  if (!('children' in node) || (isTag(node) && UNSEEN.has(node.name))) return '';
  const text = node.children.map((child) => shownText(child, keepLineBreaks)).join('');
  if (!isTag(node)) return text;
  return BLOCKS.has(node.name) ? `\n${text}\n` : node.name === 'td' ? `${text} ` : text;
}

const MARKUP = /&#?\w{2,8};|<\/(?:p|li|a|b|i|em|strong|span|div|h\d)>|<(?:br|p|img)\b/i;

/** Structured data is often HTML in a string, and on some sites escaped twice. */
export async function withoutHtml(text: string) {
  for (let pass = 0; pass < 2 && MARKUP.test(text); pass++) text = shownText(await parseHtml(text), true);
  return text.trim();
}
