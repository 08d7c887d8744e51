import {
  decisionCreateSchema,
  decisionFieldsSchema,
  decisionFilterSchema,
  idParamsSchema,
} from '@deskfolk/contract';
import { listDecisions, lockDecision } from '../../modules/decisions/queries';
import { createDecision, retractDecision, updateDecision } from '../../modules/decisions/service';
import { defineWriteTool } from './definition';
import { defineSearchTool, searchParameters } from './search';

export const decisionTools = [
  defineSearchTool({
    name: 'search_decisions',
    scope: 'decisions.read',
    description: 'Find decisions changed in from..to, newest first.',
    recordType: 'decision',
    inputSchema: decisionFilterSchema.extend(searchParameters),
    listItems: listDecisions,
    fieldNames: ['id', 'projectId', 'statement', 'status', 'participantIds', 'updatedAt'],
    linkItem: ({ id, statement, projectId }) => ({ id, title: statement, projectId }),
  }),
  defineWriteTool({
    name: 'create_decision',
    scope: 'decisions.write',
    description: 'Record a decision in a project.',
    operation: 'create',
    targetType: 'decision',
    inputSchema: decisionCreateSchema.omit({ id: true }),
    write: (actor, id, input) => createDecision(actor, { ...input, id }),
    lockTarget: lockDecision,
    undo: retractDecision,
  }),
  defineWriteTool({
    name: 'update_decision',
    scope: 'decisions.write',
    description: 'Change a decision. Pass only the fields that change.',
    operation: 'update',
    targetType: 'decision',
    inputSchema: idParamsSchema.extend(decisionFieldsSchema.partial().shape),
    write: updateDecision,
    lockTarget: lockDecision,
    undo: (actor, id, before) => updateDecision(actor, id, decisionFieldsSchema.parse(before)),
  }),
];
