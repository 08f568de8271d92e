import { afterEach, beforeEach, expect, it } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { ScaledIngredients } from '@/features/quantities/ScaledIngredients';

// Icons load their font after a test has ended.
jest.mock('@/ui/Icon', () => ({ Icon: () => null }));
jest.mock('@/device/locale', () => ({ deviceLocale: () => 'en-US' }));

const ingredients = [
  { id: 'a', name: 'Flour', quantity: 200, unit: 'g' },
  { id: 'b', name: 'Milk', quantity: 0.75, unit: 'cup' },
  { id: 'c', name: 'Eggs', quantity: 2, quantityMax: 3, unit: null },
  { id: 'd', name: 'Salt', quantity: null, unit: null },
];

function Recipe() {
  const [servings, setServings] = useState(4);
  return (
    <ScaledIngredients
      ingredients={ingredients}
      baseServings={4}
      servings={servings}
      onServingsChange={setServings}
    />
  );
}

const field = () => screen.getByLabelText('Servings');
const button = (name) => screen.getByRole('button', { name });
function wait(tenths) {
  for (let tenth = 0; tenth < tenths; tenth++) act(() => jest.advanceTimersByTime(100));
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<Recipe />);
});
afterEach(() => {
  jest.useRealTimers();
});

it('scales by tap, with hints and words, and resets', () => {
  fireEvent.press(button('More servings'));
  fireEvent.press(button('More servings'));
  for (const text of ['300 g', '1.13 cups', '1 cup + 2 tbsp', '3–4½']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Eggs, 3 to 4 and one half')).toBeOnTheScreen();
  expect(screen.getByRole('status')).toHaveTextContent('Scaled to 6 from 4 servings');
  expect(AccessibilityInfo.announceForAccessibility.mock.lastCall).toEqual(
    Platform.select({ ios: ['6 servings'] }),
  );

  fireEvent.press(button('Reset to 4 servings'));
  expect(screen.getByText('200 g')).toBeOnTheScreen();
  expect(screen.getByRole('status')).toHaveTextContent('Written for 4 servings');
});

it('repeats while held, and stops on release', () => {
  fireEvent(button('More servings'), 'longPress');
  wait(5);
  fireEvent(button('More servings'), 'pressOut');
  wait(5);
  expect(field()).toHaveDisplayValue('10');
});

it('stops at the limit even if the release is never reported', () => {
  fireEvent(button('Fewer servings'), 'longPress');
  wait(10);
  expect(button('Fewer servings')).toBeDisabled();
  fireEvent.changeText(field(), '99');
  wait(5);
  expect(screen.getByText('4950 g')).toBeOnTheScreen();
  expect(button('More servings')).toBeDisabled();
});

it.each(['120', '0', '1.5', '1x'])('refuses %s and keeps the servings from before', (text) => {
  fireEvent.changeText(field(), text.slice(0, -1));
  fireEvent.changeText(field(), text);
  expect(screen.getByRole('alert')).toHaveTextContent('Servings must be a whole number from 1 to 99');
  fireEvent(field(), 'blur');
  expect(field()).toHaveDisplayValue('4');
});
