export { ApiError, isApiError, type ApiErrorCode } from './ApiError';
export {
  createApiClient,
  fetchUpload,
  getData,
  REQUEST_TIMEOUT_MS,
  type ApiClient,
} from './client';
export { configureQueryManagers, useIsOnline } from './connectivity';
export { ApiContext, useApi, useApiUrl } from './context';
export { getErrorMessage, useErrorMessage } from './errorMessage';
export {
  getCommitteeKey,
  getSummaryKey,
  invalidateCommittee,
  invalidateSummaries,
} from './queryKeys';
export { saveQueryCache } from './queryPersister';
export type * from './schema';
export { useVisibleQuery } from './useVisibleQuery';
