import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { loadNextPage, type PagedQueryState } from '@/api';
import { sizes, useAppTheme } from '@/config';

import { TextButton } from '../TextButton';

/** Ends a list that has more pages. The button covers a page that failed to load on scroll. */
export function NextPageIndicator({ query }: { query: PagedQueryState }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  if (query.isFetching) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.indicator}
      />
    );
  }
  return <TextButton label={t('common.loadMore')} onPress={() => loadNextPage(query)} />;
}

const styles = StyleSheet.create({
  indicator: { height: sizes.touchTarget },
});
