import { upperFirst } from 'es-toolkit';
import { escapeMarkdown, formatBold, formatList, joinParagraphs } from '../format';
import { type Intent, type MatchGroups, type Steps, UnresolvedRequestError } from '../intent';
import { shiftDate } from '../parsing/dates';
import { findPerson } from '../parsing/people';
import { searchChats, searchMessages } from '../reads';
import type { DemoRequest } from '../request';
import { proposeWrites } from '../writes';

const MAX_CHAT_COUNT = 4;
const MESSAGES_PER_CHAT = 3;
const MAX_QUOTED_LINES = 6;

function* resolveDestination(
  request: DemoRequest,
  name: string,
): Steps<{ recipientId?: string; chatId?: string }> {
  const person = yield* findPerson(request, name);
  if (person) return { recipientId: person.id };
  const { items } = yield* searchChats({
    search: name.replace(/^the | (?:chat|team|group)$/gi, ''),
  });
  const chat = items.find(({ kind }) => kind === 'team');
  if (!chat) throw new UnresolvedRequestError(`I found no colleague or chat called "${name}".`);
  return { chatId: chat.id };
}

function* sendMessage(request: DemoRequest, { name = '', body = '' }: MatchGroups): Steps<string> {
  const destination = yield* resolveDestination(request, name);
  const text = /^"(.+)"$/.exec(body)?.[1] ?? upperFirst(body + request.suffix);
  return yield* proposeWrites(request, [
    {
      toolName: 'send_message',
      input: { ...destination, text },
      verb: 'Sent your message to',
    },
  ]);
}

function* listRecentMessages({ texts, today }: DemoRequest): Steps<string> {
  const teamChats = (yield* searchChats({})).items.filter(({ kind }) => kind === 'team');
  const paragraphs: string[] = [];
  for (const chat of teamChats.slice(0, MAX_CHAT_COUNT)) {
    const { items, names } = yield* searchMessages({
      chatId: chat.id,
      from: shiftDate(today, -7),
      limit: MESSAGES_PER_CHAT,
    });
    const lines = items
      .toReversed()
      .map(({ authorId, text }) => escapeMarkdown(`${names[authorId]}: ${text}`));
    if (lines.length > 0) paragraphs.push(formatBold(chat.title), formatList(lines));
  }
  return joinParagraphs(paragraphs) || texts.noMessages;
}

function* summarizeCurrentChat(request: DemoRequest): Steps<string> {
  const lines = request.earlierLines.slice(-MAX_QUOTED_LINES).map(escapeMarkdown);
  if (lines.length > 0) {
    return joinParagraphs([formatBold('Latest in this chat'), formatList(lines)]);
  }
  return joinParagraphs([
    'This chat has no earlier messages. In your other chats:',
    yield* listRecentMessages(request),
  ]);
}

export const messageIntents: Intent[] = [
  {
    patterns: [
      /^(?:send|post|write) (?:a (?:message|note) )?(?:to|in) (?<name>.+?)(?::| saying:?| that|(?= ")) (?<body>.+)/i,
      /^send (?<name>.+?) a (?:message|note)(?::| saying:?| that)? (?<body>.+)/i,
      /^(?:send|post) (?<body>".+") (?:to|in) (?<name>.+)/i,
      /^(?:tell|message) (?!me\b)(?<name>\S+?(?: \S+?){0,3}?)(?::| that) (?<body>.+)/i,
      /^(?:tell|message) (?!me\b)(?<name>\S+) (?:to )?(?<body>.+)/i,
      /^let (?!me\b)(?<name>.+?) know (?:that )?(?<body>.+)/i,
    ],
    handleRequest: sendMessage,
  },
  {
    patterns: [/^(?:summari[sz]e|recap|sum up) (?:this|the|our) (?:chat|conversation)/i],
    handleRequest: summarizeCurrentChat,
  },
  {
    patterns: [
      /^catch me up/i,
      /^what did i miss/i,
      /^summari[sz]e my (?:chats|messages)/i,
      /^ponme al d[ií]a/i,
    ],
    handleRequest: listRecentMessages,
  },
];
