import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data, unknown>, 'data' | 'error'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  /** Adds gutters to the loading and error states, for use outside a scrollable Screen. */
  isPadded?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, even if stale, or else its error, offline or loading state. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  isPadded,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <View style={isPadded && styles.padded}>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg },
});
