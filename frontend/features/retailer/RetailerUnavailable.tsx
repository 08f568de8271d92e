import { Button } from '@/ui/Button';
import { EmptyState, Loading } from '@/ui/EmptyState';

export function RetailerUnavailable({ loading, onRetry }: { loading: boolean; onRetry(): void }) {
  if (loading) return <Loading />;
  return (
    <EmptyState
      icon="storefront-outline"
      title="Retailer recipes unavailable"
      hint="Your household's recipes are not affected."
    >
      <Button variant="soft" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
