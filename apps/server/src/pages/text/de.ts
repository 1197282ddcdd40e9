// Model-translated, without a native speaker's review.
import { MAX_SEAT_COUNT } from '@card-table/engine';
import type { PageText } from './pageText';

export const de: PageText = {
  languageName: 'Deutsch',
  languageMenu: 'Sprache',
  contact: 'Kontakt',
  gameNames: {
    belote: 'Belote',
    briscola: 'Briscola',
    cheat: 'Mogeln',
    coinche: 'Coinche',
    crazyEights: 'Crazy Eights',
    cribbage: 'Cribbage',
    cuckoo: 'Kuckuck',
    durak: 'Durak',
    euchre: 'Euchre',
    ginRummy: 'Gin Rommé',
    golf: 'Golf',
    hearts: 'Hearts',
    kems: 'Kems',
    ohHell: 'Stiche-Raten',
    president: 'Präsident',
    rummy: 'Rommé',
    scopa: 'Scopa',
    spades: 'Spades',
    tarot: 'Tarot',
    thirtyOne: 'Schwimmen',
    tressette: 'Tressette',
    war: 'Krieg',
  },
  invitation: {
    formatTitle: (hostName, gameName) => `${hostName} lädt dich zu ${gameName} ein`,
    formatTitleWithoutHost: (gameName) => `Du bist zu ${gameName} eingeladen`,
    formatSeats: (occupiedCount, seatCount) => `${occupiedCount} von ${seatCount} Plätzen besetzt`,
    formatCodeLabel: (code) => `Tischcode ${code}`,
    started: 'Diese Partie hat schon begonnen',
    startedAndOpen: 'Die Partie läuft, und du kannst noch dazukommen',
    openTable: 'In Card Table öffnen',
    openApp: 'Card Table öffnen',
    installHint: 'Neu hier? Installiere Card Table, tippe auf „Beitreten“ und gib diesen Code ein.',
    storeMenu: 'App laden',
    notFound: {
      title: 'Tisch nicht gefunden',
      description: 'Vielleicht wurde er geschlossen. Bitte um einen neuen Link.',
    },
    rateLimited: {
      title: 'Zu viele Versuche',
      description: 'Warte eine Minute und öffne den Link dann noch einmal.',
    },
  },
  deletion: {
    title: 'Dein Konto löschen',
    description:
      'E-Mail-Adresse, Profil, Freunde, Spielentwürfe und dein Online-Verlauf werden sofort und endgültig gelöscht.',
    emailLabel: 'E-Mail-Adresse deines Kontos',
    sendCode: 'Code senden',
    inAppHint: 'Das geht auch in den Einstellungen der App, sogar als Gast.',
    codeTitle: 'Sieh in dein Postfach',
    formatCodeSent: (email, minuteCount) =>
      `Wir haben einen Code an ${email} geschickt. Er läuft in ${minuteCount} Minuten ab.`,
    codeLabel: 'Sechsstelliger Code',
    removeGames:
      'Auch meine veröffentlichten Spiele entfernen. Sonst bleiben sie ohne meinen Namen online.',
    confirm: 'Endgültig löschen',
    requestNewCode: 'Neuen Code anfordern',
    closeHint: 'Du kannst diese Seite schließen.',
    deleted: {
      title: 'Konto gelöscht',
      description: 'Deine Daten sind gelöscht. Danke fürs Mitspielen.',
    },
    noAccount: {
      title: 'Nichts zu löschen',
      description: 'Zu dieser E-Mail-Adresse gibt es kein Konto.',
    },
    errors: {
      formatCodeIncorrect: (remainingCount) =>
        `Der Code stimmt nicht. Verbleibende Versuche: ${remainingCount}.`,
      formatRateLimited: (minuteCount) =>
        `Zu viele Versuche. Probier es in ${minuteCount} Min. wieder.`,
      codeExpired: 'Dieser Code gilt nicht mehr. Fordere einen neuen an.',
      invalidCode: 'Gib die sechs Ziffern aus der E-Mail ein.',
      invalidEmail: 'Gib eine E-Mail-Adresse ein, etwa du@example.com.',
      sendFailed: 'Die E-Mail ließ sich nicht senden. Probier es später noch einmal.',
    },
  },
  support: {
    title: 'Hilfe und Kontakt',
    description: 'Eine Frage, ein Problem oder eine Idee? Schreib uns.',
    sections: [
      {
        heading: 'Ein Kauf fehlt',
        text: 'Öffne den Shop und stelle deine Käufe wieder her, mit dem Store-Konto, das sie bezahlt hat.',
      },
      {
        heading: 'Der Anmeldecode kommt nicht an',
        text: 'Sieh im Spam-Ordner nach, prüfe die Adresse und fordere einen neuen Code an.',
      },
      {
        heading: 'Jemand oder ein Spiel ist anstößig',
        text: 'Melde es in der App, dann kümmert sich die Moderation darum. Du kannst Personen auch blockieren.',
      },
    ],
  },
  terms: {
    title: 'Nutzungs\u00ADbedingungen',
    description: 'Was du kaufst, wie du kündigst und was wir von allen am Tisch erwarten.',
    sections: [
      {
        heading: 'Premium-Spiele',
        text: 'Mit einer einmaligen Zahlung kannst du Tische für ein Premium-Spiel eröffnen, es solo oder als Sofortspiel spielen und anpassen. Wer deinem Tisch beitritt, muss nichts kaufen.',
      },
      {
        heading: 'Der Pass',
        text: `Der Card Table Pass ist ein Monatsabo. Er schaltet alle Premium- und Community-Spiele, alle Kartenrücken, Kartenbilder und Matten, Tische für bis zu ${MAX_SEAT_COUNT} Personen und die Statistiken frei. Er verlängert sich zu dem Preis, den dein Store anzeigt, bis du ihn in den Abo-Einstellungen des Stores kündigst; im App Store mindestens einen Tag vor der Verlängerung. Er gilt dann bis zum Ende des bezahlten Monats.`,
      },
      {
        heading: 'Zahlungen und Erstattungen',
        text: 'Apple oder Google wickelt die Zahlung ab und entscheidet nach eigenen Bedingungen über Erstattungen. Ein erstatteter Kauf wird wieder gesperrt, aber nie während einer Partie. Wenn du dein Konto oder die App löschst, ist der Pass damit nicht gekündigt.',
      },
      {
        heading: 'Käufe wiederherstellen',
        text: 'Ein Kauf gehört immer nur zu einem Profil. Das Wiederherstellen im Shop überträgt die Käufe deines Store-Kontos auf das Profil dieses Geräts.',
      },
      {
        heading: 'Fair Play',
        text: 'Betrüge nicht, belästige niemanden und veröffentliche keine Namen oder Spiele, die anstößig sind oder die du nicht teilen darfst. Du behältst die Rechte an einem Spiel, das du veröffentlichst, und erlaubst uns, es anderen zu zeigen. Wir prüfen Spiele und Meldungen und können ausblenden, was gegen diese Bedingungen verstößt. Nichts in der App lässt sich als Wetteinsatz nutzen oder gegen Geld tauschen.',
      },
    ],
  },
  privacy: {
    title: 'Datenschutz\u00ADerklärung',
    description: 'Wir speichern, was das Spiel braucht. Es gibt keine Werbung und kein Tracking.',
    sections: [
      {
        heading: 'Was wir speichern',
        text: 'Von allen, die spielen: einen Namen, einen Avatar, den Hash einer zufälligen Gerätekennung, deine Online-Partien, deine Kartendesigns, deine gespeicherten Spiele und Hausregeln sowie deine Blockierungen und Meldungen. Bei einem Konto außerdem E-Mail-Adresse, Einstellungen, Freunde, Einladungen, Fortschritt, Zeitzone und, wenn du Mitteilungen erlaubst, ein Push-Token.',
      },
      {
        heading: 'Käufe',
        text: 'Wir speichern das Produkt, die Transaktionskennung des Stores und ihren Status und fragen Apple oder Google, ob sie gültig ist. Deine Zahlungskarte oder Rechnungsadresse sehen wir nie.',
      },
      {
        heading: 'Deine Netzwerkadresse',
        text: 'Wir nutzen sie, um Missbrauch zu begrenzen, etwa wiederholte Anmeldeversuche oder Meldungen.',
      },
      {
        heading: 'Wer was sieht',
        text: 'Andere sehen deinen Namen, deinen Avatar, deine Kartendesigns, deine Ranglistenergebnisse und deine veröffentlichten Spiele. Freunde sehen auch, wann du online bist. Unser E-Mail-Anbieter stellt Anmeldecodes zu, Expo, Apple und Google stellen Mitteilungen zu. Unter iOS gehen Erfolge und Saisonpunkte an Game Center, wenn du dort angemeldet bist. Wir verkaufen keine Daten über dich.',
      },
      {
        heading: 'Die Kamera',
        text: 'Sie liest nur den QR-Code eines Tisches, auf deinem Gerät. Kein Bild wird gespeichert oder gesendet. Unter Android kann Googles Scan-Bibliothek technische Diagnosedaten an Google senden.',
      },
      {
        heading: 'Deine Daten löschen',
        text: 'Lösche dein Konto oder Gastprofil in den Einstellungen. Deine Daten werden sofort gelöscht. Dein Platz in den Partien anderer und die veröffentlichten Spiele, die du online lässt, werden anonym.',
      },
    ],
  },
};
