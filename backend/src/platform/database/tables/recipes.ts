import type { Revised } from './sync';

export interface RecipeTables {
  /** `json` is the whole recipe as the API sends it, and `bytes` its size. */
  recipes: {
    id: string;
    householdId: string;
    externalId: string | null;
    json: string;
    bytes: number;
  } & Revised;
  /** For finding how a household spells a label without reading its recipes. */
  recipeLabels: { recipeId: string; householdId: string; labelKey: string; label: string };
}
