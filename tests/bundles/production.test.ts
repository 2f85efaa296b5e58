import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';

const OUTPUT = 'build/production';

before(() => {
  // Hermes' compiler does not run on every processor, and adds no check of ours. Phone builds are
  // never minified, and the browser tests run the minified web app.
  const flags = ['--platform', 'all', '--no-bytecode', '--no-minify', '--source-maps'];
  execFileSync('expo', ['export', ...flags, '--output-dir', OUTPUT], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});

function filesOf(platform, ending) {
  const folder = join(OUTPUT, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith(ending))
    .map((name) => readFileSync(join(folder, name), 'utf8'));
}

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} bundle holds the app, and nothing of dev/`, () => {
    const ours = filesOf(platform, '.map')
      .flatMap((map) => JSON.parse(map).sources)
      .filter((source) => !source.includes('node_modules'));
    const matching = (pattern) => ours.filter((source) => pattern.test(source));

    assert.equal(matching(/src\/App\.tsx$/).length, 1);
    assert.deepEqual(matching(/^\/?(dev|tests|e2e|bench|functions)\//), []);
    assert.equal(matching(/\.web\.tsx?$/).length > 0, platform === 'web');
    assert.ok(!/demo-chalkhour|chalkhour\.test/.test(filesOf(platform, '.js').join('')));
  });
}

// Expo moves whatever two lazy chunks share into `__common`, which Welcome waits for.
test('the first download of the web app holds no inner screen and no heavy library', () => {
  const pageScripts = readFileSync(join(OUTPUT, 'index.html'), 'utf8').match(/_expo[^"]+\.js/g);
  const sources = pageScripts.flatMap(
    (script) => JSON.parse(readFileSync(join(OUTPUT, `${script}.map`), 'utf8')).sources,
  );
  const unwanted = [
    /src\/features\/(billing|boards|documents|editor|lessons)\/components\//,
    /node_modules\/(@firebase\/firestore|xstate|jszip|papaparse)\//,
  ];

  assert.ok(sources.some((source) => source.endsWith('src/App.tsx')));
  assert.deepEqual(
    sources.filter((source) => unwanted.some((pattern) => pattern.test(source))),
    [],
  );
});
