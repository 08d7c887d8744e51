import type { ExpectedChange, ExpectedFields } from '../scoring';

type RecordType = ExpectedChange['type'];

export function expectCreation(type: RecordType, fields: ExpectedFields): ExpectedChange {
  return { operation: 'create', type, fields };
}

export function expectUpdate(
  type: RecordType,
  title: string,
  fields: ExpectedFields,
): ExpectedChange {
  return { operation: 'update', type, title, fields };
}

export function expectDeletion(type: RecordType, title: string): ExpectedChange {
  return { operation: 'delete', type, title, fields: {} };
}
