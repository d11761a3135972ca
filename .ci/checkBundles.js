/** Fails unless the production bundles in the given export directory hold only shipped modules. */
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const DEVELOPMENT_MODULE = /^\/?(dev|e2e|test-support|benchmarks)\//;
const APP_MODULE = /^\/?src\/App\.tsx$/;

const exportDirectory = process.argv[2];

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), 'utf8'));
}

for (const platform of ['ios', 'android']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);

  // Proves that the source map's paths have the form that DEVELOPMENT_MODULE expects.
  assert.ok(
    sources.some((source) => APP_MODULE.test(source)),
    `The source map for platform=${platform} does not list src/App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_MODULE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}
