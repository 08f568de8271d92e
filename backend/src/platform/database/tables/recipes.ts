export interface RecipeTables {
  /** `json` is the whole recipe as the API sends it. */
  recipes: { id: string; householdId: string; externalId: string | null; json: string };
  /** For finding how a household spells a label without reading its recipes. */
  recipeLabels: { recipeId: string; householdId: string; labelKey: string; label: string };
}
