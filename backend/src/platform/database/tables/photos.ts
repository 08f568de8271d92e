/** Two JPEGs. The digest names the picture, so that its address changes when it does. */
export interface Photo {
  digest: string;
  thumbnail: Buffer;
  full: Buffer;
}

export interface PhotoTables {
  /** Each picture once, however many recipes and share codes show it. A trigger deletes it with the last. */
  photos: Photo & { bytes: number };
  recipePhotos: { recipeId: string; householdId: string; digest: string; bytes: number };
}
