import type { Control, Interaction } from '../src/table/findInteraction';

function getControlTestId(control: Control): string {
  switch (control.kind) {
    case 'handCard':
      return `hand-card-${control.card}`;
    case 'button':
      return `move-button-${control.index}`;
    case 'area':
      return `area-${control.zoneId}`;
    case 'areaCard':
      return `area-${control.zoneId}-${control.index}`;
  }
}

/** Lists the `testID` of each element of the table screen to tap, in order. */
export function listTestIds({ selection, control }: Interaction): string[] {
  return [
    ...selection.cards.map((card) => getControlTestId({ kind: 'handCard', card })),
    ...Object.entries(selection.choices).map(([id, value = '']) => `choice-${id}-${value}`),
    getControlTestId(control),
  ];
}
