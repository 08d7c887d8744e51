import { EventRow } from '@/features/calendar/EventRow';
import { useUpcomingEvents } from '@/features/calendar/queries';
import { ChatRow } from '@/features/chats/ChatRow';
import { DecisionRow } from '@/features/decisions/DecisionRow';
import { useDecisions } from '@/features/decisions/queries';
import { RunRow } from '@/features/runs/RunRow';
import { useRouteList } from '@/hooks/use-route-query';
import { WIDGET_ROW_COUNT, WidgetCard } from './WidgetCard';

export function EventsWidget() {
  return (
    <WidgetCard
      type="events"
      href="/calendar"
      list={useUpcomingEvents()}
      renderItem={(event) => <EventRow event={event} showsDay />}
    />
  );
}

export function UnreadWidget() {
  const list = useRouteList('listChats', { query: { unread: true, limit: WIDGET_ROW_COUNT } });
  return (
    <WidgetCard
      type="unread"
      href="/chats"
      list={list}
      renderItem={(chat) => <ChatRow chat={chat} />}
    />
  );
}

export function DecisionsWidget() {
  return (
    <WidgetCard
      type="decisions"
      href="/decisions"
      list={useDecisions({ limit: WIDGET_ROW_COUNT })}
      renderItem={(decision) => <DecisionRow decision={decision} />}
    />
  );
}

export function RunsWidget() {
  const list = useRouteList('listRuns', { query: { limit: WIDGET_ROW_COUNT } });
  return (
    <WidgetCard
      type="agent_runs"
      href="/runs"
      list={list}
      renderItem={(run) => <RunRow run={run} />}
    />
  );
}
