import { formatAmount } from './format';
import { takeMeasure } from './measures';
import { scaleAmount, type Row } from './scale';

export interface Segment {
  text: string;
  /** What the recipe says, where `text` is a scaled amount. */
  written?: string;
}

export function showStep(
  text: string,
  _ingredients: readonly Row[],
  baseServings: number,
  servings: number,
  locale: string,
) {
  const segments: Segment[] = [];
  let end = 0;
  let hasUnscaled = false;
  for (const { index } of servings === baseServings ? [] : text.matchAll(/[\d¼-¾⅐-⅞]+/g)) {
    const measure = index < end ? undefined : takeMeasure(text.slice(index), locale);
    if (!measure?.unit.size) continue;
    if (/\b(each|per|at a time|dish|tin|pan)\b/.test(measure.rest.slice(0, 30))) {
      hasUnscaled = true;
      continue;
    }
    const scaled = formatAmount(scaleAmount({ ...measure, unit: measure.typed }, baseServings, servings));
    segments.push({ text: text.slice(end, index) });
    end = text.length - measure.rest.length;
    segments.push({ text: scaled, written: text.slice(index, end) });
  }
  segments.push({ text: text.slice(end) });
  return { text: segments.map((segment) => segment.text).join(''), hasUnscaled, segments };
}
