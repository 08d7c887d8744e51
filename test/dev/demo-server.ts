import { createDemoModel } from '@deskfolk/dev/server/demo-model/index';
import { seedEmptyDatabase } from '@deskfolk/dev/server/seed/index';
import { createTestUser } from '../support/test-portal';
import { startTestServer } from '../support/test-server';

/** The seeded demo with the demo model, on Tuesday 12 March 2030 at 08:00 in Madrid. */
export async function startDemoServer() {
  const server = await startTestServer({ AI_RUNS_PER_HOUR: '1000', MESSAGES_PER_MINUTE: '1000' });
  server.dependencies.model = createDemoModel({ wordDelayMs: 0 });
  server.setClock('2030-03-12T07:00:00Z');
  await server.restart();
  await seedEmptyDatabase(server.getApp(), 'Europe/Madrid');

  const [portal] = await server.queryRows("select id from portals where code = 'ACME'");
  const mira = await createTestUser(server, {
    displayName: 'Mira Okafor',
    email: 'mira@acme.example',
    portalId: portal.id,
  });
  const namedRows = await server.queryRows(
    `select display_name as name, id from users
     union all select name, id from projects
     union all select title, id from tasks
     union all select name, id from agents where portal_id = $1`,
    [portal.id],
  );
  const idsByName = Object.fromEntries(namedRows.map(({ name, id }) => [name, id]));

  return {
    server,
    mira,
    idsByName,
    /** Sends `text` in a new agent chat. */
    async askAgent(text, { agent = 'Planner', project = undefined } = {}) {
      const chat = await mira.callRoute('createChat', {
        body: { agentId: idsByName[agent], projectId: idsByName[project] },
      });
      return mira.askAgent(chat.id, text);
    },
    /** Each action's tool and payload, with names in place of ids. */
    listProposals(run) {
      const proposals = run.actions.map(({ tool, payload }) => ({ tool, ...payload }));
      return JSON.parse(
        JSON.stringify(proposals),
        (_key, value) => namedRows.find(({ id }) => id === value)?.name ?? value,
      );
    },
  };
}
