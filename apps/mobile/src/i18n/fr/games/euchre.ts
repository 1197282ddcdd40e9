import type { GameText } from '../../gameText';

export const euchre: GameText = {
  name: 'Euchre',
  tagline:
    'Cinq cartes, deux valets tout-puissants et une question : votre camp fera-t-il trois plis ?',
  rules: [
    {
      title: 'But du jeu',
      body: 'Deux équipes jouent avec 24 cartes, du 9 à l’as. Les preneurs, qui choisissent l’atout, doivent faire au moins trois des cinq plis. La première équipe à atteindre le score fixé gagne.',
    },
    {
      title: 'Les bowers',
      body: 'Le valet d’atout, ou bower droit, est la plus forte carte. Vient ensuite l’autre valet de même teinte, rouge ou noir : le bower gauche, qui est un atout à part entière. Suivent l’as, le roi, la dame, le 10 et le 9. Dans les autres couleurs, l’as est maître.',
    },
    {
      title: 'Le choix de l’atout',
      body: 'Chacun reçoit cinq cartes, puis on en retourne une. En commençant à gauche du donneur, chacun peut prendre : la couleur de la retourne devient l’atout, et le donneur l’échange contre une de ses cartes. Si tout le monde passe, elle est cachée et chacun peut prendre à une autre couleur.',
    },
    {
      title: 'Donneur forcé',
      body: 'Si la parole revient au donneur au second tour, il doit choisir une couleur. Sans cette règle, il peut passer lui aussi, et le joueur suivant distribue.',
    },
    {
      title: 'Jouer en solo',
      body: 'Le preneur peut jouer en solo. Son partenaire pose alors ses cartes jusqu’à la manche suivante.',
    },
    {
      title: 'Les plis',
      body: 'Le premier joueur en jeu à gauche du donneur entame. Fournissez si vous le pouvez ; sinon, jouez ce que vous voulez. Le pli va au plus fort atout ou, à défaut, à la plus forte carte de la couleur demandée.',
    },
    {
      title: 'Les points',
      body: 'Les preneurs marquent 1 point pour trois ou quatre plis, et 2 pour les cinq : c’est la vole. Une vole en solo vaut 4. À moins de trois plis, il y a euchre, et la défense marque 2.',
    },
  ],
  customRules: {
    play: {
      teams:
        'Vous faites équipe avec le joueur d’en face. Le valet d’atout domine sa couleur. Vient ensuite l’autre valet de même teinte, rouge ou noir, qui est un atout à part entière.',
      'trump=variable':
        'On retourne une carte. À son tour, chacun peut prendre : sa couleur devient l’atout, et le donneur l’échange contre une de ses cartes. Si tout le monde passe, chacun peut prendre à une autre couleur.',
      'trump=fixed':
        'On retourne une carte. À son tour, chacun peut prendre, et le donneur échange alors la retourne contre une de ses cartes.',
      'stickTheDealer=true': 'Si personne d’autre ne prend, le donneur y est forcé.',
      'stickTheDealer=false': 'Si personne ne prend, la donne passe au joueur suivant.',
      alone:
        'Le preneur peut jouer en solo, et son partenaire pose alors ses cartes jusqu’à la manche suivante.',
      tricks:
        'Fournissez si vous le pouvez ; sinon, jouez ce que vous voulez. Le pli va au plus fort atout ou, à défaut, à la plus forte carte de la couleur demandée. Le gagnant entame le pli suivant.',
    },
    scoring: {
      makers:
        'Les preneurs marquent 1 point pour plus de la moitié des plis, 2 pour tous les plis, et 4 pour tous les plis en solo. Sinon, la défense marque 2.',
    },
  },
  appHandles: [
    'Les deux tours de parole et l’échange du donneur',
    'Le bower gauche, rangé avec vos atouts',
    'Les plis, les voles et le score',
  ],
  leftToYou: ['Savoir quand prendre', 'Oser le solo', 'Retenir les bowers déjà tombés'],
  tips: [
    'Comptez sur votre partenaire pour un pli. Si vous en voyez deux dans votre main, prenez.',
    'Prendre à la retourne donne un atout au donneur. Osez davantage quand votre partenaire distribue.',
    'Quand vous distribuez, écartez une carte seule dans sa couleur pour vous faire une coupe.',
    'Si la retourne est refusée, tentez l’autre couleur de même teinte : l’équipe du donneur manque de ces valets.',
  ],
  matchLengths: { 3: 'En 3 pts', 5: 'En 5 pts', 10: 'En 10 pts', 15: 'En 15 pts' },
  options: {
    stickTheDealer: {
      label: 'Donneur forcé',
      description: 'Le donneur doit prendre si tous les autres passent deux fois.',
    },
  },
  presets: {},
  messages: {
    upcardQuestion: 'Vous prenez à {{suit}} ?',
    wouldPickUp: '{{player}} aurait la retourne',
    wouldPickUp_self: 'Vous auriez la retourne',
    otherSuitQuestion: 'Une autre couleur ?',
    stuckQuestion: 'Choisissez l’atout',
    callInstruction: 'Le donneur a refusé {{suit}}',
    dealerMustCall: 'Vous donnez : il faut prendre',
    orderUp: 'Je prends',
    pickUp: 'Je prends',
    callSuit: 'Atout {{suitIcon}}',
    goAlone: 'Solo',
    aloneCall: 'Solo {{suitIcon}}',
    aloneStatus: '{{suitIcon}} en solo',
    makesTrump: '{{player}} prend à {{suit}}',
    makesTrump_self: 'Vous prenez à {{suit}}',
    goesAlone: '{{player}} joue en solo à {{suit}}',
    goesAlone_self: 'Vous jouez en solo à {{suit}}',
    picksUp: '{{player}} ramasse {{article.definite}}{{card}}',
    picksUp_self: 'Vous ramassez {{article.definite}}{{card}}',
    discardInstruction: 'Écartez une carte',
    sittingOut: 'Au repos',
    partnerIsAlone: 'Votre partenaire joue en solo',
    maker: 'Preneur',
    trickTally: 'Plis {{value}}–{{total}}',
    leftBowerIsTrump: '{{article.definite}}{{card}} est un atout',
    majorityItem: 'Preneurs : {{value}} plis sur {{total}}',
    marchItem: 'Vole : les {{total}} plis',
    loneMarchItem: 'Vole en solo : les {{total}} plis',
    euchreItem: 'Euchre : preneurs à {{value}} sur {{total}}',
    madeIt: '{{player}} fait son contrat',
    madeIt_self: 'Vous faites votre contrat',
    marched: '{{player}} a pris et fait la vole !',
    marched_self: 'Vous avez pris et fait la vole !',
    marchedAlone: '{{player}} fait tous les plis en solo !',
    marchedAlone_self: 'Vous faites tous les plis en solo !',
    euchred: 'Euchre ! {{player}} chute',
    euchred_self: 'Euchre ! Vous chutez',
  },
};
