import type { GameText } from '../../gameText';

export const hearts: GameText = {
  name: 'Hearts',
  tagline: 'Weich jedem Herz und der Pik-Dame aus, oder hol sie alle und lass die anderen zahlen.',
  rules: [
    {
      title: 'Ziel',
      body: 'Sammle möglichst wenige Punkte. Jedes Herz in deinen Stichen kostet 1 Punkt, die Pik-Dame 13. Erreicht jemand das Punkteziel, gewinnt, wer die wenigsten hat. Bei Gleichstand an der Spitze folgt eine weitere Runde.',
    },
    {
      title: 'Das Geben',
      body: 'Alle Karten werden verteilt, das Ass ist am höchsten. Zu dritt fehlt die Karo-2, zu fünft auch die Kreuz-2.',
    },
    {
      title: 'Schieben',
      body: 'Vor dem Spiel schieben alle drei Karten weiter: in der ersten Runde nach links, dann nach rechts, dann gegenüber, dann gar nicht. Zu dritt und zu fünft entfällt das Schieben zum Gegenüber.',
    },
    {
      title: 'Stiche',
      body: 'Das niedrigste Kreuz eröffnet. Du musst bedienen. Kannst du das nicht, spielst du, was du willst. Wer die höchste Karte der ausgespielten Farbe legt, macht den Stich und spielt wieder aus. Trumpf gibt es nicht.',
    },
    {
      title: 'Herz ist gesperrt',
      body: 'Im ersten Stich darfst du weder Herz noch die Pik-Dame abwerfen, und Herz ausspielen darfst du erst, wenn schon eins gefallen ist. Beides gilt nicht, wenn du nichts anderes hast.',
    },
    {
      title: 'Durchmarsch',
      body: 'Holst du alle Herzen und die Pik-Dame, bekommst du 0 Punkte und alle anderen 26.',
    },
  ],
  customRules: {
    play: {
      'noPassing=false':
        'Vor dem Spiel schieben alle drei Karten weiter: in der ersten Runde nach links, dann nach rechts, dann gegenüber, falls dort jemand sitzt, dann gar nicht.',
      tricks:
        'Das niedrigste Kreuz eröffnet. Du musst bedienen. Kannst du das nicht, spielst du, was du willst. Der höchste Trumpf gewinnt, sonst die höchste Karte der ausgespielten Farbe. Wer den Stich macht, spielt aus.',
      breaking:
        'Herz darfst du erst ausspielen, wenn schon eins gefallen ist oder du nichts anderes hast.',
      'queenBreaksHearts=true': 'Auch die Pik-Dame gibt Herz frei.',
    },
    scoring: {
      cards: 'Du erhältst den Wert der Karten in deinen Stichen.',
      'pointsOnFirstTrick=false':
        'Im ersten Stich darfst du eine Strafkarte nur abwerfen, wenn es nicht anders geht.',
      'moonSubtracts=false':
        'Holst du alle Strafkarten, ist das ein Durchmarsch: Sie zählen für alle anderen statt für dich.',
      'moonSubtracts=true':
        'Holst du alle Strafkarten, ist das ein Durchmarsch: Sie werden von deinen Punkten abgezogen.',
    },
  },
  appHandles: [
    'Geben und drei Karten schieben',
    'Bedienpflicht und Herz-Sperre',
    'Reihenfolge, Stiche und Spielstand',
  ],
  leftToYou: [
    'Dir merken, wer welche Farbe nicht mehr hat',
    'Einen Durchmarsch rechtzeitig erkennen',
  ],
  tips: [
    'Schieb Pik-Ass und Pik-König weiter, außer du hast mindestens drei kleine Pik als Deckung.',
    'Schieb eine kurze Farbe weg. Wird sie dann ausgespielt, wirst du jedes Mal eine schlechte Karte los.',
    'Hast du in Pik weder Dame noch König noch Ass, spiel kleine Pik aus, bis die Dame fallen muss.',
    'Hat jemand bisher alle Punkte geholt, nimm selbst ein Herz. Ein Punkt ist billiger als 26.',
  ],
  matchLengths: { 25: 'Bis 25', 50: 'Bis 50', 100: 'Bis 100' },
  options: {
    jackOfDiamonds: { label: 'Karo-Bube', description: 'Wer ihn holt, darf 10 Punkte abziehen.' },
    queenBreaksHearts: {
      label: 'Dame gibt Herz frei',
      description: 'Ist die Pik-Dame gefallen, darf Herz ausgespielt werden.',
    },
    pointsOnFirstTrick: {
      label: 'Punkte im ersten Stich',
      description: 'Herz und Pik-Dame dürfen schon im ersten Stich fallen.',
    },
    moonSubtracts: {
      label: 'Durchmarsch zieht ab',
      description: 'Wer ihn schafft, zieht bei sich 26 ab, und die anderen bekommen nichts.',
    },
    noPassing: {
      label: 'Ohne Schieben',
      description: 'Du spielst immer mit den Karten, die du bekommst.',
    },
  },
  presets: { omnibus: 'Omnibus' },
  messages: {
    left: 'nach links',
    right: 'nach rechts',
    across: 'gegenüber',
    passing: '{{term}}',
    choosePassCards: 'Wähle {{count}} Karten für {{player}}',
    passCards: '{{term}} schieben',
    leadOpeningCard: 'Eröffne mit {{article.definiteDative}}{{card}}{{article.ending}}',
    heartsNotBroken: 'Herz darfst du erst ausspielen, wenn eins gefallen ist',
    mustLeadLowestClub: '{{article.definite}}{{card}} eröffnet die Runde',
    noPointsOnFirstTrick: 'Keine Strafkarten im ersten Stich',
    heartsItem: 'Herz',
    queenItem: 'Pik-Dame',
    jackItem: 'Karo-Bube',
    penaltyCardsItem: 'Andere Strafkarten',
    bonusCardsItem: 'Bonuskarten',
    moonItem: 'Durchmarsch',
    shotTheMoon: '{{player}} schafft den Durchmarsch!',
    shotTheMoon_self: 'Du schaffst den Durchmarsch!',
  },
};
