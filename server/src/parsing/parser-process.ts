import { Worker } from 'node:worker_threads';
import {
  PARSE_MEMORY_LIMIT_BYTES,
  PARSE_TIMEOUT_MS,
  type ParseFailure,
  type ParseRequest,
  type ParseResult,
} from './protocol';

const MEMORY_POLL_INTERVAL_MS = 20;

// A parser blocks the main thread, and a heap limit does not count the buffers of a zip bomb.
const WATCHDOG_SOURCE = `
  const killProcess = () => process.kill(process.pid, 'SIGKILL');
  setTimeout(killProcess, ${PARSE_TIMEOUT_MS});
  setInterval(() => {
    if (process.memoryUsage.rss() > ${PARSE_MEMORY_LIMIT_BYTES}) killProcess();
  }, ${MEMORY_POLL_INTERVAL_MS});`;

/** Each process parses one input, so it loads only the libraries for that input. */
async function parseRequest(request: ParseRequest): Promise<unknown> {
  if (request.name === 'calendar') return (await import('./calendar')).parseCalendar(request.input);
  return (await import('./documents')).parseDocument(request.input);
}

function classifyError(error: unknown): ParseFailure {
  return error instanceof Error && error.name === 'PasswordException' ? 'locked' : 'damaged';
}

function sendResult(result: ParseResult<unknown>): void {
  process.send?.(result, () => process.exit(0));
}

function sendFailure(error: unknown): void {
  sendResult({ failure: classifyError(error) });
}

new Worker(WATCHDOG_SOURCE, { eval: true, execArgv: [] });
// Zip readers report some corrupt entries as stream errors that nothing listens for.
process.once('uncaughtException', sendFailure);
process.once('message', (request: ParseRequest) => {
  parseRequest(request).then((output) => sendResult({ output }), sendFailure);
});
