import type { DevOrigins } from './devOrigins';
import { SIMULATED_HOSTS } from './simulator/constants';

export const PUBLIC_API_URL = 'https://twofold.example';

const API_HOSTS = ['twofold.example', 'checkout.example'];

interface Route {
  publicPrefix: string;
  localPrefix: string;
}

function listRoutes({ apiUrl, simulatorUrl }: DevOrigins): Route[] {
  return [...API_HOSTS, ...SIMULATED_HOSTS].map((host) => ({
    publicPrefix: `https://${host}/`,
    localPrefix: API_HOSTS.includes(host) ? `${apiUrl}/` : `${simulatorUrl}/hosts/${host}/`,
  }));
}

/** Returns the local URL that serves `publicUrl`, or null unless it is https on a dev host. */
export function findLocalUrl(publicUrl: string, origins: DevOrigins): string | null {
  const { href } = new URL(publicUrl);
  const route = listRoutes(origins).find(({ publicPrefix }) => href.startsWith(publicPrefix));
  return route ? href.replace(route.publicPrefix, route.localPrefix) : null;
}

/** Maps the end of a redirect between simulated hosts back to its https URL. */
function findPublicUrl(localUrl: string, origins: DevOrigins): string {
  const route = listRoutes(origins).find(({ localPrefix }) => localUrl.startsWith(localPrefix));
  return route ? localUrl.replace(route.localPrefix, route.publicPrefix) : localUrl;
}

/** Routes the dev hosts to `origins` through `localFetch`, and refuses every other host. */
export function createDevFetch(origins: DevOrigins, localFetch: typeof fetch): typeof fetch {
  return async (input, init) => {
    const request = new Request(input, init);
    const localUrl = findLocalUrl(request.url, origins);
    if (localUrl === null) throw new TypeError(`url=${request.url} is not on a dev host`);

    const { method, headers, redirect, signal } = request;
    const body = (await request.text()) || undefined;
    const response = await localFetch(localUrl, { method, headers, body, redirect, signal });
    const publicUrl = response.redirected ? findPublicUrl(response.url, origins) : request.url;
    return Object.defineProperty(response, 'url', { value: publicUrl });
  };
}
