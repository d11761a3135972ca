import asyncio
from collections import Counter

import pytest
from sqlalchemy import func, select

from tests.support.addresses import claim_address
from twofold.app import create_app
from twofold.cleanup import delete_expired_rows
from twofold.rate_limits import RateLimitCounter


@pytest.fixture(autouse=True)
def frozen_clock(time_machine):
    time_machine.move_to("2027-01-01T12:00:15Z", tick=False)


async def is_limited(client, forwarded_for=None):
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
    return (await claim_address(client, headers=headers)).status_code == 429


@pytest.mark.settings(rate_limit_per_key=1)
async def test_429_states_the_time_until_the_next_window(client):
    await claim_address(client)

    response = await claim_address(client)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert (response.json()["retryAfterSec"], response.headers["Retry-After"]) == (45, "45")


@pytest.mark.settings(rate_limit_per_key=5)
async def test_concurrent_requests_are_counted_exactly(client):
    outcomes = await asyncio.gather(*(is_limited(client) for _ in range(20)))

    assert Counter(outcomes) == {False: 5, True: 15}


@pytest.mark.settings(rate_limit_per_key=1)
async def test_limit_resets_in_the_next_window(client, time_machine):
    await claim_address(client)

    time_machine.shift(45)

    assert not await is_limited(client)


@pytest.mark.settings(rate_limit_per_key=1)
async def test_key_limit_does_not_affect_another_wallet(client, other_client):
    await claim_address(other_client)

    assert not await is_limited(client)


@pytest.mark.settings(rate_limit_per_key=1)
async def test_replicas_share_the_counters(client, create_client, settings, providers):
    await claim_address(client)
    replica = create_app(settings, providers)
    replica_client = create_client(replica)
    replica_client.auth = client.auth

    async with replica.router.lifespan_context(replica):
        assert await is_limited(replica_client)


@pytest.mark.settings(rate_limit_per_client_address=1)
@pytest.mark.parametrize(
    ("first_address", "second_address", "expected"),
    [
        ("192.0.2.1", "192.0.2.1", True),
        ("192.0.2.1", "192.0.2.2", False),
        ("192.0.2.1", "::ffff:192.0.2.1", True),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", False),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", True),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", False),
        ("malformed", "also malformed", True),
    ],
)
async def test_wallets_at_one_client_address_share_a_limit(
    create_client, first_address, second_address, expected
):
    await claim_address(create_client(client_address=first_address))

    assert await is_limited(create_client(client_address=second_address)) == expected


@pytest.mark.settings(rate_limit_per_client_address=1, trusted_proxies="10.0.0.0/8, 172.16.0.1")
@pytest.mark.parametrize(
    ("peer_address", "second_header", "expected"),
    [
        pytest.param("10.0.0.1", "192.0.2.2", False, id="another client behind the proxy"),
        pytest.param("10.0.0.1", "192.0.2.2, 192.0.2.1", True, id="client prepends an address"),
        pytest.param("10.0.0.1", "192.0.2.1, 172.16.0.1", True, id="two trusted proxies"),
        pytest.param("198.51.100.1", "192.0.2.2", True, id="untrusted peer"),
    ],
)
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    create_client, peer_address, second_header, expected
):
    client = create_client(client_address=peer_address)
    await claim_address(client, headers={"X-Forwarded-For": "192.0.2.1"})

    assert await is_limited(client, second_header) == expected


async def test_cleanup_deletes_only_expired_counters(client, context, time_machine):
    await claim_address(client)
    time_machine.shift(60)
    await claim_address(client)

    await delete_expired_rows(context)

    async with context.database.open_read_session() as session:
        earliest_expiry = await session.scalar(select(func.min(RateLimitCounter.expires_at)))
    assert earliest_expiry.isoformat() == "2027-01-01T12:02:00+00:00"
