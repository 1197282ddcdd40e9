import { MAX_SEAT_COUNT } from '@card-table/engine';
import type { PageText } from './pageText';

export const en: PageText = {
  languageName: 'English',
  languageMenu: 'Language',
  contact: 'Contact',
  gameNames: {
    belote: 'Belote',
    briscola: 'Briscola',
    cheat: 'Cheat',
    coinche: 'Coinche',
    crazyEights: 'Crazy Eights',
    cribbage: 'Cribbage',
    cuckoo: 'Cuckoo',
    durak: 'Durak',
    euchre: 'Euchre',
    ginRummy: 'Gin Rummy',
    golf: 'Golf',
    hearts: 'Hearts',
    kems: 'Kems',
    ohHell: 'Oh Hell',
    president: 'President',
    rummy: 'Rummy',
    scopa: 'Scopa',
    spades: 'Spades',
    tarot: 'Tarot',
    thirtyOne: 'Thirty-One',
    tressette: 'Tressette',
    war: 'War',
  },
  invitation: {
    formatTitle: (hostName, gameName) => `${hostName} invites you to play ${gameName}`,
    formatTitleWithoutHost: (gameName) => `A friend invites you to play ${gameName}`,
    formatSeats: (occupiedCount, seatCount) => `${occupiedCount} of ${seatCount} seats taken`,
    formatCodeLabel: (code) => `Table code ${code}`,
    started: 'This match has already started',
    startedAndOpen: 'The game is under way, and you can still join',
    openTable: 'Open in Card Table',
    openApp: 'Open Card Table',
    installHint: 'New here? Install Card Table, tap Join and enter this code.',
    storeMenu: 'Get the app',
    notFound: {
      title: 'Table not found',
      description: 'It may have closed. Ask your friend for a new link.',
    },
    rateLimited: {
      title: 'Too many tries',
      description: 'Wait a minute, then open the link again.',
    },
  },
  deletion: {
    title: 'Delete your account',
    description:
      'This erases your email, profile, friends, game drafts and online match history at once, and cannot be undone.',
    emailLabel: 'Your account’s email',
    sendCode: 'Email me a code',
    inAppHint: 'You can also do this in the app’s Settings, even as a guest.',
    codeTitle: 'Check your email',
    formatCodeSent: (email, minuteCount) =>
      `We sent a code to ${email}. It expires in ${minuteCount} minutes.`,
    codeLabel: 'Six-digit code',
    removeGames: 'Also remove the games I published. Otherwise they stay up without my name.',
    confirm: 'Delete for good',
    requestNewCode: 'Ask for a new code',
    closeHint: 'You can close this page.',
    deleted: {
      title: 'Account deleted',
      description: 'Your data is erased. Thank you for playing.',
    },
    noAccount: { title: 'Nothing to delete', description: 'There is no account with this email.' },
    errors: {
      formatCodeIncorrect: (remainingCount) =>
        `That code is not right. Tries left: ${remainingCount}.`,
      formatRateLimited: (minuteCount) => `Too many attempts. Try again in ${minuteCount} min.`,
      codeExpired: 'This code no longer works. Ask for a new one.',
      invalidCode: 'Enter the six digits from the email.',
      invalidEmail: 'Enter an email address, like you@example.com.',
      sendFailed: 'We could not send the email. Please try again later.',
    },
  },
  support: {
    title: 'Help and contact',
    description: 'A question, a problem or an idea? Write to us.',
    sections: [
      {
        heading: 'A purchase is missing',
        text: 'Open the Shop and restore your purchases, with the store account that paid for them.',
      },
      {
        heading: 'The sign-in code did not arrive',
        text: 'Look in your spam folder, check the address and ask for a new code.',
      },
      {
        heading: 'A player or a game is offensive',
        text: 'Report them in the app, and a moderator will look into it. You can also block a player.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    description: 'What you buy, how to cancel, and how we expect players to behave.',
    sections: [
      {
        heading: 'Premium games',
        text: 'One payment lets you host a premium game, play it solo, quick-match it and customize it. Players who join your table need no purchase.',
      },
      {
        heading: 'The pass',
        text: `The Card Table Pass is a monthly subscription. It unlocks every premium and community game, every card back, face and mat, tables of up to ${MAX_SEAT_COUNT} players, and statistics. It renews at the price that your store shows until you cancel it in the store’s subscription settings; on the App Store, cancel at least a day before it renews. It then lasts until the end of the month you paid for.`,
      },
      {
        heading: 'Payments and refunds',
        text: 'Apple or Google takes the payment and decides on refunds, under its own terms. A refunded purchase is locked again, but never during a match. Deleting your account or the app does not cancel the pass.',
      },
      {
        heading: 'Restoring',
        text: 'A purchase belongs to one player at a time. Restore, in the Shop, moves the purchases of your store account to the player on that device.',
      },
      {
        heading: 'Fair play',
        text: 'Do not cheat, harass other players, or publish names or games that are offensive or not yours to share. You keep the rights to a game that you publish, and let us show it to other players. We review games and reports, and may hide what breaks these terms. Nothing in the app can be wagered or exchanged for money.',
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    description: 'We keep what the game needs. There is no advertising and no tracking.',
    sections: [
      {
        heading: 'What we store',
        text: 'For every player: a name, an avatar, a hash of a random device identifier, your online matches, your card designs, the games and house rules that you save, and your blocks and reports. For an account, also your email, settings, friends, invites, progress, time zone and, if you allow notifications, a push token.',
      },
      {
        heading: 'Purchases',
        text: 'We store the product, the store’s transaction identifier and its status, and ask Apple or Google whether it is valid. We never see your card or billing address.',
      },
      {
        heading: 'Your network address',
        text: 'We use it to limit abuse, such as repeated sign-in attempts or reports.',
      },
      {
        heading: 'Who sees it',
        text: 'Other players see your name, avatar, card designs, leaderboard results and published games. Friends also see when you are online. Our email provider delivers sign-in codes, and Expo, Apple and Google deliver notifications. On iOS, achievements and season scores go to Game Center if you are signed in to it. We sell nothing about you.',
      },
      {
        heading: 'The camera',
        text: 'It only scans a table’s QR code, on your device. No picture is stored or sent. On Android, Google’s scanning library may send Google technical diagnostics.',
      },
      {
        heading: 'Deleting your data',
        text: 'Delete your account or guest profile in Settings. Your data is erased at once. Your seat in other players’ match records, and the published games that you choose to leave, become anonymous.',
      },
    ],
  },
};
