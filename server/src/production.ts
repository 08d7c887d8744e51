import { existsSync } from 'node:fs';
import { createModel } from './agent/model/create-model';
import { systemClock } from './lib/clock';
import type { Dependencies } from './lib/context';
import { AppError, StartupError } from './lib/errors';
import { createLogger } from './lib/logger';
import { createSmtpMailer } from './lib/mailer';
import { parseSettings } from './settings';

/** Reads the environment, and `.env` in the working directory for the variables that it lacks. */
export function createProductionDependencies(logLevel: 'info' | 'error'): Dependencies {
  if (existsSync('.env')) process.loadEnvFile();
  const settings = parseSettings(process.env);
  return {
    settings,
    mailer: createSmtpMailer(settings),
    model: createModel(settings),
    clock: systemClock,
    logger: createLogger(logLevel),
  };
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError || error instanceof AppError ? error.message : error);
  process.exit(1);
}
