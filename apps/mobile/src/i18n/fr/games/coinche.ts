import type { GameText } from '../../gameText';
import {
  BELOTE_CARD_RULES,
  BELOTE_MESSAGES,
  BELOTE_PLAY_PARAGRAPHS,
  BELOTE_SCORING_PARAGRAPHS,
  UNDERTRUMP_OPTION,
} from './beloteFamily';

export const coinche: GameText = {
  name: 'Coinche',
  tagline:
    'La belote aux enchères : annoncez vos points, choisissez l’atout, et qu’ils osent coincher.',
  rules: [
    {
      title: 'But du jeu',
      body: 'Deux équipes enchérissent pour choisir l’atout, puis tentent de faire les points annoncés. La première à atteindre le score fixé gagne ; si les deux y arrivent, le plus gros score l’emporte.',
    },
    {
      title: 'Les enchères',
      body: 'Chacun reçoit huit cartes. À votre tour, passez ou annoncez un atout et un nombre de points, de 80 à 160, de dix en dix. Chaque enchère doit dépasser la précédente, et la plus haute est le capot, qui engage à faire tous les plis. On peut reparler après avoir passé. Trois passes après une enchère fixent le contrat ; si personne ne parle, la donne passe au joueur suivant.',
    },
    {
      title: 'Coinche et surcoinche',
      body: 'À votre tour, vous pouvez coincher l’enchère d’un adversaire. Les enchères s’arrêtent et l’enjeu est doublé. Le preneur ou son partenaire peut répondre en surcoinchant : l’enjeu est alors quadruplé.',
    },
    ...BELOTE_CARD_RULES,
    {
      title: 'La marque',
      body: 'Les preneurs doivent atteindre leur contrat et faire plus de points que la défense. S’ils y arrivent, ils marquent les points faits plus les points annoncés, et la défense marque les siens. Sinon, ils sont dedans : la défense marque 162 plus le contrat. Un capot annoncé vaut 250. Après une coinche, les gagnants marquent tous les plis et deux fois le contrat.',
    },
    {
      title: 'Sans atout et tout atout',
      body: 'Cette règle maison ajoute deux contrats où l’on ne peut pas couper. À sans atout (SA), les as valent 19 et il n’y a pas de belote. À tout atout (TA), chaque couleur suit l’ordre de l’atout et peut avoir sa belote, et il faut monter si possible : valet 14, neuf 9, as 6, dix 5, roi 3, dame 1.',
    },
  ],
  customRules: {
    play: {
      auction:
        'Vous faites équipe avec le joueur d’en face. À votre tour, passez ou annoncez de {{minBid}} à {{maxBid}} points, ou un capot : tous les plis. Trois passes après une enchère fixent le contrat ; si personne ne parle, la donne passe au joueur suivant.',
      'trump=variable': 'Chaque enchère précise l’atout.',
      coinche:
        'Vous pouvez coincher l’enchère d’un adversaire, ce qui arrête les enchères et double l’enjeu. Une surcoinche le double encore.',
      ...BELOTE_PLAY_PARAGRAPHS,
    },
    scoring: {
      ...BELOTE_SCORING_PARAGRAPHS,
      contract:
        'Les preneurs doivent atteindre leur contrat et faire plus de points que la défense. Un capot annoncé vaut {{capotBid}}.',
      'scoringMethod=bidAndCards':
        'S’ils y arrivent, ils marquent les points faits plus les points annoncés. Sinon, la défense marque tous les plis et le contrat.',
      'scoringMethod=bidOnly':
        'Le camp qui gagne la donne marque les points annoncés, et rien d’autre.',
      'scoringMethod=cardsOnly':
        'S’ils y arrivent, chaque camp marque ses points. Sinon, la défense marque tous les plis.',
      'trump=none': 'À sans atout, un as vaut 8 de plus.',
      'noTrumpAndAllTrump=true':
        'Vous pouvez aussi annoncer sans atout, où un as vaut 8 de plus, ou tout atout, où les valets et les neuf montent dans toutes les couleurs tandis que les autres cartes à points baissent.',
    },
  },
  appHandles: [
    'Les enchères, la coinche et la surcoinche',
    'L’obligation de couper et de monter',
    'L’annonce de la belote et de la rebelote',
    'Le décompte des points face au contrat',
  ],
  leftToYou: [
    'Lire les enchères de votre partenaire',
    'Compter les atouts',
    'Savoir quand coincher',
  ],
  tips: [
    'Ouvrez à 80 avec le valet troisième et un as à côté, et à 90 si vous avez aussi le neuf.',
    'Remontez votre partenaire de 20 pour le valet d’atout, et de 10 pour le neuf ou un as à côté. Les bots font de même.',
    'Coinchez avec des atouts, pas seulement avec des as : un as coupé ne vaut plus rien.',
    'Quand votre partenaire a pris, jouez atout pour l’aider à faire tomber ceux des adversaires.',
  ],
  matchLengths: { 300: 'En 300', 1000: 'En 1 000', 2000: 'En 2 000', 3000: 'En 3 000' },
  options: {
    scoringMethod: {
      label: 'Points marqués',
      description:
        'Les points annoncés, les points faits, ou les deux. Aux points faits, une coinche les double.',
      values: { bidAndCards: 'Les deux', bidOnly: 'Annoncés', cardsOnly: 'Faits' },
    },
    noTrumpAndAllTrump: {
      label: 'Sans atout et tout atout',
      description: 'Deux contrats s’ajoutent aux quatre couleurs.',
    },
    mustUndertrump: UNDERTRUMP_OPTION,
  },
  presets: {},
  messages: {
    ...BELOTE_MESSAGES,
    noTrump: 'SA',
    allTrump: 'TA',
    trumpChoice: '{{term}}',
    capot: 'Capot',
    coinche: 'Coinche',
    surcoinche: 'Surcoinche',
    pointBid: '{{value}} {{term}}',
    capotBid: 'Capot {{term}}',
    pointStatus: '{{value}} {{term}}',
    capotStatus: 'Capot {{term}}',
    multiplier: '×{{value}}',
    placeBid: 'Dire {{value}} {{term}}',
    openQuestion: 'Vous ouvrez ?',
    openInstruction: 'Choisissez les points et l’atout',
    raiseQuestion: 'Vous montez ?',
    highestBid: '{{player}} a dit {{value}} {{term}}',
    highestBid_self: 'Vous avez dit {{value}} {{term}}',
    coincheQuestion: 'Coincher le capot ?',
    coincheInstruction: 'L’enjeu est doublé',
    surcoincheQuestion: 'Coinché ! Surcoincher ?',
    surcoincheInstruction: 'L’enjeu est encore doublé',
    playsContract: '{{player}} joue {{value}} {{term}}',
    playsContract_self: 'Vous jouez {{value}} {{term}}',
    playsCapot: '{{player}} joue capot {{term}}',
    playsCapot_self: 'Vous jouez capot {{term}}',
    bidTooLow: 'Annoncez au moins {{value}}',
    biddingClosed: 'Il n’est plus possible de monter',
    cannotCoincheOwnBid: 'On ne coinche pas sa propre équipe',
    bidItem: 'Contrat : {{value}} {{term}}',
    capotBidItem: 'Contrat : capot {{term}}',
    doubleItem: '{{term}} ×{{value}}',
    failedCoincheItem: 'Coinche perdue',
    madeContract: '{{player}} a annoncé {{total}} et fait {{value}}',
    madeContract_self: 'Vous avez annoncé {{total}} et fait {{value}}',
    failedContract: '{{player}} est dedans : {{value}} pour {{total}} annoncés',
    failedContract_self: 'Vous êtes dedans : {{value}} pour {{total}} annoncés',
    failedMajority: '{{player}} n’a pas battu la défense : {{value}} à {{total}}',
    failedMajority_self: 'Vous n’avez pas battu la défense : {{value}} à {{total}}',
    madeCapot: '{{player}} réussit son capot !',
    madeCapot_self: 'Vous réussissez votre capot !',
    failedCapot: '{{player}} chute son capot',
    failedCapot_self: 'Vous chutez votre capot',
  },
};
