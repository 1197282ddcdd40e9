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
    'Belote mit Reizen: Versprich die Punkte, nenne den Trumpf und warte, wer sich zu verdoppeln traut.',
  rules: [
    {
      title: 'Ziel',
      body: 'Zwei Teams reizen um die Wahl des Trumpfs und versuchen dann, die versprochenen Punkte zu holen. Das Team, das zuerst das Punkteziel erreicht, gewinnt. Schaffen es beide, entscheidet die höhere Punktzahl.',
    },
    {
      title: 'Das Reizen',
      body: 'Alle bekommen acht Karten. Reihum passt du oder bietest einen Trumpf und eine Punktzahl, von 80 bis 160 in Zehnerschritten. Jedes Gebot muss das vorige übertreffen. Das höchste ist Capot: alle Stiche. Wer gepasst hat, darf später wieder bieten. Passen nach einem Gebot drei Spieler, endet das Reizen. Bietet niemand, gibt der Nächste.',
    },
    {
      title: 'Coinche und Surcoinche',
      body: 'Bist du dran, kannst du auf ein gegnerisches Gebot Coinche sagen, also Kontra geben. Das beendet das Reizen und verdoppelt den Einsatz. Beide Spieler des bietenden Teams dürfen mit Surcoinche antworten, dann zählt er vierfach.',
    },
    ...BELOTE_CARD_RULES,
    {
      title: 'Wertung',
      body: 'Die Ansager müssen ihr Gebot erreichen und mehr holen als die Gegner. Gelingt das, schreiben sie ihre Punkte plus das Gebot, und die Gegner behalten ihre eigenen. Sonst bekommen die Gegner alle 162 plus das Gebot. Ein gebotenes Capot zählt 250. Nach einer Coinche schreiben die Sieger alle Stiche und das doppelte Gebot.',
    },
    {
      title: 'Ohne Trumpf und Alles Trumpf',
      body: 'Mit dieser Hausregel gibt es zwei weitere Kontrakte, in denen keine Farbe eine andere sticht. Bei „Ohne Trumpf“ (OT) zählen Asse 19, und es gibt keine Belote. Bei „Alles Trumpf“ (AT) gilt in jeder Farbe die Trumpf-Rangfolge, du musst in der ausgespielten Farbe nach Möglichkeit überstechen, und jede Farbe kann eine Belote haben: Bube 14, Neun 9, Ass 6, Zehn 5, König 3, Dame 1.',
    },
  ],
  customRules: {
    play: {
      auction:
        'Du bildest mit deinem Gegenüber ein Team. Reihum passt du oder bietest {{minBid}} bis {{maxBid}} Punkte oder ein Capot: alle Stiche. Passen nach einem Gebot drei Spieler, endet das Reizen. Bietet niemand, gibt der Nächste.',
      'trump=variable': 'Jedes Gebot nennt auch den Trumpf.',
      coinche:
        'Auf ein gegnerisches Gebot kannst du Coinche sagen. Das beendet das Reizen und verdoppelt den Einsatz. Eine Surcoinche als Antwort verdoppelt ihn noch einmal.',
      ...BELOTE_PLAY_PARAGRAPHS,
    },
    scoring: {
      ...BELOTE_SCORING_PARAGRAPHS,
      contract:
        'Die Ansager müssen ihr Gebot erreichen und mehr holen als die Gegner. Ein gebotenes Capot zählt {{capotBid}}.',
      'scoringMethod=bidAndCards':
        'Gelingt das, schreiben sie ihre Punkte plus das Gebot. Sonst schreiben die Gegner alle Stiche plus das Gebot.',
      'scoringMethod=bidOnly': 'Die Sieger der Runde schreiben das Gebot und sonst nichts.',
      'scoringMethod=cardsOnly':
        'Gelingt das, behält jede Partei ihre Punkte. Sonst schreiben die Gegner alle Stiche.',
      'trump=none': 'Ohne Trumpf zählt ein Ass 8 mehr.',
      'noTrumpAndAllTrump=true':
        'Du kannst auch „Ohne Trumpf“ bieten, dann zählt ein Ass 8 mehr, oder „Alles Trumpf“, dann zählen Buben und Neunen in jeder Farbe mehr und die übrigen Zählkarten weniger.',
    },
  },
  appHandles: [
    'Reizen, Coinche und Surcoinche',
    'Wann du trumpfen musst und wie hoch',
    'Belote und Rebelote ansagen',
    'Punkte zählen und den Kontrakt abrechnen',
  ],
  leftToYou: [
    'Die Gebote deines Partners deuten',
    'Trümpfe mitzählen',
    'Im richtigen Moment Coinche sagen',
  ],
  tips: [
    'Eröffne mit 80, wenn du drei Trümpfe samt Buben und ein Ass in einer Nebenfarbe hast, und mit 90, wenn die Neun dazukommt.',
    'Erhöhe das Gebot deines Partners um 20 für den Trumpf-Buben und um 10 für die Neun oder ein Ass in einer Nebenfarbe. Die Bots machen es genauso.',
    'Sag Coinche mit Trümpfen, nicht nur mit Assen. Ein Ass nützt nichts, wenn es gestochen wird.',
    'Spielt dein Partner den Kontrakt, spiel Trumpf aus. So hilfst du, den Gegnern die Trümpfe zu ziehen.',
  ],
  matchLengths: { 300: 'Bis 300', 1000: 'Bis 1000', 2000: 'Bis 2000', 3000: 'Bis 3000' },
  options: {
    scoringMethod: {
      label: 'Wertung',
      description:
        'Es zählt das Gebot, die Kartenpunkte oder beides. Zählen nur die Karten, verdoppelt eine Coinche sie.',
      values: { bidAndCards: 'Beides', bidOnly: 'Gebot', cardsOnly: 'Karten' },
    },
    noTrumpAndAllTrump: {
      label: 'Ohne Trumpf, Alles Trumpf',
      description: 'Neben den vier Farben lassen sich zwei weitere Kontrakte bieten.',
    },
    mustUndertrump: UNDERTRUMP_OPTION,
  },
  presets: {},
  messages: {
    ...BELOTE_MESSAGES,
    noTrump: 'OT',
    allTrump: 'AT',
    trumpChoice: '{{term}}',
    capot: 'Capot',
    coinche: 'Coinche',
    surcoinche: 'Surcoinche',
    pointBid: '{{value}} {{term}}',
    capotBid: 'Capot {{term}}',
    pointStatus: '{{term}} {{value}}',
    capotStatus: '{{term}} Capot',
    multiplier: '×{{value}}',
    placeBid: 'Biete {{value}} {{term}}',
    openQuestion: 'Eröffnest du?',
    openInstruction: 'Wähle Punkte und Trumpf',
    raiseQuestion: 'Bietest du mehr?',
    highestBid: '{{player}} bietet {{value}} {{term}}',
    highestBid_self: 'Du bietest {{value}} {{term}}',
    coincheQuestion: 'Coinche aufs Capot?',
    coincheInstruction: 'Das verdoppelt den Einsatz',
    surcoincheQuestion: 'Coinche! Surcoinche?',
    surcoincheInstruction: 'Das verdoppelt noch einmal',
    playsContract: '{{player}} spielt {{value}} {{term}}',
    playsContract_self: 'Du spielst {{value}} {{term}}',
    playsCapot: '{{player}} spielt Capot {{term}}',
    playsCapot_self: 'Du spielst Capot {{term}}',
    bidTooLow: 'Biete mindestens {{value}}',
    biddingClosed: 'Höher lässt sich jetzt nicht bieten',
    cannotCoincheOwnBid: 'Keine Coinche gegen das eigene Team',
    bidItem: 'Kontrakt: {{value}} {{term}}',
    capotBidItem: 'Kontrakt: Capot {{term}}',
    doubleItem: '{{term}} ×{{value}}',
    failedCoincheItem: 'Coinche verloren',
    madeContract: '{{player}} bietet {{total}} und holt {{value}}',
    madeContract_self: 'Du bietest {{total}} und holst {{value}}',
    failedContract: '{{player}} bietet {{total}}, holt aber nur {{value}}',
    failedContract_self: 'Du bietest {{total}}, holst aber nur {{value}}',
    failedMajority: '{{player}} schlägt die Gegner nicht: {{value}} zu {{total}}',
    failedMajority_self: 'Du schlägst die Gegner nicht: {{value}} zu {{total}}',
    madeCapot: '{{player}} bietet Capot und schafft es!',
    madeCapot_self: 'Du bietest Capot und schaffst es!',
    failedCapot: '{{player}} bietet Capot, gibt aber einen Stich ab',
    failedCapot_self: 'Du bietest Capot, gibst aber einen Stich ab',
  },
};
