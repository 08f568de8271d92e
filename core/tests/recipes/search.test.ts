import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  labelKey,
  labelsInUse,
  recipeContentSchema,
  searchRecipes,
  sortByTitle,
  uniqueLabels,
  withKnownSpellings,
} from '../../src';
import '../seed';

const recipe = (title, names = [], labels = []) => ({
  title,
  servings: 2,
  ingredients: names.map((name) => ({ name })),
  steps: [],
  labels,
});

const RECIPES = sortByTitle([
  recipe('Zucchini bake', ['Crème fraîche', 'Eggs'], ['Vegetarian', 'dinner']),
  recipe('Éclairs', ['Eggs', 'Butter'], ['vegetarian']),
  recipe('Egg fried rice', ['Rice', 'Jalapeño'], ['dinner']),
  recipe("Shepherd's pie (big)", ['Lamb'], []),
]);
const found = (query, labels = []) =>
  searchRecipes(RECIPES, query, labels).map(({ title }) => title.split(' ')[0]);

test.each([
  ['', ['Éclairs', 'Egg', "Shepherd's", 'Zucchini']],
  ['ECLAIR', ['Éclairs']],
  ['creme  FRAICHE ', ['Zucchini']],
  ['jalapen\u0303o', ['Egg']],
  ['egg', ['Egg', 'Éclairs', 'Zucchini']],
  ['eggs, bake', ['Zucchini']],
  ['shepherd’s', ["Shepherd's"]],
  ['(big', ["Shepherd's"]],
  ['.*', []],
])('searching for "%s"', (query, titles) => expect(found(query)).toEqual(titles));

test('labels combine with AND, and with the search, whatever their case', () => {
  expect(found('', ['VEGETARIAN'])).toEqual(['Éclairs', 'Zucchini']);
  expect(found('', ['vegetarian', 'dinner'])).toEqual(['Zucchini']);
  expect(found('rice', ['vegetarian'])).toEqual([]);
  expect(labelsInUse(RECIPES)).toEqual(['dinner', 'vegetarian']);
});

test('labels that differ in case are one, and accents tell labels apart', () => {
  expect(uniqueLabels(['Süß', 'SÜSS', 'pâte', 'pâté'])).toEqual(['Süß', 'pâte', 'pâté']);
  expect(withKnownSpellings(['bbq', 'New'], ['BBQ', 'Bbq'])).toEqual(['BBQ', 'New']);
});

test('any labels keep one first spelling each', () => {
  const label = fc.string({ unit: fc.constantFrom(...'aAbBéÉßσςΣ'), minLength: 1, maxLength: 2 });
  fc.assert(
    fc.property(fc.array(label), (labels) => {
      const firsts = labels.filter(
        (one, index) => labels.findIndex((other) => labelKey(other) === labelKey(one)) === index,
      );
      expect(uniqueLabels([...labels, ...labels.map((one) => one.toUpperCase())])).toEqual(firsts);
    }),
  );
});

test('steps in any order are numbered from 0, and checking again changes nothing', () => {
  const { steps: stepsField } = recipeContentSchema.shape;
  fc.assert(
    fc.property(fc.array(fc.nat(9), { maxLength: 50 }), (orders) => {
      const steps = stepsField.parse(orders.map((order, id) => ({ id: `${id}`, text: `${order}`, order })));
      expect(steps.map(({ text }) => Number(text))).toEqual([...orders].sort());
      expect(steps.map(({ order }) => order)).toEqual([...orders.keys()]);
      expect(stepsField.parse(steps)).toEqual(steps);
    }),
  );
});
