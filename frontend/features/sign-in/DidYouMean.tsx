import { suggestAddress } from '@shared-recipe-shopping/core';
import { Button } from '@/ui/Button';

/** Offers the address that was probably meant. It never stands in the way of the one that was typed. */
export function DidYouMean({ typed, onAccept }: { typed: string; onAccept(address: string): void }) {
  const meant = suggestAddress(typed);
  return meant ? (
    <Button variant="link" label={`Did you mean ${meant}?`} onPress={() => onAccept(meant)} />
  ) : null;
}
