import { Redirect } from 'expo-router';
import { use } from 'react';
import { HouseholdContext, SignedInContext } from '@/sync/hooks';

export function StartRedirect() {
  const signedIn = use(SignedInContext);
  const household = use(HouseholdContext);
  if (!signedIn) return <Redirect href="/sign-in" />;
  return <Redirect href={household ? '/shopping' : '/households'} />;
}
