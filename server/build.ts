import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from './package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/index.ts', 'src/cli.ts', 'src/parsing/parser-process.ts'],
  outdir: 'dist',
  entryNames: '[name]',
  bundle: true,
  // Keeps dynamic imports lazy, so that a parser process loads only the libraries of its format.
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript source, so it is the only dependency that is bundled.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@deskfolk/contract'),
});
