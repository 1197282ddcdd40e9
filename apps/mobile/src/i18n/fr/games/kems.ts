import type { GameText } from '../../gameText';

export const kems: GameText = {
  name: 'Kems',
  tagline: 'Réunissez un carré, puis faites signe à votre partenaire à l’insu des autres.',
  rules: [
    {
      title: 'But du jeu',
      body: 'On joue par équipes de deux, face à son partenaire. L’un réunit un carré, quatre cartes de même rang, et l’autre crie « Kems ! ». La première équipe à atteindre le score fixé gagne. En cas d’égalité en tête, on continue.',
    },
    {
      title: 'Le signe',
      body: 'Avant chaque manche, votre équipe choisit un signe en secret. Il veut dire « J’ai un carré ». Si votre partenaire et vous ne choisissez pas le même, le dernier choix l’emporte. En cours de jeu, chacun peut faire n’importe quel signe, et toute la table le voit.',
    },
    {
      title: 'Les échanges',
      body: 'Vous avez quatre cartes, et quatre autres sont au centre. Il n’y a pas de tours : touchez une carte de votre main, puis celle que vous voulez au centre. Si deux joueurs visent la même, elle va au plus rapide.',
    },
    {
      title: 'De nouvelles cartes',
      body: 'Quand tout le monde a passé, ou que rien ne bouge pendant dix secondes, les cartes du centre sont jetées et remplacées par quatre nouvelles. D’ici là, vous pouvez encore échanger, faire signe et annoncer. Si le paquet s’épuise, personne ne marque et on redonne.',
    },
    {
      title: 'Kems',
      body: 'Criez « Kems ! » quand vous pensez que votre partenaire a un carré. Si c’est vrai, votre équipe marque un point. Sinon, chacune des autres en marque un.',
    },
    {
      title: 'Contre-Kems',
      body: 'Touchez Contrer quand vous pensez qu’un adversaire a un carré. Si l’un d’eux en a un, votre équipe marque un point. Sinon, chacune des autres en marque un.',
    },
  ],
  customRules: {
    play: {
      goal: 'On joue par équipes de deux. L’un réunit toute une main de même rang, et l’autre crie « Kems ! ».',
      'realLifeSignals=false':
        'Avant chaque manche, votre équipe choisit un signe secret qui veut dire « Je l’ai ». Chacun peut faire n’importe quel signe, et toute la table le voit.',
      swap: 'Quatre cartes sont au centre. Il n’y a pas de tours : échangez à tout moment une de vos cartes contre l’une d’elles. Quand tout le monde a passé, on en retourne quatre nouvelles.',
      counter: 'Touchez Contrer quand vous pensez qu’un adversaire a toute une main de même rang.',
    },
    scoring: {
      calls:
        'Une annonce juste rapporte un point à votre équipe. Une annonce fausse en donne un à chacune des autres.',
      'doubleKems=true': 'Le Kems compte double si vous l’avez tous les deux.',
    },
  },
  appHandles: [
    'Le secret de votre signe',
    'Qui a touché une carte en premier',
    'La vérification des annonces et le score',
  ],
  leftToYou: [
    'Surveiller à la fois votre partenaire et les cartes',
    'Distinguer un vrai signe d’une feinte',
  ],
  tips: [
    'Faites quelques faux signes dès le début, pour que le vrai passe inaperçu.',
    'Dès qu’une carte est jetée, son carré devient impossible. Changez aussitôt de plan.',
    'Regardez ce que ramasse votre partenaire, et laissez-lui les cartes de ce rang.',
    'Un adversaire a pris trois cartes de même rang et n’échange plus ? Cela vaut un contre.',
  ],
  matchLengths: { 1: '1 manche', 4: 'En 4 pts', 7: 'En 7 pts' },
  options: {
    doubleKems: {
      label: 'Double Kems',
      description: 'Le Kems vaut deux points si celui qui l’annonce a aussi un carré.',
    },
    realLifeSignals: {
      label: 'Signes en vrai',
      description:
        'Pour jouer dans la même pièce : aucun signe dans l’app. Les bots ne voient que les cartes.',
    },
  },
  presets: {},
  messages: {
    wink: '😉',
    snooze: '💤',
    stare: '👀',
    thumb: '👍',
    kiss: '💋',
    wave: '👋',
    ownSignal: 'Signe {{term}}',
    choosingSignals: 'Les équipes choisissent leur signe',
    chooseSignal: 'Votre signe secret ?',
    onlyPartnerKnows: 'Il reste entre {{player}} et vous',
    partnerChose: '{{player}} propose {{term}}',
    useSignal: 'Choisir {{term}}',
    chooseSwapCard: 'Échangez une carte, ou passez',
    canStillAct: 'Échange et annonce restent permis',
    tapCenterCard: 'Touchez la carte voulue',
    signalPartner: 'Carré ! Faites signe à {{player}}',
    signalFullHand: 'Ça y est ! Faites signe à {{player}}',
    makeGesture: 'Faire {{term}}',
    kems: 'Kems !',
    counterKems: 'Contre-Kems !',
    counterButton: 'Contrer',
    passed: 'A passé',
    partnerPassed: 'Partenaire ✓',
    lastLayout: 'Ce sont les dernières cartes',
    stockExhausted: 'Plus de cartes : on redonne',
    cardTaken: 'Trop tard : quelqu’un a pris cette carte',
    tooManySwaps: 'Plus d’échange avant les quatre prochaines cartes',
    tooManyGestures: 'Plus de signe avant les quatre prochaines cartes',
    alreadyPassed: 'Vous avez passé. On attend les autres pour changer les cartes',
    rightKems: '{{player}} a crié Kems !',
    rightKems_self: 'Vous avez crié Kems !',
    rightDoubleKems: '{{player}} réussit un double Kems !',
    rightDoubleKems_self: 'Vous réussissez un double Kems !',
    wrongKems: '{{player}} a crié Kems trop tôt',
    wrongKems_self: 'Vous avez crié Kems trop tôt',
    rightCounter: '{{player}} démasque {{otherPlayer}} !',
    rightCounter_self: 'Vous démasquez {{otherPlayer}} !',
    rightCounter_otherSelf: '{{player}} vous démasque !',
    wrongCounter: '{{player}} a contré pour rien',
    wrongCounter_self: 'Vous avez contré pour rien',
    kemsItem: 'Kems',
    counterItem: 'Contre-Kems',
    wrongCallItem: 'Fausse annonce',
  },
};
