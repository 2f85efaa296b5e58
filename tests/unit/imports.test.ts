import { buildSync } from 'esbuild';

const filesFrom = (entry, variants) =>
  buildSync({
    entryPoints: [entry],
    resolveExtensions: [...variants, ''].flatMap((variant) => [`${variant}.ts`, `${variant}.tsx`]),
    external: ['*.html'],
    packages: 'external',
    bundle: true,
    metafile: true,
    write: false,
  }).metafile.inputs;

function cyclesAmong(files) {
  const visited = new Set();
  function visit(file, trail) {
    if (trail.includes(file)) return [trail.slice(trail.indexOf(file)).join(' → ')];
    if (visited.has(file)) return [];
    visited.add(file);
    return files[file].imports
      .filter(({ kind, external }) => kind === 'import-statement' && !external)
      .flatMap(({ path }) => visit(path, [...trail, file]));
  }
  return Object.keys(files).flatMap((file) => visit(file, []));
}

// The web export has no live bindings, so there a cycle would read an export as undefined.
test.each([
  ['the web app', 'index.ts', ['.web']],
  ['the phone app', 'index.ts', ['.android', '.native']],
  ['the functions', 'functions/src/index.ts', []],
])('no files of %s import each other in a circle', (_, entry, variants) => {
  const files = filesFrom(entry, variants);
  expect(Object.keys(files)).toContain('src/domain/sync/merge.ts');
  expect(cyclesAmong(files)).toEqual([]);
});
