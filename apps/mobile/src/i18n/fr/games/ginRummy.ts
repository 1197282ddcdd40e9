import type { GameText } from '../../gameText';

export const ginRummy: GameText = {
  name: 'Gin Rami',
  tagline: 'Combinez vos cartes en secret, puis frappez vite ou tenez bon jusqu’au gin.',
  rules: [
    {
      title: 'But du jeu',
      body: 'Rangez vos dix cartes en combinaisons : brelans, carrés, et suites d’au moins trois cartes d’une même couleur. L’as est la plus petite carte. Les cartes isolées forment votre reste : 10 points par figure, 1 par as, et leur valeur pour les autres.',
    },
    {
      title: 'La première carte',
      body: 'On retourne une carte. Celui qui n’a pas distribué peut la prendre ; sinon, le donneur le peut. Si tous deux passent, le premier joueur pioche.',
    },
    {
      title: 'À votre tour',
      body: 'Piochez ou prenez le dessus de la défausse, puis jetez une carte. Vous ne pouvez pas rejeter celle que vous venez de prendre à la défausse.',
    },
    {
      title: 'Frapper',
      body: 'Si votre reste est de 10 ou moins une fois votre carte jetée, vous pouvez frapper et étaler votre main. L’adversaire ajoute les cartes qui complètent vos combinaisons, et vous marquez la différence entre les deux restes.',
    },
    {
      title: 'Le contre',
      body: 'Si le reste de l’adversaire ne dépasse pas le vôtre, c’est lui qui marque la différence, plus une prime de 25.',
    },
    {
      title: 'Le gin',
      body: 'Frappez sans aucun reste, et vous marquez 25 plus tout le reste de l’adversaire. Sur un gin, il ne peut rien ajouter, ni contrer.',
    },
    {
      title: 'La fin',
      body: 'Si un tour s’achève avec deux cartes dans la pioche sans que personne ait frappé, le même donneur redistribue. Le premier à atteindre le score fixé gagne.',
    },
  ],
  customRules: {
    play: {
      melds:
        'Rangez votre main en brelans ou carrés de couleurs différentes, et en suites d’au moins trois cartes d’une même couleur. Une combinaison peut contenir un joker. Les cartes isolées forment votre reste.',
      turn: 'Piochez ou prenez le dessus de la défausse, puis jetez une autre carte. Si un tour s’achève avec deux cartes dans la pioche, la donne est annulée.',
      'oklahoma=false':
        'Vous pouvez frapper si votre reste est de {{knockLimit}} ou moins une fois votre carte jetée.',
      'oklahoma=true':
        'Vous pouvez frapper si votre reste ne dépasse pas la valeur de la première carte retournée. Si c’est un as, seul le gin compte.',
      layOff:
        'L’adversaire ajoute alors les cartes qui complètent vos combinaisons, sauf si vous avez gin : aucun reste.',
    },
    scoring: {
      knock:
        'Le plus petit reste marque la différence. Si celui qui a frappé n’a pas le plus petit, il est contré.',
      'classicBonuses=false': 'Le gin et le contre ajoutent chacun 25.',
      'classicBonuses=true': 'Le gin ajoute 20 et le contre 10.',
    },
  },
  appHandles: [
    'Le tri de vos meilleures combinaisons',
    'Le calcul de votre reste',
    'Les cartes à ajouter, et leur décompte',
  ],
  leftToYou: ['Frapper tout de suite ou viser le gin', 'Retenir ce que l’adversaire a ramassé'],
  tips: [
    'Frappez tôt : dans les premiers tours, l’adversaire a encore de grosses cartes.',
    'Ne prenez la défausse que si elle forme une combinaison ou vous permet de frapper.',
    'Un rang que l’adversaire a déjà jeté se jette en général sans risque.',
    'Deux grosses cartes qui attendent la troisième coûtent 20. Lâchez-les avant la moitié de la pioche.',
  ],
  matchLengths: { 1: '1 manche', 50: 'En 50', 100: 'En 100', 150: 'En 150' },
  options: {
    oklahoma: {
      label: 'Oklahoma',
      description:
        'La première carte retournée fixe le seuil pour frapper. Un as impose le gin, et un pique double la manche.',
    },
    bigGin: {
      label: 'Grand gin',
      description: 'Combinez vos onze cartes, sans rien jeter, pour une prime de 31.',
    },
    classicBonuses: {
      label: 'Primes classiques',
      description: 'Le gin rapporte 20 et le contre 10, au lieu de 25 chacun.',
    },
  },
  presets: { oklahoma: 'Oklahoma' },
  messages: {
    deadwood: 'Reste {{value}}',
    knockLimit: 'Frappe à {{value}}',
    knockLimitDoubled: 'Frappe à {{value}} · ×2',
    ginOnly: 'Gin imposé',
    ginOnlyDoubled: 'Gin imposé · ×2',
    upcardQuestion: 'Prendre cette carte ?',
    upcardHint: 'Il faudra ensuite en jeter une',
    drawFromStock: 'Piochez une carte',
    chooseDiscard: 'Choisissez une carte à jeter',
    knockOrDiscard: 'Frappez, ou continuez',
    layOffCards: 'Complétez ses combinaisons',
    nothingToLayOff: 'Rien d’utile à ajouter',
    knockWith: 'Je frappe à {{value}}',
    showHand: 'Étaler votre main',
    layOffAndShow_one: 'Ajouter 1 carte et étaler',
    layOffAndShow_other: 'Ajouter {{count}} cartes et étaler',
    takeUpcardOrPass: 'Prenez la carte retournée ou passez',
    upcardRefused: 'Personne n’a voulu de cette carte : piochez',
    tooMuchDeadwood: 'Votre reste serait de {{value}}. Il faut {{total}} ou moins',
    ginRequired: 'La première carte était un as : seul le gin compte',
    notBigGin: 'Pour un grand gin, il faut combiner toutes vos cartes',
    fitsNoMeld: 'Cette carte ne complète aucune de ses combinaisons',
    knockCall: 'Je frappe !',
    ginCall: 'Gin !',
    bigGinCall: 'Grand gin !',
    refusedUpcard: '{{player}} passe',
    refusedUpcard_self: 'Vous passez',
    knocked: '{{player}} frappe à {{value}}',
    knocked_self: 'Vous frappez à {{value}}',
    knockHeadline: '{{player}} frappe et gagne',
    knockHeadline_self: 'Vous frappez et gagnez',
    ginHeadline: '{{player}} fait gin !',
    ginHeadline_self: 'Vous faites gin !',
    bigGinHeadline: '{{player}} fait un grand gin !',
    bigGinHeadline_self: 'Vous faites un grand gin !',
    undercutHeadline: '{{player}} réussit le contre !',
    undercutHeadline_self: 'Vous réussissez le contre !',
    voidDeal: 'Plus que deux cartes à piocher : on redonne',
    deadwoodItem: 'Reste · {{player}}',
    deadwoodItem_self: 'Votre reste',
    ginItem: 'Prime de gin',
    bigGinItem: 'Prime de grand gin',
    undercutItem: 'Prime de contre',
    doubledItem: 'Pique retourné : points doublés',
  },
};
