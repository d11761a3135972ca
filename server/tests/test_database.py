import asyncio

import pytest
from sqlalchemy import select, text


@pytest.fixture
def database(context):
    return context.database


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


@pytest.mark.settings(database_timeout_sec=3)
async def test_timeout_does_not_wait_for_a_server_that_ignores_cancellation(database):
    # Survives two cancellations: the statement timeout and the cancel request of the driver.
    statement = (
        "DO $$ BEGIN PERFORM pg_sleep(60); "
        "EXCEPTION WHEN query_canceled THEN BEGIN PERFORM pg_sleep(60); "
        "EXCEPTION WHEN query_canceled THEN PERFORM pg_sleep(60); END; END $$"
    )

    with pytest.raises(TimeoutError):
        async with database.open_read_session() as session:
            await session.execute(text(statement))

    async with database.open_read_session() as session:
        was_still_running = await session.scalar(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND wait_event = 'PgSleep'"
            )
        )
    assert was_still_running
