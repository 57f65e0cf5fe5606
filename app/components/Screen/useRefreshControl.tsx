import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { getErrorMessage, type QueryState } from '@/api';
import { useAppTheme } from '@/config';
import { useToast } from '@/store';

/** Spins for a pull only, not for the refetches that live events cause. */
export function useRefreshControl(
  query: QueryState | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useAppTheme();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery(): Promise<void> {
    setIsRefreshing(true);
    const result = await query?.refetch();
    setIsRefreshing(false);
    if (result?.error) {
      showToast(getErrorMessage(result.error));
    }
  }

  return (
    query && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => void refreshQuery()}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
