import { require as loadModule } from 'tsx/cjs/api';

// Playwright's loader cannot import the dev workspace, which is CommonJS, from an ES module.
export const { createTestDatabase } = loadModule('../../support/database', import.meta.url);
export const { buildPdf } = loadModule('@deskfolk/dev/server/seed/sample-files', import.meta.url);
