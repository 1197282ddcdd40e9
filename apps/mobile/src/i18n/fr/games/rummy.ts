import type { GameText } from '../../gameText';

export const rummy: GameText = {
  name: 'Rami',
  tagline: 'Réunissez suites et brelans, posez-les, et videz votre main avant les autres.',
  rules: [
    {
      title: 'But du jeu',
      body: 'Débarrassez-vous de toutes vos cartes en les combinant. Celui qui finit marque les cartes restées dans les autres mains, et le premier à atteindre le score fixé gagne.',
    },
    {
      title: 'La distribution',
      body: 'Chacun reçoit dix cartes à deux, sept à trois ou quatre, et six à cinq ou six. On retourne une carte pour ouvrir la défausse.',
    },
    {
      title: 'Les combinaisons',
      body: 'Un brelan ou un carré réunit trois ou quatre cartes de même rang, toutes de couleurs différentes. Une suite compte au moins trois cartes qui se suivent dans une couleur. L’as est la plus petite carte : A-2-3 est une suite, mais pas D-R-A.',
    },
    {
      title: 'À votre tour',
      body: 'Piochez ou prenez le dessus de la défausse. Posez les combinaisons de votre choix, et complétez celles de n’importe quel joueur. Jetez ensuite une carte, mais pas celle que vous venez de prendre à la défausse, sauf si c’est votre dernière.',
    },
    {
      title: 'Finir',
      body: 'Posez, ajoutez ou jetez votre dernière carte. Une figure restée en main vaut 10, un as 1, et les autres cartes leur valeur. Si vous posez tout en un seul tour, sans avoir rien posé avant, c’est un rami sec : les points sont doublés.',
    },
    {
      title: 'Quand la pioche est vide',
      body: 'On mélange la défausse pour refaire une pioche. Si elle s’épuise encore après trois mélanges, la manche est bloquée, et la plus petite main marque son écart avec chacune des autres.',
    },
    {
      title: 'Les jokers',
      body: 'Avec deux paquets, une combinaison peut contenir un joker à la place de n’importe quelle carte. Posez la carte qu’il remplace, et il est à vous ; dans un brelan, il faut réunir les quatre couleurs. Un joker resté en main vaut 25.',
    },
    {
      title: 'L’ouverture',
      body: 'Avec un minimum d’ouverture, vos premières combinaisons se posent ensemble et doivent atteindre ce total. Avant cela, vous ne pouvez rien compléter. Un joker vaut la carte qu’il remplace, et un as placé avant un 2 vaut 1.',
    },
    {
      title: 'Rami 51 et Scala 40',
      body: 'On y distribue 13 cartes, avec deux paquets et des jokers, et l’as se place avant le 2 ou après le roi. On ne prend la défausse que pour s’en servir aussitôt, et on finit en jetant une carte. Vos cartes comptent contre vous, ou 100 si vous n’avez pas ouvert, et le score le plus bas l’emporte. La Scala s’ouvre à 40 ; le Rami à 51, avec une tierce franche, c’est-à-dire une suite sans joker.',
    },
  ],
  customRules: {
    play: {
      melds:
        'Un brelan ou un carré réunit trois ou quatre cartes de même rang, toutes de couleurs différentes. Une suite compte au moins trois cartes d’une couleur qui se suivent dans l’ordre des cartes. Une combinaison peut contenir un joker.',
      'aceHigh=true': 'Si l’as est le rang le plus faible, il peut aussi suivre le plus fort.',
      turn: 'Piochez ou prenez le dessus de la défausse. Posez les combinaisons de votre choix, complétez celles de n’importe quel joueur, puis jetez une carte.',
      'openingMinimum=30':
        'Vos premières combinaisons doivent totaliser {{openingMinimum}} points.',
      'openingMinimum=40':
        'Vos premières combinaisons doivent totaliser {{openingMinimum}} points.',
      'openingMinimum=51':
        'Vos premières combinaisons doivent totaliser {{openingMinimum}} points.',
      'pureRun=true': 'Pour ouvrir, il faut une tierce franche : une suite sans joker.',
      'meldTakenCard=true': 'On ne prend la défausse que pour s’en servir aussitôt.',
      'finalDiscard=true': 'Il faut finir en jetant une carte.',
      stock: 'La pioche est refaite trois fois avec la défausse. Ensuite, la manche est bloquée.',
    },
    scoring: {
      'penaltyScoring=false': 'Celui qui finit marque les cartes restées dans les autres mains.',
      'penaltyScoring=true':
        'Quand quelqu’un finit, vos cartes en main comptent contre vous, ou 100 si vous deviez ouvrir et ne l’avez pas fait.',
      rummy: 'Un rami sec, où l’on pose tout en un seul tour, double les points.',
    },
  },
  appHandles: [
    'Le contrôle des combinaisons, et où placer une carte',
    'La recherche et le calcul de votre ouverture',
    'Les mélanges et le décompte des mains',
  ],
  leftToYou: [
    'Faire glisser vos cartes dans l’ordre voulu',
    'Choisir entre un brelan et une suite',
    'Retenir ce que les autres ont ramassé',
  ],
  tips: [
    'Gardez 6-7 plutôt que 6-8 : deux cartes complètent le premier, une seule le second.',
    'Ne prenez la défausse que pour finir une combinaison : toute la table voit ce que vous cherchez.',
    'Une combinaison gardée en main ne profite à personne, mais posez-la avant que quelqu’un ne finisse.',
    'En fin de manche, lâchez d’abord vos figures isolées.',
  ],
  matchLengths: { 1: '1 manche', 100: 'En 100', 250: 'En 250', 500: 'En 500' },
  options: {
    jokers: {
      label: 'Deux paquets avec jokers',
      description: '13 cartes chacun, et quatre jokers qui remplacent n’importe quelle carte.',
    },
    aceHigh: {
      label: 'As aux deux bouts',
      description: 'D-R-A est aussi une suite, et l’as vaut 11. R-A-2 n’en est jamais une.',
    },
    openingMinimum: {
      label: 'Minimum d’ouverture',
      description: 'Le total que doivent atteindre vos premières combinaisons.',
      values: { 0: 'Aucun', 30: '30', 40: '40', 51: '51' },
    },
    pureRun: { label: 'Tierce franche', description: 'Pour ouvrir, il faut une suite sans joker.' },
    meldTakenCard: {
      label: 'Défausse à poser aussitôt',
      description: 'On ne prend la défausse que pour la poser dans la foulée.',
    },
    finalDiscard: {
      label: 'Jeter pour finir',
      description: 'Votre dernière carte doit aller à la défausse.',
    },
    penaltyScoring: {
      label: 'Points de pénalité',
      description: 'Vos cartes comptent contre vous, et le score le plus bas l’emporte.',
    },
  },
  presets: { rami51: 'Rami 51', scala40: 'Scala 40' },
  messages: {
    openingMinimum: 'Ouverture à {{value}}',
    openingRun: 'Tierce franche',
    lastStock: 'Dernière pioche',
    meldOrDiscard: 'Posez des cartes ou jetez-en une',
    tapMeld: 'Touchez une combinaison éclairée',
    selectionMelds: 'Vous pouvez poser',
    canOpen: 'Ces cartes suffisent pour ouvrir',
    cannotOpenYet: 'Choisissez une carte à jeter',
    selectWholeOpening: 'Choisissez toute votre ouverture',
    meldTakenCard: 'Utilisez la carte prise',
    meld: 'Poser',
    layOff: 'Ajouter',
    open: 'Ouvrir',
    openWith: 'Ouvrir à {{value}}',
    jokerLow: 'Joker avant',
    jokerHigh: 'Joker après',
    meldTooShort: 'Il faut au moins {{count}} cartes pour une combinaison',
    notMelds: 'Il faut un même rang en couleurs différentes, ou une suite d’une couleur',
    notMeldsWithJokers: 'Un seul joker par combinaison',
    openingTooLow: 'Cela fait {{value}}, et il faut {{total}} pour ouvrir',
    openingLacksPureRun: 'Pour ouvrir, il faut une suite sans joker',
    mustOpenFirst: 'Ouvrez d’abord avec vos propres combinaisons',
    mustMeldTakenCard: 'Posez d’abord {{article.definite}}{{card}}',
    mustKeepDiscard: 'Gardez une carte à jeter',
    takeOnlyToOpen: 'Vous ne pouvez prendre cette carte que pour ouvrir',
    takeOnlyToMeld: 'Vous ne pouvez prendre cette carte que pour la poser',
    opened: '{{player}} ouvre à {{value}}',
    opened_self: 'Vous ouvrez à {{value}}',
    melded: '{{player}} pose {{count}} cartes',
    melded_self: 'Vous posez {{count}} cartes',
    tookJoker: '{{player}} récupère un joker',
    tookJoker_self: 'Vous récupérez un joker',
    reshuffling: 'On refait la pioche avec la défausse',
    wentRummy: '{{player}} fait un rami sec !',
    wentRummy_self: 'Vous faites un rami sec !',
    blocked: 'Pioche épuisée : la manche est bloquée',
    rummyItem: 'Rami sec : points doublés',
    unopenedItem: '{{player}} n’a pas ouvert',
    unopenedItem_self: 'Vous n’avez pas ouvert',
    lowestHandItem: 'Avance de la plus petite main ({{value}})',
  },
};
