export const DEFAULT_SIMULATOR_HOST = '127.0.0.1';
export const DEFAULT_SIMULATOR_PORT = 8100;
export const DEFAULT_SIMULATOR_URL = `http://${DEFAULT_SIMULATOR_HOST}:${DEFAULT_SIMULATOR_PORT}`;

export const ORCHESTRA_HOST = 'orchestra.example';
export const ORCHESTRA_URL = `https://${ORCHESTRA_HOST}/v1/orchestration`;
export const ORCHESTRA_API_KEY = 'fnp_simulator';

/** Every name at these hosts is a Lightning address. */
export const MERCHANT_HOSTS: readonly string[] = ['example.com', 'example.org', 'example.net'];

/** The simulator serves `https://<host>/<path>` at `/hosts/<host>/<path>`. */
export const SIMULATED_HOSTS: readonly string[] = [ORCHESTRA_HOST, ...MERCHANT_HOSTS];

export const USDB_TOKEN_IDENTIFIER =
  'btknrt1mpzyv6wdfd5rg3643pjnszhap9kn477wnn7azujfyjpq72p3tq5s7dyd2v';

/** A worthless token whose ticker is also USDB. */
export const UNRELATED_TOKEN_IDENTIFIER =
  'btknrt1cfcr5lwld36t89g9xwd0yrwkm48s09rjpcpck79689tqp3eyzl2q66asew';
