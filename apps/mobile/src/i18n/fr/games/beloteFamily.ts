import type { GameText, OptionText, RuleParagraphs } from '../../gameText';

export const BELOTE_CARD_RULES: GameText['rules'] = [
  {
    title: 'Les cartes',
    body: 'À l’atout, dans l’ordre : valet 20, neuf 14, as 11, dix 10, roi 4, dame 3, huit et sept 0. Dans les autres couleurs : as 11, dix 10, roi 4, dame 3, valet 2, puis neuf, huit et sept 0. Le dernier pli rapporte le dix de der, soit 162 points en tout. Faire tous les plis, c’est un capot : le dix de der vaut alors 100, soit 252.',
  },
  {
    title: 'Les plis',
    body: 'Le joueur à droite du donneur entame, et l’on joue dans le sens inverse des aiguilles d’une montre. Il faut fournir la couleur demandée. À l’atout, il faut monter si possible, même sur son partenaire. Si vous ne pouvez pas fournir, vous devez couper ou surcouper si possible, sauf si votre partenaire est maître.',
  },
  {
    title: 'Belote et rebelote',
    body: 'Le roi et la dame d’atout dans la même main valent 20 points. L’app les annonce pour vous quand vous les jouez. La belote compte pour réussir le contrat, et elle est imprenable.',
  },
];

export const BELOTE_PLAY_PARAGRAPHS: RuleParagraphs = {
  trumps: 'À l’atout, le valet puis le neuf passent devant les autres cartes.',
  tricks:
    'Il faut fournir la couleur demandée. À l’atout, il faut monter si possible, même sur son partenaire. Si vous ne pouvez pas fournir, vous devez couper ou surcouper si possible, sauf si votre partenaire est maître.',
  'mustUndertrump=true':
    'Si vous ne pouvez ni fournir ni surcouper un adversaire, vous devez quand même sous-couper.',
};

export const BELOTE_SCORING_PARAGRAPHS: RuleParagraphs = {
  cards:
    'Vous marquez les points de vos plis. À l’atout, le valet vaut 18 de plus et le neuf 14 de plus. Le dernier pli rapporte le dix de der, qui vaut 100 en cas de capot. Le roi et la dame d’atout dans la même main font la belote : 20 points, imprenables.',
};

export const UNDERTRUMP_OPTION: OptionText = {
  label: 'Sous-coupe obligatoire',
  description: 'Si vous ne pouvez pas surcouper un adversaire, vous devez quand même jouer atout.',
};

export const BELOTE_MESSAGES: GameText['messages'] = {
  mustUndertrump: 'Vous devez sous-couper',
  belote: 'Belote',
  rebelote: 'Rebelote',
  takerNote: 'Preneur {{signedValue}}',
  loneTakerNote: 'Preneur · {{value}}',
  taker: 'Preneur',
  cardPointsItem: 'Points des plis',
  lastTrickItem: 'Dix de der',
  capotItem: 'Capot',
  beloteItem: 'Belote-rebelote',
  failedContractItem: 'Dedans',
};
