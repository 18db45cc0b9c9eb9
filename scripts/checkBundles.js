// Checks the Android and iOS bundles that `expo export --source-maps` wrote to build/.
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const BUILD_DIRECTORY = path.join(__dirname, '..', 'build');
const MAX_BUNDLE_BYTES = 5 * 1024 * 1024;
// Three weights of Manrope, and Ionicons.
const EXPECTED_FONT_COUNT = 4;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(BUILD_DIRECTORY, relativePath), 'utf8'));
}

function listProblems(platform) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const byteCount = statSync(path.join(BUILD_DIRECTORY, bundle)).size;
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  const ownModules = readJson(`${bundle}.map`).sources.filter(
    (source) => !source.includes('node_modules/'),
  );
  console.log(
    `${platform}: ${byteCount} bytes, ${fontCount} fonts, ${ownModules.length} own modules`,
  );

  const problems = ownModules
    .filter((source) => /^\/?dev\//.test(source))
    .map((source) => `it contains ${source}`);
  if (!ownModules.some((source) => /^\/?App\.js$/.test(source)))
    problems.push('its source map does not list App.js');
  if (byteCount > MAX_BUNDLE_BYTES) problems.push(`it exceeds ${MAX_BUNDLE_BYTES} bytes`);
  if (fontCount !== EXPECTED_FONT_COUNT)
    problems.push(`it does not have ${EXPECTED_FONT_COUNT} fonts`);
  return problems.map((problem) => `The ${platform} bundle is invalid: ${problem}.`);
}

for (const problem of ['android', 'ios'].flatMap(listProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
