import type { LnurlErrorCode } from '../../domain/lnurl/lnurl';

export class LnurlError extends Error {
  override readonly name = 'LnurlError';

  constructor(
    readonly code: LnurlErrorCode,
    readonly domain: string,
    /** The service's own explanation, safe to display. */
    readonly reason?: string,
  ) {
    super(`LNURL request to domain=${domain} failed with code=${code}`);
  }
}
