// Usage: node .ci/check-release-bundles.mjs <directory of `expo export --source-maps`>
import { globSync, readFileSync } from 'node:fs';

const exportDirectory = process.argv[2];
const NON_RELEASE_SOURCE = /^\/?(dev|e2e|benchmarks|node_modules\/scutebook-dev)\//;

function readSources(sourceMap) {
  return sourceMap.sections?.flatMap((section) => readSources(section.map)) ?? sourceMap.sources;
}

for (const platform of ['ios', 'android']) {
  const sources = globSync(`${exportDirectory}/_expo/static/js/${platform}/*.map`)
    .flatMap((mapPath) => readSources(JSON.parse(readFileSync(mapPath, 'utf8'))))
    .map((source) => source.replace(process.cwd(), ''));

  // Without this, a missing map or a changed path format would pass.
  if (!sources.some((source) => /^\/?src\/app\//.test(source))) {
    throw new Error(`The ${platform} source maps in ${exportDirectory} list no file of src/app`);
  }
  const forbiddenSources = sources.filter((source) => NON_RELEASE_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} release bundle includes ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
