import { CALENDAR_CASES } from './calendar';
import { COLLABORATION_CASES } from './collaboration';
import { READ_ONLY_CASES } from './read-only';
import { TASK_CASES } from './tasks';

export const EVAL_CASES = [
  ...TASK_CASES,
  ...CALENDAR_CASES,
  ...COLLABORATION_CASES,
  ...READ_ONLY_CASES,
];
