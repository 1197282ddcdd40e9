export const moderation = {
  title: 'Moderation',
  entry: 'Review games and reports',
  restricted: {
    title: 'For moderators only',
    message: 'This account cannot review games or reports.',
  },
  tabsLabel: 'Queue',
  refresh: 'Check again',
  queues: {
    reviews: {
      tab: 'Review',
      subtitle: 'Submitted games, oldest first',
      emptyTitle: 'All caught up',
      emptyMessage: 'No game is waiting for review.',
    },
    'game-reports': {
      tab: 'Games',
      subtitle: 'Reported games, oldest first',
      emptyTitle: 'No reported games',
      emptyMessage: 'Games that players report show up here.',
    },
    'player-reports': {
      tab: 'Players',
      subtitle: 'Reported players, oldest first',
      emptyTitle: 'No reported players',
      emptyMessage: 'Players whom others report show up here.',
    },
    'hidden-games': {
      tab: 'Hidden',
      subtitle: 'Hidden games, newest first',
      emptyTitle: 'Nothing is hidden',
      emptyMessage: 'Hidden games show up here, ready to be restored.',
    },
  },
  statuses: { update: 'Update', published: 'Published', hidden: 'Hidden' },
  reportCount_one: '1 report',
  reportCount_other: '{{count}} reports',
  earlierReports_one: 'And 1 earlier report',
  earlierReports_other: 'And {{count}} earlier reports',
  reportedAs: 'Reported as “{{name}}”',
  ownGame: 'This is your game, so another moderator decides.',
  ownReports: 'These reports are about you, so another moderator decides.',
  game: {
    title: 'Review',
    subtitle: 'Version {{version, number}}',
    notes: 'The author’s notes',
    tips: 'The author’s tips',
    testPlay: 'Test play',
    goneTitle: 'No longer in the queue',
    goneMessage: 'The author changed this game, or another moderator got here first.',
    back: 'Back to the queue',
  },
  decisions: {
    approve: {
      label: 'Approve',
      accessibilityLabel: 'Approve {{name}}',
      success: '{{name}} is published',
    },
    reject: {
      label: 'Reject',
      accessibilityLabel: 'Reject {{name}}',
      success: '{{name}} was rejected',
    },
    hide: { label: 'Hide', accessibilityLabel: 'Hide {{name}}', success: '{{name}} is hidden' },
    dismiss: {
      label: 'Dismiss',
      accessibilityLabel: 'Dismiss the reports about {{name}}',
      success: 'Reports about {{name}} dismissed',
    },
    restore: {
      label: 'Restore',
      accessibilityLabel: 'Restore {{name}}',
      success: '{{name}} is back in the Community tab',
    },
  },
  hideGame: {
    title: 'Hide {{name}}?',
    message: 'It stays out of the Community tab until a moderator restores it. The author is told.',
    confirm: 'Hide game',
  },
  hidePlayer: {
    title: 'Hide the name {{name}}?',
    message: 'The player gets a neutral name and a warning, and cannot use this name again.',
    confirm: 'Hide name',
    success: 'The name {{name}} was replaced',
  },
  reject: {
    subtitle: 'The author reads your reason, and can submit again.',
    field: 'Reason',
    submit: 'Send rejection',
    suggestions: {
      offensive: {
        label: 'Offensive text',
        text: 'The name, notes or tips are not suitable for everyone.',
      },
      unchanged: {
        label: 'Too close to the base',
        text: 'It plays almost the same as the game it is based on. Give it a twist of its own.',
      },
      broken: {
        label: 'Does not play well',
        text: 'The test play showed that these rules do not make a fair game.',
      },
      copyright: {
        label: 'Someone else’s work',
        text: 'It uses a name or text that belongs to someone else.',
      },
    },
    discard: {
      title: 'Discard this reason?',
      message: 'The game stays in the queue, and your text will be lost.',
    },
  },
} as const;
