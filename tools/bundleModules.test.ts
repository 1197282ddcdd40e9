import { findNonProductionModules } from './bundleModules';

test.each(['/apps/mobile/dev/fakePurchases.ts', 'apps/server/test/fakeNotifier.ts'])(
  'reports %s',
  (modulePath) => {
    expect(findNonProductionModules([modulePath])).toEqual([modulePath]);
  },
);

test.each(['/apps/mobile/src/services/device.ts', '/node_modules/library/dev/index.js'])(
  'accepts %s',
  (modulePath) => {
    expect(findNonProductionModules([modulePath])).toEqual([]);
  },
);
