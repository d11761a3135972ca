import asyncio

import pytest
from sqlalchemy import select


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
