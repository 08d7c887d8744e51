import type { Intent } from '../intent';
import { decisionIntents } from './decisions';
import { fileIntents } from './files';
import { meetingIntents } from './meetings';
import { messageIntents } from './messages';
import { planIntents } from './plans';
import { reportIntents } from './reports';
import { taskChangeIntents } from './task-changes';
import { taskCreationIntents } from './task-creation';

/** The first match wins. Reports come last, because their patterns match anywhere in a request. */
export const INTENTS: Intent[] = [
  ...fileIntents,
  ...taskCreationIntents,
  ...decisionIntents,
  ...messageIntents,
  ...planIntents,
  ...meetingIntents,
  ...taskChangeIntents,
  ...reportIntents,
];
