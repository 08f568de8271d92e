import type { Photo } from './photos';

export interface SharingTables {
  /** `recipeSnapshot` is the recipe's content as JSON. */
  shareCodes: {
    code: string;
    createdBy: string;
    createdAt: number;
    expiresAt: number;
    photoDigest: string | null;
    recipeSnapshot: string;
  };
  /** One copy of a picture for all of a user's codes that show it. It expires with the last of them. */
  sharedPhotos: Photo & { createdBy: string; expiresAt: number };
}
