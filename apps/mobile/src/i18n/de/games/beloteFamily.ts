import type { GameText, OptionText, RuleParagraphs } from '../../gameText';

export const BELOTE_CARD_RULES: GameText['rules'] = [
  {
    title: 'Die Karten',
    body: 'Im Trumpf, von oben: Bube 20, Neun 14, Ass 11, Zehn 10, König 4, Dame 3, Acht und Sieben 0. In den anderen Farben: Ass 11, Zehn 10, König 4, Dame 3, Bube 2, dann Neun, Acht und Sieben 0. Der letzte Stich bringt 10 dazu, zusammen also 162. Wer alle Stiche macht, hat ein Capot: Dann bringt der letzte Stich 100, zusammen 252.',
  },
  {
    title: 'Stiche',
    body: 'Wer rechts vom Geber sitzt, spielt aus, dann geht es gegen den Uhrzeigersinn. Du musst bedienen. Ist Trumpf ausgespielt, musst du nach Möglichkeit übertrumpfen, auch deinen Partner. Kannst du nicht bedienen, musst du den Stich nach Möglichkeit mit einem Trumpf übernehmen, außer er gehört schon deinem Partner.',
  },
  {
    title: 'Belote und Rebelote',
    body: 'Trumpf-König und Trumpf-Dame auf einer Hand zählen 20. Die App meldet sie für dich, wenn du sie spielst. Sie zählen für den Kontrakt und fallen nie an die Gegner.',
  },
];

export const BELOTE_PLAY_PARAGRAPHS: RuleParagraphs = {
  trumps: 'In der Trumpffarbe ist der Bube die höchste Karte, gefolgt von der Neun.',
  tricks:
    'Du musst bedienen. Ist Trumpf ausgespielt, musst du nach Möglichkeit übertrumpfen, auch deinen Partner. Kannst du nicht bedienen, musst du den Stich nach Möglichkeit mit einem Trumpf übernehmen, außer er gehört schon deinem Partner.',
  'mustUndertrump=true':
    'Kannst du weder bedienen noch den Trumpf eines Gegners überstechen, musst du trotzdem einen kleineren Trumpf zugeben.',
};

export const BELOTE_SCORING_PARAGRAPHS: RuleParagraphs = {
  cards:
    'Es zählen die Karten in deinen Stichen. Im Trumpf zählt der Bube 18 mehr und die Neun 14 mehr. Der letzte Stich bringt 10 dazu, oder 100, wenn deine Partei alle Stiche hat. Trumpf-König und Trumpf-Dame auf einer Hand sind eine Belote: 20 Punkte, die nie an die Gegner fallen.',
};

export const UNDERTRUMP_OPTION: OptionText = {
  label: 'Untertrumpfen',
  description: 'Wer den Trumpf eines Gegners nicht überstechen kann, muss einen kleineren zugeben.',
};

export const BELOTE_MESSAGES: GameText['messages'] = {
  mustUndertrump: 'Du musst untertrumpfen',
  belote: 'Belote',
  rebelote: 'Rebelote',
  takerNote: 'Ansager {{signedValue}}',
  loneTakerNote: 'Ansager · {{value}}',
  taker: 'Ansager',
  cardPointsItem: 'Kartenpunkte',
  lastTrickItem: 'Letzter Stich',
  capotItem: 'Capot: alle Stiche',
  beloteItem: 'Belote-Rebelote',
  failedContractItem: 'Kontrakt verfehlt',
};
