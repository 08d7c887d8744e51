import {
  type Page,
  type Widget,
  WIDGET_PERMISSIONS,
  type WidgetType,
  widgetTypeSchema,
} from '@deskfolk/contract';
import { and, eq } from 'drizzle-orm';
import { intersection, uniq } from 'es-toolkit';
import { isAnyOf } from '../../lib/database/conditions';
import { buildSinglePage } from '../../lib/database/pagination';
import { acquireLock, type PortalTransaction } from '../../lib/database/transaction';
import { generateId } from '../../lib/ids';
import { invalidateMembers } from '../../lib/realtime-commands';
import { type Actor, hasPermission } from '../access/actor';
import { widgets } from './tables';

async function insertWidgets(
  tx: PortalTransaction,
  userId: string,
  types: WidgetType[],
): Promise<void> {
  if (types.length === 0) return;
  await tx.db
    .insert(widgets)
    .values(types.map((type, position) => ({ id: generateId('widget'), userId, type, position })));
}

export function addDefaultWidgets(tx: PortalTransaction, userId: string): Promise<void> {
  return insertWidgets(tx, userId, widgetTypeSchema.options);
}

function listPermittedTypes(actor: Actor): WidgetType[] {
  return widgetTypeSchema.options.filter((type) => hasPermission(actor, WIDGET_PERMISSIONS[type]));
}

function isOwnPermittedWidget(actor: Actor) {
  return and(eq(widgets.userId, actor.userId), isAnyOf(widgets.type, listPermittedTypes(actor)));
}

export async function listWidgets(actor: Actor): Promise<Page<Widget>> {
  return buildSinglePage(
    await actor.db
      .select()
      .from(widgets)
      .where(isOwnPermittedWidget(actor))
      .orderBy(widgets.position, widgets.type),
  );
}

/** The widgets of a disabled section are kept, and reappear when it is enabled. */
export async function replaceWidgets(actor: Actor, types: WidgetType[]): Promise<Page<Widget>> {
  await acquireLock(actor, `widgets:${actor.userId}`);
  await actor.db.delete(widgets).where(isOwnPermittedWidget(actor));
  await insertWidgets(actor, actor.userId, intersection(uniq(types), listPermittedTypes(actor)));
  invalidateMembers(actor, [actor.userId], ['widgets']);
  return listWidgets(actor);
}
