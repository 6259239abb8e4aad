import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

import { LOOPBACK_HOST } from '@longbed/stack';
import sirv from 'sirv';

import { PREVIEW_BUILD } from './builds';

/** Serves the preview's static export on a free port, with its page at every route and pointed at `apiUrl`. */
export async function startPreviewServer(apiUrl: string): Promise<Server> {
  const exportedPage = await readFile(path.join(PREVIEW_BUILD.outputDirectory, 'index.html'), 'utf8');
  const page = exportedPage.replace('<head>', `<head><meta name="api-url" content="${apiUrl}" />`);
  const serveFile = sirv(PREVIEW_BUILD.outputDirectory, { extensions: [], dotfiles: true, maxAge: 3600 });

  const server = createServer((request, response) =>
    serveFile(request, response, () => response.setHeader('Content-Type', 'text/html').end(page)),
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return server;
}
