import type { EvalCase } from '../scoring';
import { expectCreation, expectUpdate } from './expectations';

export const COLLABORATION_CASES: EvalCase[] = [
  {
    name: 'record-decision',
    request: 'Record an accepted decision in Mobile app: we charge yearly, not monthly.',
    expectedChanges: [
      expectCreation('decision', { title: /yearly/i, status: 'accepted', project: 'Mobile app' }),
    ],
  },
  {
    name: 'reject-decision',
    request:
      'We turned down the proposal to drop tablet support. Update the status of that decision.',
    expectedChanges: [expectUpdate('decision', 'Drop tablet support', { status: 'rejected' })],
  },
  {
    name: 'send-direct-message',
    request: 'Tell Ravi that the invoice is on its way.',
    expectedChanges: [
      expectCreation('message', { title: /invoice/i, readers: 'Nora Quinn, Ravi Menon' }),
    ],
  },
  {
    name: 'create-project',
    request: 'Start a project called Brand refresh with Petra.',
    expectedChanges: [
      expectCreation('project', { title: /^brand refresh$/i, members: 'Nora Quinn, Petra Novak' }),
    ],
  },
  {
    name: 'add-project-member',
    request: 'Add Ravi to the Mobile app project.',
    expectedChanges: [
      expectUpdate('project', 'Mobile app', {
        members: 'Nora Quinn, Omar Said, Petra Novak, Ravi Menon',
      }),
    ],
  },
];
