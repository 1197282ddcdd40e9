import type { Language, NoticeKind } from '@card-table/protocol';

/**
 * The titles. The body is the name of the game, or the removed name. The languages other than
 * English are model-translated, without a native speaker's review.
 */
export const NOTICE_PUSH_TITLES: Record<Language, Record<NoticeKind, string>> = {
  en: {
    gameApproved: 'Your game is published',
    gameRejected: 'Your game was not approved',
    gameHidden: 'Your game was hidden',
    gameRestored: 'Your game is back',
    nameReset: 'Your name was reset',
  },
  fr: {
    gameApproved: 'Votre jeu est publié',
    gameRejected: 'Votre jeu n’a pas été accepté',
    gameHidden: 'Votre jeu a été masqué',
    gameRestored: 'Votre jeu est de retour',
    nameReset: 'Votre nom a été réinitialisé',
  },
  it: {
    gameApproved: 'Il tuo gioco è stato pubblicato',
    gameRejected: 'Il tuo gioco non è stato approvato',
    gameHidden: 'Il tuo gioco è stato nascosto',
    gameRestored: 'Il tuo gioco è di nuovo visibile',
    nameReset: 'Il tuo nome è stato reimpostato',
  },
  es: {
    gameApproved: 'Tu juego se ha publicado',
    gameRejected: 'Tu juego no se ha aprobado',
    gameHidden: 'Tu juego se ha ocultado',
    gameRestored: 'Tu juego vuelve a estar visible',
    nameReset: 'Tu nombre se ha restablecido',
  },
  de: {
    gameApproved: 'Dein Spiel ist veröffentlicht',
    gameRejected: 'Dein Spiel wurde nicht freigegeben',
    gameHidden: 'Dein Spiel wurde ausgeblendet',
    gameRestored: 'Dein Spiel ist wieder sichtbar',
    nameReset: 'Dein Name wurde zurückgesetzt',
  },
};
