import {
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';

import type { Services } from '@/services';
import { recordServerResponse, recordServerUnreachable } from '@/store/syncStatusSlice';
import { endSession, selectToken, type SessionRootState } from '@/store/sessionSlice';

import type { ApiError } from './errors';
import type { ErrorBody } from './generated';

const REQUEST_TIMEOUT_MS = 10_000;
// Half a megabyte needs most of this on a slow mobile connection.
const LARGE_TRANSFER_TIMEOUT_MS = 90_000;
const GATEWAY_STATUSES = [502, 503, 504];

function isErrorBody(data: unknown): data is ErrorBody {
  return typeof data === 'object' && data !== null && 'code' in data && 'message' in data;
}

/** An answer from a proxy or a captive portal is not the server's, so it counts as unreachable. */
function convertError({ status, data }: FetchBaseQueryError): ApiError {
  if (typeof status === 'number' && !GATEWAY_STATUSES.includes(status) && isErrorBody(data)) {
    return { kind: 'response', status, body: data };
  }
  return { kind: 'unreachable' };
}

function serializeParams(params: Record<string, unknown>): string {
  const entries = Object.entries(params)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]): [string, string] => [name, String(value)]);
  return new URLSearchParams(entries).toString();
}

type ApiBaseQuery = BaseQueryFn<FetchArgs, unknown, ApiError, { isLargeTransfer?: boolean }>;

export const baseQuery: ApiBaseQuery = async (args, api, extraOptions) => {
  const { services } = api.extra as { services: Services };
  const getToken = (): string | undefined => selectToken(api.getState() as SessionRootState);
  const token = getToken();

  const sendRequest = fetchBaseQuery({
    baseUrl: services.serverUrl,
    timeout: extraOptions?.isLargeTransfer ? LARGE_TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    paramsSerializer: serializeParams,
  });
  const result = await sendRequest(args, api, {});
  const error = result.error && convertError(result.error);

  if (error?.kind !== 'unreachable') {
    const serverTime = Date.parse(result.meta?.response?.headers.get('Date') ?? '');
    api.dispatch(recordServerResponse({ clockOffsetMs: serverTime - Date.now() }));
  } else if (!api.signal.aborted) {
    api.dispatch(recordServerUnreachable());
  }
  // A late 401 for an earlier token must not end the current session.
  if (error?.kind === 'response' && error.status === 401 && token && token === getToken()) {
    api.dispatch(endSession('expired'));
  }
  return error ? { error } : { data: result.data };
};
