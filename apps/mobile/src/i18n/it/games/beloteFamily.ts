import type { GameText, OptionText, RuleParagraphs } from '../../gameText';

export const BELOTE_CARD_RULES: GameText['rules'] = [
  {
    title: 'Le carte',
    body: 'In briscola, dalla più alta: fante 20, nove 14, asso 11, dieci 10, re 4, donna 3, otto e sette 0. Negli altri semi: asso 11, dieci 10, re 4, donna 3, fante 2, poi nove, otto e sette 0. L’ultima presa aggiunge 10 punti, per un totale di 162. Chi fa tutte le prese fa cappotto: l’ultima allora ne aggiunge 100, per un totale di 252.',
  },
  {
    title: 'Le prese',
    body: 'Apre chi siede a destra del mazziere e si gioca in senso antiorario. Se puoi, rispondi al seme. Se si apre a briscola, devi superare la più alta quando puoi, anche se è del compagno. Se non hai il seme, devi tagliare per prendere quando puoi, a meno che la presa sia già del compagno.',
  },
  {
    title: 'Belote e rebelote',
    body: 'Re e donna di briscola in mano allo stesso giocatore valgono 20. L’app li accusa per te quando li giochi. Contano per il contratto, e gli avversari non possono mai portarli via.',
  },
];

export const BELOTE_PLAY_PARAGRAPHS: RuleParagraphs = {
  trumps: 'Nel seme di briscola le carte più alte sono il fante e poi il nove.',
  tricks:
    'Se puoi, rispondi al seme. Se si apre a briscola, devi superare la più alta quando puoi, anche se è del compagno. Se non hai il seme, devi tagliare per prendere quando puoi, a meno che la presa sia già del compagno.',
  'mustUndertrump=true':
    'Se non hai il seme e non puoi superare la briscola di un avversario, devi comunque giocarne una più bassa.',
};

export const BELOTE_SCORING_PARAGRAPHS: RuleParagraphs = {
  cards:
    'Contano le carte delle tue prese. In briscola il fante vale 18 punti in più e il nove 14 in più. L’ultima presa ne aggiunge 10, o 100 se hai fatto cappotto. Re e donna di briscola in mano allo stesso giocatore fanno la belote: 20 punti che gli avversari non possono mai portare via.',
};

export const UNDERTRUMP_OPTION: OptionText = {
  label: 'Obbligo di sottotaglio',
  description:
    'Se non puoi superare la briscola di un avversario, devi comunque giocarne una più bassa.',
};

export const BELOTE_MESSAGES: GameText['messages'] = {
  mustUndertrump: 'Devi giocare briscola, anche più bassa',
  belote: 'Belote',
  rebelote: 'Rebelote',
  takerNote: 'Attacco {{signedValue}}',
  loneTakerNote: 'Attacco · {{value}}',
  taker: 'Attacco',
  cardPointsItem: 'Carte prese',
  lastTrickItem: 'Ultima presa',
  capotItem: 'Cappotto: tutte le prese',
  beloteItem: 'Belote-rebelote',
  failedContractItem: 'Contratto mancato',
};
