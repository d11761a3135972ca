"""Connection pools and the declarative base of all tables."""

from datetime import datetime

from sqlalchemy import DateTime, MetaData, Text
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

from twofold.settings import DatabaseSettings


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
    return create_async_engine(
        "postgresql+asyncpg://",
        # As `dsn`, the URL keeps libpq parameters, such as `sslmode`, that SQLAlchemy rejects.
        connect_args={
            "dsn": settings.database_url,
            "timeout": settings.database_timeout_sec,
            "command_timeout": settings.database_timeout_sec,
        },
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=settings.database_timeout_sec,
        hide_parameters=True,
        **engine_options,
    )


class Database:
    """Holds two pools, so that transactions waiting for a slow provider cannot starve reads."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.autocommit_engine = create_engine(
            settings, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True
        )
        self._transaction_engine = create_engine(settings, pool_pre_ping=True)
        self.open_read_session = async_sessionmaker(self.autocommit_engine)
        self.begin_transaction = async_sessionmaker(
            self._transaction_engine, expire_on_commit=False
        ).begin

    async def close_pools(self) -> None:
        await self.autocommit_engine.dispose()
        await self._transaction_engine.dispose()
