export * from './services';
export * from './storageItem';
