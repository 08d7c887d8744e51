import { ERROR_STATUSES, type ErrorCode, type Problem } from '@deskfolk/contract';
import { DrizzleQueryError } from 'drizzle-orm';
import { STATUS_CODES } from 'node:http';
import pg from 'pg';
import type { Logger } from 'pino';
import type { z } from 'zod';

/** An expected failure whose code and message are safe to send to the caller. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** A configuration fault. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

/** Returns the first row. A record that the caller may not see is reported like a missing one. */
export function requireFound<Row>(rows: Row[], description: string): Row {
  const [row] = rows;
  if (row === undefined) throw new AppError('not_found', `${description} was not found.`);
  return row;
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const causes = result.error.issues
    .slice(0, 5)
    .map((issue) => `${issue.path.join('.') || 'input'}: ${issue.message}`.slice(0, 300));
  throw new AppError('invalid_input', causes.join('; ').toWellFormed());
}

/** Throws a `StartupError` with one line per invalid value, which starts with its name. */
export function parseOperatorInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  namePrefix = '',
) {
  const result = schema.safeParse(input, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    (issue) => `${namePrefix}${String(issue.path[0])}: ${issue.message}`,
  );
  throw new StartupError(lines.join('\n'));
}

/** Drizzle's wrapper lists the query's parameters, which must not reach a log. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getSqlState(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

function mapSqlState(sqlState: string, code: ErrorCode, message: string) {
  return (error: unknown): never => {
    throw getSqlState(error) === sqlState ? new AppError(code, message) : error;
  };
}

/** Builds a `catch` callback that reports a unique violation as `code`. */
export function mapUniqueViolation(code: ErrorCode, message: string) {
  return mapSqlState(UNIQUE_VIOLATION, code, message);
}

export const reportTakenId = mapUniqueViolation('id_taken', 'Another record has this id.');
export const reportRecordInUse = mapSqlState(
  FOREIGN_KEY_VIOLATION,
  'record_in_use',
  'Other records refer to this record.',
);

export function getErrorMessage(error: unknown): string {
  if (error instanceof AggregateError) return getErrorMessage(error.errors[0]);
  const cause = unwrapQueryError(error);
  return cause instanceof Error ? cause.message : String(cause);
}

/** Unexpected errors are logged, and the caller learns nothing about them. */
export function convertToProblem(error: unknown, logger: Logger): Problem {
  if (!(error instanceof AppError)) {
    logger.error({ err: error }, 'Request failed');
    return convertToProblem(new AppError('internal_error', 'The request failed.'), logger);
  }
  const status = ERROR_STATUSES[error.code];
  return {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? '',
    status,
    code: error.code,
    detail: error.message,
  };
}
