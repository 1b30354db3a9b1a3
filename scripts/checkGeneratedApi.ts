// Regenerates the OpenAPI file and the API client and fails if that changes either.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

function readGeneratedFiles(): Map<string, string> {
  const clientPaths = readdirSync('src/api', { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  const filePaths = ['server/openapi.json', ...clientPaths];
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]));
}

const previousFiles = readGeneratedFiles();
execFileSync('npm', ['run', '--silent', 'generate:api'], { stdio: 'inherit' });

if (!isDeepStrictEqual(readGeneratedFiles(), previousFiles)) {
  console.error('server/openapi.json or src/api/ was stale. Commit the regenerated files.');
  process.exit(1);
}
