import { z } from 'zod';

export const ERROR_STATUSES = {
  invalid_input: 400,
  invalid_grant: 400,
  end_before_start: 400,
  unknown_person: 400,
  person_not_in_project: 400,
  invalid_attachment: 400,
  unauthenticated: 401,
  not_a_member: 403,
  membership_suspended: 403,
  permission_denied: 403,
  outside_access: 403,
  not_found: 404,
  portal_not_found: 404,
  agent_disabled: 409,
  already_decided: 409,
  already_member: 409,
  hierarchy_cycle: 409,
  id_taken: 409,
  last_admin: 409,
  last_project_member: 409,
  name_taken: 409,
  portal_code_taken: 409,
  project_archived: 409,
  record_changed: 409,
  record_in_use: 409,
  request_pending: 409,
  run_finished: 409,
  undo_unavailable: 409,
  version_conflict: 409,
  qr_expired: 410,
  link_expired: 410,
  payload_too_large: 413,
  file_too_large: 413,
  not_an_image: 415,
  idempotency_key_reused: 422,
  rate_limited: 429,
  too_many_runs: 429,
  hourly_run_limit: 429,
  internal_error: 500,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** An RFC 9457 problem. `code` is an open string so that an older app can parse newer codes. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  error: z.string().optional(),
  error_description: z.string().optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** Failures that the client detects itself, with no problem from the server. */
export type TransportErrorCode = 'unreachable' | 'timeout' | 'invalid_response';

export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** The HTTP status, or 0 when the server sent no problem. */
    readonly status = 0,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function parseApiError(body: unknown): ApiError {
  const { data: problem } = problemSchema.safeParse(body);
  return problem
    ? new ApiError(problem.code, problem.detail, problem.status)
    : new ApiError('invalid_response', 'The response body does not match the contract.');
}

export function hasErrorCode(error: unknown, code: ErrorCode | TransportErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
