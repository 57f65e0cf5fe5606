import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, getErrorResponse, isUnreachableError, type QueryState } from '@/api';

import { EmptyState } from '../EmptyState';
import { ListSkeleton } from '../Skeleton';

interface QueryFallbackProps {
  query: QueryState;
  /** Replaces the skeleton of rows. */
  skeleton?: ReactElement;
}

export function NotFoundState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="file-question-outline"
      tone="neutral"
      title={t('errors.notFoundTitle')}
      message={t('errors.notFoundMessage')}
    />
  );
}

/** Stands in for data that a query has not delivered: a skeleton, or the error with Retry. */
export function QueryFallback({
  query,
  skeleton = <ListSkeleton />,
}: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();

  if (!query.error) {
    return skeleton;
  }
  if (getErrorResponse(query.error)?.body.code === 'notFound') {
    return <NotFoundState />;
  }

  const isUnreachable = isUnreachableError(query.error);
  return (
    <EmptyState
      illustration={isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isUnreachable ? 'warning' : 'error'}
      title={t('errors.loadFailed')}
      message={isUnreachable ? t('errors.checkConnection') : getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch, isLoading: query.isFetching }}
    />
  );
}
