import type { GameText } from '../../gameText';

export const spades: GameText = {
  name: 'Spades',
  tagline: 'Sagt im Team eure Stiche an und macht sie, aber nicht zu viele darüber.',
  rules: [
    {
      title: 'Ziel',
      body: 'Du bildest mit deinem Gegenüber ein Team. Macht so viele Stiche, wie ihr zusammen ansagt. Das Team, das zuerst das Punkteziel erreicht, gewinnt. Schaffen es beide, entscheidet die höhere Punktzahl.',
    },
    {
      title: 'Ansagen',
      body: 'Alle bekommen 13 Karten und sagen einmal an, links vom Geber beginnend. Eure beiden Ansagen ergeben zusammen den Kontrakt des Teams. Wer von euch welche Stiche macht, ist egal.',
    },
    {
      title: 'Stiche',
      body: 'Wer links vom Geber sitzt, spielt aus. Du musst bedienen. Kannst du das nicht, spielst du, was du willst. Pik ist immer Trumpf, und das Ass ist am höchsten. Pik darfst du erst ausspielen, wenn schon eins gefallen ist oder du nichts anderes hast.',
    },
    {
      title: 'Wertung',
      body: 'Erfüllt ihr den Kontrakt, gibt es 10 Punkte pro angesagten Stich. Verfehlt ihr ihn, verliert ihr 10 pro angesagten Stich.',
    },
    {
      title: 'Bags',
      body: 'Jeder Überstich ist ein Bag und zählt 1 Punkt. Bags sammeln sich über die Runden an, und jeder zehnte kostet dein Team 100.',
    },
    {
      title: 'Null',
      body: 'Mit Null versprichst du, keinen einzigen Stich zu machen. Gelingt es, erhält dein Team 100, sonst verliert es 100. Die Ansage deines Partners gilt für sich: Jeder Stich von dir ist ein Bag und hilft ihm nicht.',
    },
  ],
  customRules: {
    play: {
      teams: 'Du bildest mit deinem Gegenüber ein Team.',
      tricks:
        'Du musst bedienen. Kannst du das nicht, spielst du, was du willst. Der höchste Trumpf gewinnt, sonst die höchste Karte der ausgespielten Farbe. Wer den Stich macht, spielt aus. Trumpf darfst du erst ausspielen, wenn schon einer gefallen ist oder du nichts anderes hast.',
    },
    scoring: {
      bidding:
        'Alle sagen einmal ihre Stiche an, und die Ansagen der Partner ergeben den Kontrakt. Erfüllt ihr ihn, gibt es 10 Punkte pro angesagten Stich, sonst verliert ihr ebenso viele.',
      bags: 'Jeder Überstich ist ein Bag und zählt 1 Punkt. Jeder zehnte Bag kostet dein Team 100.',
      nil: 'Mit Null versprichst du, keinen Stich zu machen. Gelingt es, erhält dein Team 100, sonst verliert es 100.',
    },
  },
  appHandles: [
    'Bedienpflicht und Pik-Sperre',
    'Stiche und Ansagen aller Spieler',
    'Null, Bags und Spielstand',
  ],
  leftToYou: [
    'Dein Blatt richtig einschätzen',
    'Abwägen, ob du Bags riskierst, um die Gegner zu Fall zu bringen',
  ],
  tips: [
    'Rechne einen Stich für jedes Ass, jeden gedeckten König und jedes Pik ab dem vierten.',
    'Sagt dein Partner Null an, spiel deine hohen Karten aus, damit er darunter bleiben kann.',
    'Zähl die vier Ansagen zusammen. Ab 12 lohnt es sich, die Gegner zu Fall zu bringen. Bei 10 oder weniger achte auf deine Bags.',
    'Spiel gegen ein Null niedrig aus und bleib unter der Karte des Nullspielers, wenn sie gerade den Stich macht.',
  ],
  matchLengths: { 100: 'Bis 100', 300: 'Bis 300', 500: 'Bis 500' },
  options: {
    blindNil: {
      label: 'Null blind',
      description:
        'Ab 100 Punkten Rückstand darfst du unbesehen Null ansagen, für 200. Dann tauschst du zwei Karten mit deinem Partner.',
    },
    nilTricksCountForTeam: {
      label: 'Null-Stiche helfen dem Team',
      description: 'Die Stiche eines verlorenen Nulls zählen für die Ansage des Partners.',
    },
    teamBidCapped: {
      label: 'Team-Ansage bis 13',
      description: 'Partner dürfen zusammen höchstens 13 ansagen.',
    },
  },
  presets: {},
  messages: {
    nil: 'Null',
    blindNil: 'Null blind',
    nilFailed: 'Null verfehlt',
    bagCount: 'Bags {{value}}',
    tricksNeeded: 'Noch {{value}}',
    bidMade: 'Erfüllt',
    teamBidTooHigh: 'Dein Team darf höchstens {{total}} ansagen',
    cardsUnseen: 'Deine Karten bleiben noch verdeckt',
    blindNilQuestion: 'Blind Null ansagen?',
    blindNilHint: 'Ohne Stich +200, sonst −200',
    lookAtCards: 'Karten ansehen',
    isExchanging: '{{player}} schiebt {{count}} Karten',
    isExchanging_self: 'Du schiebst {{count}} Karten',
    chooseExchangeCards: 'Wähle {{count}} Karten für {{player}}',
    exchangeCards: '{{count}} Karten schieben',
    spadesNotBroken: 'Pik darfst du erst ausspielen, wenn eins gefallen ist',
    trumpsNotBroken: 'Trumpf darfst du erst ausspielen, wenn einer gefallen ist',
    nilMadeItem: '{{player}} schafft {{term}}',
    nilMadeItem_self: 'Du schaffst {{term}}',
    nilFailedItem: '{{player}} verfehlt {{term}}',
    nilFailedItem_self: 'Du verfehlst {{term}}',
    bagsItem: 'Bags',
    bagPenaltyItem: '{{count}} Bags erreicht',
    bothTeamsMade: 'Beide Teams erfüllen ihre Ansage',
    bothTeamsSet: 'Beide Teams verfehlen ihre Ansage',
    teamSet: '{{player}} und {{otherPlayer}} verfehlen ihre Ansage',
    teamSet_self: 'Dein Team verfehlt seine Ansage',
    teamSet_otherSelf: 'Dein Team verfehlt seine Ansage',
  },
};
