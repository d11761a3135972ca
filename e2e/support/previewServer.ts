import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { LOOPBACK_HOST } from '../../dev/devOrigins';
import { EXPO_ENVIRONMENT } from '../../dev/stack/services';

/** Exports the dev entry. Unminified, it builds faster and its stack traces are readable. */
export async function exportPreview(outputDirectory: string, signal: AbortSignal): Promise<void> {
  await promisify(execFile)(
    'expo',
    ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory, 'dev'],
    { env: { ...process.env, ...EXPO_ENVIRONMENT }, signal },
  );
}

/** Serves `exportDirectory` until the process exits, and returns its URL. */
export function servePreview(exportDirectory: string): Promise<string> {
  const app = new Hono().use(serveStatic({ root: exportDirectory }));
  return new Promise((resolve) => {
    serve({ fetch: app.fetch, hostname: LOOPBACK_HOST, port: 0 }, ({ port }) =>
      resolve(`http://${LOOPBACK_HOST}:${port}`),
    ).unref();
  });
}
