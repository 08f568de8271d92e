import { expect, it } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { checkIngredientDrafts, toIngredientDrafts } from '@/features/quantities/ingredient-drafts';
import { IngredientRowsEditor } from '@/features/quantities/IngredientRowsEditor';

const mockFieldDrawn = jest.fn();
// Icons load their font after a test has ended.
jest.mock('@/ui/Icon', () => ({ Icon: () => null }));
jest.mock('@/device/locale', () => ({ deviceLocale: () => 'en-US' }));
jest.mock('@/features/quantities/AmountFields', () => {
  const { AmountFields } = jest.requireActual('@/features/quantities/AmountFields');
  return {
    AmountFields: (props) => {
      mockFieldDrawn(props.rowLabel);
      return <AmountFields {...props} />;
    },
  };
});

function open(ingredients = [], showErrors = false) {
  const changed = jest.fn();
  function Editor() {
    const [drafts, setDrafts] = useState(() => toIngredientDrafts(ingredients));
    const change = (next) => {
      changed(next);
      setDrafts(next);
    };
    return <IngredientRowsEditor drafts={drafts} onChange={change} showErrors={showErrors} />;
  }
  render(<Editor />);
  const drafts = () => changed.mock.lastCall[0];
  return { drafts, rows: () => drafts().map(({ name, quantity, unit }) => `${quantity}|${unit}|${name}`) };
}

const stored = (...names) => names.map((name) => ({ id: name, name, quantity: 1 / 3, unit: 'cup' }));
const many = (count) => stored(...Array.from({ length: count }, (_, index) => `food${index}`));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(`Ingredient ${label}`), text);
const press = (name) => fireEvent.press(screen.getByLabelText(name));

it('makes editable rows of a paste', () => {
  const { rows } = open();
  type('1 name', '• 1 1/2 cups rye\r\n\r\n• 2-3\teggs\r\n• salt\r\n');
  type('3 unit', 'pinch');
  expect(rows()).toEqual(['1½|cups|rye', '2–3||eggs', '|pinch|salt']);
});

it('reads a single pasted line, but leaves typing alone', () => {
  const { rows } = open();
  type('1 name', '200 g rye');
  press('Add ingredient');
  ['2', '2 ', '2 e', '2 eggs '].forEach((text) => type('2 name', text));
  expect(rows()).toEqual(['200|g|rye', '||2 eggs ']);
});

it.each([
  ['2 eggs', '2 eggs\n'],
  ['2 egg', '2 eggs\n'],
  ['2 eggs', '2 e\nggs'],
])('finishes "%s" on Return and starts the next row', (before, after) => {
  const { rows } = open();
  type('1 name', '2');
  type('1 name', before);
  type('1 name', after);
  expect(rows()).toEqual(['2||eggs', '||']);
  expect(screen.getByLabelText('Ingredient 2 name').props.autoFocus).toBe(true);
});

it('keeps a filled row that is pasted into', () => {
  const { rows } = open(stored('rye', 'oats'));
  type('1 name', 'rye2 eggs\n1 l milk');
  expect(rows()).toEqual(['⅓|cup|rye', '2||eggs', '1|l|milk', '⅓|cup|oats']);
});

it('says which pasted lines did not fit', () => {
  const { drafts } = open(many(98));
  press('Add ingredient');
  type('99 name', '1 fig\n2 plums\n3 pears\n4 dates');
  expect(drafts()).toHaveLength(100);
  expect(
    screen.getByText(/at most 100 ingredients. Left out: 2 pasted lines, from “pears” on/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add ingredient')).toBeNull();
});

it('draws only the row that is typed in', () => {
  open(many(5));
  mockFieldDrawn.mockClear();
  type('3 quantity', '2');
  expect(mockFieldDrawn.mock.calls).toEqual([['Ingredient 3']]);
});

it('saves amounts unchanged, without removed and empty rows', () => {
  const ingredients = [
    ...stored('rye', 'oats'),
    { id: 'e', name: 'eggs', quantity: 1.125, quantityMax: 3, unit: null },
  ];
  const { drafts } = open(ingredients);
  press('Add ingredient');
  press('Remove ingredient 1');
  expect(checkIngredientDrafts(drafts())).toEqual({ ok: true, ingredients: ingredients.slice(1) });
});

it('shows a fault beside its field until it is mended', () => {
  const { drafts } = open([], true);
  expect(screen.queryByRole('alert')).toBeNull();
  type('1 quantity', '2');
  expect(screen.getByRole('alert')).toHaveTextContent('The name is required');
  expect(checkIngredientDrafts(drafts())).toEqual({
    ok: false,
    message: 'Ingredient 1: The name is required',
  });
  type('1 name', 'eggs');
  expect(screen.queryByRole('alert')).toBeNull();
});
