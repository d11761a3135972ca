import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock, Mock
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tests.support.addresses import SPARK_ADDRESS
from twofold.addresses.models import Address
from twofold.api.dependencies import ResourceId, Transaction
from twofold.api.routing import create_signed_router
from twofold.cleanup import delete_expired_rows
from twofold.errors import InvalidRequestError, ProviderUnavailableError

IDEMPOTENCY_KEY = "3f2b8c1e-5d4a-4b6f-9e7d-0a1b2c3d4e5f"


@pytest.fixture
def build_result():
    """Gives each execution of the route another response."""
    return Mock(side_effect=lambda: uuid4().hex)


@pytest.fixture(autouse=True)
def call_provider(app, build_result):
    """Adds a route that calls the returned mock with the resource id, and then inserts a row."""
    call_provider = AsyncMock()
    router = create_signed_router("test")

    @router.post("/resources")
    async def create_resource(transaction: Transaction, resource_id: ResourceId) -> str:
        await call_provider(resource_id)
        session = await transaction.get_session()
        session.add(
            Address(
                username=resource_id.hex, public_key=resource_id.bytes, spark_address=SPARK_ADDRESS
            )
        )
        await session.flush()
        return build_result()

    app.include_router(router)
    return call_provider


async def post_resource(client, idempotency_key=IDEMPOTENCY_KEY, **options):
    return await client.post("/resources", headers={"Idempotency-Key": idempotency_key}, **options)


async def count_resources(context):
    async with context.database.open_read_session() as session:
        return await session.scalar(select(func.count()).select_from(Address))


async def test_replay_returns_the_first_result_and_creates_nothing(client, call_provider):
    first = await post_resource(client)

    replay = await post_resource(client)

    assert (replay.status_code, replay.headers, replay.json()) == (200, first.headers, first.json())
    assert call_provider.await_count == 1


async def test_concurrent_replays_get_the_result_of_one_commit(client, context, call_provider):
    barrier = asyncio.Barrier(20)

    async def wait_for_all_replays(_resource_id):
        await barrier.wait()

    call_provider.side_effect = wait_for_all_replays

    responses = await asyncio.gather(*(post_resource(client) for _ in range(20)))

    assert len({response.raise_for_status().text for response in responses}) == 1
    assert await count_resources(context) == 1


async def test_keys_are_scoped_to_the_wallet(client, other_client, context):
    await post_resource(client)
    await post_resource(other_client)

    assert await count_resources(context) == 2


@pytest.mark.parametrize("change", [{"json": {"amount": "2"}}, {"params": {"amount": "2"}}])
async def test_key_reused_for_another_request_returns_409(client, change):
    await post_resource(client)

    response = await post_resource(client, **change)

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")


@pytest.mark.parametrize("idempotency_key", ["", "not-a-uuid"])
async def test_invalid_key_returns_422(client, idempotency_key):
    response = await post_resource(client, idempotency_key)

    assert (response.status_code, response.json()["invalidFields"]) == (422, ["Idempotency-Key"])


async def test_failed_request_is_rolled_back(client, context, build_result):
    build_result.side_effect = InvalidRequestError("refused after the insert")

    await post_resource(client)

    assert await count_resources(context) == 0


async def test_retry_after_a_failure_gives_the_provider_the_same_id(client, call_provider):
    call_provider.side_effect = [ProviderUnavailableError("timeout"), None]
    await post_resource(client)

    retry = await post_resource(client)

    first_call, second_call = call_provider.await_args_list
    assert (retry.status_code, second_call) == (200, first_call)


async def test_result_is_retained_for_24_hours(client, context, time_machine):
    time_machine.move_to("2027-01-01T12:00:00Z", tick=False)
    first = await post_resource(client)
    time_machine.shift(timedelta(hours=24))
    await delete_expired_rows(context)

    replay = await post_resource(client)

    assert replay.json() == first.json()


async def test_replay_after_retention_creates_nothing(client, context, time_machine):
    time_machine.move_to("2027-01-01T12:00:00Z", tick=False)
    await post_resource(client)
    time_machine.shift(timedelta(hours=25))
    await delete_expired_rows(context)

    replay = await post_resource(client)

    assert (replay.status_code, await count_resources(context)) == (409, 1)
