import type { GameText } from '../../gameText';

export const hearts: GameText = {
  name: 'Hearts',
  tagline: 'Schiva i cuori e la donna di picche, oppure prendili tutti e fai pagare gli altri.',
  rules: [
    {
      title: 'Scopo',
      body: 'Fai meno punti che puoi. Ogni carta di cuori che prendi costa 1 punto, e la donna di picche, la Peppa, 13. Quando qualcuno arriva al traguardo, vince chi ha meno punti. In caso di parità si gioca un’altra mano.',
    },
    {
      title: 'La distribuzione',
      body: 'Si distribuisce tutto il mazzo, e l’asso è la carta più alta. In tre si toglie il 2 di quadri; in cinque anche il 2 di fiori.',
    },
    {
      title: 'Il passaggio',
      body: 'Prima di giocare ognuno passa tre carte: a sinistra nella prima mano, poi a destra, poi di fronte, poi a nessuno. In tre e in cinque non si passa di fronte.',
    },
    {
      title: 'Le prese',
      body: 'Apre la carta di fiori più bassa. Se puoi, rispondi al seme; altrimenti gioca ciò che vuoi. Prende la carta più alta del seme di uscita, e chi prende gioca per primo. Non c’è briscola.',
    },
    {
      title: 'Sbloccare i cuori',
      body: 'Non puoi giocare cuori o la donna di picche nella prima presa, né uscire a cuori prima che ne sia stata giocata una carta, a meno che tu non abbia altro.',
    },
    {
      title: 'Il cappotto',
      body: 'Se prendi tutti i cuori e la donna di picche, tu segni 0 e gli altri 26 a testa.',
    },
  ],
  customRules: {
    play: {
      'noPassing=false':
        'Prima di giocare ognuno passa tre carte: a sinistra nella prima mano, poi a destra, poi di fronte se c’è qualcuno, poi a nessuno.',
      tricks:
        'Apre la carta di fiori più bassa. Se puoi, rispondi al seme; altrimenti gioca ciò che vuoi. Prende la briscola più alta o, se non ce ne sono, la carta più alta del seme di uscita. Chi prende gioca per primo.',
      breaking:
        'Non puoi uscire a cuori prima che ne sia stata giocata una carta, a meno che tu non abbia altro.',
      'queenBreaksHearts=true': 'Anche la donna di picche, una volta giocata, sblocca i cuori.',
    },
    scoring: {
      cards: 'Segni i punti delle carte che hai preso.',
      'pointsOnFirstTrick=false':
        'Nella prima presa non puoi scartare carte di penalità, a meno che tu non abbia altro.',
      'moonSubtracts=false':
        'Se prendi tutte le carte di penalità fai cappotto: le pagano gli altri al posto tuo.',
      'moonSubtracts=true':
        'Se prendi tutte le carte di penalità fai cappotto: si sottraggono dai tuoi punti.',
    },
  },
  appHandles: [
    'La distribuzione e il passaggio delle tre carte',
    'Rispondere al seme, e quando si può uscire a cuori',
    'Turni, prese e segnapunti',
  ],
  leftToYou: ['Ricordare chi ha finito quale seme', 'Fiutare in tempo un cappotto'],
  tips: [
    'Passa asso e re di picche, se non hai almeno tre picche basse per proteggerli.',
    'Passa le carte di un seme corto. Quando l’hai finito, a ogni uscita in quel seme scarichi una carta pericolosa.',
    'Se non hai donna, asso o re di picche, esci con picche basse finché la donna non deve cadere.',
    'Se finora tutti i punti sono di un solo giocatore, prendi tu una carta di cuori. Meglio un punto che 26.',
  ],
  matchLengths: { 25: 'A 25', 50: 'A 50', 100: 'A 100' },
  options: {
    jackOfDiamonds: { label: 'Fante di quadri', description: 'Chi lo prende si toglie 10 punti.' },
    queenBreaksHearts: {
      label: 'La donna sblocca i cuori',
      description: 'Si può uscire a cuori appena è caduta la donna di picche.',
    },
    pointsOnFirstTrick: {
      label: 'Punti nella prima presa',
      description: 'Cuori e donna di picche si possono scartare già nella prima presa.',
    },
    moonSubtracts: {
      label: 'Il cappotto sottrae',
      description: 'Chi fa cappotto si toglie 26 punti, e gli altri non ne prendono.',
    },
    noPassing: { label: 'Senza passaggio', description: 'Giochi sempre con le carte che ricevi.' },
  },
  presets: { omnibus: 'Omnibus' },
  messages: {
    left: 'a sinistra',
    right: 'a destra',
    across: 'di fronte',
    passing: 'Carte {{term}}',
    choosePassCards: 'Scegli {{count}} carte per {{player}}',
    passCards: 'Passa {{term}}',
    leadOpeningCard: 'Apri con {{article.definite}}{{card}}',
    heartsNotBroken: 'Non puoi uscire a cuori finché nessuno ne ha giocati',
    mustLeadLowestClub: 'Si apre con {{article.definite}}{{card}}',
    noPointsOnFirstTrick: 'Niente penalità nella prima presa',
    heartsItem: 'Cuori',
    queenItem: 'Donna di picche',
    jackItem: 'Fante di quadri',
    penaltyCardsItem: 'Altre carte di penalità',
    bonusCardsItem: 'Carte bonus',
    moonItem: 'Cappotto',
    shotTheMoon: '{{player}} ha fatto cappotto!',
    shotTheMoon_self: 'Hai fatto cappotto!',
  },
};
