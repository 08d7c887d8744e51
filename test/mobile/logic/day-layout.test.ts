import { layOutDay } from '@/features/calendar/day-layout';
import { event } from '../support/records';

/** Returns `[startHour, endHour, columnIndex, columnCount]` for each block. Times are local. */
function layOutRanges(date, ...ranges) {
  const events = ranges.map(([start, end]) => ({
    ...event,
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
  }));
  return layOutDay(events, new Date(`${date}T12:00`)).map((block) => [
    block.startMinute / 60,
    block.endMinute / 60,
    block.columnIndex,
    block.columnCount,
  ]);
}

function layOutTimes(...ranges) {
  return layOutRanges(
    '2027-03-10',
    ...ranges.map((range) => range.map((time) => `2027-03-10T${time}`)),
  );
}

test('overlapping events share the fewest columns', () => {
  expect(layOutTimes(['09:00', '12:00'], ['09:30', '10:30'], ['11:00', '13:00'])).toEqual([
    [9, 12, 0, 2],
    [9.5, 10.5, 1, 2],
    [11, 13, 1, 2],
  ]);
});

test('adjacent events each take the full width', () => {
  expect(layOutTimes(['09:00', '10:00'], ['10:00', '11:00'])).toEqual([
    [9, 10, 0, 1],
    [10, 11, 0, 1],
  ]);
});

test('an overnight event is clipped to each of its days', () => {
  const range = ['2027-03-10T22:00', '2027-03-11T02:00'];
  expect(layOutRanges('2027-03-10', range)).toEqual([[22, 24, 0, 1]]);
  expect(layOutRanges('2027-03-11', range)).toEqual([[0, 2, 0, 1]]);
});

test('an event that ends at midnight is absent from the next day', () => {
  expect(layOutRanges('2027-03-11', ['2027-03-10T22:00', '2027-03-11T00:00'])).toEqual([]);
});

test.each([
  [23, '2027-03-14'],
  [25, '2027-11-07'],
])('a day of %i hours keeps wall-clock positions', (_hourCount, date) => {
  expect(layOutRanges(date, [`${date}T23:00`, `${date}T23:30`])).toEqual([[23, 23.5, 0, 1]]);
});

test('an event within the repeated hour has a positive height', () => {
  const range = ['2027-11-07T01:30-07:00', '2027-11-07T01:15-08:00'];
  expect(layOutRanges('2027-11-07', range)).toEqual([[1.5, 2, 0, 1]]);
});
