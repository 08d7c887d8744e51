import {
  type ActivityKind,
  type Department,
  type DepartmentFields,
  type Page,
  pickChangedFields,
} from '@deskfolk/contract';
import { eq, sql } from 'drizzle-orm';
import { isEmptyObject } from 'es-toolkit';
import { requireAcyclic } from '../../lib/database/hierarchy';
import { buildSinglePage } from '../../lib/database/pagination';
import { requireFound } from '../../lib/errors';
import { generateId } from '../../lib/ids';
import { invalidatePortal } from '../../lib/realtime-commands';
import type { Actor } from '../access/actor';
import { recordActivity } from '../activity/service';
import { lockOrganization } from '../members/lifecycle';
import { memberships } from '../members/tables';
import { departments } from './tables';

export async function listDepartments(actor: Actor): Promise<Page<Department>> {
  return buildSinglePage(
    await actor.db
      .select()
      .from(departments)
      .orderBy(sql`fold_text(${departments.name})`),
  );
}

export async function getDepartment(actor: Actor, id: string): Promise<Department> {
  return requireFound(
    await actor.db.select().from(departments).where(eq(departments.id, id)),
    `Department ${id}`,
  );
}

async function announceChange(actor: Actor, kind: ActivityKind, id: string): Promise<void> {
  await recordActivity(actor, { kind, targetId: id });
  invalidatePortal(actor, ['departments', 'people', 'members']);
}

export async function createDepartment(
  actor: Actor,
  fields: DepartmentFields,
): Promise<Department> {
  await lockOrganization(actor);
  if (fields.parentId) await getDepartment(actor, fields.parentId);
  const id = generateId('department');
  await actor.db.insert(departments).values({ ...fields, id });
  await announceChange(actor, 'department_created', id);
  return { ...fields, id, portalId: actor.portalId };
}

export async function updateDepartment(
  actor: Actor,
  id: string,
  update: Partial<DepartmentFields>,
): Promise<Department> {
  await lockOrganization(actor);
  const current = await getDepartment(actor, id);
  const changes = pickChangedFields(current, update);
  if (isEmptyObject(changes)) return current;

  if (changes.parentId) {
    await getDepartment(actor, changes.parentId);
    await requireAcyclic(actor, {
      idColumn: departments.id,
      parentColumn: departments.parentId,
      id,
      parentId: changes.parentId,
    });
  }
  await actor.db.update(departments).set(changes).where(eq(departments.id, id));
  await announceChange(actor, 'department_updated', id);
  return { ...current, ...changes };
}

export async function deleteDepartment(actor: Actor, id: string): Promise<void> {
  await lockOrganization(actor);
  const { parentId } = await getDepartment(actor, id);
  await actor.db.update(departments).set({ parentId }).where(eq(departments.parentId, id));
  await actor.db
    .update(memberships)
    .set({ departmentId: parentId })
    .where(eq(memberships.departmentId, id));
  await actor.db.delete(departments).where(eq(departments.id, id));
  await announceChange(actor, 'department_deleted', id);
}
