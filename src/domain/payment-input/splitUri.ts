export interface Uri {
  text: string;
  /** Lower case; empty if `text` has none. */
  scheme: string;
  /** Everything after the scheme and its slashes. */
  body: string;
  /** `body` up to its query, percent-decoded and without a trailing slash. */
  path: string;
  /** The query, with lower-case names. */
  parameters: URLSearchParams;
}

const SCHEME = /^([a-z][a-z\d+.-]*):\/*/i;

function decodePath(path: string): string {
  try {
    return decodeURIComponent(path);
  } catch {
    return path;
  }
}

function parseQuery(query: string): URLSearchParams {
  // Outside web forms a plus sign is no space, and a Lightning address can contain one.
  const entries = [...new URLSearchParams(query.replaceAll('+', '%2B').replaceAll('&amp;', '&'))];
  return new URLSearchParams(entries.map(([name, value]) => [name.toLowerCase(), value]));
}

/** `URL` cannot do this: it refuses text without a scheme, and reads `scheme://code` as a host. */
export function splitUri(text: string): Uri {
  const scheme = SCHEME.exec(text)?.[1]?.toLowerCase() ?? '';
  const body = text.replace(SCHEME, '');
  return {
    text,
    scheme,
    body,
    path: decodePath(body.replace(/[?#][^]*/, '').replace(/\/$/, '')),
    parameters: parseQuery(/\?[^#]*/.exec(body)?.[0] ?? ''),
  };
}
