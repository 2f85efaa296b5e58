import { buildSync } from 'esbuild';
import functionsPackage from '../functions/package.json';

buildSync({
  entryPoints: ['functions/src/index.ts'],
  outfile: 'functions/lib/index.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(functionsPackage.dependencies),
});
