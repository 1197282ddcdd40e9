import type { GameText } from '../../gameText';

export const tarot: GameText = {
  name: 'Tarot',
  tagline: 'Prenez et défiez toute la table, avec 78 cartes et le Petit à mener au bout.',
  rules: [
    {
      title: 'But du jeu',
      body: 'À chaque donne, un joueur, le preneur, tente de faire assez de points contre tous les autres, qui forment la défense. Après la dernière donne, le meilleur score l’emporte.',
    },
    {
      title: 'Les cartes',
      body: 'Chaque couleur comprend le roi, la dame, le cavalier, le valet, puis les cartes du 10 au 1. S’y ajoutent 21 atouts et l’Excuse. Le 21, le 1 d’atout (le Petit) et l’Excuse sont les trois bouts. Les bouts et les rois valent 4,5 points, les dames 3,5, les cavaliers 2,5, les valets 1,5 et les autres cartes 0,5 : 91 points en tout.',
    },
    {
      title: 'La distribution',
      body: 'Chacun reçoit 18 cartes à quatre et 24 à trois, et six cartes restent face cachée : le chien. À cinq, chacun en reçoit 15, et le chien en compte trois. On joue dans le sens inverse des aiguilles d’une montre. Si vous avez le Petit sec, sans autre atout ni l’Excuse, la donne est annulée.',
    },
    {
      title: 'Les enchères',
      body: 'Chacun parle une seule fois, pour passer ou surenchérir. Sur une petite (× 1) ou une garde (× 2), vous prenez le chien. Sur une garde sans (× 4), il compte pour vous sans être vu. Sur une garde contre (× 6), il compte pour la défense. Si tout le monde passe, on redonne.',
    },
    {
      title: 'L’écart',
      body: 'Après avoir montré le chien et l’avoir pris en main, écartez autant de cartes. Elles compteront pour vous à la fin. On n’écarte jamais de roi ni de bout. On n’écarte des atouts que faute d’autre choix, et en les montrant.',
    },
    {
      title: 'À cinq joueurs',
      body: 'Avant de retourner le chien, le preneur appelle un roi, ou une dame s’il a les quatre rois. Celui qui a cette carte est son partenaire, et garde le secret jusqu’à ce qu’il la joue. Si elle est au chien ou dans la main du preneur, celui-ci joue seul. On ne peut pas entamer le premier pli dans la couleur appelée, sauf de la carte appelée.',
    },
    {
      title: 'Les plis',
      body: 'Il faut fournir la couleur demandée et, à défaut, couper. À l’atout, il faut toujours monter si possible, même sur un partenaire. Le pli va au plus fort atout ou, à défaut, à la plus forte carte de la couleur demandée.',
    },
    {
      title: 'L’Excuse',
      body: 'Elle se joue à tout moment, au lieu de fournir. Elle ne fait pas le pli, mais vous la conservez en échange d’un demi-point. Si elle est jouée à l’entame, la carte suivante fixe la couleur. Au dernier pli, elle change de camp, sauf en cas de chelem : jouée en dernier, elle remporte alors le pli.',
    },
    {
      title: 'La marque',
      body: 'Le preneur doit faire 56 points sans bout, 51 avec un bout, 41 avec deux et 36 avec les trois. La donne vaut 25, plus les points de gain ou de chute, le tout multiplié selon le contrat. Chaque défenseur paie ce total au preneur, ou le reçoit si le contrat chute. Avec un partenaire, le preneur compte pour deux parts et l’appelé pour une. Le demi-point va au camp gagnant.',
    },
    {
      title: 'Les primes',
      body: 'Petit au bout : si le Petit est dans le dernier pli, le camp qui le remporte gagne 10, multipliés selon le contrat. Poignée : juste avant votre première carte, montrez 10, 13 ou 15 atouts (13, 15 ou 18 à trois ; 8, 10 ou 13 à cinq) pour une prime de 20, 30 ou 40, acquise au camp gagnant. Chelem : faire tous les plis vaut 200, ou 400 si le preneur l’a annoncé. L’annonce lui donne l’entame, et coûte 200 en cas d’échec.',
    },
  ],
  customRules: {
    play: {
      cards:
        'Le paquet contient aussi 21 atouts et l’Excuse. Le 21, le Petit (le 1) et l’Excuse sont les bouts. Les cartes non distribuées forment le chien.',
      bidding:
        'Chacun parle une seule fois, pour passer ou surenchérir. Sur une petite (× 1) ou une garde (× 2), vous prenez le chien et écartez autant de cartes, sans roi ni bout. Sur une garde sans (× 4), il compte pour vous sans être vu, et sur une garde contre (× 6), pour la défense.',
      partner:
        'À cinq, le preneur appelle un roi, et celui qui le détient est son partenaire secret.',
      tricks:
        'Il faut fournir la couleur demandée et, à défaut, couper. À l’atout, il faut monter si possible. L’Excuse se joue à tout moment : elle ne fait pas le pli, mais vous la conservez, sauf au dernier pli.',
    },
    scoring: {
      values:
        'Un bout vaut 4,5 points et tout autre atout 0,5. Le preneur doit faire {{noOudler}} points sans bout, {{oneOudler}} avec un bout, {{twoOudlers}} avec deux et {{threeOudlers}} avec les trois.',
      contract:
        'La donne vaut 25, plus les points de gain ou de chute, le tout multiplié selon le contrat. Chaque défenseur paie ce total au preneur, ou le reçoit si le contrat chute.',
      bonuses:
        'Le Petit au bout vaut 10, multipliés selon le contrat, au camp qui fait le dernier pli. Une poignée ajoute 20, 30 ou 40, et un chelem 200, ou 400 s’il est annoncé.',
    },
  },
  appHandles: [
    'La donne, le chien et un écart dans les règles',
    'L’obligation de fournir ou de couper, et l’Excuse',
    'Le calcul des points, des primes et des parts',
  ],
  leftToYou: [
    'Compter les atouts qui restent',
    'Sauver le Petit, ou le chasser',
    'Deviner qui a le roi appelé',
  ],
  tips: [
    'Les bouts allègent le contrat : avec deux, il faut 15 points de moins que sans bout.',
    'Profitez de l’écart pour vous faire une coupe, et pour sauver les dames et les cavaliers qui n’ont pas leur roi.',
    'En attaque, jouez votre longue pour faire couper la défense et épuiser ses atouts.',
    'En défense, quand le preneur a déjà joué et n’est pas maître, chargez le pli de vos honneurs.',
    'Jouez l’Excuse avant le dernier pli, sinon elle change de camp.',
  ],
  matchLengths: { 2: '2 donnes', 5: '5 donnes', 10: '10 donnes', 20: '20 donnes' },
  options: {
    misere: {
      label: 'Misère',
      description:
        'Annoncez une main sans atout ni Excuse, ou sans tête ni bout : chacun vous donne 10 points.',
    },
  },
  presets: {},
  messages: {
    petite: 'petite',
    garde: 'garde',
    gardeSans: 'garde sans',
    gardeContre: 'garde contre',
    bidding: 'Enchères',
    chien: 'Chien',
    taker: 'Preneur',
    partner: 'Appelé',
    bidQuestion: 'Vous prenez ?',
    outbidQuestion: 'Monter sur la {{term}} ?',
    petiteHint: 'Vous prenez le chien, × {{count}}',
    gardeHint: 'Vous prenez le chien, × {{count}}',
    gardeSansHint: 'Chien à vous, sans le voir, × {{count}}',
    gardeContreHint: 'Chien à la défense, × {{count}}',
    mustOutbid: 'Il faut annoncer plus qu’une {{term}}',
    petitSec: '{{player}} a le Petit sec : on redonne',
    petitSec_self: 'Vous avez le Petit sec : on redonne',

    callQuestion: 'Appelez {{article.indefinite}}{{rank}}',
    callHint: 'L’appelé joue avec vous en secret',
    callAloneHint: 'Vous vous appelez : pas de partenaire',
    callCard: 'Appeler {{article.definite}}{{card}}',
    rankName: '{{rank}}',
    calledCard: '{{rank}} {{suitIcon}}',
    isCalling: '{{player}} fait son appel',
    isCalling_self: 'Vous faites votre appel',
    mustCallKing: 'Appelez un roi, sauf si vous les avez tous',
    playsAlone: 'Carte appelée au chien : {{player}} joue en solo',
    playsAlone_self: 'Carte appelée au chien : vous jouez en solo',
    partnerCall: 'C’est moi !',
    aloneCall: 'En solo !',

    takesChien: '{{player}} prend le chien',
    takesChien_self: 'Vous prenez le chien',
    chienForTaker: 'Le chien compte pour le preneur',
    chienForDefence: 'Le chien compte pour la défense',
    isDiscarding: '{{player}} fait son écart',
    isDiscarding_self: 'Vous faites votre écart',
    chooseEcart: 'Choisissez {{count}} cartes à écarter',
    chooseEcart_one: 'Choisissez {{count}} carte à écarter',
    setAside: 'Écarter · {{value}} sur {{total}}',
    cannotDiscardKing: 'On n’écarte pas un roi',
    cannotDiscardOudler: 'On n’écarte pas un bout',
    cannotDiscardTrump: 'On n’écarte un atout que faute d’autre choix',
    discardsTrumps: '{{player}} a dû écarter de l’atout',
    discardsTrumps_self: 'Vous avez dû écarter de l’atout',
    ecartRevealed: 'L’écart',
    chienRevealed: 'Le chien',

    slamQuestion: 'On commence ?',
    slamHint: 'Le chelem, c’est tous les plis',
    noSlam: 'Sans chelem',
    announceSlam: 'Annoncer le chelem',
    startPlay: 'Jouer',
    slam: 'Chelem',
    slamCall: 'Chelem !',

    declareOrPlay: 'Annoncez, ou jouez une carte',
    showPoignee: 'Poignée de {{count}}',
    showsPoignee: '{{player}} montre une {{term}}',
    showsPoignee_self: 'Vous montrez une {{term}}',
    simplePoignee: 'poignée',
    doublePoignee: 'double poignée',
    triplePoignee: 'triple poignée',
    poigneeNeedsTrumps: 'Une poignée ne contient que des atouts',
    excuseHidesTrump: 'Ne montrez l’Excuse que si vous ne cachez aucun atout',
    declareMisere: 'Misère',
    trumpMisere: 'misère d’atout',
    courtMisere: 'misère de tête',
    doubleMisere: 'Double misère',

    cannotLeadCalledSuit: 'Pas d’entame à {{suit}}, sauf avec {{article.definite}}{{rank}}',
    lastChanceForExcuse: 'Dernier pli pour sauver l’Excuse',
    keepsExcuse: '{{player}} conserve l’Excuse',
    keepsExcuse_self: 'Vous conservez l’Excuse',

    contractMade_zero: '{{player}} réussit sa {{term}} : {{value}} points, sans bout',
    contractMade_one: '{{player}} réussit sa {{term}} : {{value}} points, un bout',
    contractMade_other: '{{player}} réussit sa {{term}} : {{value}} points, {{count}} bouts',
    contractMade_self_zero: 'Vous réussissez votre {{term}} : {{value}} points, sans bout',
    contractMade_self_one: 'Vous réussissez votre {{term}} : {{value}} points, un bout',
    contractMade_self_other: 'Vous réussissez votre {{term}} : {{value}} points, {{count}} bouts',
    contractLost_zero: '{{player}} chute sa {{term}} : {{value}} points, sans bout',
    contractLost_one: '{{player}} chute sa {{term}} : {{value}} points, un bout',
    contractLost_other: '{{player}} chute sa {{term}} : {{value}} points, {{count}} bouts',
    contractLost_self_zero: 'Vous chutez votre {{term}} : {{value}} points, sans bout',
    contractLost_self_one: 'Vous chutez votre {{term}} : {{value}} points, un bout',
    contractLost_self_other: 'Vous chutez votre {{term}} : {{value}} points, {{count}} bouts',
    contractItem: '{{term}} : {{value}} × {{count}}',
    overItem: 'Gain sur {{total}} : {{value}} × {{count}}',
    shortItem: 'Chute sur {{total}} : {{value}} × {{count}}',
    petitAuBoutItem: 'Petit au bout : {{value}} × {{count}}',
    announcedSlamItem: 'Chelem annoncé',
    slamItem: 'Chelem',
    failedSlamItem: 'Chelem chuté',
    defenceSlamItem: 'Chelem de la défense',
    misereItem: '{{term}}',
  },
};
