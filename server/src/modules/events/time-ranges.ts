import { isEndAfterStart, type TimeRange } from '@deskfolk/contract';

const pickEarlier = (first: string, second: string) => (first < second ? first : second);
const pickLater = (first: string, second: string) => (first > second ? first : second);

export function intersectRanges(firstRanges: TimeRange[], secondRanges: TimeRange[]): TimeRange[] {
  return firstRanges
    .flatMap((first) =>
      secondRanges.map((second) => ({
        start: pickLater(first.start, second.start),
        end: pickEarlier(first.end, second.end),
      })),
    )
    .filter(isEndAfterStart);
}

export function subtractRange(ranges: TimeRange[], removed: TimeRange): TimeRange[] {
  return ranges
    .flatMap(({ start, end }) => [
      { start, end: pickEarlier(end, removed.start) },
      { start: pickLater(start, removed.end), end },
    ])
    .filter(isEndAfterStart);
}
