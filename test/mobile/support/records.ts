import type * as Contract from '@deskfolk/contract';
import { permissionSchema, sectionSchema, widgetTypeSchema } from '@deskfolk/contract';

export const NOW = '2027-03-10T17:00:00.000Z';
export const SERVER_URL = 'https://office.example.com';

const userId = 'usr_ana';
const portalId = 'por_acme';
const projectId = 'prj_launch';
const agentId = 'agt_scout';

export const SCOPE = { serverUrl: SERVER_URL, userId, portalId };

export const user: Contract.User = {
  id: userId,
  displayName: 'Ana Ruiz',
  email: 'ana@example.com',
  title: 'Producer',
  departmentId: 'dep_design',
  managerId: null,
  avatarFileId: null,
  contactFields: {},
};

export const settings: Contract.UserSettings = {
  userId,
  length: 'normal',
  tone: 'neutral',
  language: 'auto',
  confirmActions: true,
  locale: 'en',
  timeZone: 'America/Los_Angeles',
  mutedNotificationKinds: [],
  mailWhenAway: true,
};

export const portal: Contract.Portal = {
  id: portalId,
  name: 'Acme',
  code: 'ACME',
  enabledSections: sectionSchema.options,
  createdAt: NOW,
  role: 'admin',
  membershipStatus: 'active',
  permissions: permissionSchema.options,
  unreadCount: 0,
};

export const accessRequest: Contract.AccessRequest = {
  id: 'req_ben',
  portalId,
  userId: 'usr_ben',
  note: '',
  status: 'pending',
  decidedBy: null,
  createdAt: NOW,
  portalName: 'Acme',
  displayName: 'Ben Okafor',
  email: 'ben@example.com',
};

export const project: Contract.Project = {
  id: projectId,
  portalId,
  name: 'Launch',
  description: '',
  memberIds: [userId],
  status: 'active',
  contextNotes: 'Ship before May',
  createdBy: userId,
  version: 1,
  isMember: true,
  canEdit: true,
  canManage: true,
};

const projectRecordFields = {
  projectId,
  projectName: 'Launch',
  version: 1,
  updatedAt: NOW,
  canEdit: true,
};

export const task: Contract.Task = {
  ...projectRecordFields,
  id: 'tsk_brief',
  title: 'Write the brief',
  description: '',
  assigneeId: userId,
  dueDate: '2027-03-12',
  status: 'todo',
  priority: 'normal',
};

export const decision: Contract.Decision = {
  ...projectRecordFields,
  id: 'dec_venue',
  statement: 'Rent the harbour hall',
  status: 'accepted',
  participantIds: [userId],
};

export const event: Contract.CalendarEvent = {
  id: 'evt_review',
  portalId,
  title: 'Design review',
  start: '2027-03-10T19:00:00.000Z',
  end: '2027-03-10T21:00:00.000Z',
  attendeeIds: [userId],
  reminderMinutes: 10,
  projectId: null,
  createdBy: userId,
  integrationId: null,
  isAllDay: false,
  canEdit: true,
  canLeave: false,
};

export const file: Contract.PortalFile = {
  id: 'fil_budget',
  portalId,
  projectId: null,
  chatId: null,
  name: 'budget.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 2048,
  storageRef: 'budget',
  uploadedBy: userId,
  createdAt: NOW,
  canEdit: true,
};

export const integration: Contract.Integration = {
  id: 'int_holidays',
  portalId,
  kind: 'calendar_feed',
  name: 'Holidays',
  status: 'connected',
  lastSyncAt: NOW,
  errorCode: null,
  agentIds: [],
  toolNames: [],
};

export const notification: Contract.Notification = {
  id: 'ntf_review',
  userId,
  kind: 'reminder',
  refType: 'event',
  refId: event.id,
  read: false,
  createdAt: NOW,
  senderId: null,
  title: event.title,
};

export const result: Contract.ProjectResult = {
  id: 'res_status',
  projectId,
  runId: 'run_plan',
  agentId,
  text: 'Everything is on schedule',
  sources: [],
  savedBy: userId,
  savedAt: NOW,
};

export const session: Contract.Session = {
  id: 'ses_phone',
  deviceName: 'Work phone',
  isBrowser: false,
  isCurrent: true,
  createdAt: NOW,
  refreshedAt: NOW,
};

export const activityEntry: Contract.ActivityEntry = {
  id: 1,
  kind: 'agent_created',
  userId,
  agentId,
  targetId: agentId,
  details: {},
  createdAt: NOW,
};

export const membership: Contract.Membership = {
  ...user,
  portalId,
  userId,
  role: 'admin',
  permissions: portal.permissions,
  status: 'active',
};

export const department: Contract.Department = {
  id: 'dep_design',
  portalId,
  name: 'Design',
  parentId: null,
};

export const widgets: Contract.Widget[] = widgetTypeSchema.options.map((type, position) => ({
  id: `wdg_${type}`,
  userId,
  portalId,
  type,
  position,
}));
