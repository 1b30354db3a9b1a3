// Exports the production iOS and Android bundles and fails if they contain development code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|src\/testing)\//;

function readBundleSources(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

execFileSync(
  'expo',
  ['export', '--source-maps', '--no-bytecode', '--output-dir', OUTPUT_DIRECTORY],
  { stdio: ['ignore', 'ignore', 'inherit'] },
);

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
