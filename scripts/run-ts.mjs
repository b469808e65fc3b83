// Runs a TypeScript tool: node scripts/run-ts.mjs <entry> [arguments].
// It is bundled first, since loaders need WebAssembly and `node --jitless` has none.
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import { buildSync } from 'esbuild';

const [entry] = process.argv.splice(2, 1);
const outfile = resolve('node_modules/.cache/antebook', `${entry}.cjs`);

buildSync({
  entryPoints: [entry],
  outfile,
  bundle: true,
  platform: 'node',
  external: ['@playwright/test'],
});
createRequire(import.meta.url)(outfile);
