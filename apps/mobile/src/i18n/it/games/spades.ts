import type { GameText } from '../../gameText';

export const spades: GameText = {
  name: 'Spades',
  tagline: 'Dichiara le prese con il compagno e falle tutte, ma non troppe di più.',
  rules: [
    {
      title: 'Scopo',
      body: 'Giochi in coppia con chi ti siede di fronte. Fate le prese che avete dichiarato in due. Vince la prima coppia che arriva al traguardo; se ci arrivano entrambe, quella con più punti.',
    },
    {
      title: 'La dichiarazione',
      body: 'Ognuno riceve 13 carte e dichiara una sola volta, dalla sinistra del mazziere. La tua dichiarazione e quella del compagno si sommano nel contratto della coppia, e non importa chi fa le prese.',
    },
    {
      title: 'Le prese',
      body: 'Apre chi siede a sinistra del mazziere. Se puoi, rispondi al seme; altrimenti gioca ciò che vuoi. La briscola è sempre picche, e l’asso è la carta più alta. Non puoi uscire a picche prima che ne sia stata giocata una, a meno che tu non abbia altro.',
    },
    {
      title: 'I punti',
      body: 'Se rispettate il contratto, segnate 10 punti per ogni presa dichiarata. Se non ci arrivate andate sotto, e ne perdete 10 per ogni presa dichiarata.',
    },
    {
      title: 'I sacchi',
      body: 'Ogni presa oltre il contratto è un sacco e vale 1 punto. I sacchi si accumulano di mano in mano, e ogni dieci la coppia perde 100 punti.',
    },
    {
      title: 'Il nullo',
      body: 'Dichiarando nullo prometti di non fare nessuna presa. La coppia guadagna 100 punti se ci riesci e ne perde 100 se fallisci. La dichiarazione del compagno conta a parte: le prese che fai sono sacchi e non lo aiutano.',
    },
  ],
  customRules: {
    play: {
      teams: 'Giochi in coppia con chi ti siede di fronte.',
      tricks:
        'Se puoi, rispondi al seme; altrimenti gioca ciò che vuoi. Prende la briscola più alta o, se non ce ne sono, la carta più alta del seme di uscita. Chi prende gioca per primo. Non puoi uscire a briscola prima che ne sia stata giocata una, a meno che tu non abbia altro.',
    },
    scoring: {
      bidding:
        'Ognuno dichiara una sola volta quante prese farà, e quelle dei compagni si sommano nel contratto. Se lo rispettate, segnate 10 punti per ogni presa dichiarata; altrimenti ne perdete altrettanti.',
      bags: 'Ogni presa oltre il contratto è un sacco e vale 1 punto. Ogni dieci sacchi la coppia perde 100 punti.',
      nil: 'Dichiarando nullo prometti di non fare nessuna presa. La coppia guadagna 100 punti se ci riesci e ne perde 100 se fallisci.',
    },
  },
  appHandles: [
    'Rispondere al seme, e quando si può uscire a picche',
    'Le prese fatte e dichiarate da ognuno',
    'Nulli, sacchi e segnapunti',
  ],
  leftToYou: ['Valutare le tue carte', 'Decidere se mandarli sotto vale il rischio dei sacchi'],
  tips: [
    'Conta una presa per ogni asso, ogni re protetto e ogni carta di picche oltre la terza.',
    'Se il compagno dichiara nullo, esci con le carte alte, così le sue ci passano sotto.',
    'Somma le quattro dichiarazioni. Da 12 in su prova a mandarli sotto; da 10 in giù, occhio ai sacchi.',
    'Contro un nullo esci basso, e resta sotto la sua carta quando sta prendendo.',
  ],
  matchLengths: { 100: 'A 100', 300: 'A 300', 500: 'A 500' },
  options: {
    blindNil: {
      label: 'Nullo al buio',
      description:
        'Con 100 punti di svantaggio puoi dichiarare nullo senza guardare, per 200. Poi scambi due carte con il compagno.',
    },
    nilTricksCountForTeam: {
      label: 'Le prese del nullo contano',
      description: 'Le prese di un nullo fallito valgono per la dichiarazione del compagno.',
    },
    teamBidCapped: {
      label: 'Al massimo 13 in due',
      description: 'I compagni non possono dichiarare più di 13 prese in tutto.',
    },
  },
  presets: {},
  messages: {
    nil: 'nullo',
    blindNil: 'nullo al buio',
    nilFailed: 'Nullo fallito',
    bagCount: 'Sacchi {{value}}',
    tricksNeeded: 'Ancora {{value}}',
    bidMade: 'Fatto',
    teamBidTooHigh: 'In due non potete dichiarare più di {{total}}',
    cardsUnseen: 'Per ora le tue carte restano coperte',
    blindNilQuestion: 'Dichiari nullo al buio?',
    blindNilHint: 'Senza prese vinci 200, se no li perdi',
    lookAtCards: 'Guardo le carte',
    isExchanging: '{{player}} sta passando {{count}} carte',
    isExchanging_self: 'Stai passando {{count}} carte',
    chooseExchangeCards: 'Scegli {{count}} carte per {{player}}',
    exchangeCards: 'Passa {{count}} carte',
    spadesNotBroken: 'Non puoi uscire a picche finché nessuno ne ha giocate',
    trumpsNotBroken: 'Non puoi uscire a briscola finché nessuno ne ha giocate',
    nilMadeItem: '{{player}}: {{term}} riuscito',
    nilMadeItem_self: 'Il tuo {{term}} è riuscito',
    nilFailedItem: '{{player}}: {{term}} fallito',
    nilFailedItem_self: 'Il tuo {{term}} è fallito',
    bagsItem: 'Sacchi',
    bagPenaltyItem: '{{count}} sacchi accumulati',
    bothTeamsMade: 'Entrambe le coppie rispettano il contratto',
    bothTeamsSet: 'Entrambe le coppie vanno sotto',
    teamSet: '{{player}} e {{otherPlayer}} vanno sotto',
    teamSet_self: 'Tu e {{otherPlayer}} andate sotto',
    teamSet_otherSelf: 'Tu e {{player}} andate sotto',
  },
};
