export * from './cosmetics';
export * from './displayName';
export * from './errors';
export type * from './http';
export * from './limits';
export * from './live';
export type * from './match';
export * from './table';
export * from './tableCode';
