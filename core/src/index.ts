export * from './api/accounts';
export * from './api/fields';
export * from './api/households';
export * from './api/recipes';
export * from './api/saved-lists';
export * from './api/shopping';
export * from './api/sync';
export * from './codes';
export * from './durations';
export * from './limits';
export * from './text';
export { formatAmount, formatQuantity, speakAmount } from './quantities/format';
export { COMMON_FRACTIONS } from './quantities/fractions';
export { amountHint, kitchenHint, speakHint } from './quantities/hints';
export {
  LINE_BREAK,
  parseIngredientLine,
  parseIngredientLines,
  type ParsedIngredient,
} from './quantities/parse-line';
export { parseQuantity, type ParsedQuantity } from './quantities/parse-quantity';
export { quantityToText } from './quantities/quantity-text';
export { scaleAmount, scaledShoppingItems, scaleQuantity, type Amount } from './quantities/scale';
export { unitKey } from './quantities/units';
export * from './rule-violation';
export * from './saved-lists/edit';
export * from './shopping/add';
export * from './shopping/change';
export * from './shopping/order';
export * from './shopping/parts';
export * from './shopping/suggestions';
