import { readFileSync } from 'node:fs';

const manual = readFileSync(new URL('../../docs/running-a-server.md', import.meta.url), 'utf8');

/** Returns the first code block of the section with `heading`. */
export function getDocumentedCommands(heading) {
  const section = manual.split(/^## /m).find((text) => text.startsWith(`${heading}\n`));
  const commands = section?.match(/```\w+\n(.*?)```/s)?.[1];
  if (!commands) throw new Error(`running-a-server.md has no code block under "${heading}".`);
  return commands;
}
