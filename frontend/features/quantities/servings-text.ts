import { showIngredient } from '@shared-recipe-shopping/core';
import { deviceLocale } from '@/device/locale';

export const servingsFigure = (servings: number) =>
  showIngredient({ name: '', quantity: 1, unit: null }, 1, servings, deviceLocale()).amount;

/** "6 servings", "1½ servings", "½ serving". */
export const servingsText = (servings: number) =>
  `${servingsFigure(servings)} ${servings > 1 ? 'servings' : 'serving'}`;
