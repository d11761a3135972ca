import asyncio

import pytest
from sqlalchemy import Engine, event

from twofold.addresses.models import Address


@pytest.fixture
async def loader(context):
    async with context.database.begin_transaction() as session:
        session.add(Address(username="first", public_key=b"1", spark_address="first_address"))
        session.add(Address(username="second", public_key=b"2", spark_address="second_address"))
    return context.spark_address_loader


@pytest.fixture
def queries(loader):
    """Receives each statement just before it is sent to PostgreSQL."""
    queries = asyncio.Queue()

    def record_query(statement, **_arguments):
        queries.put_nowait(statement)

    event.listen(Engine, "before_cursor_execute", record_query, named=True)
    yield queries
    event.remove(Engine, "before_cursor_execute", record_query)


async def test_concurrent_lookups_get_their_own_results_from_one_query(loader, queries):
    usernames = ["second", "unknown", "first", "second"]

    results = await asyncio.gather(*map(loader.find_spark_address, usernames))

    assert results == ["second_address", None, "first_address", "second_address"]
    assert queries.qsize() == 1


async def test_lookup_does_not_join_a_query_that_has_started(loader, queries):
    first_lookup = asyncio.create_task(loader.find_spark_address("first"))
    await queries.get()

    second_result = await loader.find_spark_address("second")

    assert (await first_lookup, second_result) == ("first_address", "second_address")


async def test_cancelled_lookup_does_not_affect_its_batch(loader, queries):
    first_lookup = asyncio.create_task(loader.find_spark_address("first"))
    second_lookup = asyncio.create_task(loader.find_spark_address("second"))
    await queries.get()

    first_lookup.cancel()

    assert await second_lookup == "second_address"
