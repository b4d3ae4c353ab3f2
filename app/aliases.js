const { join } = require('node:path');
const { paths } = require('./tsconfig.json').compilerOptions;

/** The path aliases of tsconfig.json, as Babel and Vite take them. */
module.exports = Object.fromEntries(
  Object.entries(paths).map(([alias, [folder]]) => [
    alias.replace('/*', ''),
    join(__dirname, folder.replace('/*', '')),
  ]),
);
