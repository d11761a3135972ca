/** Runs Playwright with its own ports, database and directories, so that runs can overlap. */
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { buildDevOrigins, LOOPBACK_HOST } from '../../dev/devOrigins';
import {
  assertServerInstalled,
  buildServiceEnvironment,
  ROOT_DIRECTORY,
  runDatabaseCommand,
} from '../../dev/stack/services';
import { exportPreview, servePreview } from './previewServer';

const runId = randomBytes(4).toString('hex');
const outputDirectory = path.join(ROOT_DIRECTORY, 'test-results', runId);

function buildDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgresql:///');
  url.pathname = `/twofold_e2e_${runId}`;
  return url.href;
}

function listenForInterruption(): AbortSignal {
  const controller = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => controller.abort());
  return controller.signal;
}

async function runPlaywright(temporaryDirectory: string, signal: AbortSignal): Promise<number> {
  const exportDirectory = path.join(temporaryDirectory, 'export');
  await exportPreview(exportDirectory, signal);
  await mkdir(outputDirectory, { recursive: true });

  const host = LOOPBACK_HOST;
  const ports = { api: await getPort({ host }), simulator: await getPort({ host }) };
  const env = {
    ...process.env,
    ...buildServiceEnvironment(
      buildDevOrigins(host, ports),
      path.join(temporaryDirectory, 'state'),
    ),
    PREVIEW_URL: await servePreview(exportDirectory),
    OUTPUT_DIRECTORY: outputDirectory,
  };
  signal.throwIfAborted();
  // Playwright stops its servers on exactly one SIGINT. Detached, it gets only the one from here.
  const playwright = spawn('playwright', ['test', ...process.argv.slice(2)], {
    env,
    stdio: 'inherit',
    detached: true,
  });
  signal.addEventListener('abort', () => playwright.kill('SIGINT'));
  const [exitCode] = await once(playwright, 'exit');
  return exitCode ?? 1;
}

async function runTests(): Promise<void> {
  assertServerInstalled();
  const signal = listenForInterruption();
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'twofold-e2e-'));
  process.env.DATABASE_URL = buildDatabaseUrl();
  try {
    await runDatabaseCommand('create-database');
    process.exitCode = await runPlaywright(temporaryDirectory, signal);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
    // If PostgreSQL is unreachable, the error of create-database is the one to report.
    await Promise.allSettled([runDatabaseCommand('drop-database')]);
  }
  if (process.exitCode === 0 || signal.aborted) await rm(outputDirectory, { recursive: true });
  else console.error(`Server logs and failure screenshots: ${outputDirectory}`);
}

runTests().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
