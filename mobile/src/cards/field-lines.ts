import { describeReminder } from '@/features/calendar/reminders';
import type { DateFormat } from '@/hooks/use-date-format';
import {
  type FieldChanges,
  pickChangedFields,
  type RecordFields,
  recordFieldsSchema,
} from '@deskfolk/contract';
import type { TFunction } from 'i18next';

export interface FieldLine {
  name: keyof RecordFields;
  /** Null for a field of a new record. */
  before: string | null;
  after: string;
}

export interface FieldFormatter {
  t: TFunction;
  dateFormat: DateFormat;
  getName(id: string): string;
}

const HEADLINE_FIELD_NAMES: (keyof RecordFields)[] = ['title', 'name', 'statement', 'chatId'];
const UNREMARKABLE_VALUES: RecordFields[keyof RecordFields][] = ['todo', 'normal', 'active'];

function formatField(
  { t, dateFormat, getName }: FieldFormatter,
  fields: RecordFields,
  name: keyof RecordFields,
): string {
  switch (name) {
    case 'start':
      return fields.start && fields.end ? dateFormat.formatRange(fields.start, fields.end) : '';
    case 'end':
      // The line for `start` shows the whole range.
      return '';
    case 'dueDate':
      return fields.dueDate ? dateFormat.formatDate(fields.dueDate) : '';
    case 'status':
      return fields.status ? t(`statuses.${fields.status}`) : '';
    case 'priority':
      return fields.priority ? t(`priorities.${fields.priority}`) : '';
    case 'reminderMinutes':
      return typeof fields.reminderMinutes === 'number'
        ? describeReminder(t, fields.reminderMinutes)
        : '';
    case 'assigneeId':
    case 'projectId':
    case 'chatId':
    case 'attendeeIds':
    case 'participantIds':
    case 'memberIds':
      return [fields[name] ?? []].flat().map(getName).join(', ');
    default:
      return fields[name] ?? '';
  }
}

/** The changed fields of an update, or the fields worth reading of a new or deleted record. */
export function listFieldLines(
  formatter: FieldFormatter,
  { before, after }: FieldChanges,
  headline?: string,
): FieldLine[] {
  const names = recordFieldsSchema.keyof().options;
  if (before && after) {
    const changes = pickChangedFields(before, after);
    const isChanged = (name: keyof RecordFields) =>
      name !== 'end' && (name in changes || (name === 'start' && 'end' in changes));
    const none = formatter.t('common.none');
    return names.filter(isChanged).map((name) => ({
      name,
      before: formatField(formatter, before, name) || none,
      after: formatField(formatter, after, name) || none,
    }));
  }
  const fields = after ?? before ?? {};
  const isDefault = (name: keyof RecordFields) =>
    (name === 'status' || name === 'priority') && UNREMARKABLE_VALUES.includes(fields[name]);
  return names
    .map((name) => ({ name, before: null, after: formatField(formatter, fields, name) }))
    .filter(
      (line) =>
        line.after !== '' &&
        !isDefault(line.name) &&
        !(HEADLINE_FIELD_NAMES.includes(line.name) && line.after === headline),
    );
}
