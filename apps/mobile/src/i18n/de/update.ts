export const update = {
  title: 'Aktualisiere die App',
  summary: 'Nötig für Online-Partien. Solo geht weiterhin.',
  message:
    'Für Online-Partien brauchst du die neueste Version von Card Table. Deine Spiele und dein Fortschritt sind sicher, und solo kannst du weiterspielen.',
  action: 'Update',
  openAppStore: 'App Store öffnen',
  openPlayStore: 'Google Play öffnen',
  storeFailed: 'Der Store ließ sich nicht öffnen. Such dort nach Card Table.',
};
