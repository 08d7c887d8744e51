import type { departmentRoutes } from '@deskfolk/contract';
import type { Handlers } from '../../http/handlers';
import { createDepartment, deleteDepartment, listDepartments, updateDepartment } from './service';

export const departmentHandlers: Handlers<typeof departmentRoutes> = {
  listDepartments,
  createDepartment: (actor, { body }) => createDepartment(actor, body),
  updateDepartment: (actor, { params, body }) => updateDepartment(actor, params.id, body),
  deleteDepartment: (actor, { params }) => deleteDepartment(actor, params.id),
};
