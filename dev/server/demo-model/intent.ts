import type { DemoRequest } from './request';

export interface ToolCall {
  toolName: string;
  input: object;
}

/** Yields the tool calls of one model response, and resumes with their outputs. */
export type Steps<Result> = Generator<ToolCall[], Result, unknown[]>;

export type MatchGroups = Partial<Record<string, string>>;

export interface Intent {
  patterns: RegExp[];
  /** Returns the answer. It must be deterministic, because it is replayed on every model call. */
  handleRequest(request: DemoRequest, groups: MatchGroups): Steps<string>;
}

/** Ends an intent early. Its message becomes the answer. */
export class UnresolvedRequestError extends Error {}
