"""Stores the response of each successful POST, so that a replay returns it and creates nothing."""

import hashlib
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid5

from asyncpg import UniqueViolationError
from fastapi import Request, Response
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Mapped, mapped_column

from twofold.api.signatures import get_request_target
from twofold.database import Base, Database, LazyTransaction
from twofold.errors import IdempotencyKeyReusedError, InvalidRequestError

# Far longer than a signature is valid, so a captured request can never execute twice.
RETENTION_PERIOD = timedelta(hours=24)


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    public_key: Mapped[bytes] = mapped_column(primary_key=True)
    idempotency_key: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    status_code: Mapped[int]
    response_body: Mapped[bytes]
    created_at: Mapped[datetime] = mapped_column(index=True)


async def execute_idempotently(
    database: Database, request: Request, handler: Callable[[Request], Awaitable[Response]]
) -> Response:
    """Commits the writes of `handler` and its response in one transaction, or neither.

    Concurrent replays each run `handler` with the same resource id, and only the first commits.
    """
    record = await _build_record(request)
    if stored_response := await _find_stored_response(database, record):
        return stored_response
    request.state.resource_id = _derive_resource_id(record)
    try:
        async with LazyTransaction(database) as transaction:
            request.state.transaction = transaction
            response = await handler(request)
            record.status_code = response.status_code
            record.response_body = bytes(response.body)
            session = await transaction.get_session()
            session.add(record)
    except IntegrityError as error:
        if not isinstance(error.driver_exception, UniqueViolationError):
            raise
        if stored_response := await _find_stored_response(database, record):
            return stored_response
        # The resource with the derived id has outlived its idempotency record.
        raise IdempotencyKeyReusedError("Idempotency-Key has expired") from error
    return response


async def _build_record(request: Request) -> IdempotencyRecord:
    target = get_request_target(request).encode()
    return IdempotencyRecord(
        public_key=request.state.public_key,
        idempotency_key=_parse_idempotency_key(request),
        request_hash=hashlib.sha256(target + b"\n" + await request.body()).digest(),
        created_at=datetime.now(UTC),
    )


async def _find_stored_response(database: Database, record: IdempotencyRecord) -> Response | None:
    async with database.open_read_session() as session:
        stored = await session.get(IdempotencyRecord, (record.public_key, record.idempotency_key))
    if stored is None:
        return None
    if stored.request_hash != record.request_hash:
        raise IdempotencyKeyReusedError("Idempotency-Key was used with another path or body")
    return Response(stored.response_body, stored.status_code, media_type="application/json")


def _parse_idempotency_key(request: Request) -> UUID:
    try:
        return UUID(request.headers.get("idempotency-key", ""))
    except ValueError as error:
        raise InvalidRequestError(
            "Idempotency-Key must be a UUID", invalid_fields=["Idempotency-Key"]
        ) from error


def _derive_resource_id(record: IdempotencyRecord) -> UUID:
    """Gives every attempt of a request the same id, so that the provider deduplicates it too."""
    return uuid5(record.idempotency_key, (record.public_key + record.request_hash).hex())
