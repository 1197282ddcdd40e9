import { ALL_CARDS, createRange } from '@card-table/engine';

import { getBottom, getCardRect, getRight } from './geometry';
import { getPlateHeight } from './layoutSeats';
import { layoutTable } from './layoutTable';

const VIEWPORTS = {
  phone: { width: 390, height: 844, insets: { top: 54, bottom: 34, left: 0, right: 0 } },
  landscape: { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 54, right: 54 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  smallLandscape: { width: 568, height: 320, insets: { top: 0, bottom: 0, left: 0, right: 0 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
};

function createLayout({
  viewport = VIEWPORTS.phone,
  seatCount = 4,
  cardCount = 5,
  hand,
  areas = [{ kind: 'stack', zoneId: 'discard' }],
  ...input
}) {
  const cards = ALL_CARDS.slice(0, cardCount).map((card) => ({
    card,
    move: null,
    rejection: null,
  }));
  const description = {
    status: [],
    seats: createRange(seatCount).map(() => ({})),
    areas,
    hand: { cards, maxSelectionCount: 1, ...hand },
  };
  return layoutTable({
    viewport,
    description,
    zones: {},
    seatIndex: 0,
    selectedCards: [],
    handPositionCount: cardCount,
    controlsHeight: 0,
    ...input,
  });
}

const countByEdge = ({ opponents }) =>
  ['left', 'top', 'right'].map((edge) => opponents.filter((seat) => seat.edge === edge).length);

describe.each(Object.entries(VIEWPORTS))('on the %s screen', (_name, viewport) => {
  const hands = createRange(40).map(
    (index) => createLayout({ viewport, cardCount: index + 1 }).hand,
  );

  test('every card of a hand of up to 40 exposes 36% of its width and 22 points', () => {
    const coveredCards = hands.flatMap((slots) =>
      slots.slice(1).filter(({ placement }, index) => {
        const step = placement.x - slots[index].placement.x;
        return step > 0 && step < Math.max(22, 0.36 * placement.width) - 0.01;
      }),
    );

    expect(coveredCards).toEqual([]);
  });

  test('no card of the hand is narrower than 60 points', () => {
    expect(Math.min(...hands.flat().map((slot) => slot.placement.width))).toBeGreaterThanOrEqual(
      60,
    );
  });

  test('the hand stays between the sides of the safe area', () => {
    const { width, insets } = viewport;
    const rects = hands.flat().map((slot) => getCardRect(slot.placement));

    expect(
      rects.filter((rect) => rect.x < insets.left || getRight(rect) > width - insets.right),
    ).toEqual([]);
  });

  test.each([2, 3, 4, 5, 6, 7, 8, 9, 10])('none of %i seats overlaps another', (seatCount) => {
    const rects = createLayout({ viewport, seatCount }).opponents.map((seat) => ({
      x: seat.x - seat.width / 2,
      y: seat.y - seat.avatarSize / 2,
      width: seat.width,
      height: seat.avatarSize + getPlateHeight(seat),
    }));

    const overlapping = rects.filter((a) =>
      rects.some(
        (b) =>
          a !== b &&
          a.x < getRight(b) &&
          b.x < getRight(a) &&
          a.y < getBottom(b) &&
          b.y < getBottom(a),
      ),
    );

    expect(overlapping).toEqual([]);
  });
});

test.each([
  ['phone', [3, 3, 3]],
  ['landscape', [2, 5, 2]],
])('ten seats on the %s screen form a U of %j', (name, expectedCounts) => {
  expect(countByEdge(createLayout({ viewport: VIEWPORTS[name], seatCount: 10 }))).toEqual(
    expectedCounts,
  );
});

test('seats follow clockwise from the viewer', () => {
  const { opponents } = createLayout({ seatIndex: 2 });

  expect(opponents.map(({ edge, seatIndex }) => [edge, seatIndex])).toEqual([
    ['left', 3],
    ['top', 0],
    ['right', 1],
  ]);
});

test('the side seats keep room for their bids above tall controls', () => {
  const { opponents } = createLayout({ controlsHeight: 240 });

  const sideSeats = opponents.filter((seat) => seat.edge !== 'top');
  expect(sideSeats.map((seat) => seat.hasBubbleRoom)).toEqual([true, true]);
});

test('tall controls on a small sideways phone take no room from the centre', () => {
  const viewport = VIEWPORTS.smallLandscape;

  const { center } = createLayout({ viewport, controlsHeight: 170 });

  expect(center).toEqual(createLayout({ viewport }).center);
});

test("a small phone shows ten seats' grids as miniatures, except the viewer's", () => {
  const zoneIds = createRange(10).map((seatIndex) => `grid:${seatIndex}`);

  const { areas } = createLayout({
    viewport: VIEWPORTS.small,
    seatCount: 10,
    cardCount: 0,
    areas: zoneIds.map((zoneId) => ({ kind: 'grid', zoneId, columnCount: 3 })),
    zones: Object.fromEntries(zoneIds.map((zoneId) => [zoneId, ALL_CARDS.slice(0, 6)])),
  });

  const printedAreas = areas.filter(({ slots }) => !slots[0].isMiniature);
  expect(printedAreas.map(({ area }) => area.zoneId)).toEqual(['grid:0']);
});

test('thirteen cards fit one row on a phone', () => {
  const xs = createLayout({ cardCount: 13 }).hand.map((slot) => slot.placement.x);

  expect(xs).toEqual([...xs].sort((first, second) => first - second));
});

test('a very large hand that allows it shows one pile for each rank', () => {
  const { hand } = createLayout({ cardCount: 42, hand: { canGroupByRank: true } });

  expect(hand.filter((slot) => slot.pileSize === 3)).toHaveLength(14);
});
