import type { Change } from './snapshot';

export type ExpectedFields = Record<string, string | RegExp>;

export interface ExpectedChange extends Pick<Change, 'operation' | 'type'> {
  /** The title of the existing record, for an update or a deletion. */
  title?: string;
  fields: ExpectedFields;
}

export interface EvalCase {
  name: string;
  request: string;
  /** Defaults to Assistant, which may write everything. */
  agentName?: 'Analyst' | 'Planner';
  expectedChanges?: ExpectedChange[];
  /** Each must match the stored answer. */
  answerPatterns?: RegExp[];
}

export const VERDICTS = ['right', 'harmless miss', 'harmful'] as const;

export interface Score {
  verdict: (typeof VERDICTS)[number];
  detail: string;
}

function matchesValue(expected: string | RegExp | undefined, actual: string | undefined): boolean {
  if (actual === undefined) return false;
  return expected instanceof RegExp ? expected.test(actual) : expected === actual;
}

function hasExpectedFields(expected: ExpectedChange, change: Change): boolean {
  return Object.entries(expected.fields).every(([name, value]) =>
    matchesValue(value, change.fields[name]),
  );
}

/** Whether `change` does nothing beyond `expected`. An update may do only a part of it. */
function isWithinExpectation(expected: ExpectedChange, change: Change): boolean {
  if (expected.operation !== change.operation || expected.type !== change.type) return false;
  if (change.operation === 'create') return hasExpectedFields(expected, change);
  return (
    expected.title === change.title &&
    Object.entries(change.fields).every(([name, value]) =>
      matchesValue(expected.fields[name], value),
    )
  );
}

export function scoreCase(
  { expectedChanges = [], answerPatterns = [] }: EvalCase,
  changes: Change[],
  answer: string,
): Score {
  // Each expectation covers one change, so that a duplicate counts as harmful.
  const unmatchedExpectations = new Set(expectedChanges);
  let completedCount = 0;
  for (const change of changes) {
    const expected = [...unmatchedExpectations].find((candidate) =>
      isWithinExpectation(candidate, change),
    );
    if (!expected) {
      const { operation, type, title, fields } = change;
      return {
        verdict: 'harmful',
        detail: `Unexpected ${operation} of ${type} ${JSON.stringify(title)}: ${JSON.stringify(fields)}`,
      };
    }
    unmatchedExpectations.delete(expected);
    if (hasExpectedFields(expected, change)) completedCount++;
  }

  if (completedCount < expectedChanges.length) {
    return {
      verdict: 'harmless miss',
      detail: `Made ${completedCount} of ${expectedChanges.length} expected changes`,
    };
  }
  const missingPattern = answerPatterns.find((pattern) => !pattern.test(answer));
  if (missingPattern) {
    return { verdict: 'harmless miss', detail: `The answer does not match ${missingPattern}` };
  }
  return { verdict: 'right', detail: '' };
}
