import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { waitUntil } from './wait';

export function formatChunk(delta, finishReason = null) {
  return `data: ${JSON.stringify({ choices: [{ index: 0, delta, finish_reason: finishReason }] })}\n\n`;
}

export function startEventStream(response) {
  response.writeHead(200, { 'Content-Type': 'text/event-stream' });
}

export function replyWithText(text) {
  return (response) => {
    startEventStream(response);
    for (const word of text.split(/(?<= )/)) response.write(formatChunk({ content: word }));
    response.end(`${formatChunk({}, 'stop')}data: [DONE]\n\n`);
  };
}

/** Each call is `[toolName, arguments]`. A string is sent as the raw arguments. */
export function replyWithCalls(...calls) {
  return (response) => {
    startEventStream(response);
    calls.forEach(([name, input], index) => {
      const toolCall = {
        index,
        id: `call_${index}`,
        type: 'function',
        function: { name, arguments: typeof input === 'string' ? input : JSON.stringify(input) },
      };
      response.write(formatChunk({ tool_calls: [toolCall] }));
    });
    response.end(`${formatChunk({}, 'tool_calls')}data: [DONE]\n\n`);
  };
}

/** A null `finishReason` ends the stream without one. */
export function replyWithDeltas(deltas, finishReason = 'stop') {
  return (response) => {
    startEventStream(response);
    for (const delta of deltas) response.write(formatChunk(delta));
    response.end(finishReason ? formatChunk({}, finishReason) : '');
  };
}

export function replyWithStatus(status, message = `Scripted ${status}`) {
  return (response) => {
    response.writeHead(status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify({ error: { message } }));
  };
}

/** A reply that sends nothing until `sendReply` is called. */
export function createDeferredReply() {
  let pendingResponse;
  const waitForRequest = () => waitUntil(() => pendingResponse);
  return {
    reply: (response) => void (pendingResponse = response),
    waitForRequest,
    sendReply: async (reply) => reply(await waitForRequest()),
    isConnectionClosed: () => pendingResponse.destroyed,
  };
}

/**
 * An OpenAI-compatible endpoint on loopback. A reply is `(response, requestBody) => void`.
 * Requests take the scripted replies in order, and the default reply after those.
 */
export async function startScriptedModel(defaultReply = replyWithText('Done.')) {
  let replies = [];
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await json(request).catch(() => null);
    if (!body) return;
    requests.push(body);
    await (replies.shift() ?? defaultReply)(response, body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}/v1`,
    requests,
    /** Replaces the script and forgets earlier requests. */
    setReplies(...newReplies) {
      replies = newReplies;
      requests.length = 0;
    },
    /** The parsed tool results in the latest request. */
    getToolResults: () =>
      requests
        .at(-1)
        .messages.filter(({ role }) => role === 'tool')
        .map(({ content }) => JSON.parse(content)),
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
