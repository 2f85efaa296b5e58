const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** An inlined import is looked up at every use, and this code runs for every point on a board. */
const HOT_FOLDERS = ['src/domain/board', 'src/domain/sync', 'src/features/editor/tiles'];

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true }).map((name) => join(folder, name));

exports.metroConfigFor = (folder) => {
  const config = getDefaultConfig(folder);
  const hotFiles = HOT_FOLDERS.flatMap((hot) => filesIn(join(__dirname, '..', hot)));
  const blockList = Object.fromEntries(hotFiles.map((file) => [file, true]));
  // A module runs when it is first used, so the app starts sooner and holds less memory.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
  });
  // Firebase repeats its licence notice some 400 times. exportWeb.ts gives it once.
  config.transformer.minifierConfig.output.comments = '/^(?!.*Google LLC)(!|.*@license)/s';
  return config;
};
