export type * from './platformGames';
export type * from './purchaseService';
export type * from './pushService';
export * from './services';
export * from './storageItem';
