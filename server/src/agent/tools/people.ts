import { idSchema } from '@deskfolk/contract';
import { z } from 'zod';
import { listPeople } from '../../modules/people/service';
import { defineSearchTool, searchParameters } from './search';

export const peopleTools = [
  defineSearchTool({
    name: 'search_people',
    scope: 'people.read',
    description: 'Find colleagues by name, job title or email.',
    recordType: 'person',
    inputSchema: z.object({
      ...searchParameters,
      projectId: idSchema.optional(),
      managerId: idSchema.optional(),
    }),
    listItems: listPeople,
    fieldNames: ['id', 'displayName', 'title', 'email', 'departmentId', 'managerId'],
    linkItem: (person) => ({ id: person.id, title: person.displayName, projectId: null }),
  }),
];
