import {
  addDays,
  getDayStartTime,
  getLocalDate,
  getWeekStart,
  isLocalDate,
  listWeekStarts,
} from './calendar';

const HOUR_MS = 3_600_000;

test.each([
  ['Pacific/Kiritimati', '2027-01-11'],
  ['UTC', '2027-01-10'],
  ['Pacific/Pago_Pago', '2027-01-09'],
])('10:30 UTC on 10 January falls in %s on %s', (timeZone, expectedDate) => {
  expect(getLocalDate(Date.parse('2027-01-10T10:30Z'), timeZone)).toBe(expectedDate);
});

test.each([
  ['2027-01-10', 'Europe/Rome', '2027-01-09T23:00Z'],
  ['2027-07-10', 'Europe/Rome', '2027-07-09T22:00Z'],
  ['2027-01-10', 'Asia/Kathmandu', '2027-01-09T18:15Z'],
  ['2027-01-10', 'Pacific/Kiritimati', '2027-01-09T10:00Z'],
  ['2027-01-10', 'Pacific/Pago_Pago', '2027-01-10T11:00Z'],
])('%s starts in %s at %s', (date, timeZone, expectedTime) => {
  expect(getDayStartTime(date, timeZone)).toBe(Date.parse(expectedTime));
});

test('a day whose midnight is skipped starts at 01:00', () => {
  expect(getDayStartTime('2024-09-08', 'America/Santiago')).toBe(
    Date.parse('2024-09-08T01:00-03:00'),
  );
});

test('a day whose midnight repeats starts at the first one', () => {
  expect(getDayStartTime('2024-11-03', 'America/Havana')).toBe(
    Date.parse('2024-11-03T00:00-04:00'),
  );
});

test.each([
  ['2024-03-31', 'Europe/Paris', 23],
  ['2024-10-27', 'Europe/Paris', 25],
  ['2024-10-06', 'Australia/Lord_Howe', 23.5],
])('%s lasts, in %s, %d hours', (date, timeZone, expectedHours) => {
  const durationMs = getDayStartTime(addDays(date, 1), timeZone) - getDayStartTime(date, timeZone);

  expect(durationMs / HOUR_MS).toBe(expectedHours);
});

test.each([
  ['2030-01-06', '2029-12-31'],
  ['2030-01-07', '2030-01-07'],
])('the week of %s starts on Monday %s', (date, expectedDate) => {
  expect(getWeekStart(date)).toBe(expectedDate);
});

test.each(['2027-02-30', '2027-1-1', '2027-01-01T00:00Z', 'today'])('%s is not a date', (text) => {
  expect(isLocalDate(text)).toBe(false);
});

test('listWeekStarts ends with the Monday before a Sunday', () => {
  expect(listWeekStarts('2027-01-10', 3)).toEqual(['2026-12-21', '2026-12-28', '2027-01-04']);
});
