"""Stores the response of each successful POST, so that a replay returns it and creates nothing."""

import hashlib
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid5

from asyncpg import UniqueViolationError
from fastapi import Request, Response
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from twofold.api.signatures import get_request_target
from twofold.database import Base, Database
from twofold.errors import IdempotencyKeyReusedError, InvalidRequestError

# Far longer than a signature is valid, so a captured request can never execute twice.
RETENTION_PERIOD = timedelta(hours=24)


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    public_key: Mapped[bytes] = mapped_column(primary_key=True)
    idempotency_key: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    # Both are null only inside the transaction that executes the request.
    status_code: Mapped[int | None]
    response_body: Mapped[bytes | None]
    created_at: Mapped[datetime] = mapped_column(index=True)


async def execute_once(
    database: Database, request: Request, handler: Callable[[Request], Awaitable[Response]]
) -> Response:
    """Commits the writes of `handler` and its response in one transaction, or neither."""
    try:
        async with database.begin_transaction() as session:
            record = await _lock_record(session, request)
            if record.status_code is not None:
                return Response(
                    record.response_body, record.status_code, media_type="application/json"
                )
            request.state.session = session
            request.state.resource_id = _derive_resource_id(record)
            response = await handler(request)
            record.status_code = response.status_code
            record.response_body = bytes(response.body)
            return response
    except IntegrityError as error:
        # The resource with the derived id outlives its idempotency record.
        if isinstance(error.driver_exception, UniqueViolationError):
            raise IdempotencyKeyReusedError("Idempotency-Key has expired") from error
        raise


async def _lock_record(session: AsyncSession, request: Request) -> IdempotencyRecord:
    """Inserts or loads the record. The insert waits for a concurrent request with the same key."""
    primary_key = {
        "public_key": request.state.public_key,
        "idempotency_key": _parse_idempotency_key(request),
    }
    target = get_request_target(request).encode()
    request_hash = hashlib.sha256(target + b"\n" + await request.body()).digest()
    record: IdempotencyRecord | None = await session.scalar(
        insert(IdempotencyRecord)
        .values(**primary_key, request_hash=request_hash, created_at=datetime.now(UTC))
        .on_conflict_do_nothing()
        .returning(IdempotencyRecord)
    )
    if record is None:
        record = await session.get_one(IdempotencyRecord, primary_key)
    if record.request_hash != request_hash:
        raise IdempotencyKeyReusedError("Idempotency-Key was used with another path or body")
    return record


def _parse_idempotency_key(request: Request) -> UUID:
    try:
        return UUID(request.headers.get("idempotency-key", ""))
    except ValueError as error:
        raise InvalidRequestError(
            "Idempotency-Key must be a UUID", invalid_fields=["Idempotency-Key"]
        ) from error


def _derive_resource_id(record: IdempotencyRecord) -> UUID:
    """Gives a retry after a rollback the same id, so that the provider deduplicates it too."""
    return uuid5(record.idempotency_key, (record.public_key + record.request_hash).hex())
