import type { Language } from '@card-table/protocol';

interface InvitePushText {
  title: string;
  getBody: (senderName: string) => string;
}

/** The languages other than English are model-translated, without a native speaker's review. */
export const INVITE_PUSH_TEXT: Record<Language, InvitePushText> = {
  en: {
    title: 'Table invite',
    getBody: (name) => `${name} invites you to play. Tap to join the table.`,
  },
  fr: {
    title: 'Invitation à une table',
    getBody: (name) => `${name} vous invite à jouer. Touchez pour rejoindre.`,
  },
  it: {
    title: 'Invito al tavolo',
    getBody: (name) => `${name} ti invita a giocare. Tocca per sederti al tavolo.`,
  },
  es: {
    title: 'Invitación a una mesa',
    getBody: (name) => `${name} te invita a jugar. Toca para unirte a la mesa.`,
  },
  de: {
    title: 'Einladung an den Tisch',
    getBody: (name) => `${name} lädt dich zum Spielen ein. Tippe zum Beitreten.`,
  },
};
