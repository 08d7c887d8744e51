import type { LanguageModelV3CallOptions, LanguageModelV3Prompt } from '@ai-sdk/provider';
import { escapeRegExp } from 'es-toolkit';
import { z } from 'zod';
import { ENGLISH_TEXTS, SPANISH_TEXTS } from './texts';

const requesterSchema = z.object({ id: z.string(), name: z.string() });
const projectSchema = z.object({ id: z.string(), name: z.string().default('') });

const CURRENT_REQUEST_SEPARATOR = '\n\nCurrent request:\n';
const ATTACHMENTS_SEPARATOR = '\nAttached files: ';
const FILE_ID = /(?<="id":")fil_\w+/g;
const COURTESY_PREFIX =
  /^(?:(?:hi|hey|hello|ok|please|(?:can|could|would|will) you|i(?: want| need|['’]d like) (?:you )?to|let['’]s)\b[\s,!]*)+/i;
const COURTESY_SUFFIX = /(?:[\s,.]+(?:please|thanks|thank you))?[\s.!?]*$/i;
const SPANISH_REQUEST = /^(?:¿|qué |(?:planifica|escribe|prepara|agenda una|ponme|crea|hola)\b)/i;

export type DemoRequest = ReturnType<typeof parseRequest>;

function findSystemValue(system: string, label: string): string | undefined {
  const prefix = `${label}: `;
  return system
    .split('\n')
    .findLast((line) => line.startsWith(prefix))
    ?.slice(prefix.length);
}

function listUserTexts(prompt: LanguageModelV3Prompt): string[] {
  return prompt
    .flatMap((message) => (message.role === 'user' ? message.content : []))
    .flatMap((part) => (part.type === 'text' ? part.text.split(CURRENT_REQUEST_SEPARATOR) : []));
}

function normalizeRequestText(text: string, requesterName: string, agentName: string): string {
  return text
    .replace(new RegExp(`^${escapeRegExp(requesterName)}: `), '')
    .replace(new RegExp(`@${escapeRegExp(agentName)}[,:]?`, 'i'), '')
    .normalize()
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(COURTESY_PREFIX, '');
}

export function parseRequest({ prompt, tools = [] }: LanguageModelV3CallOptions) {
  const system = prompt.find((message) => message.role === 'system')?.content ?? '';
  const requester = requesterSchema.parse(
    JSON.parse(findSystemValue(system, 'Requester') ?? 'null'),
  );
  const [, today, time] = findSystemValue(system, 'Local time')?.split(' ') ?? [];
  const agentName = /^You are (.+?), an agent/.exec(system)?.[1];
  if (!today || !time || !agentName) {
    throw new Error('The system prompt lacks the agent name or the "Local time" line.');
  }

  const projectJson = findSystemValue(system, "This chat's project");
  const userTexts = listUserTexts(prompt);
  const [requestText = '', attachmentsJson = ''] = (userTexts.at(-1) ?? '').split(
    ATTACHMENTS_SEPARATOR,
  );
  const fullText = normalizeRequestText(requestText, requester.name, agentName);
  const text = fullText.replace(COURTESY_SUFFIX, '');
  return {
    text,
    /** The closing courtesy and punctuation that `text` omits. */
    suffix: fullText.slice(text.length),
    attachmentIds: attachmentsJson.match(FILE_ID) ?? [],
    earlierLines: userTexts.slice(0, -1).flatMap((userText) => userText.split(/\n+/)),
    requester,
    today,
    localNow: `${today}T${time}`,
    chatProject: projectJson ? projectSchema.parse(JSON.parse(projectJson)) : undefined,
    toolNames: tools.map((tool) => tool.name),
    texts: SPANISH_REQUEST.test(text) ? SPANISH_TEXTS : ENGLISH_TEXTS,
  };
}

/** The parsed tool outputs of this run, one array per model response. */
export function listStepOutputs(prompt: LanguageModelV3Prompt): unknown[][] {
  return prompt
    .filter((message) => message.role === 'tool')
    .map((message) =>
      message.content.map((part): unknown =>
        part.type === 'tool-result' && part.output.type === 'text'
          ? JSON.parse(part.output.value)
          : null,
      ),
    );
}
