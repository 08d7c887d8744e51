export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MEGABYTE = 1024 * 1024;

/** Every fixed size, count, duration and rate limit. Operators configure the others. */
export const LIMITS = {
  accessRequestNoteLength: 500,
  messageLength: 8000,
  nameLength: 120,
  titleLength: 200,
  statementLength: 2000,
  descriptionLength: 8000,
  contextNotesLength: 20_000,
  documentLength: 100_000,
  searchLength: 200,
  fileNameLength: 255,
  urlLength: 2000,
  tokenLength: 4000,

  requestBodyBytes: MEGABYTE,
  uploadBytes: 50 * MEGABYTE,
  photoBytes: 5 * MEGABYTE,
  fileLinkTtlMs: 10 * MINUTE_MS,
  unsentAttachmentTtlMs: 7 * DAY_MS,
  defaultPageSize: 50,
  maxPageSize: 200,
  peoplePerRecord: 200,
  attachmentsPerMessage: 10,
  contactFieldsPerPerson: 12,
  reminderMinutes: 7 * 24 * 60,
  requestTimeoutMs: 15 * SECOND_MS,
  notificationTtlMs: 90 * DAY_MS,

  actionPayloadDepth: 32,
  actionsPerStep: 25,
  stepsPerRun: 12,
  sourcesPerResult: 50,
  runTimeoutMs: 120 * SECOND_MS,
  proposalTtlMs: DAY_MS,

  freeTimeSearchDays: 92,
  integrationSyncTimeoutMs: 10 * SECOND_MS,
  feedBytes: 10 * MEGABYTE,
  occurrencesPerFeed: 50_000,
  toolListBytes: MEGABYTE,
  toolsPerIntegration: 100,
  toolCallTimeoutMs: 30 * SECOND_MS,
  toolResultBytes: 4 * MEGABYTE,

  loginCodeTtlMs: 10 * MINUTE_MS,
  loginCodeAttempts: 5,
  loginFailuresPerDay: 10,
  shortLoginCodeLength: 6,
  longLoginCodeLength: 12,
  qrCodeTtlMs: 60 * SECOND_MS,
  signInLinkTtlMs: 15 * MINUTE_MS,
  accessTokenTtlMs: 15 * MINUTE_MS,
  refreshGraceMs: 60 * SECOND_MS,
  phoneIdleTimeoutMs: 30 * DAY_MS,
  browserIdleTimeoutMs: 7 * DAY_MS,
  sessionTtlMs: 180 * DAY_MS,

  signInRateWindowMs: 10 * MINUTE_MS,
  codeRequestsPerEmailAndIp: 20,
  signInRequestsPerIp: 2000,
  accessRequestsPerHour: 30,
} as const;
