import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TOOLING = ['@deskfolk/dev', '@deskfolk/test', '**/dev/**', '**/test/**', '**/bench/**'];
const OUTSIDE_SERVER = [...TOOLING, '@deskfolk/mobile', '**/mobile/**'];
const OUTSIDE_MOBILE = [...TOOLING, '@deskfolk/server', '**/server/src/**'];
const SERVER_ENTRY_LAYERS = ['**/http/**', '**/agent/**', '**/realtime/**', '**/jobs/**', 'hono'];

/** A later entry replaces an earlier one for the same file, so each lists all of its patterns. */
function forbidImports(files, group, ignores = []) {
  const message = 'Imports run one way. See docs/architecture.md.';
  return {
    files,
    ignores,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', '**/test-results/']),
  {
    files: ['mobile/**', 'dev/app/**'],
    extends: [expoConfig],
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
  },
  {
    // TypeScript already checks what these slow rules check.
    files: ['mobile/**', 'dev/app/**'],
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((name) => [`import/${name}`, 'off']),
    ),
  },
  typescript.configs.recommended,
  {
    rules: {
      curly: ['error', 'multi-line', 'consistent'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.cjs', '**/metro.config.js', '**/babel.config.js', 'test/mobile/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  forbidImports(['contract/**'], [...OUTSIDE_SERVER, '@deskfolk/server', '**/server/**', 'node:*']),
  forbidImports(['server/**'], OUTSIDE_SERVER),
  forbidImports(
    ['server/src/modules/**'],
    [...OUTSIDE_SERVER, ...SERVER_ENTRY_LAYERS],
    ['**/routes.ts'],
  ),
  forbidImports(
    ['server/src/lib/**'],
    [...OUTSIDE_SERVER, ...SERVER_ENTRY_LAYERS, '**/modules/**'],
  ),
  forbidImports(['mobile/**'], [...OUTSIDE_MOBILE, '@/app/*']),
  forbidImports(
    ['mobile/src/{components,constants,hooks,lib}/**'],
    [...OUTSIDE_MOBILE, '@/app/*', '@/features/*', '@/cards/*'],
  ),
]);
