export const common = {
  appName: 'Card Table',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  save: 'Save',
  retry: 'Retry',
  loading: 'Loading',
  on: 'On',
  off: 'Off',
  goHome: 'Go to Home',
  saveFailed: 'Your changes could not be saved on this device.',
  retryAfter: {
    seconds_one: 'Too many attempts. Try again in 1 second.',
    seconds_other: 'Too many attempts. Try again in {{count}} seconds.',
    minutes_one: 'Too many attempts. Try again in 1 minute.',
    minutes_other: 'Too many attempts. Try again in {{count}} minutes.',
  },
  notFound: {
    title: 'Nothing here',
    message: 'This link does not lead anywhere in Card Table.',
  },
  matchCrash: {
    message: 'The table ran into a problem, but your match is safe.',
    retry: 'Back to the match',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen ran into a problem. Try opening it again.',
  },
} as const;
