import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { PREVIEW_BUILD_DIRECTORY } from './paths';

// Chromium detects the type of fonts and images from their content.
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
};

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

export async function startPreviewServer(): Promise<RunningServer> {
  const server = createServer(sendBuildFile).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Answers a path that is not a file with index.html, so that deep links open the app. */
function sendBuildFile(request: IncomingMessage, response: ServerResponse): void {
  const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
  const requestedPath = path.join(PREVIEW_BUILD_DIRECTORY, pathname);
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const filePath = isFile ? requestedPath : path.join(PREVIEW_BUILD_DIRECTORY, 'index.html');
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  createReadStream(filePath).pipe(response.writeHead(200, { 'Content-Type': contentType }));
}
