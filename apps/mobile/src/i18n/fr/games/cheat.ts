import type { GameText } from '../../gameText';

export const cheat: GameText = {
  name: 'Menteur',
  tagline: 'Posez vos cartes face cachée, annoncez-les, et espérez que personne ne vérifie.',
  rules: [
    { title: 'But du jeu', body: 'Videz votre main avant les autres, honnêtement ou non.' },
    {
      title: 'La distribution',
      body: 'On distribue toutes les cartes, avec deux paquets à partir de six joueurs. Les couleurs ne comptent pas.',
    },
    {
      title: 'L’annonce',
      body: 'À votre tour, posez une à quatre cartes face cachée sur le tas et annoncez leur rang. Le premier joueur annonce des as, le suivant des 2, et ainsi de suite jusqu’aux rois, puis on recommence. Vous ne pouvez pas passer, mais rien ne vous oblige à dire vrai.',
    },
    {
      title: 'Crier « Menteur ! »',
      body: 'Les autres ont cinq secondes pour accuser, et seul le plus rapide compte. On retourne alors les cartes annoncées. Si une seule est fausse, le menteur ramasse tout le tas. Si toutes sont vraies, c’est l’accusateur qui ramasse. Le jeu reprend au joueur suivant, avec le rang suivant.',
    },
    {
      title: 'Les dernières cartes',
      body: 'Vos dernières cartes peuvent être contestées comme les autres. Vous gagnez la manche si personne ne vous accuse, ou si vous avez dit vrai.',
    },
  ],
  customRules: {
    play: {
      claim:
        'À votre tour, posez une à quatre cartes face cachée sur le tas et annoncez leur rang. Les annonces vont du rang le plus faible au plus fort, puis recommencent. Rien ne vous oblige à dire vrai.',
      'adjacentRank=true': 'Vous pouvez aussi annoncer le rang juste en dessous du précédent.',
      'sameRank=true': 'Vous pouvez aussi répéter le rang précédent.',
      challenge:
        'Les autres ont cinq secondes pour crier « Menteur ! ». Si une seule carte est fausse, le menteur ramasse tout le tas. Si toutes sont vraies, c’est l’accusateur qui ramasse.',
    },
    scoring: { out: 'Le premier à vider sa main sans se faire prendre marque 1 point.' },
  },
  appHandles: [
    'Le prochain rang à annoncer',
    'Les cinq secondes, et qui a crié en premier',
    'La vérification des seules cartes contestées',
  ],
  leftToYou: ['Mentir sans sourciller', 'Retenir qui a ramassé quoi'],
  tips: [
    'Calculez les rangs qui tomberont à vos prochains tours. Gardez-les, et bluffez avec le reste.',
    'Bluffez tant que le tas est petit : se faire prendre ne coûte alors presque rien.',
    'Ajoutez les cartes annoncées à celles que vous tenez. Si le paquet n’en a pas autant, c’est un mensonge.',
    'Contestez toujours les dernières cartes d’un joueur, et arrangez-vous pour que les vôtres soient vraies.',
  ],
  matchLengths: { 1: '1 manche', 2: '2 victoires', 3: '3 victoires' },
  options: {
    adjacentRank: {
      label: 'Au-dessus ou en dessous',
      description: 'Vous pouvez aussi annoncer le rang juste en dessous du précédent.',
    },
    sameRank: {
      label: 'Même rang',
      description: 'Vous pouvez aussi annoncer le même rang que le joueur précédent.',
    },
  },
  presets: {},
  messages: {
    nextRank: 'Ensuite : {{ranks}}',
    lastRank: 'Avant : {{ranks}}',
    playOrBluff: 'Jouez des {{ranks}}, ou bluffez',
    mustBluff: 'Sans {{ranks}}, il faut bluffer',
    rankChoice: '{{ranks}}',
    claimRank: 'Annoncer des {{ranks}}',
    claimSet_one: 'Annoncer {{article.indefinite}}{{rank}}',
    claimSet_other: 'Annoncer {{term}} {{ranks}}',
    claimBubble_one: '{{article.indefinite}}{{rank}}',
    claimBubble_other: '{{term}} {{ranks}}',
    claimed_one: '{{player}} annonce {{article.indefinite}}{{rank}}',
    claimed_other: '{{player}} annonce {{term}} {{ranks}}',
    claimed_self_one: 'Vous annoncez {{article.indefinite}}{{rank}}',
    claimed_self_other: 'Vous annoncez {{term}} {{ranks}}',
    isClaimTrue: 'Vous croyez {{player}} ?',
    heldCount_zero: 'Vous avez zéro {{rank}}',
    heldCount_one: 'Vous avez {{article.indefinite}}{{rank}}',
    heldCount_other: 'Vous avez {{term}} {{ranks}}',
    winsUnlessChallenged: 'C’étaient ses dernières cartes !',
    believe: 'J’y crois',
    challenge: 'Menteur !',
    lied: '{{player}} a menti sur les {{ranks}} !',
    lied_self: 'Vous avez menti sur les {{ranks}} !',
    toldTruth: '{{player}} a dit vrai',
    toldTruth_self: 'Vous avez dit vrai',
    pickedUp_one: '{{player}} ramasse {{count}} carte',
    pickedUp_other: '{{player}} ramasse {{count}} cartes',
    pickedUp_self_one: 'Vous ramassez {{count}} carte',
    pickedUp_self_other: 'Vous ramassez {{count}} cartes',
    wrongClaimSize: 'Choisissez de 1 à {{value}} cartes',
    wrongClaimedRank: 'Mauvais rang : c’est au tour des {{ranks}}',
    winItem: 'Premier à finir',
    wentOut: '{{player}} a posé toutes ses cartes',
    wentOut_self: 'Vous avez posé toutes vos cartes',
  },
};
