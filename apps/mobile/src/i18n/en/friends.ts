export const friends = {
  title: 'Friends',
  online: 'Online',
  offline: 'Offline',
  record: {
    score: '{{winCount}} – {{lossCount}}',
    label: 'won {{winCount}}, lost {{lossCount}}',
  },
} as const;
