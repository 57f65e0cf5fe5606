import { t } from 'i18next';

import type { ErrorBody } from './generated';

/** The error of every endpoint: the server's own answer, or the lack of one. */
export type ApiError =
  { kind: 'unreachable' } | { kind: 'response'; status: number; body: ErrorBody };

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'kind' in error;
}

export function isUnreachableError(error: unknown): boolean {
  return isApiError(error) && error.kind === 'unreachable';
}

export function getErrorResponse(error: unknown): { status: number; body: ErrorBody } | undefined {
  return isApiError(error) && error.kind === 'response' ? error : undefined;
}

export function getErrorMessage(error: unknown): string {
  if (isUnreachableError(error)) {
    return t('errors.needsConnection');
  }
  return getErrorResponse(error)?.body.message ?? t('errors.unexpected');
}
