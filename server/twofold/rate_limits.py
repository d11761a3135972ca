"""Fixed-window rate limits. The counters are in PostgreSQL, so all processes share them."""

import hashlib
import time
from datetime import UTC, datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from twofold.database import Base, Database
from twofold.errors import RateLimitedError

WINDOW_SEC = 60


class RateLimitCounter(Base):
    """The table is unlogged: counters cost no disk flush and never reach a WAL archive."""

    __tablename__ = "rate_limit_counters"

    expires_at: Mapped[datetime] = mapped_column(primary_key=True)
    subject_hash: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]


_INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(request_count=1)
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.expires_at, RateLimitCounter.subject_hash],
        set_={"request_count": RateLimitCounter.request_count + 1},
    )
    .returning(RateLimitCounter.request_count)
)


async def enforce_rate_limit(database: Database, subject: str, limit: int) -> None:
    """Counts one request of `subject`, and raises if this window already had `limit` of them."""
    now = int(time.time())
    remaining_sec = WINDOW_SEC - now % WINDOW_SEC
    parameters = {
        "expires_at": datetime.fromtimestamp(now + remaining_sec, UTC),
        "subject_hash": hashlib.sha256(subject.encode()).digest(),
    }
    async with database.open_autocommit_connection() as connection:
        request_count = (await connection.execute(_INCREMENT_COUNTER, parameters)).scalar_one()
    if request_count > limit:
        raise RateLimitedError(
            f"more than {limit} requests in {WINDOW_SEC} s", retry_after_sec=remaining_sec
        )
