import type { GameText } from '../../gameText';

export const durak: GameText = {
  name: 'Durak',
  tagline: 'Angreifen, abwehren, nachlegen. Wer zuletzt noch Karten hat, ist der Dumme.',
  rules: [
    {
      title: 'Ziel',
      body: 'Werde deine Karten los, sobald der Talon leer ist. Wer zuletzt noch welche hat, ist der Durak, der Dummkopf, und bekommt einen Strafpunkt. Werden die letzten beiden zugleich fertig, ist es unentschieden. Wer die wenigsten Punkte hat, gewinnt.',
    },
    {
      title: 'Das Geben',
      body: 'Das Deck hat 36 Karten, von der Sechs bis zum Ass. Alle bekommen sechs, und die Karte unter dem Talon zeigt die Trumpffarbe. Wer den niedrigsten Trumpf hat, greift zuerst an. In späteren Runden gibt der Durak, und links von ihm beginnt der Angriff.',
    },
    {
      title: 'Angriff und Abwehr',
      body: 'Greif deinen linken Nachbarn mit einer Karte oder mehreren gleichen Rangs an. Er muss jede mit einer höheren Karte derselben Farbe oder mit einem Trumpf schlagen. Einen Trumpf schlägt nur ein höherer Trumpf.',
    },
    {
      title: 'Nachlegen',
      body: 'Erst der Angreifer, dann alle anderen dürfen Karten nachlegen, deren Rang schon auf dem Tisch liegt. Ein Angriff hat höchstens sechs Karten und nie mehr, als der Verteidiger zu Beginn hatte.',
    },
    {
      title: 'Ende des Angriffs',
      body: 'Schlägst du jede Karte, kommen alle aus dem Spiel, und du greifst als Nächstes an. Kannst oder willst du nicht, dürfen die anderen noch nachlegen. Dann nimmst du alles auf, und dein Angriff fällt aus.',
    },
    {
      title: 'Nachziehen',
      body: 'Nach jedem Angriff ziehen alle wieder auf sechs Karten nach, der Angreifer zuerst, der Verteidiger zuletzt. Der offene Trumpf wird als Letztes gezogen.',
    },
  ],
  customRules: {
    play: {
      'trump=variable': 'Die Karte unter dem Talon zeigt die Trumpffarbe.',
      attack:
        'Greif den Nächsten mit einer Karte oder mehreren gleichen Rangs an. Er muss jede mit einer höheren Karte derselben Farbe oder mit einem Trumpf schlagen.',
      throwIn:
        'Alle anderen dürfen Karten nachlegen, deren Rang schon auf dem Tisch liegt: insgesamt bis zu sechs und nie mehr, als der Verteidiger hatte.',
      'transfer=true':
        'Solange er nichts geschlagen hat, darf der Verteidiger eine Karte gleichen Rangs dazulegen und den Angriff weiterschieben.',
      end: 'Schlägst du jede Karte, kommen alle aus dem Spiel, und du greifst als Nächstes an. Sonst nimmst du alle auf und setzt aus. Dann füllen alle ihre Hand auf, solange der Talon reicht.',
    },
    scoring: {
      durak: 'Wer zuletzt noch Karten hat, ist der Durak und bekommt einen Strafpunkt.',
    },
  },
  appHandles: [
    'Womit du schlagen oder nachlegen kannst',
    'Das Limit von sechs Karten und wer nachlegen darf',
    'Der Reihe nach auf sechs nachziehen',
  ],
  leftToYou: [
    'Dir merken, welche Trümpfe weg sind',
    'Erkennen, wann Aufnehmen billiger ist als Abwehren',
  ],
  tips: [
    'Greif mit niedrigen Karten an, solange der Talon reicht, und spar deine Trümpfe fürs Ende.',
    'Wehre mit einem Rang ab, der schon auf dem Tisch liegt. So kann niemand etwas Neues nachlegen.',
    'Am Anfang ist es oft besser, eine niedrige Karte aufzunehmen, als einen hohen Trumpf zu opfern.',
    'Sammle Paare. Ein Angriff mit zwei oder drei gleichen Karten ist schwer abzuwehren.',
  ],
  matchLengths: { 1: '1 Runde', 3: '3 Runden', 5: '5 Runden' },
  options: {
    transfer: {
      label: 'Schieben',
      description:
        'Hast du noch nichts geschlagen, schiebst du den Angriff mit einer Karte gleichen Rangs zum Nächsten.',
    },
    fullDeck: { label: '52 Karten', description: 'Mit den Zweien bis Fünfen, für längere Runden.' },
  },
  presets: {},
  messages: {
    attacker: 'Angriff',
    defender: 'Abwehr',
    safe: 'Gerettet',
    durak: 'Durak',
    hasLowestTrump: '{{player}} hat den kleinsten Trumpf',
    hasLowestTrump_self: 'Du hast den kleinsten Trumpf',
    attacks: '{{player}} greift {{otherPlayer}} an',
    attacks_self: 'Du greifst {{otherPlayer}} an',
    attacks_otherSelf: '{{player}} greift dich an',
    takesCards: '{{player}} nimmt auf',
    takesCards_self: 'Du nimmst auf',
    tookCards_one: '{{player}} nimmt {{count}} Karte auf',
    tookCards_other: '{{player}} nimmt {{count}} Karten auf',
    tookCards_self_one: 'Du nimmst {{count}} Karte auf',
    tookCards_self_other: 'Du nimmst {{count}} Karten auf',
    beatOff: '{{player}} wehrt den Angriff ab',
    beatOff_self: 'Du wehrst den Angriff ab',
    attackPlayer: 'Greif {{player}} an',
    attack: 'Angreifen',
    attackWithSet_one: 'Angriff mit {{article.definiteDative}}{{rank}}{{article.ending}}',
    attackWithSet_other: 'Angriff: {{term}} {{ranks}}',
    beatOrTake_one: 'Schlag {{article.definiteAccusative}}{{rank}}{{article.ending}} oder nimm auf',
    beatOrTake_other: 'Schlag alle {{count}} oder nimm auf',
    cannotBeat_one: '{{article.definiteAccusative}}{{rank}}{{article.ending}} schlägst du nicht',
    cannotBeat_other: 'Du kannst nicht alle schlagen',
    take: 'Nehmen',
    taking: 'Nimmt',
    beat: 'Schlagen',
    throwCard: 'Nachlegen',
    takeCall: 'Ich nehme',
    transferWith: 'Schieben',
    transferCall: 'Ich schiebe!',
    throwIn: 'Willst du nachlegen?',
    nothingToThrow: 'Du hast nichts zum Nachlegen',
    done: 'Fertig',
    mustAttack: 'Du greifst an und darfst nicht passen',
    chooseCardFirst: 'Wähle zuerst eine Karte',
    rankNotOnTable: 'Nachlegen geht nur mit einem Rang, der schon liegt',
    attackTooLarge_one: 'In diesen Angriff passt nur noch eine Karte',
    attackTooLarge_other: 'In diesen Angriff passen nur noch {{count}} Karten',
    needsHigherCard:
      'Gegen {{article.definiteAccusative}}{{card}}{{article.ending}} hilft nur eine höhere Karte der Farbe oder Trumpf',
    needsHigherInSuit:
      'Gegen {{article.definiteAccusative}}{{card}}{{article.ending}} hilft nur eine höhere Karte der Farbe',
    needsHigherTrump:
      'Gegen {{article.definiteAccusative}}{{card}}{{article.ending}} hilft nur ein höherer Trumpf',
    transferTooLate: 'Wer schon geschlagen hat, darf nicht mehr schieben',
    transferNeedsRank:
      'Schieben kannst du nur mit {{article.indefiniteDative}}{{rank}}{{article.ending}}',
    transferTooLarge: 'Der Nächste hat zu wenige Karten für diesen Angriff',
    durakItem_one: '{{count}} Karte übrig',
    durakItem_other: '{{count}} Karten übrig',
    drawItem: 'Alle sind fertig',
    isDurak: '{{player}} ist der Durak',
    isDurak_self: 'Du bist der Durak',
    noDurak: 'Unentschieden: Niemand ist der Durak',
  },
};
