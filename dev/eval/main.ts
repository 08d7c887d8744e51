import { exitWithError } from '@deskfolk/server/production';
import { waitForStopSignal } from '../server/stop-signal';
import { EVAL_CASES } from './cases';
import { startEvaluator } from './evaluator';
import { formatResultRow, formatTotals, TABLE_HEADER } from './report';
import type { CaseResult } from './run-case';

const INTERRUPTED_EXIT_CODE = 130;

/** Returns the exit code. */
async function evaluateModel(): Promise<number> {
  const stopSignal = waitForStopSignal();
  const evaluator = await startEvaluator(process.env);
  try {
    console.log(`Model: ${process.env.AI_MODEL}. Every proposal is approved.\n\n${TABLE_HEADER}`);
    const results: CaseResult[] = [];
    for (const evalCase of EVAL_CASES) {
      const result = await Promise.race([stopSignal, evaluator.evaluateCase(evalCase)]);
      if (!result) return INTERRUPTED_EXIT_CODE;
      results.push(result);
      console.log(formatResultRow(result));
    }
    console.log(`\n${formatTotals(results)}`);
    return 0;
  } finally {
    await evaluator.stop();
  }
}

evaluateModel().then((exitCode) => process.exit(exitCode), exitWithError);
