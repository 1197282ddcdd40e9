export * from './AccessBadge';
export * from './AccessGate';
export * from './PassNote';
export * from './shopNavigation';
export * from './useEntitlements';
