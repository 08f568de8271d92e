import { useEffect, useRef } from 'react';
import { forgetLink, useLinkedCode } from '@/session/opened-link';
import { navigate, useOpenScreen } from '@/ui/navigation';

// A link waits for these screens to finish.
const BEFORE_JOINING = [undefined, 'SignIn', 'NewRecipe', 'EditRecipe'];
const BEFORE_IMPORTING = [...BEFORE_JOINING, 'HouseholdPicker', 'CreateOrJoin'];

/** Opens the screen that takes the opened link's code, and forgets the link when that screen is left. */
export function useFollowLink({ isSignedIn, hasHousehold }: { isSignedIn: boolean; hasHousehold: boolean }) {
  const openScreen = useOpenScreen();
  const invite = useLinkedCode('invite');
  const share = useLinkedCode('share');
  const target = invite && isSignedIn ? 'CreateOrJoin' : share && hasHousehold ? 'ImportRecipe' : undefined;
  const reached = useRef<typeof target>(undefined);

  useEffect(() => {
    if (!target || openScreen === target) reached.current = target;
    else if (reached.current === target) void forgetLink();
    else if (!(target === 'CreateOrJoin' ? BEFORE_JOINING : BEFORE_IMPORTING).includes(openScreen))
      navigate(target);
  }, [target, openScreen]);
}
