export * from './account';
export * from './createPersistedStore';
export * from './houseRuleSets';
export * from './entitlements';
export * from './profile';
export * from './settings';
export * from './setups';
export * from './writeQueue';
