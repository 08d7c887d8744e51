// Fails if a production bundle holds a module from dev/, test/ or bench/.
// Usage: node .ci/check-bundles.mjs EXPORT_DIRECTORY...
// Together the directories must hold all three platforms, exported with --source-maps.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios', 'web'];
// Metro names each source by its path from the repository root.
const PRODUCTION_ENTRY = '/mobile/index.ts';
const FORBIDDEN_SOURCE = /^\/(node_modules\/@deskfolk\/)?(dev|test|bench)\//;

const sourceMapPaths = process.argv
  .slice(2)
  .flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((file) => path.join(directory, file)),
  )
  .filter((file) => file.endsWith('.map'));

function listErrors(platform) {
  const sources = sourceMapPaths
    .filter((file) => path.basename(path.dirname(file)) === platform)
    .flatMap((file) => JSON.parse(readFileSync(file, 'utf8')).sources);
  if (!sources.includes(PRODUCTION_ENTRY)) {
    return [`No ${platform} source map lists ${PRODUCTION_ENTRY}.`];
  }
  return sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `The ${platform} bundle holds ${source}.`);
}

const errors = PLATFORMS.flatMap(listErrors);
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exit(1);
}
console.log(`No module from dev/, test/ or bench/ in the bundles for ${PLATFORMS.join(', ')}.`);
