export const account = {
  title: 'Account',
  writeRefused: 'Your last change could not be saved online.',
  sessionEnded: 'You have been signed out, and now play as a guest.',
  signIn: {
    title: 'Sign in',
    heading: 'Pull up a chair',
    instructions: 'New or returning, all you need is your email. We’ll send you a code.',
    email: 'Email',
    emailPlaceholder: 'you@example.com',
    invalidEmail: 'Enter an email address, like you@example.com.',
    sendCode: 'Email me a code',
    offer: 'Add friends and play on all your devices',
    keepsSeat: 'You keep your seat at this table',
    success: 'Signed in as {{name}}',
    seatConflict:
      'This account already has a seat in a game. Sign in once that game ends, or leave this table first.',
    unavailable: {
      title: 'Sign-in unavailable',
      message: 'You can keep playing as a guest and try again later.',
      continue: 'Continue as a guest',
    },
  },
  benefits: {
    title: 'With an account',
    friends: { label: 'Play with friends', description: 'Get a friend code and send invites' },
    devices: { label: 'Switch devices', description: 'Your name and settings follow you' },
    password: { label: 'No password', description: 'Other players never see your email' },
  },
  code: {
    heading: 'Check your email',
    instructions: 'Enter the six-digit code we sent to',
    label: 'Sign-in code',
    paste: 'Paste code',
    noCodeInClipboard: 'Copy the code from the email first.',
    incorrect_zero: 'That code is not right, and no tries are left. Ask for a new code.',
    incorrect_one: 'That code is not right. 1 try left.',
    incorrect_other: 'That code is not right. {{count}} tries left.',
    help: 'No email yet?',
    resend: 'Send a new code',
    resendHint: 'Look in your spam folder too',
    resendCountdown: '{{seconds, number}} s',
    resent: 'A new code is on its way.',
    changeEmail: 'Use another email',
  },
  sync: {
    saved: 'Name and settings follow you on every device',
    pending: 'Changes waiting to sync',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'This device will play as a new guest. Sign in again any time to get everything back.',
    unsyncedMessage: 'Your latest changes have not reached your account yet, and will be lost.',
    success: 'Signed out',
  },
  deletion: {
    account: {
      label: 'Delete account',
      title: 'Delete your account?',
      message:
        'Your profile, friends, progress, collection, game drafts and online match history will be erased on every device, and you will leave your table. This cannot be undone. If you have the pass, cancel it in your store too.',
      success: 'Your account has been deleted.',
    },
    guest: {
      label: 'Delete guest profile',
      title: 'Delete your guest profile?',
      message:
        'Your name, progress, collection, game drafts and online match history will be erased, and you will leave your table. This cannot be undone. If you have the pass, cancel it in your store too.',
      success: 'Your guest profile has been deleted.',
    },
    confirm: 'Delete for good',
  },
} as const;
