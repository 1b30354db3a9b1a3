import { execFileSync } from 'node:child_process';

import { PREVIEW_DIRECTORY } from './paths';

export default function buildPreview(): void {
  if (process.env.SKIP_PREVIEW_BUILD) {
    return;
  }
  // Unminified output builds faster and keeps function names in stack traces.
  execFileSync('npx', ['expo', 'export', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
