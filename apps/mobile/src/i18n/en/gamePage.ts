export const gamePage = {
  sections: { label: 'About this game', overview: 'Overview', rules: 'Rules', tips: 'Tips' },
  appHandles: 'The app handles',
  leftToYou: 'Left to you at the table',
  createTable: 'Create table',
  playSolo: 'Play solo',
} as const;
