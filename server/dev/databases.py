"""Creates and drops the databases of development, tests and benchmarks."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from urllib.parse import unquote, urlsplit
from uuid import uuid4

import asyncpg

from dev.settings import DevEnvironment
from twofold.migrate import migrate_database


def create_database(database_url: str) -> None:
    """Creates the database if it is missing, and migrates it."""
    try:
        asyncio.run(execute_statement(database_url, "SELECT 1"))
    except asyncpg.InvalidCatalogNameError:
        with suppress(asyncpg.DuplicateDatabaseError):
            _execute_on_server(database_url, f"CREATE DATABASE {_quote_name(database_url)}")
    migrate_database(database_url)


def drop_database(database_url: str) -> None:
    _execute_on_server(database_url, f"DROP DATABASE IF EXISTS {_quote_name(database_url)} (FORCE)")


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yields the URL of a migrated database with a unique name, on the server of DATABASE_URL."""
    database_url = _replace_name(DevEnvironment().database_url, f"{name_prefix}_{uuid4().hex}")
    try:
        create_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


async def execute_statement(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(database_url)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


def _execute_on_server(database_url: str, statement: str) -> None:
    asyncio.run(execute_statement(_replace_name(database_url, "postgres"), statement))


def _replace_name(database_url: str, name: str) -> str:
    # `urlunsplit` would drop the slashes of an empty host.
    url = urlsplit(database_url)
    return f"{url.scheme}://{url.netloc}/{name}?{url.query}".removesuffix("?")


def _quote_name(database_url: str) -> str:
    name = unquote(urlsplit(database_url).path.removeprefix("/"))
    return '"' + name.replace('"', '""') + '"'
