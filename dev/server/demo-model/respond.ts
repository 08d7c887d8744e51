import type { LanguageModelV3CallOptions } from '@ai-sdk/provider';
import { findTool, MISSING_SCOPE_TOOL_NAME } from '@deskfolk/server/agent/tools/index';
import { type Steps, type ToolCall, UnresolvedRequestError } from './intent';
import { INTENTS } from './intents';
import { answerFromAttachment } from './intents/files';
import { type DemoRequest, listStepOutputs, parseRequest } from './request';

function* runMatchingIntent(request: DemoRequest): Steps<string> {
  if (request.attachmentIds.length > 0) return yield* answerFromAttachment(request);
  for (const { patterns, handleRequest } of INTENTS) {
    const match = patterns.map((pattern) => pattern.exec(request.text)).find(Boolean);
    if (match) return yield* handleRequest(request, match.groups ?? {});
  }
  return request.texts.help;
}

function* dispatchRequest(request: DemoRequest): Steps<string> {
  try {
    return yield* runMatchingIntent(request);
  } catch (error) {
    if (error instanceof UnresolvedRequestError) return error.message;
    throw error;
  }
}

/** Replays the request's intent over the recorded outputs, and returns its next calls or answer. */
export function computeResponse(options: LanguageModelV3CallOptions): ToolCall[] | string {
  const request = parseRequest(options);
  const steps = dispatchRequest(request);
  let step = steps.next();
  for (const outputs of listStepOutputs(options.prompt)) {
    if (!step.done) step = steps.next(outputs);
  }
  if (step.done) return `${step.value}\n\n_${request.texts.demoNotice}_`;

  const deniedCall = step.value.find((call) => !request.toolNames.includes(call.toolName));
  if (!deniedCall) return step.value;
  return [
    { toolName: MISSING_SCOPE_TOOL_NAME, input: { scope: findTool(deniedCall.toolName)?.scope } },
  ];
}
