import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

EXPIRY_MARGIN = timedelta(minutes=1)


@dataclass(frozen=True)
class SessionToken:
    value: str = field(repr=False)
    expires_at: datetime


class TokenCache:
    """Shares one session token between concurrent requests until shortly before it expires."""

    def __init__(self, fetch_token: Callable[[], Awaitable[SessionToken]]) -> None:
        self._fetch_token = fetch_token
        self._token: SessionToken | None = None
        self._lock = asyncio.Lock()

    async def get_authorization(self) -> str:
        async with self._lock:
            if self._token is None or self._token.expires_at - EXPIRY_MARGIN <= datetime.now(UTC):
                self._token = await self._fetch_token()
            return f"Bearer {self._token.value}"

    def clear(self) -> None:
        self._token = None
