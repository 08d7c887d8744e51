import {
  LIMITS,
  type ParsedRequestOf,
  type RouteName,
  type RouteResponse,
  type Routes,
  SECOND_MS,
  type TokenResponse,
} from '@deskfolk/contract';
import { randomUUID } from 'node:crypto';
import * as records from './records';
import {
  createApiError,
  database,
  findRecord,
  getLastChangeSeq,
  listChatMessages,
  LOGIN_CODE,
} from './server-database';

type RouteHandlers = {
  [Name in RouteName]?: (request: ParsedRequestOf<Routes[Name]>) => RouteResponse<Name>;
};

export function issueTokens(userId = records.user.id): TokenResponse {
  const iat = Math.floor(Date.now() / SECOND_MS);
  const lifetime = LIMITS.accessTokenTtlMs / SECOND_MS;
  const claims = JSON.stringify({ sub: userId, iat, exp: iat + lifetime });
  const accessToken = `header.${Buffer.from(claims).toString('base64url')}.${randomUUID()}`;
  const refreshToken = randomUUID();
  database.accessTokens.push(accessToken);
  database.userIdsByRefreshToken[refreshToken] = userId;
  return {
    access_token: accessToken,
    refresh_token: refreshToken,
    token_type: 'Bearer',
    expires_in: lifetime,
  };
}

function buildPage<Item>(items: Item[], limit: number = LIMITS.defaultPageSize) {
  const nextCursor = items.length > limit ? 'next' : null;
  return { items: items.slice(0, limit), nextCursor, totalCount: items.length };
}

function insertRecord<Row>(table: Row[], defaults: Row, fields: object): Row {
  const record = { ...defaults, id: randomUUID(), ...fields };
  table.push(record);
  return record;
}

function updateRecord(table, { params, body: { baseVersion, ...changes } }) {
  const record = findRecord(table, params.id);
  if (baseVersion && baseVersion !== record.version) throw createApiError('version_conflict');
  return Object.assign(record, changes, record.version && { version: record.version + 1 });
}

function deleteRecord(table, { params }) {
  table.splice(table.indexOf(findRecord(table, params.id)), 1);
}

export const routeHandlers: RouteHandlers = {
  getHealth: () => ({ status: 'ok', product: 'deskfolk' }),

  requestLoginCode: () => ({ codeLength: LOGIN_CODE.length }),
  logIn({ body }) {
    if (body.code !== LOGIN_CODE) throw createApiError('invalid_grant');
    return issueTokens();
  },
  refreshTokens({ body: { refresh_token: refreshToken = '' } }) {
    const userId = database.userIdsByRefreshToken[refreshToken];
    if (!userId) throw createApiError('invalid_grant');
    return issueTokens(userId);
  },
  createQrCode() {
    const code = randomUUID().slice(0, 22);
    database.qrCodes.push(code);
    const expiresAt = new Date(Date.now() + LIMITS.qrCodeTtlMs).toISOString();
    return { code, url: `${records.SERVER_URL}/link#${code}`, expiresAt };
  },
  redeemQrCode({ body }) {
    if (!database.qrCodes.includes(body.code)) throw createApiError('qr_expired');
    database.qrCodes = database.qrCodes.filter((code) => code !== body.code);
    return issueTokens();
  },
  listSessions: () => buildPage([records.session]),

  getAccount: () => ({ ...records.user, hasName: true }),
  getSettings: () => database.settings,
  updateSettings: ({ body }) => Object.assign(database.settings, body),
  listPortals: () => buildPage(database.portals),
  createAccessRequest: ({ body }) =>
    insertRecord(database.ownAccessRequests, records.accessRequest, body),
  listOwnAccessRequests: () => buildPage(database.ownAccessRequests),
  listAccessRequests: () => buildPage([records.accessRequest]),

  listMembers: () => buildPage([records.membership]),
  getMember: () => records.membership,
  listNames: () => buildPage([{ ...records.user, isDeleted: false }]),
  listPeople: () => buildPage([records.user]),
  getPerson: () => records.user,
  listDepartments: () => buildPage([records.department]),

  listProjects: () => buildPage(database.projects),
  getProject: ({ params }) => findRecord(database.projects, params.id),
  createProject: ({ body }) => insertRecord(database.projects, records.project, body),
  updateProject: (request) => updateRecord(database.projects, request),

  listTasks: () => buildPage(database.tasks),
  getTask: ({ params }) => findRecord(database.tasks, params.id),
  createTask({ body }) {
    const { name: projectName } = findRecord(database.projects, body.projectId);
    return insertRecord(database.tasks, records.task, { ...body, projectName });
  },
  updateTask: (request) => updateRecord(database.tasks, request),
  deleteTask: (request) => deleteRecord(database.tasks, request),

  listDecisions: () => buildPage(database.decisions),
  getDecision: ({ params }) => findRecord(database.decisions, params.id),
  listDecisionHistory: () => buildPage([]),
  createDecision: ({ body }) => insertRecord(database.decisions, records.decision, body),
  updateDecision: (request) => updateRecord(database.decisions, request),

  listEvents: () => buildPage(database.events),
  getEvent: ({ params }) => findRecord(database.events, params.id),
  createEvent: ({ body }) => insertRecord(database.events, records.event, body),
  updateEvent: (request) => updateRecord(database.events, request),
  deleteEvent: (request) => deleteRecord(database.events, request),

  listFiles: () => buildPage(database.files),
  getFile: ({ params }) => findRecord(database.files, params.id),
  getFileContent: ({ params }) => new Blob([findRecord(database.files, params.id).name]),
  uploadFile: ({ body }) => insertRecord(database.files, records.file, body),
  renameFile: (request) => updateRecord(database.files, request),
  deleteFile: (request) => deleteRecord(database.files, request),

  listChats: () => buildPage(database.chats),
  getChat: ({ params }) => findRecord(database.chats, params.id),
  markChatRead({ params, body }) {
    findRecord(database.chats, params.id).lastReadSeq = body.seq;
  },
  listMessages({ params, query: { changedAfter, before = Infinity, limit } }) {
    const messages = listChatMessages(params.id);
    const matches =
      changedAfter === undefined
        ? messages.filter(({ seq }) => seq < before).reverse()
        : messages.filter(({ changeSeq }) => changeSeq > changedAfter);
    return { ...buildPage(matches, limit), lastChangeSeq: getLastChangeSeq(params.id) };
  },

  listAgents: () => buildPage(database.agents),
  getAgent: ({ params }) => findRecord(database.agents, params.id),
  listRuns: ({ query: { chatId, status } }) =>
    buildPage(
      database.runs
        .filter((run) => !chatId || run.chatId === chatId)
        .filter((run) => !status || run.status === status),
    ),
  getRun: ({ params }) => findRecord(database.runs, params.id),
  listResults: () => buildPage([records.result]),
  getResult: () => records.result,

  listIntegrations: () => buildPage([records.integration]),
  getIntegration: () => records.integration,
  listActivity: () => buildPage([records.activityEntry]),
  listNotifications: () => buildPage([records.notification]),
  listWidgets: () => buildPage(records.widgets),
};
