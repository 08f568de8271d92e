import type { UseQueryResult } from '@tanstack/react-query';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function LoadFailed({ query, hint }: { query: UseQueryResult; hint: string }) {
  return (
    <EmptyState icon="cloud-offline-outline" title={query.error?.message ?? ''} hint={hint}>
      <Button label="Try again" busy={query.isFetching} onPress={query.refetch} />
    </EmptyState>
  );
}
