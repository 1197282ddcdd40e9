import { MAX_SEAT_COUNT } from '@card-table/engine';

export interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; text: string }[];
}

export const TERMS: LegalDocument = {
  title: 'Terms of use',
  summary: 'What you buy, how to cancel, and how we expect players to behave.',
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
};

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy policy',
  summary: 'We keep what the game needs. There is no advertising and no tracking.',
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
      text: 'It only scans a table’s QR code, on your device. No picture is stored or sent.',
    },
    {
      heading: 'Deleting your data',
      text: 'Delete your account or guest profile in Settings. Your data is erased at once. Your seat in other players’ match records, and the published games that you choose to leave, become anonymous.',
    },
  ],
};
