// The accessibility actions that do what dragging a card of the hand does.
import { listCardOffers, type Card, type Control, type TableDescription } from '@card-table/engine';
import { AccessibilityInfo } from 'react-native';

import type { TableController } from '../state/tableController';
import type { SpokenAction } from './SpokenGroup';
import { getControlName } from './spokenNames';
import type { SpokenTable } from './spokenTable';

function getOfferLabel(
  { context, zones }: SpokenTable,
  description: TableDescription,
  control: Control,
): string {
  if (control.kind === 'handCard') return context.t('table.spoken.play');
  const name = getControlName(context, { description, zones }, control);
  if (control.kind === 'button') return name;
  return context.t(control.kind === 'area' ? 'table.spoken.playOn' : 'table.spoken.playFor', {
    name,
  });
}

/** Lists every legal move with `card`: with the whole selection if it is selected, else alone. */
export function listMoveActions(
  table: SpokenTable,
  card: Card,
  controller: TableController,
): SpokenAction[] {
  const { selection } = table.state;
  const cards = selection.cards.includes(card) ? selection.cards : [card];
  const description = table.context.game.describeTable(table.view.round, { ...selection, cards });
  return listCardOffers(description, card)
    .filter(({ move }) => controller.validateMove(move) === null)
    .map(({ control, move }, index) => ({
      name: `play${index}`,
      label: getOfferLabel(table, description, control),
      run: () => controller.submitMove(move),
    }));
}

export function listReorderActions(
  { context, description }: SpokenTable,
  card: Card,
  controller: TableController,
): SpokenAction[] {
  const { t } = context;
  const { cards, isReorderable } = description.hand;
  if (!isReorderable) return [];
  const index = cards.findIndex((handCard) => handCard.card === card);
  const targets = [
    { name: 'moveLeft', targetIndex: index - 1 },
    { name: 'moveRight', targetIndex: index + 1 },
  ] as const;
  return targets.flatMap(({ name, targetIndex }) => {
    const nearestCard = cards[targetIndex]?.card;
    if (nearestCard === undefined) return [];
    const run = (): void => {
      controller.dropCard(card, { target: null, isOnTable: false, nearestCard });
      AccessibilityInfo.announceForAccessibility(
        t('table.spoken.position', { position: targetIndex + 1, total: cards.length }),
      );
    };
    return [{ name, label: t(`table.spoken.${name}`), run }];
  });
}
