export * from './tableNavigation';
export * from './useActiveTable';
export * from './useCreateTable';
export * from './useTakeSeat';
