export type { ApiClient, TableApi } from './apiClient';
export * from './apiError';
export * from './ApiProvider';
export { retryRequest } from './backoff';
export * from './errorMessage';
export type { LiveSocket, LiveSocketListener } from './liveSocket';
export * from './randomValue';
export * from './syncProfile';
