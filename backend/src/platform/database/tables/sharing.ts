export interface SharingTables {
  shareCodes: {
    code: string;
    createdBy: string;
    createdAt: number;
    expiresAt: number;
    photoDigest: string | null;
    recipeDigest: string;
  };
  /** One copy of a recipe's content for all of a user's codes that hold it. It expires with the last of them. */
  sharedRecipes: { createdBy: string; digest: string; expiresAt: number; json: string };
}
