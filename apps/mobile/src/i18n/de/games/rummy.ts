import type { GameText } from '../../gameText';

export const rummy: GameText = {
  name: 'Rommé',
  tagline: 'Sammle Sätze und Folgen, leg sie aus und werde vor den anderen alle Karten los.',
  rules: [
    {
      title: 'Ziel',
      body: 'Werde alle Karten los, indem du sie auslegst. Wer fertig wird, erhält die Punkte der Karten, die die anderen noch halten. Wer zuerst das Punkteziel erreicht, gewinnt.',
    },
    {
      title: 'Das Geben',
      body: 'Zu zweit gibt es je zehn Karten, zu dritt oder zu viert sieben, zu fünft oder zu sechst sechs. Eine offene Karte eröffnet die Ablage.',
    },
    {
      title: 'Meldungen',
      body: 'Ein Satz besteht aus drei oder vier Karten eines Rangs in verschiedenen Farben, eine Folge aus mindestens drei aufeinanderfolgenden Karten einer Farbe. Das Ass ist niedrig: A-2-3 ist eine Folge, D-K-A nicht.',
    },
    {
      title: 'Dein Zug',
      body: 'Zieh vom Talon oder nimm die oberste Karte der Ablage. Leg beliebig viele Meldungen aus und leg an eigene oder fremde an. Wirf dann eine Karte ab, aber nicht die, die du gerade von der Ablage genommen hast, außer sie ist deine letzte.',
    },
    {
      title: 'Fertig werden',
      body: 'Leg deine letzte Karte aus, leg sie an oder wirf sie ab. Auf der Hand zählen Bube, Dame und König 10, das Ass 1, alle anderen ihren Zahlenwert. Wirst du in einem einzigen Zug fertig, ohne vorher ausgelegt zu haben, ist das Hand-Rommé und zählt doppelt.',
    },
    {
      title: 'Wenn der Talon leer ist',
      body: 'Die Ablage wird zu einem neuen Talon gemischt. Ist er nach dem dritten Neumischen wieder leer, ist die Runde blockiert, und die niedrigste Hand erhält die Differenz zu jeder anderen.',
    },
    {
      title: 'Joker',
      body: 'Mit zwei Decks darf in jeder Meldung ein Joker eine beliebige Karte ersetzen. Legst du die Karte an, für die er steht, gehört er dir. In einem Satz müssen dafür alle vier Farben liegen. Auf der Hand zählt ein Joker 25.',
    },
    {
      title: 'Rauskommen',
      body: 'Gilt eine Mindestpunktzahl, musst du deine ersten Meldungen zusammen auslegen und sie damit erreichen. Vorher darfst du nicht anlegen. Ein Joker zählt wie die Karte, die er ersetzt, ein Ass vor der Zwei zählt 1.',
    },
    {
      title: 'Rami 51 und Scala 40',
      body: 'In beiden gibt es 13 Karten aus zwei Decks mit Jokern, und das Ass ist hoch oder niedrig. Von der Ablage nimmst du nur, was du sofort verwendest, und deine letzte Karte wirfst du ab. Deine Handkarten zählen gegen dich, oder 100, wenn du nie rausgekommen bist. Wer die wenigsten Punkte hat, gewinnt. Bei Scala kommst du mit 40 raus, bei Rami mit 51 samt einer Folge ohne Joker.',
    },
  ],
  customRules: {
    play: {
      melds:
        'Ein Satz besteht aus drei oder vier Karten eines Rangs in verschiedenen Farben, eine Folge aus mindestens drei Karten einer Farbe, die in der Rangfolge aneinander anschließen. Jede Meldung darf einen Joker enthalten.',
      'aceHigh=true': 'Ist das Ass der niedrigste Rang, darf es auch auf den höchsten folgen.',
      turn: 'Zieh vom Talon oder nimm die oberste Karte der Ablage. Leg beliebig viele Meldungen aus, leg an eigene oder fremde an und wirf dann eine Karte ab.',
      'openingMinimum=30':
        'Deine ersten Meldungen müssen zusammen mindestens {{openingMinimum}} zählen.',
      'openingMinimum=40':
        'Deine ersten Meldungen müssen zusammen mindestens {{openingMinimum}} zählen.',
      'openingMinimum=51':
        'Deine ersten Meldungen müssen zusammen mindestens {{openingMinimum}} zählen.',
      'pureRun=true': 'Unter deinen ersten Meldungen muss eine Folge ohne Joker sein.',
      'meldTakenCard=true': 'Von der Ablage darfst du nur nehmen, was du sofort verwendest.',
      'finalDiscard=true': 'Deine letzte Karte musst du abwerfen.',
      stock:
        'Ein leerer Talon wird dreimal aus der Ablage aufgefüllt. Danach ist die Runde blockiert.',
    },
    scoring: {
      'penaltyScoring=false':
        'Wer fertig wird, erhält die Punkte der Karten, die die anderen noch halten.',
      'penaltyScoring=true':
        'Wird jemand fertig, zählen deine Handkarten gegen dich, oder 100, wenn du rauskommen musstest und es nicht geschafft hast.',
      rummy:
        'Wirst du in einem einzigen Zug fertig, ohne vorher ausgelegt zu haben, zählt die Runde doppelt.',
    },
  },
  appHandles: [
    'Meldungen prüfen und zeigen, wo eine Karte passt',
    'Karten zum Rauskommen finden und zählen',
    'Neu mischen und die Hände zählen',
  ],
  leftToYou: [
    'Deine Karten so ordnen, wie du magst',
    'Zwischen Satz und Folge wählen',
    'Dir merken, was die anderen genommen haben',
  ],
  tips: [
    'Behalte lieber 6-7 als 6-8. Zur ersten Kombination passen zwei Karten, zur zweiten nur eine.',
    'Nimm nur von der Ablage, wenn eine Meldung dadurch komplett wird. Du verrätst damit, was du sammelst.',
    'An Meldungen auf deiner Hand kann niemand anlegen. Leg sie aber aus, bevor jemand fertig wird.',
    'Trenn dich spät in der Runde zuerst von einzelnen Bildern.',
  ],
  matchLengths: { 1: '1 Runde', 100: 'Bis 100', 250: 'Bis 250', 500: 'Bis 500' },
  options: {
    jokers: {
      label: 'Zwei Decks mit Jokern',
      description: 'Je 13 Karten und vier Joker, die jede Karte ersetzen.',
    },
    aceHigh: {
      label: 'Ass hoch oder niedrig',
      description: 'Auch D-K-A ist eine Folge, und das Ass zählt 11. K-A-2 gilt nie.',
    },
    openingMinimum: {
      label: 'Rauskommen',
      description: 'So viele Punkte müssen deine ersten Meldungen zusammen haben.',
      values: { 0: 'Frei', 30: '30', 40: '40', 51: '51' },
    },
    pureRun: {
      label: 'Mit Folge rauskommen',
      description: 'Unter deinen ersten Meldungen muss eine Folge ohne Joker sein.',
    },
    meldTakenCard: {
      label: 'Ablage sofort verwenden',
      description: 'Von der Ablage nimmst du nur, was du gleich aus- oder anlegst.',
    },
    finalDiscard: {
      label: 'Abwurf zum Schluss',
      description: 'Deine letzte Karte muss auf die Ablage.',
    },
    penaltyScoring: {
      label: 'Minuspunkte',
      description: 'Deine Handkarten zählen gegen dich. Wer die wenigsten Punkte hat, gewinnt.',
    },
  },
  presets: { rami51: 'Rami 51', scala40: 'Scala 40' },
  messages: {
    openingMinimum: 'Raus ab {{value}}',
    openingRun: 'Raus mit Folge',
    lastStock: 'Letzter Talon',
    meldOrDiscard: 'Leg aus oder wirf ab',
    tapMeld: 'Tippe auf eine helle Meldung',
    selectionMelds: 'Bereit zum Auslegen',
    canOpen: 'Damit kommst du raus',
    cannotOpenYet: 'Wirf eine Karte ab',
    selectWholeOpening: 'Wähle alles zum Rauskommen',
    meldTakenCard: 'Nutze die genommene Karte',
    meld: 'Auslegen',
    layOff: 'Anlegen',
    open: 'Auslegen',
    openWith: 'Raus mit {{value}}',
    jokerLow: 'Joker unten',
    jokerHigh: 'Joker oben',
    meldTooShort: 'Wähle mindestens {{count}} Karten für Satz oder Folge',
    notMelds: 'Satz: ein Rang in verschiedenen Farben. Folge: eine Farbe der Reihe nach',
    notMeldsWithJokers: 'Pro Satz oder Folge ist nur ein Joker erlaubt',
    openingTooLow: 'Das sind {{value}}, zum Rauskommen brauchst du {{total}}',
    openingLacksPureRun: 'Zum Rauskommen fehlt eine Folge ohne Joker',
    mustOpenFirst: 'Komm erst mit eigenen Meldungen raus',
    mustMeldTakenCard:
      'Leg erst {{article.definiteAccusative}}{{card}}{{article.ending}} aus oder an',
    mustKeepDiscard: 'Behalte eine Karte zum Abwerfen',
    takeOnlyToOpen: 'Die Karte darfst du nur nehmen, um damit rauszukommen',
    takeOnlyToMeld: 'Die Karte darfst du nur zum Aus- oder Anlegen nehmen',
    opened: '{{player}} kommt mit {{value}} raus',
    opened_self: 'Du kommst mit {{value}} raus',
    melded: '{{player}} legt {{count}} Karten aus',
    melded_self: 'Du legst {{count}} Karten aus',
    tookJoker: '{{player}} holt sich einen Joker',
    tookJoker_self: 'Du holst dir einen Joker',
    reshuffling: 'Die Ablage wird zum neuen Talon',
    wentRummy: '{{player}} macht Hand-Rommé!',
    wentRummy_self: 'Du machst Hand-Rommé!',
    blocked: 'Talon leer: Die Runde ist blockiert',
    rummyItem: 'Doppelt für Hand-Rommé',
    unopenedItem: '{{player}} kam nicht raus',
    unopenedItem_self: 'Du kamst nicht raus',
    lowestHandItem: 'Vorsprung der kleinsten Hand ({{value}})',
  },
};
