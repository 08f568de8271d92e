import { formatQuantity } from '@shared-recipe-shopping/core';
import { deviceLocale } from '@/device/locale';

export const servingsFigure = (servings: number) => formatQuantity(servings, deviceLocale());

/** "6 servings", "1½ servings", "½ serving". */
export const servingsText = (servings: number) =>
  `${servingsFigure(servings)} ${servings > 1 ? 'servings' : 'serving'}`;
