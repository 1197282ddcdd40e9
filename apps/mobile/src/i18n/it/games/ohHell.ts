import type { GameText } from '../../gameText';

export const ohHell: GameText = {
  name: 'Oh Hell',
  tagline: 'Di’ esattamente quante prese farai. Una di troppo è grave quanto una in meno.',
  rules: [
    {
      title: 'Scopo',
      body: 'Fai esattamente le prese che hai dichiarato, mano dopo mano. Dopo l’ultima vince chi ha più punti.',
    },
    {
      title: 'La distribuzione',
      body: 'Si parte con il massimo delle carte, e a ogni mano se ne dà una in meno, fino a una sola. In sei si parte al massimo con otto carte, in sette con sette. Finita la distribuzione si scopre una carta: il suo seme è la briscola.',
    },
    {
      title: 'La dichiarazione',
      body: 'Dalla sinistra del mazziere, ognuno dichiara quante prese farà, anche zero. Il mazziere parla per ultimo e non può far coincidere il totale con il numero delle prese: così qualcuno sbaglia sempre.',
    },
    {
      title: 'Le prese',
      body: 'Chi siede a sinistra del mazziere apre con la carta che vuole. Se puoi, rispondi al seme; altrimenti taglia o scarta. Prende la briscola più alta o, se non ce ne sono, la carta più alta del seme di uscita. L’asso è la più alta.',
    },
    {
      title: 'I punti',
      body: 'Ogni presa vale 1 punto. Se fai esattamente quelle dichiarate, ne ricevi altri 10.',
    },
  ],
  customRules: {
    play: {
      'handSequence=down':
        'Si parte con il massimo delle carte, e a ogni mano se ne dà una in meno, fino a una sola.',
      'handSequence=downUp': 'Le carte scendono dal massimo a una sola, poi risalgono.',
      'handSequence=up':
        'Si parte con una carta, e a ogni mano se ne dà una in più, fino al massimo.',
      'handSequence=upDown': 'Le carte salgono da una sola al massimo, poi ridiscendono.',
      end: 'La partita finisce con l’ultima mano della serie. Se ha un traguardo o un numero di mani, la serie si ripete.',
      'trump=variable': 'Finita la distribuzione si scopre una carta: il suo seme è la briscola.',
      tricks:
        'Se puoi, rispondi al seme; altrimenti gioca ciò che vuoi. Prende la briscola più alta o, se non ce ne sono, la carta più alta del seme di uscita. Chi prende gioca per primo.',
    },
    scoring: {
      bidding:
        'Ognuno dichiara quante prese farà, il mazziere per ultimo. Se indovini, segni {{pointsPerTrick}} per ogni presa, più {{exactBidBonus}}.',
      'dealerBidRestricted=true':
        'Il mazziere non può far coincidere il totale dichiarato con il numero delle prese.',
      'missedBidScoring=tricks': 'Se sbagli, segni comunque le tue prese.',
      'missedBidScoring=nothing': 'Se sbagli, non segni nulla.',
      'missedBidScoring=penalty':
        'Se sbagli, perdi {{pointsPerTrick}} per ogni presa in più o in meno.',
    },
  },
  appHandles: [
    'Quante carte dare, la briscola e il numero vietato al mazziere',
    'Le prese fatte e dichiarate da ognuno',
    'Bonus e segnapunti',
  ],
  leftToYou: ['Indovinare cos’è rimasto nel mazzo', 'Rifilare a un rivale la presa di troppo'],
  tips: [
    'Il pericolo sono le carte medie. Assi e due fanno quel che ti aspetti; nove e dieci no.',
    'Se il tavolo ha dichiarato troppo, fai subito le tue prese. Se ha dichiarato poco, liberati presto delle carte alte.',
    'Con poche carte quasi tutto il mazzo resta fuori, e di solito prende anche una briscola bassa.',
    'Fatte le tue prese, gioca la carta più alta tra quelle che non prendono.',
  ],
  matchLengths: { 3: '3 carte', 5: '5 carte', 7: '7 carte', 10: '10 carte' },
  options: {
    dealerBidRestricted: {
      label: 'Vincolo del mazziere',
      description:
        'Il mazziere non può far coincidere il totale dichiarato con il numero delle prese.',
    },
    handSequence: {
      label: 'Numero di carte',
      description: 'Come cambia il numero di carte da una mano all’altra.',
      values: { down: 'Giù', downUp: 'Giù e su', up: 'Su', upDown: 'Su e giù' },
    },
    exactBidBonus: {
      label: 'Bonus per chi indovina',
      description: 'Quanto ricevi se fai esattamente le prese dichiarate.',
      values: { 5: '5', 10: '10', 20: '20' },
    },
    pointsPerTrick: {
      label: 'Punti per presa',
      description: 'Quanto vale ogni presa.',
      values: { 1: '1', 2: '2', 10: '10' },
    },
    missedBidScoring: {
      label: 'Chi sbaglia segna',
      description: 'Con la penalità, ogni presa in più o in meno costa quanto vale una presa.',
      values: { tricks: 'Le prese', nothing: 'Niente', penalty: 'Penalità' },
    },
  },
  presets: {},
  messages: {
    upcard: 'Briscola',
    forbiddenBidHint: 'Sei di mazzo: non puoi dire {{value}}',
    bidsCannotTotal: 'Il mazziere non può portare il totale a {{total}}',
    overbid: 'Sopra di {{value}}',
    underbid: 'Sotto di {{value}}',
    evenBids: 'Totale esatto',
    exactBidItem: 'Dichiarazione esatta',
    onlyExactBid: 'Ha indovinato solo {{player}}',
    onlyExactBid_self: 'Hai indovinato solo tu',
    exactBidCount_zero: 'Non ha indovinato nessuno',
    exactBidCount_other: 'Hanno indovinato in {{count}}',
  },
};
