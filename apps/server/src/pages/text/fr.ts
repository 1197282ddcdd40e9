// Model-translated, without a native speaker's review.
import { MAX_SEAT_COUNT } from '@card-table/engine';
import type { PageText } from './pageText';

export const fr: PageText = {
  languageName: 'Français',
  languageMenu: 'Langue',
  contact: 'Contact',
  gameNames: {
    belote: 'Belote',
    briscola: 'Briscola',
    cheat: 'Menteur',
    coinche: 'Coinche',
    crazyEights: 'Huit américain',
    cribbage: 'Cribbage',
    cuckoo: 'Coucou',
    durak: 'Durak',
    euchre: 'Euchre',
    ginRummy: 'Gin Rami',
    golf: 'Golf',
    hearts: 'Dame de pique',
    kems: 'Kems',
    ohHell: 'Ascenseur',
    president: 'Président',
    rummy: 'Rami',
    scopa: 'Scopa',
    spades: 'Atout pique',
    tarot: 'Tarot',
    thirtyOne: 'Trente et un',
    tressette: 'Tressette',
    war: 'Bataille',
  },
  invitation: {
    formatTitle: (hostName, gameName) => `${hostName} vous invite à jouer\u00A0: ${gameName}`,
    formatTitleWithoutHost: (gameName) => `On vous invite à jouer\u00A0: ${gameName}`,
    formatSeats: (occupiedCount, seatCount) =>
      `Places occupées\u00A0: ${occupiedCount} sur ${seatCount}`,
    formatCodeLabel: (code) => `Code de la table ${code}`,
    started: 'Cette partie a déjà commencé',
    startedAndOpen: 'La partie est en cours, et vous pouvez encore la rejoindre',
    openTable: 'Ouvrir dans Card Table',
    openApp: 'Ouvrir Card Table',
    installHint:
      'Première visite\u00A0? Installez Card Table, touchez Rejoindre et saisissez ce code.',
    storeMenu: 'Télécharger l’appli',
    notFound: {
      title: 'Table introuvable',
      description: 'Elle est peut-être fermée. Demandez un nouveau lien.',
    },
    rateLimited: {
      title: 'Trop de tentatives',
      description: 'Patientez une minute, puis rouvrez le lien.',
    },
  },
  deletion: {
    title: 'Supprimer votre compte',
    description:
      'Votre e-mail, votre profil, vos amis, vos brouillons de jeux et votre historique en ligne seront effacés aussitôt, et définitivement.',
    emailLabel: 'E-mail de votre compte',
    sendCode: 'Recevoir un code',
    inAppHint: 'Vous pouvez aussi le faire dans les Réglages de l’appli, même en tant qu’invité.',
    codeTitle: 'Consultez vos e-mails',
    formatCodeSent: (email, minuteCount) =>
      `Nous avons envoyé un code à ${email}. Il expire dans ${minuteCount} minutes.`,
    codeLabel: 'Code à six chiffres',
    removeGames:
      'Retirer aussi les jeux que j’ai publiés. Sinon, ils restent en ligne sans mon nom.',
    confirm: 'Supprimer définitivement',
    requestNewCode: 'Demander un nouveau code',
    closeHint: 'Vous pouvez fermer cette page.',
    deleted: {
      title: 'Compte supprimé',
      description: 'Vos données sont effacées. Merci d’avoir joué.',
    },
    noAccount: {
      title: 'Rien à supprimer',
      description: 'Aucun compte ne correspond à cet e-mail.',
    },
    errors: {
      formatCodeIncorrect: (remainingCount) =>
        `Ce code est incorrect. Essais restants\u00A0: ${remainingCount}.`,
      formatRateLimited: (minuteCount) => `Trop de tentatives. Réessayez dans ${minuteCount} min.`,
      codeExpired: 'Ce code n’est plus valable. Demandez-en un nouveau.',
      invalidCode: 'Saisissez les six chiffres reçus par e-mail.',
      invalidEmail: 'Saisissez une adresse e-mail, comme vous@example.com.',
      sendFailed: 'L’e-mail n’a pas pu être envoyé. Réessayez plus tard.',
    },
  },
  support: {
    title: 'Aide et contact',
    description: 'Une question, un problème, une idée\u00A0? Écrivez-nous.',
    sections: [
      {
        heading: 'Un achat a disparu',
        text: 'Ouvrez la Boutique et restaurez vos achats, avec le compte Apple ou Google qui les a payés.',
      },
      {
        heading: 'Le code de connexion n’arrive pas',
        text: 'Regardez dans vos indésirables, vérifiez l’adresse et demandez un nouveau code.',
      },
      {
        heading: 'Un joueur ou un jeu est offensant',
        text: 'Signalez-le dans l’appli, et un modérateur s’en occupera. Vous pouvez aussi bloquer un joueur.',
      },
    ],
  },
  terms: {
    title: 'Conditions d’utilisation',
    description: 'Ce que vous achetez, comment résilier, et ce que nous attendons des joueurs.',
    sections: [
      {
        heading: 'Jeux premium',
        text: 'Un paiement unique vous permet d’ouvrir une table d’un jeu premium, d’y jouer en solo ou en partie rapide et de le personnaliser. Les joueurs qui rejoignent votre table n’ont rien à acheter.',
      },
      {
        heading: 'Le pass',
        text: `Le Pass Card Table est un abonnement mensuel. Il débloque tous les jeux premium et de la communauté, tous les dos, faces et tapis, les tables jusqu’à ${MAX_SEAT_COUNT} joueurs et les statistiques. Il se renouvelle au prix affiché par votre store jusqu’à sa résiliation dans les réglages d’abonnement du store\u00A0; sur l’App Store, résiliez au moins un jour avant le renouvellement. Il reste alors actif jusqu’à la fin du mois payé.`,
      },
      {
        heading: 'Paiements et remboursements',
        text: 'Apple ou Google encaisse le paiement et décide des remboursements, selon ses propres conditions. Un achat remboursé est de nouveau verrouillé, mais jamais pendant une partie. Supprimer votre compte ou l’appli ne résilie pas le pass.',
      },
      {
        heading: 'Restauration',
        text: 'Un achat appartient à un seul joueur à la fois. Restaurer, dans la Boutique, transfère les achats de votre compte Apple ou Google au joueur de cet appareil.',
      },
      {
        heading: 'Fair-play',
        text: 'Ne trichez pas, ne harcelez personne et ne publiez ni noms ni jeux offensants ou que vous n’avez pas le droit de partager. Vous conservez vos droits sur un jeu que vous publiez, et nous autorisez à le montrer aux autres joueurs. Nous examinons les jeux et les signalements, et pouvons masquer ce qui enfreint ces conditions. Rien dans l’appli ne peut être misé ni échangé contre de l’argent.',
      },
    ],
  },
  privacy: {
    title: 'Politique de confidentialité',
    description: 'Nous conservons ce dont le jeu a besoin. Il n’y a ni publicité ni pistage.',
    sections: [
      {
        heading: 'Ce que nous conservons',
        text: 'Pour chaque joueur\u00A0: un nom, un avatar, l’empreinte d’un identifiant d’appareil aléatoire, vos parties en ligne, vos styles de cartes, les jeux et règles maison que vous enregistrez, ainsi que vos blocages et signalements. Pour un compte, aussi votre e-mail, vos réglages, vos amis, vos invitations, votre progression, votre fuseau horaire et, si vous autorisez les notifications, un jeton de notification.',
      },
      {
        heading: 'Achats',
        text: 'Nous conservons le produit, l’identifiant de transaction du store et son état, et demandons à Apple ou Google s’il est valide. Nous ne voyons jamais votre carte bancaire ni votre adresse de facturation.',
      },
      {
        heading: 'Votre adresse réseau',
        text: 'Elle nous sert à limiter les abus, comme les tentatives de connexion ou les signalements répétés.',
      },
      {
        heading: 'Qui y a accès',
        text: 'Les autres joueurs voient votre nom, votre avatar, vos styles de cartes, vos résultats aux classements et vos jeux publiés. Vos amis voient aussi quand vous êtes en ligne. Notre prestataire d’e-mail achemine les codes de connexion, et Expo, Apple et Google les notifications. Sur iOS, les succès et les scores de saison sont transmis à Game Center si vous y êtes connecté. Nous ne vendons aucune de vos données.',
      },
      {
        heading: 'L’appareil photo',
        text: 'Il sert uniquement à scanner le code QR d’une table, sur votre appareil. Aucune image n’est conservée ni envoyée. Sur Android, la bibliothèque de lecture de Google peut envoyer à Google des diagnostics techniques.',
      },
      {
        heading: 'Supprimer vos données',
        text: 'Supprimez votre compte ou votre profil d’invité dans les Réglages. Vos données sont effacées aussitôt. Votre place dans l’historique des autres joueurs, et les jeux publiés que vous choisissez de laisser, deviennent anonymes.',
      },
    ],
  },
};
