import {
  AREAS,
  computeEffectivePermissions,
  dateSchema,
  hasMention,
  instantSchema,
  isTaskOverdue,
  listRouteNames,
  normalizeLoginCode,
  pickChangedFields,
  routes,
} from '@deskfolk/contract';
import { expect, test } from 'vitest';

test('route names and endpoints are unique', () => {
  const endpoints = new Set(
    Object.values(routes).map(({ method, path }) => `${method} ${path.replace(/:\w+/g, ':')}`),
  );
  expect(endpoints.size).toBe(AREAS.flatMap(listRouteNames).length);
});

test('write implies read, within the enabled sections', () => {
  expect(
    computeEffectivePermissions({
      role: 'member',
      permissions: ['calendar.write', 'decisions.write', 'agents.use'],
      enabledSections: ['calendar', 'decisions'],
    }),
  ).toEqual(['calendar.read', 'calendar.write']);
});

test.for([
  ['Hi @ana!', true],
  ['@ANA', true],
  ['@Anabel', false],
  ['@Anaïs', false],
  ['mail@ana.example', false],
])('whether %s mentions Ana is %s', ([text, expected]) => {
  expect(hasMention(text, 'Ana')).toBe(expected);
});

test.for([
  ['2026-01-14', 'todo', true],
  ['2026-01-15', 'todo', false],
  ['2026-01-14', 'done', false],
  [null, 'todo', false],
])(
  'on 2026-01-15, whether a task due %s with status %s is overdue is %s',
  ([dueDate, status, expected]) => {
    expect(isTaskOverdue({ dueDate, status }, '2026-01-15')).toBe(expected);
  },
);

test.for(['2026-02-29', '0000-01-01', '2026-01-15T00:00:00Z'])('%s is not a date', (value) => {
  expect(dateSchema.safeParse(value).success).toBe(false);
});

test('an instant is normalised to UTC', () => {
  expect(instantSchema.parse('2026-01-15T09:00:00+13:00')).toBe('2026-01-14T20:00:00.000Z');
});

test('a pasted code loses its spaces and hyphens', () => {
  expect(normalizeLoginCode(' ab12-cd34 ef56\n')).toBe('AB12CD34EF56');
});

test('changed fields include null and exclude undefined and equal values', () => {
  expect(
    pickChangedFields(
      { title: 'Print', dueDate: '2026-01-15', ids: ['a'] },
      { title: undefined, dueDate: null, ids: ['a'] },
    ),
  ).toStrictEqual({ dueDate: null });
});

test('an empty list in a query string is an empty list', () => {
  expect(routes.findFreeTime.query.parse({ attendeeIds: '' }).attendeeIds).toEqual([]);
});
