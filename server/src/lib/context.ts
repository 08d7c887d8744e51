import type { LanguageModelV3 } from '@ai-sdk/provider';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Clock } from './clock';
import type { Database } from './database/connection';
import type { Mailer } from './mailer';
import type { RateLimits } from './rate-limits';
import type { RealtimeCommand } from './realtime-commands';
import type { Secrets } from './secrets';

/** What an entry point passes to the server. */
export interface Dependencies {
  settings: Settings;
  mailer: Mailer;
  /** Null when the operator has connected no model. */
  model: LanguageModelV3 | null;
  clock: Clock;
  logger: Logger;
}

export interface AppContext extends Dependencies {
  database: Database;
  secrets: Secrets;
  rateLimits: RateLimits;
  /** The abort controller of each run job in this process, with its run id. */
  runControllers: Map<AbortController, string>;
  /** Applies the commands in this process and in every other one that shares the database. */
  dispatchCommands(commands: RealtimeCommand[]): void;
}
