import { getSegmentLayout } from './segmentLayout';

const SEAT_LABELS = ['3', '4', '5', '6', '7', '8', '9', '10'];
const TAB_LABELS = ['Übersicht', 'Regeln', 'Tipps'];

test('keeps segments that fit in one row', () => {
  expect(getSegmentLayout(SEAT_LABELS, 400, 1).widthPercents).toEqual(Array(8).fill(12.5));
});

test('splits segments that would be narrower than a touch target into even rows', () => {
  expect(getSegmentLayout(SEAT_LABELS, 330, 1).widthPercents).toEqual(Array(8).fill(25));
});

test('uses more rows when the text is enlarged', () => {
  const layout = getSegmentLayout(['To 300', 'To 1,000', 'To 2,000', 'To 3,000'], 300, 1.3);

  expect(layout.widthPercents).toEqual([50, 50, 50, 50]);
});

test('widens the segment of a long label to keep one row', () => {
  expect(getSegmentLayout(TAB_LABELS, 200, 1).widthPercents).toEqual([42.8, 30.6, 26.5]);
});

test('shrinks the labels slightly to keep one row', () => {
  expect(getSegmentLayout(TAB_LABELS, 181, 1).labelScale).toBeCloseTo(0.9);
});
