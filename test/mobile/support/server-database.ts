import { ApiError, ERROR_STATUSES, type ErrorCode, type Message } from '@deskfolk/contract';
import { agent, agentChat, requestMessage, run, teamChat } from './chat-records';
import * as records from './records';

export const LOGIN_CODE = '482913';
export const QR_CODE = 'validValidValidValid00';

function createTables() {
  return structuredClone({
    accessTokens: [] as string[],
    userIdsByRefreshToken: {} as Record<string, string>,
    qrCodes: [QR_CODE],
    settings: records.settings,
    portals: [records.portal],
    ownAccessRequests: [] as (typeof records.accessRequest)[],
    projects: [records.project],
    tasks: [records.task],
    decisions: [records.decision],
    events: [records.event],
    files: [records.file],
    agents: [agent],
    chats: [teamChat, agentChat],
    messages: [requestMessage],
    runs: [run],
  });
}

export const database = createTables();

export function resetDatabase() {
  Object.assign(database, createTables());
}

export function createApiError(code: ErrorCode) {
  return new ApiError(code, `The request failed with ${code}.`, ERROR_STATUSES[code]);
}

export function findRecord<Row extends { id: string }>(table: Row[], id: string): Row {
  const record = table.find((row) => row.id === id);
  if (!record) throw createApiError('not_found');
  return record;
}

export function listChatMessages(chatId = teamChat.id) {
  return database.messages.filter((message) => message.chatId === chatId);
}

export function getLastChangeSeq(chatId: string) {
  return Math.max(0, ...listChatMessages(chatId).map((message) => message.changeSeq));
}

/** A repeated `clientId` returns the stored message. */
export function insertMessage({ chatId = teamChat.id, ...fields }: Partial<Message>): Message {
  const messages = listChatMessages(chatId);
  const stored = messages.find(({ clientId }) => clientId === fields.clientId);
  if (stored) return stored;
  const message = {
    ...requestMessage,
    ...fields,
    chatId,
    id: `msg_${database.messages.length}`,
    seq: messages.length + 1,
    changeSeq: getLastChangeSeq(chatId) + 1,
  };
  database.messages.push(message);
  return message;
}

export function editMessage(message: Message, text: string): Message {
  const edited = { ...message, text, changeSeq: getLastChangeSeq(message.chatId) + 1 };
  database.messages = database.messages.map((row) => (row.id === message.id ? edited : row));
  return edited;
}
