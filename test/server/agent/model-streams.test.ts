import { createModel } from '@deskfolk/server/agent/model/create-model';
import { readModelResponse } from '@deskfolk/server/agent/model/read-response';
import { requireArguments } from '@deskfolk/server/agent/tools/arguments';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  replyWithDeltas,
  startEventStream,
  startScriptedModel,
} from '../../support/scripted-model';

let endpoint;
beforeAll(async () => {
  endpoint = await startScriptedModel();
});
afterAll(() => endpoint.stop());

async function readReply(reply, onText = () => {}) {
  endpoint.setReplies(reply);
  const model = createModel({ AI_BASE_URL: endpoint.url, AI_MODEL: 'scripted' });
  const { stream } = await model.doStream({ prompt: [], includeRawChunks: true });
  const { text, calls } = await readModelResponse(stream, onText);
  return {
    text,
    calls: calls.map((call) => [call.toolName, requireArguments(call.argumentsText)]),
  };
}

function replyWithChunks(...chunks) {
  return (response) => {
    startEventStream(response);
    response.end(
      `: keep-alive\n\n${chunks.map((chunk) => `data: ${JSON.stringify(chunk)}\n\n`).join('')}`,
    );
  };
}

const buildCall = (fields, name, input) => ({
  tool_calls: [{ ...fields, function: { name, arguments: input } }],
});
const replyWithContent = (...contents) => replyWithDeltas(contents.map((content) => ({ content })));
const INDEXED = { index: 0, id: 'a' };
const WHOLE_CALL = buildCall(INDEXED, 'find', '{"page":1}');

test.for(
  Object.entries({
    'arguments in pieces': [
      buildCall(INDEXED, 'find', '{"pa'),
      buildCall({ index: 0 }, undefined, 'ge":1}'),
    ],
    'no index': [buildCall({ id: 'a' }, 'find', '{"page":1}')],
    'no id': [buildCall({ index: 0 }, 'find', '{"page":1}')],
    'a first index of 1': [buildCall({ index: 1, id: 'a' }, 'find', '{"page":1}')],
    'empty strings in a continuation': [
      buildCall(INDEXED, 'find', ''),
      buildCall({ index: 0, id: '' }, '', '{"page":1}'),
    ],
    'nulls in a continuation': [
      buildCall(INDEXED, 'find', null),
      { ...buildCall({ index: 0, id: null, type: null }, null, '{"page":1}'), content: null },
    ],
    'the name in every delta': [
      buildCall(INDEXED, 'find', '{"pa'),
      buildCall(INDEXED, 'find', 'ge":1}'),
    ],
    'a new id in every delta': [
      buildCall(INDEXED, 'find', '{"pa'),
      buildCall({ index: 0, id: 'b' }, null, 'ge":1}'),
    ],
    'the name after the arguments': [
      buildCall(INDEXED, null, '{"page":1}'),
      buildCall({ index: 0 }, 'find'),
    ],
    'a first delta without a function': [
      { tool_calls: [INDEXED] },
      buildCall({ index: 0 }, 'find', '{"page":1}'),
    ],
    'arguments as an object': [buildCall(INDEXED, 'find', { page: 1 })],
    'a reasoning field': [{ content: '', reasoning: 'Hmm' }, WHOLE_CALL],
    'a reasoning_content field': [{ reasoning_content: 'Hmm' }, WHOLE_CALL],
    'think tags in the content': [{ content: '<think>\n\n</think>\n\n' }, WHOLE_CALL],
  }),
)('reads a call with %s', async ([, deltas]) => {
  expect(await readReply(replyWithDeltas(deltas, 'tool_calls'))).toEqual({
    text: '',
    calls: [['find', { page: 1 }]],
  });
});

test.for(
  Object.entries({
    'interleaved arguments': [
      buildCall(INDEXED, 'find', '{"page"'),
      buildCall({ index: 1, id: 'b' }, 'find', '{"page"'),
      buildCall({ index: 0 }, null, ':1}'),
      buildCall({ index: 1 }, null, ':2}'),
    ],
    'the same index': [WHOLE_CALL, buildCall({ index: 0, id: 'b' }, 'find', '{"page":2}')],
    'the same index and id': [WHOLE_CALL, buildCall(INDEXED, 'find', '{"page":2}')],
    'neither index nor id': [
      buildCall({}, 'find', '{"page":1}'),
      buildCall({}, 'find', '{"page":2}'),
    ],
  }),
)('separates two calls with %s', async ([, deltas]) => {
  const { calls } = await readReply(replyWithDeltas(deltas, 'tool_calls'));
  expect(calls.map(([, input]) => input.page)).toEqual([1, 2]);
});

test.for(['stop', null])('accepts a whole call with finish reason %s', async (finishReason) => {
  expect((await readReply(replyWithDeltas([WHOLE_CALL], finishReason))).calls).toHaveLength(1);
});

test('reads a call without arguments that a usage chunk follows', async () => {
  const reply = replyWithChunks(
    { choices: [{ delta: buildCall(INDEXED, 'find', ''), finish_reason: 'tool_calls' }] },
    { choices: [], usage: { prompt_tokens: 5, completion_tokens: 2 } },
  );
  expect((await readReply(reply)).calls).toEqual([['find', {}]]);
});

test.for([
  [['Costs <'], 'Costs <'],
  [['Costs ', '<thi'], 'Costs <thi'],
  [['<'], '<'],
  [['<thi', 'nk>Hmm</th', 'ink>Four'], 'Four'],
  [['Hmm\n</think>', '\n\nFour'], 'Four'],
  [['The <think> tag starts it.'], 'The <think> tag starts it.'],
  [['The </think> tag ends it.'], 'The </think> tag ends it.'],
  [
    [
      [{ type: 'thinking', thinking: [{ type: 'text', text: 'Hmm' }] }],
      [{ type: 'text', text: 'Four' }],
    ],
    'Four',
  ],
])('reads the content %j as %j', async ([contents, expectedText]) => {
  expect((await readReply(replyWithContent(...contents))).text).toBe(expectedText);
});

test('streams no part of a think block', async () => {
  const streamedTexts = [];
  await readReply(replyWithContent('<thi', 'nk>Hmm', '</think>Four'), (text) =>
    streamedTexts.push(text),
  );
  expect(streamedTexts.join('')).toBe('Four');
});

test.for([
  [
    'a limit inside the arguments',
    replyWithDeltas([buildCall(INDEXED, 'find', '{"pa')], 'length'),
    'output limit',
  ],
  [
    'an end before the arguments',
    replyWithDeltas([buildCall(INDEXED, 'find', '')], null),
    'without a finish reason',
  ],
  [
    'text without a finish reason',
    replyWithDeltas([{ content: 'Half' }], null),
    'without a finish reason',
  ],
  ['an aborted generation', replyWithDeltas([{ content: 'Half' }], 'abort'), '"abort"'],
  ['a content filter', replyWithDeltas([{ content: 'Half' }], 'content_filter'), 'content filter'],
  [
    'a call in an unclosed think block',
    replyWithContent('<think><tool_call>{}'),
    'neither text nor',
  ],
  ['a call as markup', replyWithContent('<tool_call>{"name":"find"}'), 'tool call parser'],
  [
    'a call as JSON text',
    replyWithContent('{"name": "find", "parameters": {}}'),
    'tool call parser',
  ],
  ['an error chunk', replyWithChunks({ error: { message: 'Overloaded' } }), /^Overloaded$/],
  ['an error string', replyWithChunks({ error: 'Overloaded' }), /^Overloaded$/],
  [
    'an error beside choices',
    replyWithChunks({ choices: [], error: { message: 'Overloaded' } }),
    /^Overloaded$/,
  ],
])('rejects a response with %s', async ([, reply, expectedMessage]) => {
  await expect(readReply(reply)).rejects.toThrow(expectedMessage);
});
