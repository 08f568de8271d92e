import { isTag, type AnyNode, type Element } from 'domhandler';
import { shownText } from './html';

type Item = Record<string, unknown[]>;

const ADDRESS_ATTRIBUTES: Record<string, string> = { img: 'src', source: 'src', link: 'href' };

/** RDFa says the same as microdata with other attributes. */
const typeOf = ({ attribs }: Element) =>
  attribs.itemtype ?? attribs.typeof ?? (attribs.itemscope === undefined ? undefined : '');
const namesOf = ({ attribs }: Element) =>
  (attribs.itemprop ?? attribs.property ?? '')
    .split(/\s+/, 5)
    .filter(Boolean)
    .map((name) => name.replace(/^schema:/, ''));

const valueOf = (element: Element) =>
  element.attribs.content ?? element.attribs[ADDRESS_ATTRIBUTES[element.name] ?? ''] ?? shownText(element);

/** A page's microdata in the shape of JSON-LD. A value is read only when it is asked for. */
export function readMicrodata(root: AnyNode) {
  const items: Item[] = [];

  function visit(node: AnyNode, owner?: Item) {
    if (!('children' in node)) return;
    let scope = owner;
    if (isTag(node)) {
      const type = typeOf(node);
      const names = namesOf(node);
      if (type !== undefined) {
        scope = Object.assign(Object.create(null) as Item, {
          '@type': type.split(/\s+/),
          shown: [() => shownText(node)],
        });
        if (!owner || names.length === 0) items.push(scope);
      }
      if (owner)
        for (const name of names) (owner[name] ??= []).push(type === undefined ? () => valueOf(node) : scope);
    }
    for (const child of node.children) visit(child, scope);
  }
  visit(root);
  return items;
}
