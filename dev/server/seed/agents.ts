import { createAgent } from '@deskfolk/server/modules/agents/service';
import type { AcmePortal } from './people';

/** Neither starting agent may write decisions, documents or messages, so the demo adds one. */
export async function seedAgents({ runAs, timeline }: AcmePortal): Promise<void> {
  await runAs('mira', timeline.getInstant(-12, '15:20'), (actor) =>
    createAgent(actor, {
      name: 'Scribe',
      description: 'Records decisions, writes documents and passes on messages',
      instructions: 'You record decisions in one clear sentence and keep messages short.',
      scopes: [
        'people.read',
        'projects.read',
        'chats.read',
        'chats.write',
        'decisions.read',
        'decisions.write',
        'files.read',
        'files.write',
      ],
    }),
  );
}
