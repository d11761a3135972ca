import asyncio

from sqlalchemy import any_, bindparam, select

from twofold.addresses.models import Address
from twofold.database import Database

_SELECT_SPARK_ADDRESSES = select(Address.username, Address.spark_address).where(
    Address.username == any_(bindparam("usernames"))
)


class SparkAddressLoader:
    """Answers all look-ups of one event loop iteration with one query.

    The query is the largest cost of the two busiest routes. Nothing is cached, and a batch closes
    before its query starts, so a look-up sees every claim that was committed before it.
    """

    def __init__(self, database: Database) -> None:
        self._database = database
        self._pending_usernames: list[str] = []
        self._pending_batch: asyncio.Task[dict[str, str]] | None = None

    async def find_spark_address(self, username: str) -> str | None:
        self._pending_usernames.append(username)
        if self._pending_batch is None:
            self._pending_batch = asyncio.create_task(self._load_batch())
        # Cancelling one request must not cancel the query that others await.
        return (await asyncio.shield(self._pending_batch)).get(username)

    async def _load_batch(self) -> dict[str, str]:
        usernames, self._pending_usernames = self._pending_usernames, []
        self._pending_batch = None
        async with self._database.open_autocommit_connection() as connection:
            rows = await connection.execute(_SELECT_SPARK_ADDRESSES, {"usernames": usernames})
        return {row.username: row.spark_address for row in rows}
