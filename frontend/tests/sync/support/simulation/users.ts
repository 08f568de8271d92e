import { listActions } from './list-actions';
import { photoIntents } from './photos';
import { recipeActions } from './recipe-actions';
import { savedListActions } from './saved-list-actions';
import { bringToFront, restartIds } from './screens';

const AREAS = [savedListActions, listActions, recipeActions];

/** Returns a function that has a member do something in a tab, and tells the oracle what they meant. */
export function userActions(seed, chance, oracle, tally) {
  restartIds();
  const stage = {
    chance,
    tally,
    photos: photoIntents(oracle),
    act(tab, action, meaning, press) {
      const keys = tab.keysOf(press);
      oracle.expect({ action, memberId: tab.memberId, keys, ...meaning });
    },
    /** A dialog is saved at once or a while later. An Undo is mostly passed over. */
    later(tab, finish, soon?) {
      if (soon && chance.random() < 0.6) finish();
      else if (soon || chance.random() < 0.25) tab.open = [finish];
    },
  };
  // Each seed dwells on one area, with a mix of its own, so that members often meet in one thing.
  const areas = AREAS.map((area) => area(stage));
  const favoured = areas[seed % areas.length].flatMap((action) => Array(chance.below(12)).fill(action));
  const actions = [...areas.flat(), ...favoured];
  return (tab) => {
    bringToFront(tab);
    (tab.open.pop() ?? chance.pick(actions))(tab);
  };
}
