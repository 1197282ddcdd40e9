export interface Notice {
  title: string;
  description: string;
}

export interface Article extends Notice {
  sections: { heading: string; text: string }[];
}

/** The text of every web page in one language. */
export interface PageText {
  languageName: string;
  languageMenu: string;
  contact: string;
  /** Keyed by game id, and equal to the app's names. */
  gameNames: Partial<Record<string, string>>;
  invitation: {
    formatTitle: (hostName: string, gameName: string) => string;
    formatTitleWithoutHost: (gameName: string) => string;
    formatSeats: (occupiedCount: number, seatCount: number) => string;
    formatCodeLabel: (code: string) => string;
    started: string;
    startedAndOpen: string;
    openTable: string;
    openApp: string;
    installHint: string;
    storeMenu: string;
    notFound: Notice;
    rateLimited: Notice;
  };
  deletion: Notice & {
    emailLabel: string;
    sendCode: string;
    inAppHint: string;
    codeTitle: string;
    formatCodeSent: (email: string, minuteCount: number) => string;
    codeLabel: string;
    removeGames: string;
    confirm: string;
    requestNewCode: string;
    closeHint: string;
    deleted: Notice;
    noAccount: Notice;
    errors: {
      formatCodeIncorrect: (remainingCount: number) => string;
      formatRateLimited: (minuteCount: number) => string;
      codeExpired: string;
      invalidCode: string;
      invalidEmail: string;
      sendFailed: string;
    };
  };
  support: Article;
  terms: Article;
  privacy: Article;
}
