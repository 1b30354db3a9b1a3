// Exports the production iOS and Android bundles and fails if they contain development code.
import { readFileSync } from 'node:fs';

import { exportBundles, listBundleFiles, PLATFORMS } from './exportBundles';

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|src\/testing)\//;

function readBundleSources(platform: string): string[] {
  return listBundleFiles(platform, '.map')
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

exportBundles(['--source-maps', '--no-bytecode']);

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  // Without this, a change in the source maps' path format would make the check pass silently.
  if (!sources.includes('/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules and no development code.`);
}
