export const update = {
  title: 'Update the app',
  summary: 'Online play needs it. Solo games still work.',
  message:
    'Online play needs the latest version of Card Table. Your games and progress are safe, and you can still play solo.',
  action: 'Update',
  openAppStore: 'Open the App Store',
  openPlayStore: 'Open Google Play',
  storeFailed: 'The store did not open. Search there for Card Table.',
} as const;
