import { preparePhoto } from '../../../../../backend/src/areas/photos/prepare';
import { picture } from '../../../../../backend/tests/support/recipes';
import { placeOfRecipe } from './facts';

const PICTURE_COUNT = 100;

/** Pictures in base64, each with the digest that ends its address on the server. */
const DIGESTS = new Map(
  await Promise.all(
    Array.from({ length: PICTURE_COUNT }, async (_, index) => {
      const bytes = await picture(index + 1, 4)
        .jpeg()
        .toBuffer();
      return [bytes.toString('base64'), (await preparePhoto(bytes, 'home')).digest];
    }),
  ),
);

export const digestOf = (jpeg) => DIGESTS.get(jpeg);

/** Tells the oracle what members mean by their pictures, which travel apart from the queue. */
export function photoIntents(oracle) {
  const pictures = [...DIGESTS.keys()];
  let used = 0;
  const placeOf = (recipe) => `photo/${placeOfRecipe(recipe)}`;
  const ownAt = ({ memberId }, place) =>
    oracle.intents.filter(
      (intent) =>
        intent.action === 'upload photo' && intent.memberId === memberId && intent.wanted.has(place),
    );
  const ownPictures = (tab, recipe) => ownAt(tab, placeOf(recipe)).flatMap(({ wanted }) => [...wanted]);

  return {
    next: () => pictures[used++ % PICTURE_COUNT],

    removing: (tab, recipe) => ({
      dismissed: ownPictures(tab, recipe),
      wanted: new Map([[placeOf(recipe), undefined]]),
      isDone: undefined,
    }),

    /** The member has chosen this picture, or none, in place of their own earlier ones. */
    chose(tab, recipe, jpeg, openedOn = recipe) {
      for (const intent of [recipe, openedOn].flatMap((row) => ownAt(tab, placeOf(row))))
        intent.isWithdrawn = true;
      if (!jpeg) return;
      oracle.expect({
        action: 'upload photo',
        memberId: tab.memberId,
        keys: [digestOf(jpeg)],
        seen: { recipes: [recipe] },
        dismissed: ownPictures(tab, recipe),
        wanted: new Map([[placeOf(recipe), digestOf(jpeg)]]),
      });
    },
  };
}
