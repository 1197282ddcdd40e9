import type { GameText } from '../../gameText';

export const briscola: GameText = {
  name: 'Briscola',
  tagline: 'Tre carte in mano, nessun obbligo di rispondere e 120 punti da contendersi.',
  rules: [
    {
      title: 'Scopo',
      body: 'Fai più punti degli altri. Nel mazzo ce ne sono 120: in due o a squadre si vince con 61, e 60 a 60 è patta. In tre vince chi ne ha di più. Nelle partite più lunghe ogni mano vinta vale 1, e la patta non conta.',
    },
    {
      title: 'Le carte',
      body: 'Dalla più alta: i carichi, cioè asso (11 punti) e tre (10); poi re (4), cavallo (3) e fante (2); infine i lisci, 7, 6, 5, 4 e 2, che non valgono nulla. In tre si toglie un 2; in sei si tolgono tutti e quattro.',
    },
    {
      title: 'La distribuzione',
      body: 'Si danno tre carte a testa. La successiva va scoperta sotto il mazzo, e il suo seme è la briscola. Si gioca in senso antiorario, partendo dalla destra del mazziere.',
    },
    {
      title: 'Le prese',
      body: 'Gioca la carta che vuoi: non c’è obbligo di rispondere al seme. Prende la briscola più alta o, se non ce ne sono, la carta più alta del seme di uscita.',
    },
    {
      title: 'La pesca',
      body: 'Dopo ogni presa tutti pescano una carta, a cominciare da chi ha preso, che poi gioca per primo. La briscola scoperta si pesca per ultima. Poi si giocano le carte rimaste in mano.',
    },
    {
      title: 'Le squadre',
      body: 'In quattro o in sei si formano due squadre, a posti alternati, che sommano i loro punti. Finito il mazzo, i compagni si guardano le carte.',
    },
  ],
  customRules: {
    play: {
      'trump=variable': 'Una carta va scoperta sotto il mazzo, e il suo seme è la briscola.',
      upcard:
        'Dopo ogni presa tutti pescano una carta, a cominciare da chi ha preso. La carta scoperta sotto il mazzo si pesca per ultima.',
      tricks:
        'Gioca la carta che vuoi: non c’è obbligo di rispondere al seme. Prende la briscola più alta o, se non ce ne sono, la carta più alta del seme di uscita. Chi prende gioca per primo.',
      teams:
        'Da quattro giocatori in su si formano due squadre, a posti alternati. Finito il mazzo, i compagni si guardano le carte.',
    },
    scoring: {
      cards: 'Vince la mano chi ha più punti nelle sue prese.',
      'matchLength=3': 'Una mano vinta vale 1, la patta non vale nulla.',
      'matchLength=5': 'Una mano vinta vale 1, la patta non vale nulla.',
    },
  },
  appHandles: [
    'Dare le carte, girare la briscola e pescare in ordine',
    'Contare i punti presa dopo presa',
    'Mostrarti le ultime tre carte del compagno',
  ],
  leftToYou: ['Ricordare quali carichi sono usciti', 'Scegliere quando spendere una briscola'],
  tips: [
    'Se sei di mano, vai liscio. Un carico giocato per primo di solito finisce sotto una briscola.',
    'Quando chiudi il giro, strozza con un carico del seme di uscita: nessuno può più portartelo via.',
    'Tieni le briscole per le prese con dei punti. Se lasci una presa di scartine, alla prossima giochi dopo gli altri.',
    'Se la briscola in tavola è alta, lascia l’ultima presa prima che finisca il mazzo: in due, la peschi tu.',
  ],
  matchLengths: { 1: 'Mano secca', 3: '2 su 3', 5: '3 su 5' },
  options: {
    trumpSwap: {
      label: 'Cambio della briscola',
      description:
        'Dopo una presa tua o della tua squadra, puoi cambiare il 7 di briscola con quella in tavola se è più alta, o il 2 se è dal 7 in giù.',
    },
  },
  presets: { brisca: 'Brisca' },
  messages: {
    trump: 'Briscola {{suitIcon}} {{suit}}',
    points: '{{value}} pt',
    pointsAndWins: '{{value}} pt · vinte {{total}}',
    partnerHand: 'Ho',
    swapUpcard: 'Cambia {{article.definite}}{{card}} con',
    swapCall: 'Cambio',
    swapped: '{{player}} prende {{article.definite}}{{card}}',
    swapped_self: 'Hai preso {{article.definite}}{{card}}',
    swapNeedsTrick: 'Per cambiare la briscola serve prima una presa',
    rankItem: '{{article.definitePlural}}{{ranks}}',
    cardPointsItem: 'Punti delle carte',
    drawnRound: 'Patta: {{value}} pari',
    winsRound: '{{player}} vince con {{value}} punti',
    winsRound_self: 'Vinci con {{value}} punti',
    teamWinsRound: 'La squadra di {{player}} vince con {{value}} punti',
    teamWinsRound_self: 'La tua squadra vince con {{value}} punti',
  },
};
