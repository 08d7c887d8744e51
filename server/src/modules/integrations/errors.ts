import type { IntegrationErrorCode } from '@deskfolk/contract';

/** It carries only a code, because a library's message can quote the secret address. */
export class IntegrationError extends Error {
  constructor(readonly code: IntegrationErrorCode) {
    super(`The integration request failed: ${code}.`);
  }
}

export function createStatusError(status: number): IntegrationError {
  if (status === 401 || status === 403) return new IntegrationError('unauthorized');
  return new IntegrationError(status === 404 || status === 410 ? 'not_found' : 'http_error');
}
