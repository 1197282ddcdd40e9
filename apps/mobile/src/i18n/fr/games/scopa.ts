import type { GameText } from '../../gameText';

export const scopa: GameText = {
  name: 'Scopa',
  tagline: 'Additionnez, ramassez et balayez la table, sans jamais quitter des yeux le settebello.',
  rules: [
    {
      title: 'But du jeu',
      body: 'Prenez des cartes sur la table, et atteignez le score fixé avant les autres, à la fin d’une manche. À deux ou à trois, chacun joue pour soi ; à quatre, on forme deux équipes. En cas d’égalité en tête à l’arrivée, on joue une manche de plus.',
    },
    {
      title: 'La distribution',
      body: 'Chacun reçoit trois cartes, et quatre sont étalées sur la table. S’il y a trois rois parmi elles, on redonne. On joue dans le sens inverse des aiguilles d’une montre, et quand toutes les mains sont vides, chacun reçoit trois nouvelles cartes.',
    },
    {
      title: 'Les prises',
      body: 'Jouez une carte. Elle prend sur la table une carte de même valeur, ou plusieurs dont la somme fait sa valeur : as 1, valet 8, cavalier 9, roi 10. Une carte de même valeur se prend avant une somme. La prise est obligatoire ; une carte qui ne prend rien reste sur la table.',
    },
    {
      title: 'La scopa',
      body: 'Raflez toutes les cartes de la table, et vous faites une scopa, qui vaut 1 point. La toute dernière carte d’une manche n’en fait jamais. Ce qui reste à la fin va au dernier joueur à avoir pris.',
    },
    {
      title: 'Les points',
      body: 'On marque 1 point pour le plus de cartes, 1 pour le plus de deniers (les carreaux, avec des cartes françaises), 1 pour le 7 de denier, le settebello, et 1 pour la meilleure primiera. En cas d’égalité, le point ne va à personne.',
    },
    {
      title: 'La primiera',
      body: 'Additionnez votre meilleure carte de chaque couleur : le 7 vaut 21, le 6 vaut 18, l’as 16, le 5 vaut 15, le 4 vaut 14, le 3 vaut 13, le 2 vaut 12 et une figure 10. Il faut les quatre couleurs.',
    },
    {
      title: 'Scopone et Escoba',
      body: 'Le Scopone se joue en deux équipes, et tout le paquet est distribué d’un coup. À l’Escoba, votre carte et celles qu’elle prend doivent totaliser 15, et le donneur rafle la table de départ si elle fait 15, ou deux fois 15.',
    },
  ],
  customRules: {
    play: {
      deal: 'Quand toutes les mains sont vides, on redistribue tant qu’il reste des cartes. À quatre ou plus, on forme deux équipes.',
      'fifteen=false':
        'Jouez une carte. Elle prend sur la table une carte de même valeur ou, à défaut, plusieurs dont la somme fait sa valeur.',
      'fifteen=true': 'Jouez une carte. Elle prend sur la table des cartes qui font 15 avec elle.',
      capture:
        'La prise est obligatoire ; une carte qui ne prend rien reste sur la table. Ce qui reste à la fin va au dernier joueur à avoir pris.',
    },
    scoring: {
      scopa: 'Rafler toute la table vaut 1 point, sauf avec la toute dernière carte.',
      round:
        'On marque 1 point pour le plus de cartes, 1 pour le plus de deniers (carreaux), 1 pour le 7 de denier et 1 pour la meilleure primiera. En cas d’égalité, le point ne va à personne.',
      primiera:
        'Pour la primiera, additionnez votre meilleure carte de chaque couleur : le 7 vaut 21, le 6 vaut 18, l’as 16, le 5 vaut 15, le 4 vaut 14, le 3 vaut 13, le 2 vaut 12 et une figure 10.',
    },
  },
  appHandles: [
    'Toutes les prises possibles d’une carte',
    'La donne et le compte des scopas',
    'Les cartes, les deniers, le settebello et la primiera',
  ],
  leftToYou: ['Retenir les 7 encore en jeu', 'Ne pas offrir une scopa facile'],
  tips: [
    'Laissez un total de 11 ou plus, et personne ne pourra rafler la table.',
    'Les 7 font la primiera, suivis des 6. Prenez-les dès que possible, et évitez de les laisser sur la table.',
    'Si vous avez une paire, posez l’une des deux cartes. Elle risque moins d’être prise, et l’autre pourra la reprendre.',
    'À la dernière main, gardez une prise pour la fin : le reste va au dernier à avoir pris.',
  ],
  matchLengths: { 5: 'En 5 pts', 11: 'En 11 pts', 16: 'En 16 pts', 21: 'En 21 pts' },
  options: {
    deal: {
      label: 'Cartes en main',
      description:
        'Avec neuf ou dix, c’est le Scopone, à quatre joueurs. Avec dix, la table est vide au départ.',
      values: { three: 'Trois', nine: 'Neuf', ten: 'Dix' },
    },
    napola: {
      label: 'Napola',
      description:
        'L’as, le 2 et le 3 de denier (carreau) valent 3 points, plus 1 par carte qui prolonge la suite.',
    },
    aceTakesAll: {
      label: 'L’as rafle tout',
      description: 'Un as vide la table, sans faire scopa, sauf si un autre as s’y trouve.',
    },
    fifteen: {
      label: 'Faire 15',
      description: 'Votre carte et celles qu’elle prend doivent totaliser 15, comme à l’Escoba.',
    },
  },
  presets: { scopone: 'Scopone', scientifico: 'Scopone scientifico', escoba: 'Escoba' },
  messages: {
    cardsToDeal_one: 'Encore {{count}} carte',
    cardsToDeal_other: 'Encore {{count}} cartes',
    lastHand: 'Dernière main',
    scopone: 'Scopone',
    scopaCount_one: '{{count}} scopa',
    scopaCount_other: '{{count}} scopas',
    escobaCount_one: '{{count}} escoba',
    escobaCount_other: '{{count}} escobas',
    matchOrAddUp: 'Prenez une carte ou une somme',
    makeFifteen: 'Faites 15 avec la table',
    layDownCard: 'Posez une carte',
    capturesNothing: 'Aucune somme ne fait {{total}}',
    confirmCapture_one: 'Prenez la carte entourée',
    confirmCapture_other: 'Prenez les cartes entourées',
    chooseCapture: 'Choisissez votre prise',
    take: 'Prendre',
    layDown: 'Poser',
    scopaCall: 'Scopa !',
    escobaCall: 'Escoba !',
    laidDown: '{{player}} pose {{article.definite}}{{card}}',
    laidDown_self: 'Vous posez {{article.definite}}{{card}}',
    captured_one: '{{player}} prend {{article.definite}}{{card}}',
    captured_other: '{{player}} prend {{count}} cartes',
    captured_self_one: 'Vous prenez {{article.definite}}{{card}}',
    captured_self_other: 'Vous prenez {{count}} cartes',
    swept: '{{player}} rafle la table',
    swept_self: 'Vous raflez la table',
    dealerSwept_one: '{{player}} a étalé 15 : +1',
    dealerSwept_other: '{{player}} a étalé {{count}} × 15 : +{{count}}',
    dealerSwept_self_one: 'Vous avez étalé 15 : +1',
    dealerSwept_self_other: 'Vous avez étalé {{count}} × 15 : +{{count}}',
    tookRemainingCards: '{{player}} ramasse le reste',
    tookRemainingCards_self: 'Vous ramassez le reste',
    newHands: 'De nouvelles cartes pour tous',
    kingsRedeal: 'Trop de rois : on redonne',
    mustCapture: '{{article.definite}}{{card}} doit prendre : choisissez quoi',
    mustTakeSingleCard: 'Prenez la carte de même valeur, pas une somme',
    wrongCaptureTotal: 'Les cartes prises doivent totaliser {{total}}',
    cardNotOnTable: 'Cette carte n’est pas sur la table',
    aceMustTakeAll: 'Un as prend toutes les cartes de la table',
    cards: 'Cartes',
    primiera: 'Primiera',
    majorityItem: '{{term}} : {{value}} à {{total}}',
    tiedItem: '{{term}} : égalité à {{value}}',
    settebelloItem: 'Settebello',
    scopeItem: 'Scopas',
    escobasItem: 'Escobas',
    napolaItem: 'Napola',
    evenRound: 'Manche nulle',
    winsRound: '{{player}} gagne la manche',
    winsRound_self: 'Vous gagnez la manche',
    teamWinsRound: '{{player}} et son équipe gagnent la manche',
    teamWinsRound_self: 'Votre équipe gagne la manche',
  },
};
