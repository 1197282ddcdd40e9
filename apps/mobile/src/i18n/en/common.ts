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
  notFound: {
    title: 'Nothing here',
    message: 'This link does not lead anywhere in Card Table.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen ran into a problem. Try opening it again.',
  },
} as const;
