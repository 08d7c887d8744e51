import type { ClientEventPayload, RouteName, RouteRequest } from '@deskfolk/contract';
import type { SessionScope } from '../session';

/** The writes that wait in the outbox when the server is unreachable. All others need a connection. */
const QUEUED_ROUTE_NAMES = [
  'createProject',
  'updateProject',
  'createTask',
  'updateTask',
  'deleteTask',
  'createDecision',
  'updateDecision',
  'createEvent',
  'updateEvent',
  'deleteEvent',
  'replaceWidgets',
  'updateSettings',
] as const satisfies RouteName[];

export type QueuedRouteName = (typeof QUEUED_ROUTE_NAMES)[number];

export type QueuedWrite = {
  [Name in QueuedRouteName]: { name: Name; request: RouteRequest<Name> };
}[QueuedRouteName];

/** Its bytes are in the `outbox` file store, under its id. */
export interface Attachment {
  id: string;
  name: string;
  sizeBytes: number;
}

export interface QueuedMessage {
  name: 'message:send';
  request: Omit<ClientEventPayload<'message:send'>, 'clientId' | 'attachmentIds'>;
  attachments: Attachment[];
}

export type Operation = QueuedWrite | QueuedMessage;

/** The stored format. A change to it needs a new `formatVersion` and a migration on load. */
export type OutboxItem = Operation & {
  formatVersion: 1;
  /** The idempotency key of a write, or the client id of a message. */
  key: string;
  scope: SessionScope;
  /** Milliseconds since the epoch, raised where needed so that it orders the items. */
  queuedAt: number;
  /** Set when the server refused the item. It then waits for the user's Retry or Delete. */
  errorCode: string | null;
};

export function isQueuedWrite(write: { name: RouteName; request: object }): write is QueuedWrite {
  return QUEUED_ROUTE_NAMES.some((name) => name === write.name);
}

interface RecordRequest {
  params?: { id: string };
  body?: { id?: string; projectId?: string | null; baseVersion?: number };
}

/** The parts that the requests of all record writes have in common. */
export function readRecordRequest(operation: Operation): RecordRequest {
  return operation.request as RecordRequest;
}

export function getRecordId(operation: Operation): string | undefined {
  const { params, body } = readRecordRequest(operation);
  return params?.id ?? body?.id;
}

export function replaceBaseVersion(item: OutboxItem, baseVersion: number | undefined): OutboxItem {
  const request = readRecordRequest(item);
  if (request.body?.baseVersion === undefined) return item;
  return { ...item, request: { ...request, body: { ...request.body, baseVersion } } } as OutboxItem;
}

/** The first item that is neither refused nor dependent on a record whose creation is held up. */
export function findNextSendable(items: OutboxItem[]): OutboxItem | undefined {
  const blockedIds = new Set<string | null | undefined>();
  return items.find((item) => {
    const { params, body } = readRecordRequest(item);
    const isBlocked =
      item.errorCode !== null || blockedIds.has(params?.id) || blockedIds.has(body?.projectId);
    if (isBlocked && body?.id) blockedIds.add(body.id);
    return !isBlocked;
  });
}
