"""Connection pools and the declarative base of all tables."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from datetime import datetime

from sqlalchemy import AdaptedConnection, DateTime, MetaData, Text, event
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

from twofold.settings import DatabaseSettings

# A burst of requests queues for longer than any one query takes.
QUEUE_TIMEOUT_FACTOR = 3


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text()},
    )


def create_engine(settings: DatabaseSettings, **engine_options: object) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        # As `dsn`, the URL keeps libpq parameters, such as `sslmode`, that SQLAlchemy rejects.
        connect_args={
            "dsn": settings.database_url,
            "timeout": settings.database_timeout_sec,
            "command_timeout": settings.database_timeout_sec,
            # Ends a statement that would otherwise outlive its aborted connection.
            "server_settings": {"statement_timeout": f"{settings.database_timeout_sec}s"},
        },
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
        **engine_options,
    )
    event.listen(engine.sync_engine, "invalidate", _abort_connection)
    return engine


def _abort_connection(connection: AdaptedConnection, *_event_arguments: object) -> None:
    """Drops the socket. After a timeout, a graceful close waits for the server indefinitely."""
    connection.driver_connection.terminate()


class ConnectionQueue:
    """Admits tasks to a pool in arrival order.

    SQLAlchemy's pool lets a new task overtake a waiting one, which under load then times out.
    """

    def __init__(self, settings: DatabaseSettings) -> None:
        self._semaphore = asyncio.Semaphore(settings.database_pool_size)
        self._timeout_sec = QUEUE_TIMEOUT_FACTOR * settings.database_timeout_sec

    async def __aenter__(self) -> None:
        async with asyncio.timeout(self._timeout_sec):
            await self._semaphore.acquire()

    async def __aexit__(self, *_exc_info: object) -> None:
        self._semaphore.release()


class Database:
    """Holds a pool for transactions, and one whose statements need no BEGIN or COMMIT."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self._autocommit_queue = ConnectionQueue(settings)
        self._autocommit_engine = create_engine(
            settings, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True
        )
        self._transaction_queue = ConnectionQueue(settings)
        self._transaction_engine = create_engine(settings, pool_pre_ping=True)

    @asynccontextmanager
    async def open_autocommit_connection(self) -> AsyncIterator[AsyncConnection]:
        async with self._autocommit_queue, self._autocommit_engine.connect() as connection:
            yield connection

    @asynccontextmanager
    async def open_read_session(self) -> AsyncIterator[AsyncSession]:
        async with self._autocommit_queue, AsyncSession(self._autocommit_engine) as session:
            yield session

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commits when the block ends, and rolls back if it raises."""
        async with (
            self._transaction_queue,
            AsyncSession(self._transaction_engine, expire_on_commit=False) as session,
            session.begin(),
        ):
            yield session

    async def close_pools(self) -> None:
        await self._autocommit_engine.dispose()
        await self._transaction_engine.dispose()


class LazyTransaction(AsyncExitStack):
    """Takes a connection at the first `get_session`, and ends as `begin_transaction` does.

    Call providers before `get_session`. A slow one would otherwise exhaust the pool.
    """

    def __init__(self, database: Database) -> None:
        super().__init__()
        self._database = database
        self._session: AsyncSession | None = None

    async def get_session(self) -> AsyncSession:
        if self._session is None:
            self._session = await self.enter_async_context(self._database.begin_transaction())
        return self._session
