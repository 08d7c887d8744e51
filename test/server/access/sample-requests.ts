import { OAUTH_CLIENT_ID } from '@deskfolk/contract';
import { buildStripedPng } from '@deskfolk/dev/server/seed/sample-files';
import { connectFeed } from '../../support/calendar-feed';
import { uploadBinaryFile } from '../../support/files';
import { callOnRecord, listItems, requestAccess } from '../../support/requests';
import { replyWithCalls } from '../../support/scripted-model';

/** Part of the text of every sample record, so that a leak is recognisable in any response. */
export const CONFIDENTIAL_TEXT = 'Confidential';

const IMAGE = new File([buildStripedPng(1, [[0, 0, 0]])], 'sample.png');
const TIME_RANGE = { start: '2099-01-05T09:00:00Z', end: '2099-01-05T10:00:00Z' };

/** Creates one record of every kind. The admin owns all but the request of `requester`. */
export async function createSampleRecords(server, portal, requester) {
  const { admin, planner } = portal;
  const text = CONFIDENTIAL_TEXT;
  const createRecord = (routeName, body) => admin.callRoute(routeName, { body });
  const project = await createRecord('createProject', { name: text });
  const projectId = project.id;
  const chat = await createRecord('createChat', { title: text });
  const agentChat = await createRecord('createChat', { agentId: planner.id, projectId });
  const finishedRun = await admin.askAgent(agentChat.id, text);
  server.model.setReplies(replyWithCalls(['create_task', { projectId, title: text }]));
  const run = await admin.askAgent(agentChat.id, text);
  return {
    portal,
    admin,
    project,
    chat,
    run,
    finishedRun,
    action: run.actions[0],
    session: (await listItems(admin, 'listSessions'))[0],
    accessRequest: await requestAccess(requester, portal),
    message: await admin.sendMessage(chat.id, text),
    agent: await createRecord('createAgent', { name: 'Reviewer' }),
    department: await createRecord('createDepartment', { name: 'Research' }),
    task: await createRecord('createTask', { projectId, title: text }),
    decision: await createRecord('createDecision', { projectId, statement: text }),
    event: await createRecord('createEvent', { ...TIME_RANGE, title: text }),
    file: await uploadBinaryFile(admin, { projectId, name: text }),
    photo: { id: (await createRecord('setPhoto', { file: IMAGE })).avatarFileId },
    integration: await connectFeed(admin, `${server.getUrl()}/api/missing.ics`),
    result: await callOnRecord(admin, 'saveResult', project, { runId: finishedRun.id }),
  };
}

/** For every route and socket event: the access that it must demand, and a valid request. */
export function buildSampleRequests(records, serverUrl) {
  const { portal, admin, project, chat, run, finishedRun, action, session, accessRequest } =
    records;
  const { message, agent, department, task, decision, event, result } = records;
  const { file, photo, integration } = records;
  const targetRecord = (record, body) => ({ params: { id: record.id }, body });
  const projectId = project.id;
  const email = 'sample@acme.example';
  const loginForm = { grant_type: 'authorization_code', client_id: OAUTH_CLIENT_ID, email };

  return {
    getHealth: ['public'],
    getReadiness: ['public'],
    requestLoginCode: ['public', { body: { email, codeChallenge: 'a'.repeat(43) } }],
    logIn: ['public', { body: { ...loginForm, code: '000000', code_verifier: 'verifier' } }],
    refreshTokens: ['public', { body: { grant_type: 'refresh_token' } }],
    revokeToken: ['public', { body: {} }],
    redeemQrCode: ['public', { body: { code: 'code' } }],
    createQrCode: ['account'],
    listSessions: ['account'],
    deleteSession: ['account', targetRecord(session)],
    getAccount: ['account'],
    updateAccount: ['account', { body: { displayName: 'Sample' } }],
    deleteAccount: ['account'],
    getSettings: ['account'],
    updateSettings: ['account', { body: { tone: 'formal' } }],
    listPortals: ['account'],
    updatePortal: ['admin', targetRecord(portal, { name: 'Sample' })],
    createAccessRequest: ['account', { params: { id: 'UNKNOWN' }, body: {} }],
    listOwnAccessRequests: ['account'],
    withdrawAccessRequest: ['account', targetRecord(accessRequest)],
    listAccessRequests: ['admin'],
    decideAccessRequest: ['admin', targetRecord(accessRequest, { status: 'approved' })],
    decideAccessRequests: ['admin', { body: { ids: [accessRequest.id], status: 'approved' } }],
    listMembers: ['admin'],
    getMember: ['admin', { params: { userId: admin.id } }],
    updateMember: ['admin', { params: { userId: admin.id }, body: { title: 'Sample' } }],
    listNames: ['member'],
    listPeople: ['people.read'],
    getPerson: ['people.read', targetRecord(admin)],
    listDepartments: ['people.read'],
    createDepartment: ['admin', { body: { name: 'Sample', parentId: department.id } }],
    updateDepartment: ['admin', targetRecord(department, { name: 'Sample' })],
    deleteDepartment: ['admin', targetRecord(department)],
    listProjects: ['projects.read', { query: { includeOthers: true } }],
    getProject: ['projects.read', targetRecord(project)],
    createProject: ['projects.write', { body: { name: 'Sample' } }],
    updateProject: ['projects.write', targetRecord(project, { name: 'Sample' })],
    listTasks: ['tasks.read'],
    getTask: ['tasks.read', targetRecord(task)],
    createTask: ['tasks.write', { body: { projectId, title: 'Sample' } }],
    updateTask: ['tasks.write', targetRecord(task, { status: 'done' })],
    deleteTask: ['tasks.write', targetRecord(task)],
    listDecisions: ['decisions.read'],
    getDecision: ['decisions.read', targetRecord(decision)],
    listDecisionHistory: ['decisions.read', targetRecord(decision)],
    createDecision: ['decisions.write', { body: { projectId, statement: 'Sample' } }],
    updateDecision: ['decisions.write', targetRecord(decision, { status: 'accepted' })],
    listEvents: ['calendar.read'],
    getEvent: ['calendar.read', targetRecord(event)],
    findFreeTime: ['calendar.read', { query: { attendeeIds: [admin.id] } }],
    createEvent: ['calendar.write', { body: { ...TIME_RANGE, projectId, title: 'Sample' } }],
    updateEvent: ['calendar.write', targetRecord(event, { title: 'Sample' })],
    deleteEvent: ['calendar.write', targetRecord(event)],
    leaveEvent: ['calendar.write', targetRecord(event)],
    listFiles: ['files.read', { query: { search: CONFIDENTIAL_TEXT } }],
    getFile: ['files.read', targetRecord(file)],
    uploadFile: ['files.write', { body: { projectId, file: IMAGE } }],
    renameFile: ['files.write', targetRecord(file, { name: 'Sample' })],
    deleteFile: ['files.write', targetRecord(file)],
    getFileContent: ['files.read', targetRecord(file)],
    getFilePreview: ['files.read', targetRecord(file)],
    createFileLinks: ['files.read', targetRecord(file, {})],
    getLinkedContent: ['public', { params: { token: 'token' } }],
    getLinkedPreview: ['public', { params: { token: 'token' } }],
    setPhoto: ['member', { body: { file: IMAGE } }],
    deletePhoto: ['member'],
    getPhoto: ['member', targetRecord(photo)],
    listIntegrations: ['member'],
    getIntegration: ['member', targetRecord(integration)],
    createIntegration: [
      'admin',
      { body: { kind: 'mcp', name: 'Sample', url: serverUrl, agentIds: [agent.id] } },
    ],
    updateIntegration: ['admin', targetRecord(integration, { enabled: false })],
    testIntegration: ['admin', targetRecord(integration)],
    deleteIntegration: ['admin', targetRecord(integration)],
    listChats: ['chats.read'],
    getChat: ['chats.read', targetRecord(chat)],
    createChat: ['chats.write', { body: { memberIds: [admin.id] } }],
    openAgentChat: ['agents.use', targetRecord(agent, { projectId })],
    updateChat: ['chats.write', targetRecord(chat, { title: 'Sample' })],
    addChatMembers: ['chats.write', targetRecord(chat, { userIds: [admin.id] })],
    removeChatMember: ['chats.write', { params: { id: chat.id, userId: admin.id } }],
    markChatRead: ['chats.read', targetRecord(chat, { seq: 1 })],
    listMessages: ['chats.read', targetRecord(chat)],
    searchMessages: ['chats.read', { query: { search: CONFIDENTIAL_TEXT } }],
    editMessage: ['chats.write', targetRecord(message, { text: 'Sample' })],
    deleteMessage: ['chats.write', targetRecord(message)],
    listAgents: ['member'],
    getAgent: ['member', targetRecord(agent)],
    createAgent: ['admin', { body: { name: 'Sample' } }],
    updateAgent: ['admin', targetRecord(agent, { enabled: false })],
    listRuns: ['chats.read'],
    getRun: ['chats.read', targetRecord(run)],
    cancelRun: ['chats.read', targetRecord(run)],
    retryRun: ['agents.use', targetRecord(run)],
    undoStep: ['chats.read', targetRecord(run, { stepIndex: 0 })],
    editAction: ['agents.use', targetRecord(action, { payload: { title: 'Sample' } })],
    undoAction: ['chats.read', targetRecord(action)],
    listResults: ['projects.read', targetRecord(project)],
    previewResult: [
      'projects.write',
      { ...targetRecord(project), query: { runId: finishedRun.id } },
    ],
    saveResult: ['projects.write', targetRecord(project, { runId: finishedRun.id })],
    getResult: ['projects.read', targetRecord(result)],
    deleteResult: ['projects.write', targetRecord(result)],
    listActivity: ['admin'],
    listNotifications: ['member'],
    markNotificationsRead: ['member', { body: {} }],
    listWidgets: ['member'],
    replaceWidgets: ['member', { body: { types: [] } }],
    'message:send': ['chats.write', { chatId: chat.id, clientId: 'sample', text: 'Sample' }],
    'action:decide': [
      'agents.use',
      { runId: run.id, decisions: [{ actionId: action.id, decision: 'approve' }] },
    ],
  };
}
