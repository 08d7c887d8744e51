import type { CaseResult } from './run-case';
import { VERDICTS } from './scoring';

const NAME_COLUMN_WIDTH = 30;
const VERDICT_COLUMN_WIDTH = 16;

function formatColumns(name: string, verdict: string, detail: string): string {
  return (name.padEnd(NAME_COLUMN_WIDTH) + verdict.padEnd(VERDICT_COLUMN_WIDTH) + detail).trimEnd();
}

export const TABLE_HEADER = formatColumns('Case', 'Verdict', 'Detail');

export function formatResultRow({ name, verdict, detail, runError }: CaseResult): string {
  return formatColumns(name, verdict, runError ? `${detail} (run failed: ${runError})` : detail);
}

export function formatTotals(results: CaseResult[]): string {
  const totals = VERDICTS.map(
    (verdict) => `${verdict}: ${results.filter((result) => result.verdict === verdict).length}`,
  );
  const failedRunCount = results.filter(({ runError }) => runError).length;
  return `Cases: ${results.length}, ${totals.join(', ')}. Failed runs: ${failedRunCount}.`;
}
