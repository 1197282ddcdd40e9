/** The `zIndex` of each part of the table. Within a layer, later siblings lie on top. */
export const LAYERS = {
  seats: 1,
  tableCards: 10,
  targets: 300,
  bubbles: 310,
  controls: 320,
  handCards: 400,
  spokenElements: 590,
  overlay: 600,
  header: 610,
  overlayAboveHeader: 620,
  floating: 630,
} as const;
