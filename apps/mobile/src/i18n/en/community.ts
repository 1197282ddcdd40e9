export const community = {
  segments: { label: 'Kind of game', classic: 'Classic', community: 'Community' },
  search: 'Search community games',
  create: {
    title: 'Make your own game',
    message: 'Give any game your own twist, then share it here.',
  },
  anonymous: 'Former player',
  badges: { new: 'New', own: 'Yours' },
  change: '{{label}}: {{value}}',
  cardLabel: '{{name}}, by {{author}}, based on {{base}}, {{range}} players',
  loadMoreFailed: 'Could not load more.',
  empty: {
    title: 'Be the first',
    message: 'No one has published a game yet. Make one and share it here.',
    action: 'Make a game',
  },
  noResults: {
    title: 'No games found',
    message: 'No community game has that name.',
    action: 'Show all games',
  },
  report: {
    title: 'Report {{name}}',
    subtitle: 'The author is not told who reported it.',
    reported: 'You have reported {{name}}',
    reasons: {
      offensive: 'Offensive',
      broken: 'Does not work',
      copyright: 'Copies someone’s work',
      other: 'Something else',
    },
    sent: 'Thank you for telling us. A moderator will look at {{name}}.',
  },
  deletion: {
    label_one: 'Remove my published game',
    label_other: 'Remove my {{count}} published games',
    description: 'Otherwise what you published stays up, without your name.',
  },
  notices: {
    unreadLabel_one: 'Inbox, 1 new message',
    unreadLabel_other: 'Inbox, {{count}} new messages',
    dismissLabel: 'Dismiss the message about {{name}}',
    reason: 'Moderator’s note',
    view: 'View',
    gameApproved: {
      title: '{{name}} is published',
      message: 'Everyone can now find it in the Community tab.',
      action: 'Open game',
    },
    gameRejected: {
      title: '{{name}} was not approved',
      message: 'You can change it and submit it again.',
      action: 'Edit game',
    },
    gameHidden: {
      title: '{{name}} was hidden',
      message: 'It left the Community tab after reports. You can change it and submit it again.',
      action: 'Open My games',
    },
    gameRestored: {
      title: '{{name}} is back',
      message: 'A moderator checked it and returned it to the Community tab.',
      action: 'Open game',
    },
    nameReset: {
      title: 'Your name was reset',
      message:
        'A moderator agreed with reports about you and removed the name “{{name}}”. Please keep it friendly at the table.',
      action: 'Choose a name',
    },
  },
} as const;
