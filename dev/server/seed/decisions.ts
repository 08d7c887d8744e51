import type { DecisionCreate, DecisionUpdate } from '@deskfolk/contract';
import { createDecision, updateDecision } from '@deskfolk/server/modules/decisions/service';
import type { AcmePortal, PersonKey } from './people';
import type { ProjectIds } from './projects';

export async function seedDecisions(
  { runAs, userIds, timeline }: AcmePortal,
  projectIds: ProjectIds,
): Promise<void> {
  const { mira, jonas, priya, tomas, lena } = userIds;
  const proposeDecision = (author: PersonKey, workdayOffset: number, input: DecisionCreate) =>
    runAs(author, timeline.getInstant(workdayOffset, '10:15'), (actor) =>
      createDecision(actor, input),
    );
  const reviseDecision = (
    author: PersonKey,
    workdayOffset: number,
    id: string,
    update: DecisionUpdate,
  ) =>
    runAs(author, timeline.getInstant(workdayOffset, '15:40'), (actor) =>
      updateDecision(actor, id, update),
    );

  const printing = await proposeDecision('jonas', -14, {
    projectId: projectIds.launch,
    statement: 'Print the brochures in-house',
    participantIds: [mira, jonas],
  });
  await reviseDecision('mira', -13, printing.id, { status: 'accepted' });
  await reviseDecision('jonas', -8, printing.id, { status: 'superseded' });

  const closure = await proposeDecision('tomas', -6, {
    projectId: projectIds.warehouse,
    statement: 'Pause deliveries for a week during the move',
    participantIds: [mira, tomas],
  });
  await reviseDecision('mira', -5, closure.id, { status: 'rejected' });

  const market = await proposeDecision('priya', -4, {
    projectId: projectIds.launch,
    statement: 'Ship to Germany and France first',
    participantIds: [mira, priya, tomas],
  });
  await reviseDecision('mira', -1, market.id, {
    statement: 'Ship to Europe first',
    status: 'accepted',
  });

  await proposeDecision('lena', -2, {
    projectId: projectIds.website,
    statement: 'Show prices on every product page',
    participantIds: [mira, jonas, lena],
  });
}
