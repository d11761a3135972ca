import asyncio

import pytest
from sqlalchemy import select, text

from twofold.api.error_handlers import DATABASE_ERRORS
from twofold.database import Database

SELECT_SLEEPING_BACKEND = (
    "SELECT pid FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event = 'PgSleep' AND query LIKE 'DO %'"
)


@pytest.fixture
def database(context):
    return context.database


async def query_scalar(database, statement):
    async with database.open_read_session() as session:
        return await session.scalar(text(statement))


@pytest.mark.settings(database_pool_size=1)
async def test_connections_are_granted_in_arrival_order(database):
    order = []

    async def query_twice(name):
        for _ in range(2):
            async with database.open_read_session() as session:
                await session.execute(select(1))
                order.append(name)

    await asyncio.gather(*map(query_twice, "abc"))

    assert order == list("abcabc")


@pytest.mark.settings(database_pool_size=1)
async def test_open_transactions_do_not_block_reads(database):
    async with database.begin_transaction() as transaction:
        await transaction.execute(select(1))

        async with database.open_read_session() as session:
            assert await session.scalar(select(1)) == 1


@pytest.mark.settings(database_timeout_sec=0.5)
async def test_slow_statement_is_reported_as_an_outage(settings):
    database = Database(settings)

    with pytest.raises(DATABASE_ERRORS):
        await query_scalar(database, "SELECT pg_sleep(60)")

    await database.close_pools()


async def test_interrupted_query_does_not_wait_for_a_server_that_ignores_it(database):
    # Survives two cancellations: the cancel request of the driver and the statement timeout.
    statement = (
        "DO $$ BEGIN PERFORM pg_sleep(60); "
        "EXCEPTION WHEN query_canceled THEN BEGIN PERFORM pg_sleep(60); "
        "EXCEPTION WHEN query_canceled THEN PERFORM pg_sleep(60); END; END $$"
    )
    query_task = asyncio.create_task(query_scalar(database, statement))
    while (backend_pid := await query_scalar(database, SELECT_SLEEPING_BACKEND)) is None:
        assert not query_task.done()

    query_task.cancel()
    await asyncio.wait([query_task])

    was_still_running = await query_scalar(database, f"SELECT pg_terminate_backend({backend_pid})")
    assert was_still_running
