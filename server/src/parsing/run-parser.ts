import { Semaphore } from 'es-toolkit';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { SERVER_DIRECTORY } from '../lib/paths';
import type { ParseResult, ParserName, Parsers } from './protocol';

const PROCESSES_PER_PARSER = 2;

// The entry is a sibling of this module, both in the sources and in the bundle.
const ENTRY_EXTENSION = extname(import.meta.url);
const ENTRY_URL = new URL(`parser-process${ENTRY_EXTENSION}`, import.meta.url);
const LOADER_ARGUMENTS = ENTRY_EXTENSION === '.ts' ? ['--import', 'tsx'] : [];

const semaphores: Record<ParserName, Semaphore> = {
  document: new Semaphore(PROCESSES_PER_PARSER),
  calendar: new Semaphore(PROCESSES_PER_PARSER),
};

async function runProcess<Output>(request: object): Promise<ParseResult<Output>> {
  const child = fork(ENTRY_URL, {
    cwd: SERVER_DIRECTORY,
    execArgv: LOADER_ARGUMENTS,
    // The process inherits no secrets, and reads times without a zone as UTC.
    env: { TZ: 'UTC' },
    stdio: 'ignore',
  });
  let result: ParseResult<Output> | undefined;
  child.once('message', (message) => (result = message as ParseResult<Output>));
  const closed = once(child, 'close');
  child.send(request);
  await closed;

  if (result) return result;
  // The watchdog sends SIGKILL, and V8 raises SIGABRT when its heap is full.
  if (child.signalCode === 'SIGKILL' || child.signalCode === 'SIGABRT') {
    return { failure: 'too_large' };
  }
  throw new Error(
    `The parser process exited with ${child.signalCode ?? child.exitCode} and no result.`,
  );
}

/** Parses untrusted input in a new process, under limits of time and memory. */
export async function runParser<Name extends ParserName>(
  name: Name,
  input: Parsers[Name]['input'],
): Promise<ParseResult<Parsers[Name]['output']>> {
  await semaphores[name].acquire();
  try {
    return await runProcess({ name, input });
  } finally {
    semaphores[name].release();
  }
}
