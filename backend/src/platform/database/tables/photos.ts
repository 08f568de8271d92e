/** Two JPEGs. The digest names the picture, so that its address changes when it does. */
export interface Photo {
  digest: string;
  thumbnail: Buffer;
  full: Buffer;
}

export interface PhotoTables {
  recipePhotos: Photo & { recipeId: string };
}
