import {
  itemNameField,
  parseQuantity,
  quantityToText,
  unitField,
  type Amount,
  type ParsedQuantity,
} from '@shared-recipe-shopping/core';
import { deviceLocale } from '@/device/locale';

/** One row as it stands in its fields. */
export interface AmountDraft {
  name: string;
  quantity: string;
  unit: string;
}

export type AmountErrors = Partial<AmountDraft>;
export type AmountRow = Amount & { name: string };

export const EMPTY_AMOUNT_DRAFT: AmountDraft = { name: '', quantity: '', unit: '' };

export const isBlankDraft = ({ name, quantity, unit }: AmountDraft) => (name + quantity + unit).trim() === '';

/** Checking the draft again gives back the very same amount. */
export const toAmountDraft = (row: AmountRow): AmountDraft => ({
  name: row.name,
  quantity: quantityToText(row, deviceLocale()),
  unit: row.unit ?? '',
});

export function readQuantity(text: string, allowRange = false): ParsedQuantity {
  const parsed = parseQuantity(text, deviceLocale());
  return parsed.ok && parsed.quantityMax !== undefined && !allowRange
    ? { ok: false, message: 'Type one amount here, not a range' }
    : parsed;
}

export function checkAmountDraft(
  draft: AmountDraft,
  { allowRange = false } = {},
): { ok: true; row: AmountRow } | { ok: false; errors: AmountErrors } {
  const name = itemNameField.safeParse(draft.name);
  const unit = unitField.safeParse(draft.unit);
  const amount = readQuantity(draft.quantity, allowRange);
  if (name.success && unit.success && amount.ok) {
    const { quantity, quantityMax } = amount;
    return {
      ok: true,
      row: { name: name.data, quantity, ...(quantityMax && { quantityMax }), unit: unit.data },
    };
  }
  return {
    ok: false,
    errors: {
      name: name.error?.issues[0]?.message,
      quantity: amount.ok ? undefined : amount.message,
      unit: unit.error?.issues[0]?.message,
    },
  };
}
