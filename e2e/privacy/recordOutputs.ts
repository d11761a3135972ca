import { inspect } from 'node:util';

import type { ConsoleMessage, Page, Request } from '@playwright/test';

import { ORIGINS, PREVIEW_URL } from '../support/environment';

export const SPARK_NETWORK = 'Spark network';
export const BACKEND_HOST = 'twofold.example';
export const CARD_PROVIDER_HOST = 'checkout.example';

export interface Output {
  channel: 'request' | 'console' | 'storage' | 'share';
  /** Binary data is decoded as Latin-1. */
  text: string;
}

export interface OutputRecorder {
  readOutputs: () => Promise<Output[]>;
  /** Returns the hosts that the app has addressed since the previous call. */
  takeHosts: () => string[];
}

declare global {
  interface Window {
    reportStorageWrite: (text: string) => void;
    reportRequestUrl: (url: string) => void;
  }
}

/** Runs in the page. The dev `fetch` builds a `Request` even for a host that it then refuses. */
function installReporters() {
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function (key, value) {
    // `sessionStorage` holds the fake device's state, which is not the app's output.
    if (this === localStorage) window.reportStorageWrite(`${key} ${value}`);
    setItem.call(this, key, value);
  };
  window.Request = class extends window.Request {
    constructor(input: RequestInfo | URL, init?: RequestInit) {
      super(input, init);
      window.reportRequestUrl(this.url);
    }
  };
}

/** Returns the host that a local server stands in for, or null for the app's own files. */
function findPublicHost(request: Request): string | null {
  const { origin, host, pathname } = new URL(request.url());
  if (origin === PREVIEW_URL) return null;
  if (origin === ORIGINS.apiUrl) {
    return request.frame().parentFrame() ? CARD_PROVIDER_HOST : BACKEND_HOST;
  }
  if (origin !== ORIGINS.simulatorUrl) return host;
  if (pathname.startsWith('/spark/')) return SPARK_NETWORK;
  return /^\/hosts\/([^/]+)/.exec(pathname)?.[1] ?? host;
}

function formatRequest(request: Request): string {
  const body = request.postDataBuffer()?.toString('latin1');
  return [request.url(), JSON.stringify(request.headers()), body].join(' ');
}

/** `message.text()` abbreviates objects, so the arguments are read in full. */
async function formatConsoleMessage(message: ConsoleMessage): Promise<string> {
  const values = await Promise.allSettled(message.args().map((handle) => handle.jsonValue()));
  const limits = { depth: null, maxArrayLength: null, maxStringLength: null };
  return `${message.text()} ${inspect(values, limits)}`;
}

/** Records each request, console message and storage write. Call it before the app is launched. */
export async function recordOutputs(page: Page): Promise<OutputRecorder> {
  const outputs: Promise<Output>[] = [];
  const hosts: string[] = [];

  function addOutput(channel: Output['channel'], pendingText: string | Promise<string>) {
    outputs.push(Promise.resolve(pendingText).then((text) => ({ channel, text })));
  }

  function addUrl(url: string) {
    addOutput('request', url);
    hosts.push(new URL(url).host);
  }

  page.on('request', (request) => {
    addOutput('request', formatRequest(request));
    const host = findPublicHost(request);
    if (host !== null) hosts.push(host);
  });
  page.on('websocket', (socket) => addUrl(socket.url()));
  page.on('console', (message) => addOutput('console', formatConsoleMessage(message)));
  await page.exposeFunction('reportRequestUrl', addUrl);
  await page.exposeFunction('reportStorageWrite', (text: string) => addOutput('storage', text));
  await page.addInitScript(installReporters);

  return {
    readOutputs: () => Promise.all(outputs),
    takeHosts: () => [...new Set(hosts.splice(0))],
  };
}
