import { usePermissions } from '@/hooks/use-portal';
import { type QueryState, useRouteQuery } from '@/hooks/use-route-query';
import { sendMutation } from '@/lib/mutation';
import { useOutboxItems } from '@/lib/outbox/store';
import { WIDGET_PERMISSIONS, type WidgetType, widgetTypeSchema } from '@deskfolk/contract';

/** The dashboard's widgets in order, with a queued rearrangement applied. */
export function useWidgetTypes(): QueryState<WidgetType[]> {
  const query = useRouteQuery('listWidgets', {});
  const availableTypes = useAvailableWidgetTypes();
  const queued = useOutboxItems()
    .filter((item) => item.name === 'replaceWidgets')
    .filter((item) => !item.errorCode)
    .at(-1);
  const types = queued?.request.body.types ?? query.data?.items.map((widget) => widget.type);
  return { ...query, data: types?.filter((type) => availableTypes.includes(type)) };
}

export function useAvailableWidgetTypes(): WidgetType[] {
  const permissions = usePermissions();
  return widgetTypeSchema.options.filter((type) => permissions.includes(WIDGET_PERMISSIONS[type]));
}

export function replaceWidgets(types: WidgetType[]): Promise<void> {
  return sendMutation('replaceWidgets', { body: { types } });
}
