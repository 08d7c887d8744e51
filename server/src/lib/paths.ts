import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// Resolving the package by name gives the same directory from the sources and from the bundle.
export const SERVER_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('@deskfolk/server/package.json'),
);

export const WEB_BUILD_DIRECTORY = join(SERVER_DIRECTORY, '../mobile/dist');
