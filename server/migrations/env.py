"""Runs migrations on the `database_url` attribute of the Alembic config, or on DATABASE_URL."""

import asyncio

from alembic import context
from sqlalchemy import Connection

import twofold.app  # noqa: F401  (importing the routes registers every table on `Base`)
from twofold.database import Base, create_engine
from twofold.settings import DatabaseSettings

STATEMENT_TIMEOUT_SEC = 3600


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    engine = create_engine(
        DatabaseSettings(**context.config.attributes, database_timeout_sec=STATEMENT_TIMEOUT_SEC)
    )
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
