import { difference, intersection, maxBy, upperFirst, words } from 'es-toolkit';
import { escapeMarkdown, formatBold, formatList, joinParagraphs } from '../format';
import { type Intent, type MatchGroups, type Steps, UnresolvedRequestError } from '../intent';
import { extractProject } from '../parsing/projects';
import { extractQuotation, trimConnectors } from '../parsing/text';
import { readFile, searchFiles } from '../reads';
import type { DemoRequest } from '../request';
import { proposeWrites } from '../writes';

const MAX_QUOTED_LINES = 8;
const DOCUMENT_OUTLINE = '## Goal\n\n## Open questions\n\n## Next steps';
const STOP_WORDS = words(
  'a about an and are attached attachment do document does file for how in is it me of on our say the this to what when which who',
);

const listKeywords = (text: string) => difference(words(text.toLowerCase()), STOP_WORDS);

function* findFileId({ attachmentIds }: DemoRequest, subject: string): Steps<string> {
  const keywords = listKeywords(subject);
  if (attachmentIds[0]) return attachmentIds[0];
  if (keywords.length === 0) {
    throw new UnresolvedRequestError('Attach the file, or tell me its name.');
  }
  const { items } = yield* searchFiles({ search: keywords.join(' ') });
  const file = maxBy(items, ({ name }) => intersection(listKeywords(name), keywords).length);
  if (!file) throw new UnresolvedRequestError('I found no file with that name.');
  return file.id;
}

/** Quotes the lines that share a keyword with `topic`, or else the first lines. */
function* answerFromFile(
  request: DemoRequest,
  { subject = '', topic = '' }: MatchGroups,
): Steps<string> {
  const { name, text } = yield* readFile({ id: yield* findFileId(request, subject) });
  const lines = text
    .split('\n')
    .filter((line) => line.trim() && !line.startsWith('#'))
    .map((line) => line.replace(/^\s*[-*] /, ''));
  const matches = lines.filter(
    (line) => intersection(listKeywords(line), listKeywords(topic)).length > 0,
  );
  const [verb, quotedLines] = matches.length > 0 ? ['says', matches] : ['begins', lines];
  return joinParagraphs([
    `${formatBold(name)} ${verb}:`,
    formatList(quotedLines.slice(0, MAX_QUOTED_LINES).map(escapeMarkdown)),
  ]);
}

export function answerFromAttachment(request: DemoRequest): Steps<string> {
  return answerFromFile(request, { topic: request.text });
}

function* createDocument(request: DemoRequest, { details = '', body }: MatchGroups): Steps<string> {
  const quotation = extractQuotation(details);
  const { project, rest } = yield* extractProject(request, quotation.rest);
  const name = quotation.value ?? (upperFirst(trimConnectors(rest)) || 'Notes');
  const content = body ? upperFirst(body.trim()) : DOCUMENT_OUTLINE;
  return yield* proposeWrites(request, [
    {
      toolName: 'create_document',
      input: { projectId: project.id, name, text: `# ${name}\n\n${content}` },
      verb: 'Created',
      detail: project.name && `in ${project.name}`,
    },
  ]);
}

export const fileIntents: Intent[] = [
  {
    patterns: [
      /^(?:create|write|draft|make) (?:an? )?(?:new )?(?:document|doc)\b(?<details>[^:]*)(?::(?<body>.+))?/i,
    ],
    handleRequest: createDocument,
  },
  {
    patterns: [
      /^what does (?<subject>.+?) say(?: about (?<topic>.+))?$/i,
      /^according to (?<subject>[^,]+), (?<topic>.+)/i,
      /^read (?<subject>.+)/i,
      /^summari[sz]e (?<subject>.*\b(?:file|document|attachment|pdf))$/i,
    ],
    handleRequest: answerFromFile,
  },
];
