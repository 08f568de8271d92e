export const LIMITS = {
  householdNameLength: 40,
  savedListNameLength: 80,
  recipeTitleLength: 80,
  itemNameLength: 200,
  unitLength: 32,
  stepTextLength: 4_000,
  labelLength: 24,

  typedQuantity: 1_000_000,
  listQuantity: 1_000_000_000,
  servings: 99,
  stepMinutes: 43_200,

  labelsPerRecipe: 10,
  ingredientsPerRecipe: 100,
  stepsPerRecipe: 50,
  householdsPerUser: 20,
  membersPerHousehold: 100,
  itemsPerHousehold: 5_000,
  recipesPerHousehold: 10_000,
  itemsPerSavedList: 500,
  suggestionNames: 10_000,
  itemsPerAdd: 500,
  savedListsPerHousehold: 200,
  recipeBytesPerHousehold: 50 * 1024 * 1024,
  photoBytesPerHousehold: 2 * 1024 * 1024 * 1024,
  shareCodesPerUser: 500,
  socketsPerUser: 50,

  importedTextLength: 100_000,
  importedLines: 1_000,
  pageBytes: 5 * 1024 * 1024,
  pageRedirects: 5,
  pageSeconds: 10,
  pageImportsInTenMinutes: 60,
  exportsPerUser: 3,
  exportedFileBytes: 3 * 1024 * 1024,
  unpackedZipBytes: 32 * 1024 * 1024,
  recipeFromFileBytes: 6 * 1024 * 1024,

  jsonBodyBytes: 1024 * 1024,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 40_000_000,
  photoLongEdge: 1600,
} as const;

/** A limit as people read it: 5,000. */
export const formatLimit = (limit: number) => limit.toLocaleString('en-US');
