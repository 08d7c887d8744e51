import { expect } from 'vitest';
import { createAgentTest } from '../../support/agent-fixture';

const test = createAgentTest({ AI_BASE_URL: '', AI_MODEL: '' });

test('without a model, a run fails as no_model and posts no answer', async ({
  fixture,
  mira,
  chat,
}) => {
  expect(await mira.askAgent(chat.id, 'Hello')).toMatchObject({
    status: 'failed',
    errorCode: 'no_model',
  });
  expect(await fixture.listAgentMessages()).toEqual([]);
});
