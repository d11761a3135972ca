from datetime import UTC, datetime

from sqlalchemy import ColumnElement, delete, select, tuple_

from twofold.api.idempotency import RETENTION_PERIOD, IdempotencyRecord
from twofold.context import AppContext
from twofold.database import Base, Database
from twofold.rate_limits import RateLimitCounter

# Deleting a large backlog in one statement would exceed the statement timeout on every run.
MAX_ROWS_PER_RUN = 20_000


async def delete_expired_rows(context: AppContext) -> None:
    now = datetime.now(UTC)
    await _delete_rows(context.database, RateLimitCounter, RateLimitCounter.expires_at < now)
    await _delete_rows(
        context.database, IdempotencyRecord, IdempotencyRecord.created_at < now - RETENTION_PERIOD
    )


async def _delete_rows(
    database: Database, model: type[Base], condition: ColumnElement[bool]
) -> None:
    primary_key = model.__mapper__.primary_key
    batch = select(*primary_key).where(condition).limit(MAX_ROWS_PER_RUN)
    async with database.open_autocommit_connection() as connection:
        await connection.execute(delete(model).where(tuple_(*primary_key).in_(batch)))
