import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from twofold.errors import ProviderUnavailableError

PROVIDER_TIMEOUT_SEC = 5


@asynccontextmanager
async def enforce_provider_timeout() -> AsyncIterator[None]:
    """Limits the total time of the provider calls in the block, which must not use the database.

    An OSError, of which TimeoutError is one, would otherwise be reported as a database outage.
    """
    try:
        async with asyncio.timeout(PROVIDER_TIMEOUT_SEC):
            yield
    except OSError as error:
        raise ProviderUnavailableError(
            f"the provider was unreachable or exceeded timeout_sec={PROVIDER_TIMEOUT_SEC}"
        ) from error
