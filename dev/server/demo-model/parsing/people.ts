import { deburr, isSubset } from 'es-toolkit';
import { type Steps, UnresolvedRequestError } from '../intent';
import { searchPeople } from '../reads';
import type { DemoRequest } from '../request';

export interface Person {
  id: string;
  displayName: string;
}

const SELF_REFERENCE = /^(?:i|me|my|myself)$/i;
const NON_NAME = /^(?:the|an?|our|we|this|that|it|next|all|you|they)\b/i;
const ASSIGNEE_PHRASE =
  /\b(?:for|assign(?:ed)?(?: it)? to) @?(\p{L}+(?: \p{Lu}\p{L}+)?)(?![\p{L}'’])/gu;

const splitName = (name: string) => deburr(name).toLowerCase().split(' ');

export function hasName(person: Person, name: string): boolean {
  return isSubset(splitName(person.displayName), splitName(name));
}

export function* findPerson({ requester }: DemoRequest, name: string): Steps<Person | undefined> {
  if (SELF_REFERENCE.test(name)) return { id: requester.id, displayName: requester.name };
  if (NON_NAME.test(name)) return undefined;
  const { items } = yield* searchPeople({ search: name });
  const matches = items.filter((person) => hasName(person, name));
  if (matches.length > 1) {
    const names = matches.map((person) => person.displayName).join(' or ');
    throw new UnresolvedRequestError(`Do you mean ${names}? Ask again with the full name.`);
  }
  return matches[0];
}

export function* requirePerson(request: DemoRequest, name: string): Steps<Person> {
  const person = yield* findPerson(request, name.trim().replace(/^@/, ''));
  if (!person) throw new UnresolvedRequestError(`I found no colleague called "${name.trim()}".`);
  return person;
}

/** Takes "for NAME" out of `text`, if NAME is a colleague. */
export function* extractAssignee(
  request: DemoRequest,
  text: string,
): Steps<{ person?: Person; rest: string }> {
  for (const [phrase, name = ''] of text.matchAll(ASSIGNEE_PHRASE)) {
    const person = yield* findPerson(request, name);
    if (person) return { person, rest: text.replace(phrase, ' ') };
  }
  return { rest: text };
}
