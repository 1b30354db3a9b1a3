import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'];

const OUTPUT_DIRECTORY = 'dist';

/** Exports the production bundles of PLATFORMS, with the further `expo export` options `flags`. */
export function exportBundles(flags: string[]): void {
  execFileSync('npx', ['expo', 'export', '--output-dir', OUTPUT_DIRECTORY, ...flags], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function listBundleFiles(platform: string, extension: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(bundleDirectory, fileName));
}
