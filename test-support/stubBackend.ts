type Route = `${'GET' | 'POST'} /${string}`;

interface BackendRequest {
  route: string;
  query: Record<string, string>;
  body: unknown;
}

/** A `Response`, or the JSON body of a 200. */
type Reply = object;

/** A handler that throws simulates a network failure. */
type Handler = (request: BackendRequest) => Reply | Promise<Reply>;

export type BackendRoutes = Record<Route, Handler | Reply>;

export interface StubBackend {
  /** Assign to a route at any time to change its reply. */
  routes: BackendRoutes;
  requests: BackendRequest[];
  fetch: typeof fetch;
}

export function buildErrorResponse(status: number, code: string, fields: object = {}): Response {
  return Response.json({ code, message: code, ...fields }, { status });
}

/** The replies to a new wallet. Any other route is 404. */
const DEFAULT_ROUTES: BackendRoutes = {
  'GET /price/btcusd': () => ({ pair: 'BTC/USD', price: '65000.12', fetchedAt: new Date() }),
  'GET /price/currencies': { currencies: ['USD'] },
  'GET /top-ups': { items: [], nextCursor: null },
};

export function createStubBackend(overrides: BackendRoutes = {}): StubBackend {
  const routes = { ...DEFAULT_ROUTES, ...overrides };
  const requests: BackendRequest[] = [];

  const stubFetch: typeof fetch = async (input, init) => {
    const httpRequest = new Request(input, init);
    const { pathname, searchParams } = new URL(httpRequest.url);
    const route = `${httpRequest.method} ${pathname}` as Route;
    const body = JSON.parse((await httpRequest.text()) || 'null');
    const request = { route, query: Object.fromEntries(searchParams), body };
    requests.push(request);

    const handler = routes[route] ?? buildErrorResponse(404, 'not_found');
    const reply = typeof handler === 'function' ? await handler(request) : handler;
    return reply instanceof Response ? reply.clone() : Response.json(reply);
  };

  return { routes, requests, fetch: stubFetch };
}
