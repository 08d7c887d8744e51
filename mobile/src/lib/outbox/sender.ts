import { ApiError, getRouteArea, SECOND_MS } from '@deskfolk/contract';
import { callApi } from '../api';
import { findLocalFileUri } from '../files/local-files';
import { abortUpload, uploadFile } from '../files/transfers';
import { generateIdempotencyKey } from '../ids';
import { storeMessage } from '../query/chat-history';
import { invalidateAreas } from '../query/client';
import { getSessionScope, isSameScope } from '../session';
import { emitEvent, isOffline } from '../socket';
import {
  findNextSendable,
  getRecordId,
  type Operation,
  type OutboxItem,
  type QueuedMessage,
  readRecordRequest,
  replaceBaseVersion,
} from './items';
import { deleteOutboxItem, saveOutboxItem, useOutbox } from './store';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
const TRANSIENT_CODES = ['rate_limited', 'unauthenticated', 'invalid_grant'];

export type SendOutcome = 'sent' | 'queued' | ApiError;

const outcomeListeners = new Map<string, (outcome: SendOutcome) => void>();
let isDraining = false;
let lastQueuedAt = 0;
let retryDelayMs = FIRST_RETRY_DELAY_MS;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

function reportOutcome(key: string, outcome: SendOutcome): void {
  outcomeListeners.get(key)?.(outcome);
  outcomeListeners.delete(key);
}

function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    (error.status < 500 || error.code === 'storage_full') &&
    !TRANSIENT_CODES.includes(error.code)
  );
}

function listCurrentItems(): OutboxItem[] {
  return useOutbox.getState().items.filter((item) => isSameScope(item.scope, getSessionScope()));
}

/** A later edit of the same text was made on top of this one, so the two do not conflict. */
async function rebaseLaterEdits(sent: OutboxItem, version: number): Promise<void> {
  const laterEdits = listCurrentItems().filter(
    (item) => item.queuedAt > sent.queuedAt && getRecordId(item) === getRecordId(sent),
  );
  for (const item of laterEdits) {
    const baseVersion = readRecordRequest(item).body?.baseVersion;
    if (baseVersion !== undefined && baseVersion < version) {
      await saveOutboxItem(replaceBaseVersion(item, version));
    }
  }
}

async function sendMessageItem({
  scope,
  key,
  request,
  attachments,
}: OutboxItem & QueuedMessage): Promise<void> {
  for (const { id, name } of attachments) {
    // Without the bytes, another tab has sent the message already, or the server refuses it below.
    const uri = await findLocalFileUri('outbox', id);
    if (uri) await uploadFile(scope, uri, { id, name, chatId: request.chatId });
  }
  const attachmentIds = attachments.map(({ id }) => id);
  storeMessage(
    scope,
    await emitEvent(scope, 'message:send', { ...request, attachmentIds, clientId: key }),
  );
}

async function sendItem(item: OutboxItem): Promise<void> {
  if (item.name === 'message:send') return sendMessageItem(item);
  const response = await callApi(item.scope, item.name, item.request, item.key);
  const isTextEdit = readRecordRequest(item).body?.baseVersion !== undefined;
  if (isTextEdit && response && 'version' in response) {
    await rebaseLaterEdits(item, response.version);
  }
  // The item overlays the cached records until they have been fetched again.
  await invalidateAreas([getRouteArea(item.name)]);
}

async function processItem(item: OutboxItem): Promise<void> {
  try {
    await sendItem(item);
    await deleteOutboxItem(item);
    reportOutcome(item.key, 'sent');
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // A caller that is still waiting shows the error in its form, which has the typed text.
    const isAwaited = outcomeListeners.has(item.key);
    const isDiscarded = !useOutbox.getState().items.some(({ key }) => key === item.key);
    await (isAwaited || isDiscarded
      ? deleteOutboxItem(item)
      : saveOutboxItem({ ...item, errorCode: error.code }));
    reportOutcome(item.key, error);
  }
}

/** Sends the current portal's items in order. A transient failure schedules a retry with backoff. */
export async function drainOutbox(): Promise<void> {
  if (isDraining) return;
  isDraining = true;
  clearTimeout(retryTimer);
  try {
    for (
      let item = findNextSendable(listCurrentItems());
      item;
      item = findNextSendable(listCurrentItems())
    ) {
      await processItem(item);
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
  } catch {
    retryTimer = setTimeout(drainOutbox, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  } finally {
    isDraining = false;
    for (const key of outcomeListeners.keys()) reportOutcome(key, 'queued');
  }
}

async function storeOperation(operation: Operation): Promise<string> {
  lastQueuedAt = Math.max(
    Date.now(),
    lastQueuedAt + 1,
    (useOutbox.getState().items.at(-1)?.queuedAt ?? 0) + 1,
  );
  const key = generateIdempotencyKey();
  await saveOutboxItem({
    ...operation,
    formatVersion: 1,
    key,
    scope: getSessionScope(),
    queuedAt: lastQueuedAt,
    errorCode: null,
  });
  return key;
}

/** Resolves once the operation is stored. */
export async function enqueueOperation(operation: Operation): Promise<void> {
  await storeOperation(operation);
  void drainOutbox();
}

/** Resolves after the first attempt. An operation that is refused by then is not kept. */
export async function attemptOperation(operation: Operation): Promise<SendOutcome> {
  const key = await storeOperation(operation);
  const outcome = isOffline()
    ? 'queued'
    : new Promise<SendOutcome>((resolve) => outcomeListeners.set(key, resolve));
  void drainOutbox();
  return outcome;
}

export async function discardOutboxItem(item: OutboxItem): Promise<void> {
  await deleteOutboxItem(item);
  if (item.name === 'message:send') item.attachments.forEach(({ id }) => abortUpload(id));
  void drainOutbox();
}

/** Retrying after a conflict overwrites the other person's text. */
export async function retryOutboxItem(item: OutboxItem): Promise<void> {
  const retried =
    item.errorCode === 'version_conflict' ? replaceBaseVersion(item, undefined) : item;
  await saveOutboxItem({ ...retried, errorCode: null });
  void drainOutbox();
}
