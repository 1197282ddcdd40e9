import { getSegmentsPerRow } from './SegmentedControl';

const SEAT_LABELS = ['3', '4', '5', '6', '7', '8', '9', '10'];

test('keeps segments that fit in one row', () => {
  expect(getSegmentsPerRow(SEAT_LABELS, 400, 1)).toBe(8);
});

test('splits segments that would be narrower than a touch target into even rows', () => {
  expect(getSegmentsPerRow(SEAT_LABELS, 330, 1)).toBe(4);
});

test('uses more rows when the text is enlarged', () => {
  expect(getSegmentsPerRow(['To 300', 'To 1,000', 'To 2,000', 'To 3,000'], 330, 1.3)).toBe(2);
});
