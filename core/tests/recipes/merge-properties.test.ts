import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeRecipes } from '../../src/recipes/merge';

const BASE_IDS = [...'abcdef'];
const row = (id, quantity, name = id) => ({ id, name, quantity, unit: 'g' });
const step = (id, order, text = id) => ({ id, text, minutes: null, order });
const base = {
  title: 'Cake',
  servings: 4,
  ingredients: BASE_IDS.map((id) => row(id, 100)),
  steps: BASE_IDS.map((id, order) => step(id, order)),
  labels: ['a', 'b'],
};

/** Any edit of `base`. What the author writes carries their name, and an amount that is theirs alone. */
function editBy(author, ownAmount) {
  const allIds = [...BASE_IDS, `${author}1`, `${author}2`];
  const ids = fc.oneof(fc.constant(BASE_IDS), fc.subarray(allIds), fc.shuffledSubarray(allIds));
  const some = fc.subarray(allIds, { maxLength: 3 });
  return fc
    .record({
      title: fc.constantFrom('Cake', author),
      servings: fc.constantFrom(4, 4, 2, 8),
      rescales: fc.boolean(),
      ingredientIds: ids,
      stepIds: ids,
      rewritten: some,
      reweighed: some,
      labels: fc.subarray(['a', 'b', author]),
    })
    .map(({ title, servings, rescales, ingredientIds, stepIds, rewritten, reweighed, labels }) => {
      const textOf = (id) => (rewritten.includes(id) ? `${id} by ${author}` : id);
      const amountOf = (id) => (reweighed.includes(id) ? ownAmount : 100) * (rescales ? servings / 4 : 1);
      return {
        title,
        servings,
        ingredients: ingredientIds.map((id) => row(id, amountOf(id), textOf(id))),
        steps: stepIds.map((id, order) => step(id, order, textOf(id))),
        labels,
      };
    });
}

const forAnyEdits = (check) =>
  fc.assert(
    fc.property(editBy('earlier', 70), editBy('later', 90), (earlier, later) => {
      check({ earlier, later, ...mergeRecipes({ base, earlier, later }) });
    }),
    { numRuns: 500 },
  );

const idsOf = (rows) => rows.map(({ id }) => id);
const textsOf = ({ title, ingredients, steps, labels }) => [
  `title ${title}`,
  ...ingredients.map(({ name }) => `ingredient ${name}`),
  ...steps.map(({ text }) => `step ${text}`),
  ...labels.map((label) => `label ${label}`),
];

test('an edit that meets no other, or meets itself, arrives as it was made', () => {
  forAnyEdits(({ later: edit }) => {
    for (const [earlier, later] of [
      [base, edit],
      [edit, base],
      [edit, edit],
    ])
      expect(mergeRecipes({ base, earlier, later })).toEqual({ content: edit, overwritten: [] });
  });
});

test("all that the later author wrote stands, and the earlier author's stands or is offered back", () => {
  forAnyEdits(({ earlier, later, content, overwritten }) => {
    const writtenIn = (edit) => textsOf(edit).filter((text) => !textsOf(base).includes(text));
    const offered = overwritten.map(({ part, title, row }) => `${part} ${title ?? row?.name ?? row?.text}`);
    expect(textsOf(content)).toEqual(expect.arrayContaining(writtenIn(later)));
    expect([...textsOf(content), ...offered]).toEqual(expect.arrayContaining(writtenIn(earlier)));
  });
});

test('a step appears once, and stays deleted unless the later author rewrote it', () => {
  forAnyEdits(({ earlier, later, content }) => {
    const survivors = [
      ...idsOf(earlier.steps).filter((id) => !BASE_IDS.includes(id) || idsOf(later.steps).includes(id)),
      ...idsOf(later.steps.filter(({ id, text }) => !BASE_IDS.includes(id) || text !== id)),
    ];
    expect(idsOf(content.steps).sort()).toEqual([...new Set(survivors)].sort());
  });
});

test("where only one edit moves steps, that edit's order stands", () => {
  const orderAmong = (steps, other) => idsOf(steps).filter((id) => idsOf(other).includes(id));
  const movesNone = ({ steps }) =>
    String(orderAmong(steps, base.steps)) === String(orderAmong(base.steps, steps));
  forAnyEdits(({ earlier, later, content }) => {
    const inAll = base.steps.filter(({ id }) =>
      [earlier, later].every(({ steps }) => idsOf(steps).includes(id)),
    );
    if (movesNone(later)) expect(orderAmong(content.steps, inAll)).toEqual(orderAmong(earlier.steps, inAll));
    if (movesNone(earlier)) expect(orderAmong(content.steps, inAll)).toEqual(orderAmong(later.steps, inAll));
  });
});

test('every amount is, per serving, one that an author wrote, and no new amount vanishes unoffered', () => {
  const perServing = ({ ingredients, servings }) =>
    ingredients.map(({ id, quantity }) => `${id} ${quantity / servings}`);
  forAnyEdits(({ earlier, later, content, overwritten }) => {
    expect([...perServing(earlier), ...perServing(later)]).toEqual(
      expect.arrayContaining(perServing(content)),
    );

    const offered = overwritten
      .filter(({ servings }) => servings)
      .flatMap(({ servings, row, ingredients = [row] }) => perServing({ servings, ingredients }));
    const reweighed = earlier.ingredients.filter(({ quantity }) => quantity % 35 === 0);
    expect([...perServing(content), ...offered]).toEqual(
      expect.arrayContaining(perServing({ ...earlier, ingredients: reweighed })),
    );
  });
});
