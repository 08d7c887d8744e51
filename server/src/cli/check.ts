import { LIMITS } from '@deskfolk/contract';
import { callModel } from '../agent/model/call-model';
import type { ModelRequest } from '../agent/prompt/model-request';
import { decodeArguments } from '../agent/tools/arguments';
import type { AppContext } from '../lib/context';
import { runInPortal } from '../lib/database/transaction';
import { getErrorMessage, StartupError } from '../lib/errors';
import { createSmtpTransport } from '../lib/mailer';
import { portals } from '../modules/portals/tables';

async function checkDatabase(app: AppContext): Promise<string> {
  const visibleCount = await runInPortal(app, 'none', async (tx) => tx.db.$count(portals));
  if (visibleCount > 0) throw new Error('row-level security does not apply to the portal role');
  return `migrated, ${await app.database.db.$count(portals)} portal(s)`;
}

async function checkMail(app: AppContext): Promise<string> {
  await createSmtpTransport(app.settings).verify();
  return 'SMTP_URL accepts connections';
}

const TOOL_CALL_REQUEST: ModelRequest = {
  prompt: [
    {
      role: 'user',
      content: [{ type: 'text', text: 'Call the create_task tool with the title "Check".' }],
    },
  ],
  tools: [
    {
      type: 'function',
      name: 'create_task',
      description: 'Create a task.',
      inputSchema: {
        type: 'object',
        properties: { title: { type: 'string' } },
        required: ['title'],
      },
    },
  ],
};

async function checkModel({ model }: AppContext): Promise<string> {
  if (!model) throw new Error('no model is connected; set AI_BASE_URL and AI_MODEL');
  const { calls } = await callModel(model, TOOL_CALL_REQUEST, {
    abortSignal: AbortSignal.timeout(LIMITS.runTimeoutMs),
    onText() {},
  });
  if (
    !calls.some((call) => call.toolName === 'create_task' && decodeArguments(call.argumentsText))
  ) {
    throw new Error(`${model.modelId} answers, but did not make the requested tool call`);
  }
  return `${model.modelId} answers and calls tools`;
}

/** Reports on every service, and fails if any of them does not work. */
export async function checkServices(app: AppContext): Promise<string> {
  const lines: string[] = [];
  let hasFailure = false;
  for (const [name, checkService] of Object.entries({
    Database: checkDatabase,
    Mail: checkMail,
    Model: checkModel,
  })) {
    try {
      lines.push(`${name}: ok (${await checkService(app)})`);
    } catch (error) {
      hasFailure = true;
      lines.push(`${name}: FAILED (${getErrorMessage(error)})`);
    }
  }
  if (hasFailure) throw new StartupError(lines.join('\n'));
  return lines.join('\n');
}
