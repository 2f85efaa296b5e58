const path = require('node:path');
const { expo } = require('../app.json');
const { metroConfigFor } = require('../scripts/metroConfig');

const root = path.join(__dirname, '..');

/** Makes a folder an Expo project with an entry of its own and the root's source and settings. */
exports.configFor = (folder) => {
  const toRoot = path.relative(folder, root).replaceAll(path.sep, '/');
  const app = JSON.parse(JSON.stringify(expo).replaceAll('"./', `"${toRoot}/`));
  // Expo looks for this one file from the working directory, not from the project.
  app.web.favicon = path.join(root, expo.web.favicon);
  return {
    app,
    metro: () => ({ ...metroConfigFor(folder), watchFolders: [root] }),
  };
};
