import { escapeRegExp, intersection, maxBy, words } from 'es-toolkit';
import { type Steps, UnresolvedRequestError } from '../intent';
import { searchProjects } from '../reads';
import type { DemoRequest } from '../request';

interface Project {
  id: string;
  name: string;
}

const MIN_KEYWORD_LENGTH = 4;
const PROJECT_PREPOSITION = /\b(?:in|into|under|for|to|on|of)\b/i;
const PHRASE_END =
  /(?=\s*(?:$|[:,.-]|(?:to|for|by|due|and|with|that|assigned|called|named|titled)\b))/;
const EXPLICIT_PROJECT =
  /\bin (?:the )?project \S|\bin (?:the )?(?!this |the )\S+(?: \S+)? project\b/i;

function listKeywords(text: string): string[] {
  return words(text.toLowerCase()).filter((word) => word.length >= MIN_KEYWORD_LENGTH);
}

/** Matches "for Spring launch". */
function buildFullNamePattern({ name }: Project): RegExp {
  return new RegExp(
    `${PROJECT_PREPOSITION.source} (?:the )?(?:project )?"?${escapeRegExp(name)}"?(?: project)?${PHRASE_END.source}`,
    'i',
  );
}

/** Matches "in Launch" at the end of a phrase, but not "in launch colours". */
function buildKeywordPattern({ name }: Project): RegExp {
  const keywords = [name, ...listKeywords(name)].map(escapeRegExp).join('|');
  return new RegExp(
    `\\b(?:in|under) (?:the )?(?:project )?(?:${keywords})(?: project)?${PHRASE_END.source}`,
    'i',
  );
}

function findByKeyword(projects: Project[], text: string): Project | undefined {
  const countSharedKeywords = ({ name }: Project) =>
    intersection(listKeywords(name), listKeywords(text)).length;
  return maxBy(
    projects.filter((project) => countSharedKeywords(project) > 0),
    countSharedKeywords,
  );
}

function* listActiveProjects(): Steps<Project[]> {
  return (yield* searchProjects({ status: 'active', limit: 50 })).items;
}

/** The project that `text` mentions, if any. */
export function* findMentionedProject(
  request: DemoRequest,
  text: string,
): Steps<Project | undefined> {
  if (!text.trim() || !request.toolNames.includes('search_projects')) return undefined;
  return findByKeyword(yield* listActiveProjects(), text);
}

/** The project that a question is about: the one in `text`, else the chat's, else none. */
export function* findSubjectProject(
  request: DemoRequest,
  text: string,
): Steps<Project | undefined> {
  return (yield* findMentionedProject(request, text)) ?? request.chatProject;
}

/** The project for a new record: the one named in `text`, else the chat's, else a guess. */
export function* extractProject(
  request: DemoRequest,
  text: string,
): Steps<{ project: Project; rest: string }> {
  const { chatProject, toolNames } = request;
  const mayNameProject = PROJECT_PREPOSITION.test(text) && toolNames.includes('search_projects');
  if (chatProject && !mayNameProject) return { project: chatProject, rest: text };

  const projects = yield* listActiveProjects();
  for (const buildPattern of [buildFullNamePattern, buildKeywordPattern]) {
    const matches = projects.filter((project) => buildPattern(project).test(text));
    const project = maxBy(matches, ({ name }) => name.length);
    if (project) return { project, rest: text.replace(buildPattern(project), ' ') };
  }
  if (EXPLICIT_PROJECT.test(text)) {
    throw new UnresolvedRequestError('I found no project with that name.');
  }

  const project = chatProject ?? findByKeyword(projects, request.text) ?? projects[0];
  if (!project) {
    throw new UnresolvedRequestError('I found no project to put that in. Create one first.');
  }
  return { project, rest: text.replace(/\b(?:in|to|for) this project\b/i, ' ') };
}
