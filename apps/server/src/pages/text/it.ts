// Model-translated, without a native speaker's review.
import { MAX_SEAT_COUNT } from '@card-table/engine';
import type { PageText } from './pageText';

export const it: PageText = {
  languageName: 'Italiano',
  languageMenu: 'Lingua',
  contact: 'Contatti',
  gameNames: {
    belote: 'Belote',
    briscola: 'Briscola',
    cheat: 'Dubito',
    coinche: 'Coinche',
    crazyEights: 'Otto matto',
    cribbage: 'Cribbage',
    cuckoo: 'Cucù',
    durak: 'Durak',
    euchre: 'Euchre',
    ginRummy: 'Gin Rummy',
    golf: 'Golf',
    hearts: 'Hearts',
    kems: 'Kems',
    ohHell: 'Oh Hell',
    president: 'Presidente',
    rummy: 'Ramino',
    scopa: 'Scopa',
    spades: 'Spades',
    tarot: 'Tarocchi',
    thirtyOne: 'Trentuno',
    tressette: 'Tressette',
    war: 'Guerra',
  },
  invitation: {
    formatTitle: (hostName, gameName) => `${hostName} ti invita a giocare a ${gameName}`,
    formatTitleWithoutHost: (gameName) => `Hai un invito a giocare a ${gameName}`,
    formatSeats: (occupiedCount, seatCount) => `Posti occupati: ${occupiedCount} su ${seatCount}`,
    formatCodeLabel: (code) => `Codice del tavolo ${code}`,
    started: 'Questa partita è già iniziata',
    startedAndOpen: 'La partita è in corso, ma puoi ancora unirti',
    openTable: 'Apri in Card Table',
    openApp: 'Apri Card Table',
    installHint: 'È la prima volta? Installa Card Table, tocca Unisciti e inserisci questo codice.',
    storeMenu: 'Scarica l’app',
    notFound: {
      title: 'Tavolo non trovato',
      description: 'Forse è stato chiuso. Chiedi un nuovo link.',
    },
    rateLimited: {
      title: 'Troppi tentativi',
      description: 'Aspetta un minuto, poi riapri il link.',
    },
  },
  deletion: {
    title: 'Elimina il tuo account',
    description:
      'Email, profilo, amici, bozze di giochi e cronologia delle partite online vengono cancellati subito e per sempre.',
    emailLabel: 'Email del tuo account',
    sendCode: 'Inviami un codice',
    inAppHint: 'Puoi farlo anche dalle Impostazioni dell’app, persino come ospite.',
    codeTitle: 'Controlla l’email',
    formatCodeSent: (email, minuteCount) =>
      `Abbiamo inviato un codice a ${email}. Scade tra ${minuteCount} minuti.`,
    codeLabel: 'Codice di sei cifre',
    removeGames:
      'Rimuovi anche i giochi che ho pubblicato. Altrimenti restano disponibili senza il mio nome.',
    confirm: 'Elimina per sempre',
    requestNewCode: 'Chiedi un nuovo codice',
    closeHint: 'Puoi chiudere questa pagina.',
    deleted: {
      title: 'Account eliminato',
      description: 'I tuoi dati sono stati cancellati. Grazie per aver giocato.',
    },
    noAccount: {
      title: 'Niente da eliminare',
      description: 'Non esiste un account con questa email.',
    },
    errors: {
      formatCodeIncorrect: (remainingCount) =>
        `Il codice non è corretto. Tentativi rimasti: ${remainingCount}.`,
      formatRateLimited: (minuteCount) => `Troppi tentativi. Riprova tra ${minuteCount} min.`,
      codeExpired: 'Questo codice non è più valido. Chiedine uno nuovo.',
      invalidCode: 'Inserisci le sei cifre ricevute via email.',
      invalidEmail: 'Inserisci un indirizzo email, come tu@example.com.',
      sendFailed: 'Non siamo riusciti a inviare l’email. Riprova più tardi.',
    },
  },
  support: {
    title: 'Aiuto e contatti',
    description: 'Una domanda, un problema o un’idea? Scrivici.',
    sections: [
      {
        heading: 'Manca un acquisto',
        text: 'Apri il Negozio e ripristina gli acquisti, con l’account dello store che li ha pagati.',
      },
      {
        heading: 'Il codice di accesso non arriva',
        text: 'Guarda nella posta indesiderata, controlla l’indirizzo e chiedi un nuovo codice.',
      },
      {
        heading: 'Un giocatore o un gioco è offensivo',
        text: 'Segnalalo nell’app e un moderatore se ne occuperà. Puoi anche bloccare un giocatore.',
      },
    ],
  },
  terms: {
    title: 'Termini d’uso',
    description: 'Che cosa acquisti, come disdire e che cosa ci aspettiamo da chi gioca.',
    sections: [
      {
        heading: 'Giochi premium',
        text: 'Con un solo pagamento puoi aprire tavoli di un gioco premium, giocarci in singolo o in partita rapida e personalizzarlo. Chi si unisce al tuo tavolo non deve acquistare nulla.',
      },
      {
        heading: 'Il pass',
        text: `Il Card Table Pass è un abbonamento mensile. Sblocca tutti i giochi premium e della community, tutti i dorsi, i fronti e i tappeti, i tavoli fino a ${MAX_SEAT_COUNT} giocatori e le statistiche. Si rinnova al prezzo indicato dal tuo store finché non lo disdici nelle impostazioni degli abbonamenti dello store; sull’App Store, disdici almeno un giorno prima del rinnovo. Resta poi attivo fino alla fine del mese pagato.`,
      },
      {
        heading: 'Pagamenti e rimborsi',
        text: 'Apple o Google incassa il pagamento e decide sui rimborsi, secondo le proprie condizioni. Un acquisto rimborsato torna bloccato, ma mai durante una partita. Eliminare l’account o l’app non disdice il pass.',
      },
      {
        heading: 'Ripristino',
        text: 'Un acquisto appartiene a un solo giocatore alla volta. Ripristina, nel Negozio, trasferisce gli acquisti del tuo account dello store al giocatore di quel dispositivo.',
      },
      {
        heading: 'Gioco corretto',
        text: 'Non barare, non molestare gli altri e non pubblicare nomi o giochi offensivi o che non hai il diritto di condividere. Conservi i diritti su un gioco che pubblichi e ci autorizzi a mostrarlo agli altri giocatori. Esaminiamo giochi e segnalazioni e possiamo nascondere ciò che viola questi termini. Nulla nell’app può essere scommesso o scambiato con denaro.',
      },
    ],
  },
  privacy: {
    title: 'Informativa sulla privacy',
    description: 'Conserviamo ciò che serve al gioco. Niente pubblicità e nessun tracciamento.',
    sections: [
      {
        heading: 'Che cosa conserviamo',
        text: 'Per ogni giocatore: un nome, un avatar, l’hash di un identificativo casuale del dispositivo, le partite online, gli stili delle carte, i giochi e le regole della casa che salvi, i blocchi e le segnalazioni. Per un account, anche email, impostazioni, amici, inviti, progressi, fuso orario e, se consenti le notifiche, un token di notifica.',
      },
      {
        heading: 'Acquisti',
        text: 'Conserviamo il prodotto, l’identificativo della transazione dello store e il suo stato, e chiediamo ad Apple o Google se è valido. Non vediamo mai la tua carta di pagamento né l’indirizzo di fatturazione.',
      },
      {
        heading: 'Il tuo indirizzo di rete',
        text: 'Lo usiamo per limitare gli abusi, come tentativi di accesso o segnalazioni ripetuti.',
      },
      {
        heading: 'Chi vede i dati',
        text: 'Gli altri giocatori vedono il tuo nome, l’avatar, gli stili delle carte, i risultati in classifica e i giochi pubblicati. Gli amici vedono anche quando sei online. Il nostro fornitore di email recapita i codici di accesso, mentre Expo, Apple e Google recapitano le notifiche. Su iOS, obiettivi e punteggi stagionali vanno a Game Center se hai effettuato l’accesso. Non vendiamo nessun tuo dato.',
      },
      {
        heading: 'La fotocamera',
        text: 'Serve solo a leggere il codice QR di un tavolo, sul tuo dispositivo. Nessuna immagine viene salvata o inviata. Su Android, la libreria di scansione di Google può inviare a Google dati di diagnostica tecnica.',
      },
      {
        heading: 'Cancellare i tuoi dati',
        text: 'Elimina l’account o il profilo ospite dalle Impostazioni. I tuoi dati vengono cancellati subito. Il tuo posto nelle partite degli altri giocatori, e i giochi pubblicati che scegli di lasciare, diventano anonimi.',
      },
    ],
  },
};
